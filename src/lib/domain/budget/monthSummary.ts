import { z } from 'zod';

import type { CategoryId } from '../categories';
import type { IsoMonth } from '../dates';
import { createAmountSchema } from '../money/amountSchema';
import type { AmountFormat } from '../money/parseAmount';

import type { MonthCaps } from './categoryCaps';

export interface CategoryTotal {
  categoryId: CategoryId;
  amount: number;
  expenseCount: number;
}

export interface MonthSummary {
  month: IsoMonth;
  budget: number | null;
  spent: number;
  expenseCount: number;
  /** The categories with spending, largest first. */
  categoryTotals: CategoryTotal[];
}

export interface MonthOverview extends MonthSummary {
  /** The month's own budget, or else that of the latest month with one. */
  latestBudget: number | null;
  /** The month's own caps, or else those of the latest earlier month with any. */
  latestCaps: MonthCaps | null;
}

export function createBudgetSchema(amountFormat: AmountFormat) {
  return z.object({ amount: createAmountSchema(amountFormat) });
}

export function getCategoryTotal(summary: MonthSummary, categoryId: CategoryId): CategoryTotal {
  const total = summary.categoryTotals.find((candidate) => candidate.categoryId === categoryId);
  return total ?? { categoryId, amount: 0, expenseCount: 0 };
}
