/** Exports the Android and iOS bundles, and checks their sources and their size. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTE_COUNT = 8_500_000;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkPlatform(platform: string, { bundle, assets }: PlatformFiles, hasBytecode: boolean) {
  const sources: string[] = readOutputJson(`${bundle}.map`).sources;
  assert.ok(sources.includes('/src/App.tsx'), `${platform} source map must list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
    [],
    `${platform} bundle must contain only production code`,
  );

  const byteCount = [...new Set([bundle, ...assets.map((asset) => asset.path)])]
    .map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size)
    .reduce((sum, size) => sum + size, 0);
  console.log(
    `${platform}: ${path.extname(bundle)} plus assets, ${(byteCount / 1e6).toFixed(2)} MB`,
  );
  if (hasBytecode)
    assert.ok(byteCount <= MAX_BYTE_COUNT, `${platform} exceeds ${MAX_BYTE_COUNT} bytes`);
}

// React Native ships no Hermes compiler for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
runExpo([
  'export',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...(hasBytecode ? [] : ['--no-bytecode']),
]);

const filesByPlatform: Record<string, PlatformFiles> = readOutputJson('metadata.json').fileMetadata;
assert.deepEqual(Object.keys(filesByPlatform).sort(), ['android', 'ios']);
for (const [platform, files] of Object.entries(filesByPlatform))
  checkPlatform(platform, files, hasBytecode);
