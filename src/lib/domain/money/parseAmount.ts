import { normalizeDigits } from './normalizeDigits';
import { getSeparators } from './separators';

const MAX_MAJOR_UNITS = 999_999_999;
// Bounds the work of the patterns below on a long paste.
const MAX_TEXT_LENGTH = 40;

// An optional currency label on either side of the number: "$", "R$", "CHF", "kr.", "د.ك.".
const LABEL = String.raw`(?:[\p{L}\p{M}]{1,5}[./]? ?|\p{Sc}){0,3}`;
const AMOUNT_PATTERN = new RegExp(
  String.raw`^(${LABEL})\s*([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\s*${LABEL})$`,
  'u',
);
// Suffixes that change the value ("5k", "2 mil", "50¢") or are mistyped digits ("1O").
const NON_CURRENCY_SUFFIX_PATTERN =
  /^(?:[a-z]|o+)$|^\s*(?:k|m|mn|mil|million|mio|bn|grand|thousand|hundred|lakhs?|crores?|cr|cents?|pence|¢)(?![a-z])|[万萬千百億亿만천]/i;
// Western (1,234,567) and Indian (12,34,567) grouping, with one separator throughout.
const GROUPED_INTEGER_PATTERN =
  /^[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?([.,' ])(?:\d{2}\2)+\d{3}$/;

export interface AmountFormat {
  locale: string;
  fractionDigits: number;
}

export type AmountProblem = 'empty' | 'malformed' | 'notPositive' | 'tooPrecise' | 'tooLarge';

/** Decides whether `numberText` has a decimal separator, which is its last "." or ",". */
function hasDecimalSeparator(numberText: string, format: AmountFormat): boolean {
  const separators = numberText.match(/[.,]/g);
  if (!separators) return false;
  if (!GROUPED_INTEGER_PATTERN.test(numberText)) return true;
  if (separators.length > 1) return false;

  // "1,234" or "1.234": only the locale tells a thousand from three decimals.
  const { group, decimal } = getSeparators(format.locale);
  if (separators[0] === decimal) return true;
  return format.fractionDigits >= 3 && separators[0] !== group;
}

function splitNumber(numberText: string, format: AmountFormat) {
  if (!hasDecimalSeparator(numberText, format)) return { integer: numberText, fraction: '' };
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const integer = numberText.slice(0, index);
  if (integer.includes(numberText.charAt(index))) return null;
  return { integer, fraction: numberText.slice(index + 1) };
}

/** Returns the amount in minor units, or the reason that `text` is not a valid amount. */
export function analyzeAmount(text: string, format: AmountFormat): number | AmountProblem {
  const normalizedText = normalizeDigits(text);
  if (normalizedText === '') return 'empty';
  if (normalizedText.length > MAX_TEXT_LENGTH) return 'malformed';
  if (/^[^\d]*[-−–]/.test(normalizedText)) return 'notPositive';

  const [, , numberText, suffix = ''] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  if (!numberText || NON_CURRENCY_SUFFIX_PATTERN.test(suffix)) return 'malformed';

  const parts = splitNumber(numberText, format);
  if (!parts || !/^\d*$/.test(parts.fraction)) return 'malformed';
  if (!/^\d*$/.test(parts.integer) && !GROUPED_INTEGER_PATTERN.test(parts.integer)) {
    return 'malformed';
  }
  if (parts.fraction.length > format.fractionDigits) return 'tooPrecise';

  const digits =
    parts.integer.replace(/\D/g, '') + parts.fraction.padEnd(format.fractionDigits, '0');
  const amount = Number(digits);
  if (amount === 0) return 'notPositive';
  return amount > MAX_MAJOR_UNITS * 10 ** format.fractionDigits ? 'tooLarge' : amount;
}

/** Returns a typed or pasted amount in minor units, or null when it is not a valid amount. */
export function parseAmount(text: string, format: AmountFormat): number | null {
  const result = analyzeAmount(text, format);
  return typeof result === 'number' ? result : null;
}
