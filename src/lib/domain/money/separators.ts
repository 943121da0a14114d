import { normalizeDigits } from './normalizeDigits';

export interface Separators {
  group: string;
  decimal: string;
}

const separatorsByLocale = new Map<string, Separators>();

// Read from a formatted sample because Hermes on iOS has no NumberFormat.formatToParts.
function readSeparators(locale: string): Separators {
  const sample = normalizeDigits(new Intl.NumberFormat(locale).format(1234567.5));
  const punctuation = sample.replace(/\d/g, '');
  return { group: punctuation.slice(-2, -1), decimal: punctuation.slice(-1) };
}

export function getSeparators(locale: string): Separators {
  const separators = separatorsByLocale.get(locale) ?? readSeparators(locale);
  separatorsByLocale.set(locale, separators);
  return separators;
}
