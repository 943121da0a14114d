import { readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createOpenApiDocument } from './openApiDocument.js';

const outputUrl = new URL('../openapi.json', import.meta.url);
const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
const documentText = `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`;

if (!values.check) {
  await writeFile(outputUrl, documentText);
} else if ((await readFile(outputUrl, 'utf8')) !== documentText) {
  console.error('openapi.json differs from src/schemas. Run `npm run generate:openapi`.');
  process.exitCode = 1;
}
