/** Runs every generator, and fails when that changes a generated file. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const API_DIRECTORY = 'src/lib/api/generated';
const ASSET_PATHS = ['assets/articles.generated.json', 'assets/cities.generated.json'];

function readGeneratedFiles(): Map<string, string> {
  const apiPaths = readdirSync(API_DIRECTORY).map((name) => path.join(API_DIRECTORY, name));
  return new Map([...apiPaths, ...ASSET_PATHS].map((file) => [file, readFileSync(file, 'utf8')]));
}

const previousContents = readGeneratedFiles();
execSync('npm run --silent generate', { stdio: 'inherit' });
const stalePaths = [...readGeneratedFiles()]
  .filter(([filePath, content]) => previousContents.get(filePath) !== content)
  .map(([filePath]) => filePath);

assert.equal(
  stalePaths.length,
  0,
  `regenerated stale files, commit them: ${stalePaths.join(', ')}`,
);
console.log('generated files: up to date');
