import { z } from 'zod';

import { createAmountSchema } from '../money/amountSchema';
import type { MoneyFormatter } from '../money/moneyFormatter';
import { normalizeDigits } from '../money/normalizeDigits';

const MAX_MONTHLY_MAJOR_UNITS = 1_000_000;
const MAX_YEARS = 50;
const MAX_RATE_PERCENT = 20;
const RATE_STEP_PERCENT = 0.5;

const DECIMAL_PATTERN = /^(?:\d+[.,]?\d{0,2}|[.,]\d{1,2})$/;

/** The rules of one calculator input that can be typed or stepped. */
export interface GrowthInput {
  minimum: number;
  maximum: number;
  initialValue: number;
  schema: z.ZodType<number, string>;
  formatValue: (value: number) => string;
  getStepSize: (value: number, direction: -1 | 1) => number;
}

/** Accepts either decimal separator. Three decimals are invalid, since "1,000" is ambiguous. */
function createDecimalSchema(unitPattern: RegExp, message: string) {
  return z
    .string()
    .transform((text) => normalizeDigits(text).replace(unitPattern, '').trim())
    .pipe(z.string().regex(DECIMAL_PATTERN, message))
    .transform((text) => Number(text.replace(',', '.')));
}

export function createMonthlyAmountInput(money: MoneyFormatter): GrowthInput {
  const minorUnitsPerMajor = 10 ** money.amountFormat.fractionDigits;
  const minimum = minorUnitsPerMajor;
  const maximum = MAX_MONTHLY_MAJOR_UNITS * minorUnitsPerMajor;
  const formatValue = money.formatShortAmount;
  const message = `Enter an amount from ${formatValue(minimum)} to ${formatValue(maximum)}.`;
  return {
    minimum,
    maximum,
    initialValue: 100 * minorUnitsPerMajor,
    schema: createAmountSchema(money.amountFormat).pipe(
      z.number().min(minimum, message).max(maximum, message),
    ),
    formatValue,
    // In major units: 1 below 10, 5 below 100, 50 below 1,000, and so on.
    getStepSize(amount, direction) {
      const digitCount = String(direction === 1 ? amount : amount - 1).length;
      return Math.max(minorUnitsPerMajor, 10 ** (digitCount - 1) / 2);
    },
  };
}

export function createYearsInput(): GrowthInput {
  const message = `Enter a whole number from 1 to ${MAX_YEARS}.`;
  return {
    minimum: 1,
    maximum: MAX_YEARS,
    initialValue: 10,
    schema: createDecimalSchema(/(?:y|yrs?|years?)$/i, message).pipe(
      z.number(message).int(message).min(1, message).max(MAX_YEARS, message),
    ),
    formatValue: String,
    getStepSize: () => 1,
  };
}

export function createRateInput(locale: string): GrowthInput {
  const format = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 2 });
  const message = `Enter a rate from 0 to ${MAX_RATE_PERCENT}, like ${format.format(0.0625)}.`;
  return {
    minimum: 0,
    maximum: MAX_RATE_PERCENT,
    initialValue: 6,
    schema: createDecimalSchema(/^[%٪]|(?:[%٪]|percent)$/i, message).pipe(
      z.number(message).max(MAX_RATE_PERCENT, message),
    ),
    formatValue: (ratePercent) => format.format(ratePercent / 100),
    getStepSize: () => RATE_STEP_PERCENT,
  };
}

/** Returns the next multiple of the step size in `direction`, within the limits of `input`. */
export function getSteppedValue(input: GrowthInput, value: number, direction: -1 | 1): number {
  const stepSize = input.getStepSize(value, direction);
  const stepCount = direction === 1 ? Math.floor(value / stepSize) : Math.ceil(value / stepSize);
  return Math.min(input.maximum, Math.max(input.minimum, (stepCount + direction) * stepSize));
}
