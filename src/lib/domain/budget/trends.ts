import { CATEGORY_IDS, type CategoryId } from '../categories';
import { addMonths, type IsoMonth } from '../dates';

import { getCategoryTotal, type MonthSummary } from './monthSummary';

const TREND_MONTH_COUNT = 6;

export interface CategoryChange {
  categoryId: CategoryId;
  amount: number;
  previousAmount: number;
}

/** Lists the months of the chart, oldest first. */
export function listTrendMonths(lastMonth: IsoMonth): IsoMonth[] {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    addMonths(lastMonth, index + 1 - TREND_MONTH_COUNT),
  );
}

/** Averages the finished months that have expenses. Returns null when there are none. */
export function getAverageSpent(
  summaries: readonly MonthSummary[],
  currentMonth: IsoMonth,
): number | null {
  const finishedMonths = summaries.filter(({ month, spent }) => month < currentMonth && spent > 0);
  if (finishedMonths.length === 0) return null;
  const total = finishedMonths.reduce((sum, { spent }) => sum + spent, 0);
  return Math.round(total / finishedMonths.length);
}

/** Lists the categories with spending in either month, by their amount in `summary`. */
export function listCategoryChanges(
  summary: MonthSummary,
  previousSummary: MonthSummary,
): CategoryChange[] {
  return CATEGORY_IDS.map((categoryId) => ({
    categoryId,
    amount: getCategoryTotal(summary, categoryId).amount,
    previousAmount: getCategoryTotal(previousSummary, categoryId).amount,
  }))
    .filter(({ amount, previousAmount }) => amount > 0 || previousAmount > 0)
    .sort(
      (left, right) => right.amount - left.amount || right.previousAmount - left.previousAmount,
    );
}
