import { z } from 'zod';

import { countDaysBetween, type DateRange } from '../dates';
import { createQuantitySchema } from '../ingredients/quantity';
import { normalizeUnit } from '../ingredients/units';
import { createOptionalAmountSchema } from '../money/amountSchema';
import type { AmountFormat } from '../money/parseAmount';
import { createOptionalTextSchema, createRequiredTextSchema } from '../text';
import { MAX_ITEM_NAME_LENGTH } from './planGroceries';

const MAX_UNIT_LENGTH = 30;
const MAX_RANGE_DAY_COUNT = 31;

const rangeSchema = z
  .object({ fromDate: z.iso.date(), toDate: z.iso.date() })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, 'Choose a last day on or after the first.')
  .refine(
    ({ fromDate, toDate }) => countDaysBetween(fromDate, toDate) < MAX_RANGE_DAY_COUNT,
    `Choose ${MAX_RANGE_DAY_COUNT} days or fewer.`,
  );

export function getRangeErrorMessage(range: DateRange): string | undefined {
  return rangeSchema.safeParse(range).error?.issues[0]?.message;
}

export const groceryBuildSchema = z.object({
  range: rangeSchema,
  /** Discards the previous list's checked state, edits and manual items. */
  startsFresh: z.boolean(),
});

export type GroceryBuild = z.output<typeof groceryBuildSchema>;

export function createGroceryItemSchema(amountFormat: AmountFormat) {
  return z
    .object({
      name: createRequiredTextSchema(MAX_ITEM_NAME_LENGTH, 'Enter what to buy.'),
      qty: createQuantitySchema(amountFormat.locale),
      unit: createOptionalTextSchema(MAX_UNIT_LENGTH).transform(normalizeUnit),
      enteredPrice: createOptionalAmountSchema(amountFormat),
    })
    .transform((item) => (item.qty === 0 && item.unit !== '' ? { ...item, qty: 1 } : item));
}

export type GroceryItemDraft = z.output<ReturnType<typeof createGroceryItemSchema>>;
