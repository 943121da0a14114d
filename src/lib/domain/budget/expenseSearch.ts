import pluralize from 'pluralize';

import { CATEGORY_IDS, CATEGORY_NAMES, type CategoryId } from '../categories';
import { normalizeDigits } from '../money/normalizeDigits';
import { parseAmount, type AmountFormat } from '../money/parseAmount';
import { normalizeSearchText } from '../text';

// Bounds the size of the SQL statement when a long text is pasted.
const MAX_TERM_COUNT = 12;
// A word, or a number whose thousands are separated by spaces.
const TERM_PATTERN = /\d{1,3}(?: \d{3})+\S*|\S+/g;

/** One word of a search. An expense matches it by note, by category or by amount. */
export interface SearchTerm {
  text: string;
  categoryIds: CategoryId[];
  amountRange: { minimum: number; maximum: number } | null;
}

function listMatchingCategories(text: string): CategoryId[] {
  return CATEGORY_IDS.filter((categoryId) =>
    normalizeSearchText(CATEGORY_NAMES[categoryId])
      .split(' ')
      .some((word) => word.startsWith(text) || pluralize.singular(word) === text),
  );
}

/** Decimals that were not typed match any digit: "42" and "42.8" find 42.85, "42.80" does not. */
function getAmountRange(text: string, format: AmountFormat): SearchTerm['amountRange'] {
  const amount = parseAmount(text, format);
  // parseAmount reads letters as a currency label, which would make "7up" an amount.
  if (amount === null || /\p{L}/u.test(text)) return null;
  const typedDigits = normalizeDigits(text).replace(/\D/g, '');
  const lastDigitUnit = amount / Number(typedDigits);
  return { minimum: amount, maximum: amount + lastDigitUnit - 1 };
}

/** Splits a typed search into the terms that an expense must all match. */
export function parseExpenseSearch(searchText: string, format: AmountFormat): SearchTerm[] {
  const words: string[] = normalizeSearchText(searchText).match(TERM_PATTERN) ?? [];
  return words
    .filter((word) => !/^\p{Sc}$/u.test(word))
    .slice(0, MAX_TERM_COUNT)
    .map((text) => ({
      text,
      categoryIds: listMatchingCategories(text),
      amountRange: getAmountRange(text, format),
    }));
}
