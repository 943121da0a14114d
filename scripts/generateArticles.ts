import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import parseFrontMatter from 'gray-matter';

import { createArticle, type Article } from '@/lib/domain/learn/articles';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../assets/articles');
const OUTPUT_PATH = path.resolve(__dirname, '../assets/articles.generated.json');
// The number sets the reading order, and the remainder is the article's id.
const FILE_NAME_PATTERN = /^\d{3}-([a-z0-9-]+)\.md$/;

function readArticle(fileName: string): Article {
  const [, id] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (!id) throw new Error(`fileName must match ${FILE_NAME_PATTERN}, received ${fileName}`);
  const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
  const { data, content } = parseFrontMatter(source.replaceAll('\r\n', '\n'));
  return createArticle({ id, frontMatter: data, body: content.trim() });
}

const articles = readdirSync(SOURCE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.md'))
  .sort()
  .map(readArticle);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(articles, null, 2)}\n`);
