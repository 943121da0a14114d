import { z } from 'zod';

import { normalizeDigits } from '../money/normalizeDigits';
import { getSeparators } from '../money/separators';

const MAX_QUANTITY = 100_000;

const FRACTION_CHARACTER_PATTERN = /[¼-¾⅐-⅞]/g;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)(?:\s+|\s*-\s*))?(\d+)\s*[/⁄]\s*(\d+)$/;
// "1,250" and "1.250" can mean 1250, unless the separator is the locale's decimal one.
const AMBIGUOUS_SEPARATOR_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

const FRACTION_CHARACTERS = [
  { value: 1 / 8, character: '⅛' },
  { value: 1 / 4, character: '¼' },
  { value: 1 / 3, character: '⅓' },
  { value: 1 / 2, character: '½' },
  { value: 2 / 3, character: '⅔' },
  { value: 3 / 4, character: '¾' },
];
// Lets a third that was rounded to 2 decimals match.
const FRACTION_TOLERANCE = 0.004;

/** Reads 1.5, 1,5, 3/4, 1 1/2 or 1½. Returns null for any other text. */
export function parseQuantity(text: string, locale: string): number | null {
  // Without the space, normalization would turn 1½ into 11/2.
  const normalizedText = normalizeDigits(text.replace(FRACTION_CHARACTER_PATTERN, ' $&'));
  const [, ambiguousSeparator] = AMBIGUOUS_SEPARATOR_PATTERN.exec(normalizedText) ?? [];
  if (ambiguousSeparator && ambiguousSeparator !== getSeparators(locale).decimal) return null;
  if (DECIMAL_PATTERN.test(normalizedText)) return Number(normalizedText.replace(',', '.'));

  const [, whole = 0, numerator, denominator] = FRACTION_PATTERN.exec(normalizedText) ?? [];
  const quantity = Number(whole) + Number(numerator) / Number(denominator);
  return Number.isFinite(quantity) ? quantity : null;
}

/** Converts the text of a quantity field to a number. A blank field becomes 0, unspecified. */
export function createQuantitySchema(locale: string) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? 0 : parseQuantity(text, locale)))
    .pipe(
      z.number('Try a number like 2, 1.5 or 3/4.').max(MAX_QUANTITY, 'Use a smaller quantity.'),
    );
}

export function roundQuantity(quantity: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // toPrecision removes binary error first: 1.005 * 100 is 100.49999999999999.
  return Math.round(Number((quantity * scale).toPrecision(12))) / scale;
}

/** Returns text that `parseQuantity` reads back, or an empty string when `quantity` is 0. */
export function formatQuantity(
  quantity: number,
  { locale, usesFractions }: { locale: string; usesFractions: boolean },
): string {
  if (quantity === 0) return '';
  const whole = Math.floor(quantity);
  const fraction = FRACTION_CHARACTERS.find(
    ({ value }) => Math.abs(quantity - whole - value) < FRACTION_TOLERANCE,
  );
  if (usesFractions && fraction) return `${whole || ''}${fraction.character}`;
  return String(roundQuantity(quantity, 3)).replace('.', getSeparators(locale).decimal);
}
