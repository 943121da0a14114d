import fc from 'fast-check';

import { createMoneyFormatter } from '../money/moneyFormatter';
import {
  createMonthlyAmountInput,
  createRateInput,
  createYearsInput,
  getSteppedValue,
} from './growthInputs';

const amountInput = createMonthlyAmountInput(
  createMoneyFormatter('USD', { locale: 'en-US', fractionDigits: 2 }),
);
const yearsInput = createYearsInput();
const rateInput = createRateInput('en-US');

describe('monthly amount', () => {
  it.each([
    ['1', 100],
    ['$1,250.50', 125_050],
    ['19,99', 1999],
    ['1,000,000', 100_000_000],
  ])('parses "%s" as %d', (text, expectedAmount) => {
    expect(amountInput.schema.parse(text)).toBe(expectedAmount);
  });

  it.each(['0.99', '1,000,000.01'])('states the limits for "%s"', (text) => {
    const { error } = amountInput.schema.safeParse(text);

    expect(error?.issues[0]?.message).toBe('Enter an amount from $1 to $1,000,000.');
  });

  it('applies the limits in major units of a currency without decimals', () => {
    const money = createMoneyFormatter('JPY', { locale: 'ja-JP', fractionDigits: 0 });

    expect(createMonthlyAmountInput(money)).toMatchObject({ minimum: 1, maximum: 1_000_000 });
  });
});

describe('years', () => {
  it.each(['10', ' 10 ', '10 years', '10yrs', '10.0', '١٠'])('parses "%s" as 10', (text) => {
    expect(yearsInput.schema.parse(text)).toBe(10);
  });

  it.each(['', '0', '51', '2.5', '-3', 'ten', '10 months', '1e1'])('rejects "%s"', (text) => {
    const { error } = yearsInput.schema.safeParse(text);

    expect(error?.issues[0]?.message).toBe('Enter a whole number from 1 to 50.');
  });
});

describe('rate', () => {
  it.each([
    ['0', 0],
    ['6%', 6],
    ['6,5', 6.5],
    ['6.25 %', 6.25],
    ['6.', 6],
    ['.5', 0.5],
    ['6 percent', 6],
    ['20', 20],
  ])('parses "%s" as %d', (text, expectedRate) => {
    expect(rateInput.schema.parse(text)).toBe(expectedRate);
  });

  it.each(['', '%', '-1', '20.01', '1,000', '6.5.1', '6%5', 'six'])('rejects "%s"', (text) => {
    const { error } = rateInput.schema.safeParse(text);

    expect(error?.issues[0]?.message).toBe('Enter a rate from 0 to 20, like 6.25%.');
  });

  it.each(['en-US', 'de-DE', 'fr-FR', 'tr-TR', 'ar-EG'])('parses its own %s format', (locale) => {
    const { schema, formatValue } = createRateInput(locale);
    const property = fc.property(fc.integer({ min: 0, max: 2000 }), (basisPoints) => {
      expect(schema.parse(formatValue(basisPoints / 100))).toBe(basisPoints / 100);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('getSteppedValue', () => {
  it.each([
    [500, 1, 600],
    [1000, -1, 900],
    [1000, 1, 1500],
    [10_000, -1, 9500],
    [10_000, 1, 15_000],
  ] as const)('scales the step from amount %d in direction %d', (amount, direction, expected) => {
    expect(getSteppedValue(amountInput, amount, direction)).toBe(expected);
  });

  it.each([
    [1, 6.5],
    [-1, 6],
  ] as const)('snaps a typed rate to a step in direction %d', (direction, expectedRate) => {
    expect(getSteppedValue(rateInput, 6.2, direction)).toBe(expectedRate);
  });

  it('stops at the minimum', () => {
    expect(getSteppedValue(amountInput, 100, -1)).toBe(100);
  });

  it('stops at the maximum', () => {
    expect(getSteppedValue(yearsInput, 50, 1)).toBe(50);
  });
});
