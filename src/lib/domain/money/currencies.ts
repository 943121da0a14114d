import { currencies } from 'countries-list/currencies';

import type { Locale } from '../locale';
import { normalizeSearchText } from '../text';

const FALLBACK_CURRENCY = 'USD';
const FALLBACK_FRACTION_DIGITS = 2;

// ISO 4217 codes for funds, metals, accounting units and testing, which no household budgets in.
const NON_CASH_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW VED XAD XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

export interface Currency {
  code: string;
  name: string;
  symbol: string;
}

const fractionDigitsByCode = new Map(
  Object.entries(currencies).map(([code, { decimals }]) => [code, decimals]),
);

const CURRENCIES: Currency[] = Object.entries(currencies)
  .filter(([code, { withdrawn }]) => !withdrawn && !NON_CASH_CODES.has(code))
  .map(([code, { name, symbolNative }]) => ({ code, name, symbol: symbolNative }))
  // Not localeCompare, which calls native code for each comparison on Hermes.
  .sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1));

export function findCurrency(code: string | null): Currency | undefined {
  return CURRENCIES.find((currency) => currency.code === code);
}

/** Accepts an unlisted `code`, because the list drops a currency after it is withdrawn. */
export function getCurrencyFractionDigits(code: string): number {
  return fractionDigitsByCode.get(code) ?? FALLBACK_FRACTION_DIGITS;
}

export function getDefaultCurrency({ currencyCode }: Locale): string {
  return findCurrency(currencyCode)?.code ?? FALLBACK_CURRENCY;
}

/** Lists the currencies whose code, name or symbol contains every word of `query`, by name. */
export function searchCurrencies(query: string): Currency[] {
  const words = normalizeSearchText(query).split(' ');
  return CURRENCIES.filter(({ code, name, symbol }) => {
    const searchText = normalizeSearchText(`${code} ${name} ${symbol}`);
    return words.every((word) => searchText.includes(word));
  });
}
