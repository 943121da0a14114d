import type { MonthSummary } from './monthSummary';
import { getAverageSpent, listCategoryChanges, listTrendMonths } from './trends';

function buildSummary(overrides: Partial<MonthSummary>): MonthSummary {
  const summary = { month: '2027-01', budget: null, spent: 0, expenseCount: 0, categoryTotals: [] };
  return { ...summary, ...overrides };
}

it('lists six months across a year end', () => {
  expect(listTrendMonths('2027-02').join(' ')).toBe(
    '2026-09 2026-10 2026-11 2026-12 2027-01 2027-02',
  );
});

it('averages neither the current month nor months without expenses', () => {
  const summaries = [
    buildSummary({ month: '2026-10', spent: 0 }),
    buildSummary({ month: '2026-11', spent: 100 }),
    buildSummary({ month: '2026-12', spent: 300 }),
    buildSummary({ month: '2027-01', spent: 5 }),
  ];

  expect(getAverageSpent(summaries, '2027-01')).toBe(200);
});

it('compares the categories that have spending in either month', () => {
  const january = buildSummary({
    categoryTotals: [{ categoryId: 'kids', amount: 50, expenseCount: 1 }],
  });
  const december = buildSummary({
    categoryTotals: [{ categoryId: 'groceries', amount: 80, expenseCount: 1 }],
  });

  expect(listCategoryChanges(january, december)).toEqual([
    { categoryId: 'kids', amount: 50, previousAmount: 0 },
    { categoryId: 'groceries', amount: 0, previousAmount: 80 },
  ]);
});
