import fc from 'fast-check';

import { analyzeAmount, parseAmount } from './parseAmount';

const US = { locale: 'en-US', fractionDigits: 2 };
const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR', 'sv-SE', 'ar-EG', 'bn-BD'];

it.each([
  ['8,45', 'de-DE', 2, 845],
  ['8.45', 'de-DE', 2, 845],
  ['3,200', 'ja-JP', 0, 3200],
  ['2.375', 'en-BH', 3, 2375],
  ['2.375', 'fr-FR', 3, 2375],
  ['2.375', 'de-DE', 2, 237_500],
  ['$.50', 'en-US', 2, 50],
  ['Rs. 500', 'en-IN', 2, 50_000],
  ['40 dollars', 'en-US', 2, 4000],
  ['007', 'en-US', 2, 700],
  ['999,999,999', 'en-US', 2, 99_999_999_900],
])('reads %j in %s with %d fraction digits as %d', (text, locale, fractionDigits, expected) => {
  expect(parseAmount(text, { locale, fractionDigits })).toBe(expected);
});

it.each([
  ['  ', 'empty'],
  ['5k', 'malformed'],
  ['2 million', 'malformed'],
  ['50¢', 'malformed'],
  ['1O', 'malformed'],
  ['12 34', 'malformed'],
  ['1,23,4', 'malformed'],
  ['(5)', 'malformed'],
  ['$-5', 'notPositive'],
  ['0', 'notPositive'],
  ['1.234', 'tooPrecise'],
  ['999,999,999.01', 'tooLarge'],
  ['9'.repeat(10_000), 'malformed'],
])('rejects %j as %s', (text, expectedProblem) => {
  expect(analyzeAmount(text, US)).toBe(expectedProblem);
});

it('reads back any amount that Intl formats as currency', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      fc.constantFrom(...LOCALES),
      fc.constantFrom(['USD', 2], ['EUR', 2], ['JPY', 0], ['BHD', 3], ['XOF', 0], ['PEN', 2]),
      (amount, locale, [currency, fractionDigits]) => {
        const format = new Intl.NumberFormat(locale, { style: 'currency', currency });
        const text = format.format(amount / 10 ** fractionDigits);
        expect(parseAmount(text, { locale, fractionDigits })).toBe(amount);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

it('returns null or a positive integer for any text', () => {
  fc.assert(
    fc.property(fc.stringOf(fc.constantFrom(..."0123456789.,' $-e")), (text) => {
      const amount = parseAmount(text, US) ?? 1;
      expect(Number.isSafeInteger(amount) && amount > 0).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
