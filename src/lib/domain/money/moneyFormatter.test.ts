import fc from 'fast-check';

import { createMoneyFormatter } from './moneyFormatter';
import { parseAmount } from './parseAmount';

const createFormatter = (currency, fractionDigits, locale = 'en-US') =>
  createMoneyFormatter(currency, { locale, fractionDigits });

it.each([
  ['USD', 2, 1234, '$12.34'],
  ['JPY', 2, 1234, '¥12.34'],
  ['JPY', 2, 120_000, '¥1,200'],
  ['USD', 3, 12_340, '$12.34'],
  ['USD', 3, 2375, '$2.375'],
])('formats %s stored with %d digits: %d reads %s', (currency, digits, amount, expectedText) => {
  expect(createFormatter(currency, digits).formatAmount(amount)).toBe(expectedText);
});

it('formats a currency that has been withdrawn', () => {
  expect(createFormatter('BGN', 2).formatAmount(1230)).toBe('BGN\u00a012.30');
});

it('omits the decimals of a whole amount in the short format', () => {
  expect(createFormatter('USD', 2).formatShortAmount(280_000)).toBe('$2,800');
});

it.each([
  [0, '0'],
  [148_640, '1.49K'],
  [28_000_000, '280K'],
  [99_999_900, '1M'],
  [1_172_970_851, '11.7M'],
])('formats %d compactly as %s', (amount, expectedText) => {
  expect(createFormatter('USD', 2).formatCompactAmount(amount)).toBe(expectedText);
});

it('extracts the symbol of a currency that follows the number', () => {
  expect(createFormatter('EUR', 2, 'de-DE').currencySymbol).toBe('€');
});

it('produces input text that parses to the same amount', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG', 'fa-IR'),
      fc.constantFrom(['JPY', 0], ['JPY', 2], ['USD', 2], ['USD', 3], ['BHD', 3]),
      (amount, locale, [currency, fractionDigits]) => {
        const money = createFormatter(currency, fractionDigits, locale);
        expect(parseAmount(money.formatAmountInput(amount), money.amountFormat)).toBe(amount);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
