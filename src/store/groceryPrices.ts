import { getGroceryList, savePriceEstimates } from '@/lib/database/repositories/groceries';
import { getCurrencyFractionDigits } from '@/lib/domain/money/currencies';

import { createAiQueryFn } from './aiQueryFn';
import { api } from './api';
import { loadSettings } from './settings';

/** The server's limit. */
const ITEMS_PER_REQUEST = 150;

/** Prices every item without an entered price, so that one label describes all the estimates. */
const estimateGroceryPrices = createAiQueryFn(async (context) => {
  const { ai, database } = context;
  const list = await getGroceryList(database);
  if (!list) return;
  const { currency } = await loadSettings(context);
  const estimatedItems = list.items.filter(({ hasEnteredPrice }) => !hasEnteredPrice);

  for (let offset = 0; offset < estimatedItems.length; offset += ITEMS_PER_REQUEST) {
    const items = estimatedItems.slice(offset, offset + ITEMS_PER_REQUEST);
    const { prices, label } = await ai.estimatePrices({
      currency,
      items: items.map(({ name, qty, unit }) => ({ name, qty, unit })),
    });
    await savePriceEstimates(database, {
      listId: list.id,
      label,
      fractionDigits: getCurrencyFractionDigits(currency),
      estimates: items.map((item, index) => ({ item, price: prices[index]?.estPrice ?? null })),
    });
  }
});

const groceryPricesApi = api.injectEndpoints({
  endpoints: (build) => ({
    estimateGroceryPrices: build.mutation({
      queryFn: estimateGroceryPrices,
      // The request also updates the stored region.
      invalidatesTags: ['GroceryList', 'Settings'],
    }),
  }),
});

export const { useEstimateGroceryPricesMutation } = groceryPricesApi;
