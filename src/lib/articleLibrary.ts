import type { Article } from '@/lib/domain/learn/articles';

/** Returns every article in reading order. `npm run generate:articles` validates and writes them. */
export function listArticles(): readonly Article[] {
  // An import would load the text at startup.
  return require('@assets/articles.generated.json');
}

export function getArticle(id: string): Article {
  const article = listArticles().find((candidate) => candidate.id === id);
  if (!article) throw new Error(`id must name a bundled article, received ${id}`);
  return article;
}
