/** Builds the release bundle of each platform, checks its modules and prints its bytecode size. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'out/bundles';
const DEVELOPMENT_PATH_PATTERN = /^(dev|tests)\/|\/__tests__\//;
const hermesDirectoryByHost: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
};

function buildBundle(platform: string, bundlePath: string): void {
  // Hermes compiles unminified source in a release build, so this does the same.
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js`;
  const outputs = `--bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync('npx', ['react-native', 'bundle', ...`${options} ${outputs}`.split(' ')], {
    stdio: 'inherit',
  });
}

function assertNoDevelopmentModules(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const developmentPaths = sources
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} contains development modules: ${developmentPaths.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string): string {
  const hermesDirectory = hermesDirectoryByHost[process.platform] ?? 'win64-bin';
  const compilerPath = `node_modules/hermes-compiler/hermesc/${hermesDirectory}/hermesc`;
  const bytecodePath = `${bundlePath}.hbc`;
  const options = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(compilerPath, [...options, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  return bytecodePath;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  buildBundle(platform, bundlePath);
  assertNoDevelopmentModules(bundlePath);
  const byteCount = statSync(compileBytecode(bundlePath)).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
