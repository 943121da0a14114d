import { randomUUID } from 'node:crypto';

import { buildExpense, buildMonthBudget } from '@test/builders';
import { createTestDatabase } from '@test/sqlite';

import { getMonthOverview, getMonthSummary, saveMonthBudget } from './budgets';
import { findLatestCaps, saveCaps } from './categoryCaps';

it('totals each category, largest first', async () => {
  const database = await createTestDatabase({
    monthBudget: [buildMonthBudget({ amount: 900 })],
    expense: [
      buildExpense({ categoryId: 'groceries', amount: 200 }),
      buildExpense({ categoryId: 'groceries', amount: 300 }),
      buildExpense({ categoryId: 'housing', amount: 1000 }),
    ],
  });

  expect(await getMonthSummary(database, '2027-01')).toEqual({
    month: '2027-01',
    budget: 900,
    spent: 1500,
    expenseCount: 3,
    categoryTotals: [
      { categoryId: 'housing', amount: 1000, expenseCount: 1 },
      { categoryId: 'groceries', amount: 500, expenseCount: 2 },
    ],
  });
});

it('counts the first and last day of the month and no adjacent day', async () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];
  const database = await createTestDatabase({
    expense: dates.map((date) => buildExpense({ date })),
  });

  expect(await getMonthSummary(database, '2027-01')).toMatchObject({ expenseCount: 2 });
});

it('replaces the budget of a month that has one', async () => {
  const database = await createTestDatabase({ monthBudget: [buildMonthBudget()] });

  await saveMonthBudget(database, { id: 'new', month: '2027-01', amount: 5 });

  expect(await getMonthSummary(database, '2027-01')).toMatchObject({ budget: 5 });
});

it('offers the latest budget to a month without one', async () => {
  const database = await createTestDatabase({
    monthBudget: [
      buildMonthBudget({ month: '2026-09', amount: 1 }),
      buildMonthBudget({ month: '2026-11', amount: 2 }),
    ],
  });

  expect(await getMonthOverview(database, '2027-01')).toMatchObject({
    budget: null,
    latestBudget: 2,
  });
});

it('finds the caps of the latest month that is not after the given one', async () => {
  const database = await createTestDatabase();
  for (const month of ['2026-10', '2026-11', '2027-01']) {
    await saveCaps(database, { month, amounts: { kids: 100 } }, randomUUID);
  }

  expect(await findLatestCaps(database, '2026-12')).toMatchObject({ month: '2026-11' });
});

it('removes a cap that is saved as null', async () => {
  const database = await createTestDatabase();
  await saveCaps(database, { month: '2027-01', amounts: { kids: 100, health: 50 } }, randomUUID);

  await saveCaps(database, { month: '2027-01', amounts: { kids: null, health: 50 } }, randomUUID);

  expect((await findLatestCaps(database, '2027-01'))?.amounts).toEqual({ health: 50 });
});
