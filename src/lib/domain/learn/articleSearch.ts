import pluralize from 'pluralize';

import { normalizeSearchText } from '../text';
import { listTextBlocks, type Article } from './articles';
import { TOPIC_NAMES } from './topics';

// Dropped from a query, so that a question finds the same articles as its keywords.
const STOP_WORDS = new Set(
  'a an and are can do does for how i in is it my of on should the to what when why with'.split(
    ' ',
  ),
);

interface IndexEntry {
  article: Article;
  titleWords: string[];
  sentences: { text: string; words: string[] }[];
}

export interface ArticleMatch {
  article: Article;
  /** The sentence that best explains the match, or null when the title and topic do. */
  excerpt: string | null;
}

type WordMatcher = (word: string) => boolean;

function splitWords(text: string): string[] {
  const searchText = normalizeSearchText(text).replaceAll("'", '');
  return searchText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function splitSentences(text: string): string[] {
  return text.replace(/([.?!]”?) (?=[A-Z“])/g, '$1\n').split('\n');
}

/** A term matches the start of a word, so "rice" does not match "price", or its own singular. */
function createWordMatcher(term: string): WordMatcher {
  const singular = pluralize.singular(term);
  return (word) => word.startsWith(term) || word === singular;
}

function countMatchedTerms(words: string[], matchers: WordMatcher[]): number {
  return matchers.filter((matcher) => words.some(matcher)).length;
}

function scoreEntry({ article, titleWords, sentences }: IndexEntry, matchers: WordMatcher[]) {
  const words = [...titleWords, ...sentences.flatMap((sentence) => sentence.words)];
  if (countMatchedTerms(words, matchers) < matchers.length) return null;

  const titleScore = countMatchedTerms(titleWords, matchers);
  const sentenceScores = sentences.map((sentence) => countMatchedTerms(sentence.words, matchers));
  const bestSentenceScore = Math.max(...sentenceScores);
  const bestSentence = sentences[sentenceScores.indexOf(bestSentenceScore)];
  return {
    article,
    excerpt: bestSentence && titleScore < matchers.length ? bestSentence.text : null,
    titleScore,
    bestSentenceScore,
    bodyScore: sentenceScores.reduce((sum, score) => sum + score, 0),
  };
}

export function createSearchIndex(articles: readonly Article[]): IndexEntry[] {
  return articles.map((article) => ({
    article,
    titleWords: splitWords(`${article.title} ${TOPIC_NAMES[article.topic]}`),
    sentences: listTextBlocks(article.body)
      .flatMap(splitSentences)
      .map((text) => ({ text, words: splitWords(text) })),
  }));
}

/** Lists the articles that contain every keyword of `query`, with title and topic matches first. */
export function searchArticles(index: readonly IndexEntry[], query: string): ArticleMatch[] {
  const terms = splitWords(query);
  const keywords = terms.filter((term) => !STOP_WORDS.has(term));
  const matchers = (keywords.length > 0 ? keywords : terms).map(createWordMatcher);
  if (matchers.length === 0) return [];
  return index
    .flatMap((entry) => scoreEntry(entry, matchers) ?? [])
    .sort(
      (first, second) =>
        second.titleScore - first.titleScore ||
        second.bestSentenceScore - first.bestSentenceScore ||
        second.bodyScore - first.bodyScore,
    )
    .map(({ article, excerpt }) => ({ article, excerpt }));
}
