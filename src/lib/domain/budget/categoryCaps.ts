import { z } from 'zod';

import { CATEGORY_IDS, type CategoryId } from '../categories';
import type { IsoMonth } from '../dates';
import { createOptionalAmountSchema } from '../money/amountSchema';
import type { AmountFormat } from '../money/parseAmount';

/** A category that is absent or null has no cap. */
export type CapAmounts = Partial<Record<CategoryId, number | null>>;

export interface MonthCaps {
  month: IsoMonth;
  amounts: CapAmounts;
}

export function createCapsSchema(amountFormat: AmountFormat) {
  return z.object({
    amounts: z.record(z.enum(CATEGORY_IDS), createOptionalAmountSchema(amountFormat)),
  });
}
