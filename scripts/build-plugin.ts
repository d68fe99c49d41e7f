import archiver from 'archiver';
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** WordPress installs the archive's top-level directory under this name. */
const PLUGIN_SLUG = 'tillside-connect';
const RELEASE_FILES = ['*.php', 'readme.txt', 'LICENSE', '{assets,src,templates}/**'];

const projectDirectory = path.resolve(__dirname, '..');

async function buildPlugin(): Promise<void> {
  const outputPath = path.join(projectDirectory, 'dist', `${PLUGIN_SLUG}.zip`);
  await mkdir(path.dirname(outputPath), { recursive: true });

  const archive = archiver('zip');
  for (const pattern of RELEASE_FILES) {
    archive.glob(pattern, { cwd: path.join(projectDirectory, 'plugin') }, { prefix: PLUGIN_SLUG });
  }
  await Promise.all([pipeline(archive, createWriteStream(outputPath)), archive.finalize()]);

  console.log(`Built ${path.relative(projectDirectory, outputPath)}`);
}

void buildPlugin();
