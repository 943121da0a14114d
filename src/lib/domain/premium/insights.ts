import { z } from 'zod';

import type { CategoryTotal, MonthSummary } from '../budget/monthSummary';
import type { IsoMonth } from '../dates';

const insightItemsSchema = z
  .array(z.object({ kind: z.enum(['tip', 'warning']), text: z.string().min(1) }))
  .min(1);

/** The schema of each JSON column's parsed value, by table and column. */
export const INSIGHT_JSON_SCHEMAS = { insightResult: { items: insightItemsSchema } };

export interface InsightResult {
  month: IsoMonth;
  items: z.infer<typeof insightItemsSchema>;
  /** ISO 8601 instant. */
  createdAt: string;
}

function getAmountsByCategory(categoryTotals: readonly CategoryTotal[]) {
  return Object.fromEntries(categoryTotals.map(({ categoryId, amount }) => [categoryId, amount]));
}

/** Returns all that an insights request says about the household: no notes, names or dates. */
export function createInsightDetails(summary: MonthSummary, previousSummary: MonthSummary) {
  return {
    budget: summary.budget,
    totals: getAmountsByCategory(summary.categoryTotals),
    prevTotals: getAmountsByCategory(previousSummary.categoryTotals),
  };
}
