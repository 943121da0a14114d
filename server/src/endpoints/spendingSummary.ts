import { CATEGORY_IDS, CATEGORY_NAMES, type InsightsRequest } from '../schemas/insights.js';

type SpendingFigures = Pick<InsightsRequest, 'budget' | 'totals' | 'prevTotals'>;

function sumTotals(totals: InsightsRequest['totals']): number {
  return CATEGORY_IDS.reduce((sum, categoryId) => sum + (totals[categoryId] ?? 0), 0);
}

function getPercent(part: number, whole: number | null): number | null {
  return whole ? Math.round((part * 100) / whole) : null;
}

/** Reduces amounts to whole percentages, so the model does no arithmetic and sees no amount. */
export function summarizeSpending({ budget, totals, prevTotals }: SpendingFigures) {
  const spent = sumTotals(totals);
  const previousSpent = sumTotals(prevTotals);

  const categories = CATEGORY_IDS.map((categoryId) => ({
    name: CATEGORY_NAMES[categoryId],
    amount: totals[categoryId] ?? 0,
    previousAmount: prevTotals[categoryId] ?? 0,
  }))
    .filter(({ amount, previousAmount }) => amount > 0 || previousAmount > 0)
    .sort((first, second) => second.amount - first.amount)
    .map(({ name, amount, previousAmount }) => ({
      name,
      percentOfSpending: getPercent(amount, spent),
      percentOfBudget: getPercent(amount, budget),
      percentChangeFromLastMonth: getPercent(amount - previousAmount, previousAmount),
    }));

  return {
    hasSpending: spent > 0,
    // Separate from percentOfBudget, which rounds 100.4% to 100.
    isOverBudget: budget !== null && spent > budget,
    percentOfBudget: getPercent(spent, budget),
    percentChangeFromLastMonth: getPercent(spent - previousSpent, previousSpent),
    categories,
  };
}

export type SpendingSummary = ReturnType<typeof summarizeSpending>;
