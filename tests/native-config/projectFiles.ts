import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readProjectFile(...segments: string[]): string {
  return readFileSync(resolveProjectPath(...segments), 'utf8');
}

export function listFontFiles(directory: string): string[] {
  return readdirSync(resolveProjectPath(directory)).filter(fileName => fileName.endsWith('.ttf'));
}

export const appVersion: string = JSON.parse(readProjectFile('package.json')).version;
export const appName: string = JSON.parse(readProjectFile('app.json')).name;
