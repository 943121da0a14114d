import { normalizeSearchText } from '../text';

import type { PhraseList } from './allergen';

const IGNORED_CHARACTERS = /['`´\u00ad\u200b-\u200d\u2060]/g;
const CLAUSE_PUNCTUATION = /[,;:()[\]{}+&|–—\n]| - |\. /g;
// Every other ASCII and general punctuation character, symbols, and emoji.
const WORD_SEPARATORS = /[!-+\--/:-@[-`{-~\u00a0-\u00bf\u2000-\u2bff\ud800-\udfff\ufe0f]/g;

/**
 * Returns the form that phrase patterns match: lowercase unaccented words with a space on both
 * sides of each, and "," as a word wherever punctuation ends a clause.
 */
export function normalizeFoodText(text: string): string {
  const words = normalizeSearchText(text.replace(/\n/g, ','))
    .replace(/œ/g, 'oe')
    .replace(/\bgf\b/g, 'gluten free')
    .replace(/\Bfree\b/g, ' free')
    .replace(IGNORED_CHARACTERS, '')
    .replace(CLAUSE_PUNCTUATION, ' , ')
    .replace(/\//g, ' or ')
    .replace(WORD_SEPARATORS, ' ')
    .replace(/\d+/g, ' $& ');
  return ` ${words} `.replace(/ +/g, ' ');
}

function getPluralSource(phrase: string): string {
  if (phrase.endsWith('y')) return `${phrase.slice(0, -1)}(?:ys?|ies)`;
  if (phrase.endsWith('f')) return `${phrase.slice(0, -1)}(?:fs?|ves)`;
  return `${phrase}(?:e?s)?`;
}

/** Returns the regular expression source for any one of `phrases`, which must be normalized. */
export function getPhraseSource(phrases: PhraseList): string {
  const sources = phrases
    .split(',')
    .map((phrase) => phrase.trim())
    .filter(Boolean)
    // Alternation takes the first match, and a replacement must consume the longest.
    .sort((first, second) => second.length - first.length)
    .map((phrase) => getPluralSource(phrase).replace(/\s+/g, ' ?').replace(/\*/g, '[^ ]*'));
  return createAlternation(sources);
}

/** An empty `sources` gives an expression that never matches. */
export function createAlternation(sources: readonly string[]): string {
  return sources.length > 0 ? `(?:${sources.join('|')})` : '(?!)';
}

/** Matches `source` as whole words of normalized text. Use it with `search` and `replace`. */
export function createWordPattern(source: string): RegExp {
  return new RegExp(` ${source}(?= )`, 'g');
}

export function createPhrasePattern(phrases: PhraseList = ''): RegExp {
  return createWordPattern(getPhraseSource(phrases));
}

export function containsPattern(text: string, pattern: RegExp): boolean {
  return text.search(pattern) !== -1;
}

/** Leaves a placeholder word, so that the words on either side do not form a new phrase. */
export function maskPattern(text: string, pattern: RegExp): string {
  return text.replace(pattern, ' _');
}
