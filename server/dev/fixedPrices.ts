import type { PricesInput, PricesReply } from '../src/endpoints/prices.js';
import { getFractionDigits } from '../src/schemas/currency.js';

const DEFAULT_PRICE = 2.49;

/** Typical US package prices. The first keyword that an item's name contains applies. */
const PRICES_BY_KEYWORD = Object.entries({
  salmon: 11.99,
  chicken: 7.49,
  beef: 6.99,
  turkey: 5.49,
  oil: 5.99,
  cheese: 3.99,
  parmesan: 4.49,
  yogurt: 3.79,
  milk: 3.29,
  butter: 3.49,
  egg: 3.19,
  bread: 2.79,
  potato: 2.99,
  rice: 1.89,
  pasta: 1.29,
  tomato: 1.59,
  bean: 1.09,
  banana: 1.19,
  carrot: 1.29,
  onion: 0.89,
  garlic: 0.69,
  salt: 0.99,
});

export function createFixedPrices({ currency, items }: PricesInput): PricesReply {
  // Keeps prices in currencies without a minor unit, such as JPY, at a plausible magnitude.
  const exchangeRate = getFractionDigits(currency) === 0 ? 100 : 1;
  return {
    prices: items.map(({ id, name }) => {
      const match = PRICES_BY_KEYWORD.find(([keyword]) => name.toLowerCase().includes(keyword));
      return { id, price: (match?.[1] ?? DEFAULT_PRICE) * exchangeRate };
    }),
  };
}
