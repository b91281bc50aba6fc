/** Exports the release bundles, and checks from their source maps that they hold no tooling. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, ROOT_DIRECTORY, runExpo } from './run_expo';

const PLATFORMS = ['ios', 'android'];
const SHIPPED_PATH_PATTERN = /^(index\.ts$|src\/|server\/src\/domain\/|node_modules\/)/;
const TOOLING_PATH_PATTERN = /\.test\.tsx?$|^node_modules\/(react-native-web|better-sqlite3)\//;

/** Hermes ships no bytecode compiler for Linux on Arm. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

/** The files of a bundle, relative to the repository. Metro's own generated modules are omitted. */
function listBundledFiles(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => {
      return JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources;
    })
    .filter((source) => source.startsWith('/'))
    .map((source) => source.replace(ROOT_DIRECTORY, '').slice(1));
}

const outputDirectory = createTemporaryDirectory();
runExpo(
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ],
  ROOT_DIRECTORY,
);

for (const platform of PLATFORMS) {
  const files = listBundledFiles(outputDirectory, platform);
  assert.ok(files.includes('src/create_app.tsx'), `The ${platform} source map lacks the app.`);
  const toolingFiles = files.filter(
    (file) => !SHIPPED_PATH_PATTERN.test(file) || TOOLING_PATH_PATTERN.test(file),
  );
  assert.deepEqual(toolingFiles, [], `The ${platform} bundle contains development files.`);
  console.log(`${platform}: ${files.length} modules, none from dev/ or from the tests.`);
}
