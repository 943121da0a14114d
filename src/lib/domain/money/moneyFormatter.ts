import { getCurrencyFractionDigits } from './currencies';
import type { AmountFormat } from './parseAmount';
import { getSeparators } from './separators';

const COMPACT_SUFFIXES = ['', 'K', 'M', 'B', 'T'];
const COMPACT_DIGIT_COUNT = 3;

export interface MoneyFormatter {
  /** The scale of stored amounts, for parsing. */
  amountFormat: AmountFormat;
  currencySymbol: string;
  /** $1,486.40 */
  formatAmount(amount: number): string;
  /** $2,800 for a whole amount, otherwise as `formatAmount`. */
  formatShortAmount(amount: number): string;
  /** $87, rounded to whole major units. */
  formatRoundedAmount(amount: number): string;
  /** 1.49K, without the currency, for a label with no room for `formatRoundedAmount`. */
  formatCompactAmount(amount: number): string;
  /** 1486.40, the editable text that `parseAmount` reads back to the same amount. */
  formatAmountInput(amount: number): string;
}

export function createMoneyFormatter(currency: string, amountFormat: AmountFormat): MoneyFormatter {
  const { locale, fractionDigits } = amountFormat;
  const minorUnitsPerMajor = 10 ** fractionDigits;
  const currencyDigits = Math.min(getCurrencyFractionDigits(currency), fractionDigits);

  function createFormat(minimumFractionDigits: number, maximumFractionDigits: number) {
    const options = { currency, minimumFractionDigits, maximumFractionDigits };
    return new Intl.NumberFormat(locale, { style: 'currency', ...options });
  }
  // An amount entered under a currency with more decimals keeps them.
  const exactFormat = createFormat(currencyDigits, fractionDigits);
  const wholeFormat = createFormat(0, 0);
  const formatAmount = (amount: number) => exactFormat.format(amount / minorUnitsPerMajor);
  const formatRoundedAmount = (amount: number) => wholeFormat.format(amount / minorUnitsPerMajor);

  // Hermes on iOS ignores Intl.NumberFormat's compact notation.
  function formatCompactAmount(amount: number) {
    const majorUnits = Number((amount / minorUnitsPerMajor).toPrecision(COMPACT_DIGIT_COUNT));
    const suffixIndex = Math.floor(Math.log10(Math.max(majorUnits, 1)) / 3);
    const numberText = (majorUnits / 1000 ** suffixIndex).toLocaleString(locale);
    return `${numberText}${COMPACT_SUFFIXES[suffixIndex]}`;
  }

  function formatAmountInput(amount: number) {
    const integer = Math.floor(amount / minorUnitsPerMajor);
    const remainder = amount % minorUnitsPerMajor;
    if (remainder === 0) return String(integer);
    const fraction = String(remainder).padStart(fractionDigits, '0').replace(/0+$/, '');
    return `${integer}${getSeparators(locale).decimal}${fraction.padEnd(currencyDigits, '0')}`;
  }

  return {
    amountFormat,
    currencySymbol: wholeFormat.format(0).replace(/[\p{Nd}\s\u200e\u200f]/gu, ''),
    formatAmount,
    formatShortAmount: (amount) =>
      amount % minorUnitsPerMajor === 0 ? formatRoundedAmount(amount) : formatAmount(amount),
    formatRoundedAmount,
    formatCompactAmount,
    formatAmountInput,
  };
}
