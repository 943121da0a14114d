import type { CategoryTotal, MonthOverview, MonthSummary } from '@/lib/domain/budget/monthSummary';
import type { IsoMonth } from '@/lib/domain/dates';

import { CompiledQuery } from '../kysely';
import type { Database, Tables } from '../schema';

import { findLatestCaps } from './categoryCaps';

/** Sets the month's budget. A month that already has one keeps its id. */
export async function saveMonthBudget(
  database: Database,
  budget: Tables['monthBudget'],
): Promise<void> {
  await database
    .insertInto('monthBudget')
    .values(budget)
    .onConflict((conflict) => conflict.column('month').doUpdateSet({ amount: budget.amount }))
    .execute();
}

export async function deleteMonthBudget(database: Database, month: IsoMonth): Promise<void> {
  await database.deleteFrom('monthBudget').where('month', '=', month).execute();
}

async function findLatestBudget(database: Database): Promise<number | null> {
  const row = await database
    .selectFrom('monthBudget')
    .select('amount')
    .orderBy('month', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.amount ?? null;
}

// One statement, because each is a round trip to native code. The budget is the uncategorized row.
const MONTH_SUMMARY_SQL = `
  SELECT categoryId, sum(amount) AS amount, count(*) AS expenseCount
  FROM expense WHERE date BETWEEN ? AND ? GROUP BY categoryId
  UNION ALL
  SELECT NULL, amount, 0 FROM monthBudget WHERE month = ?
  ORDER BY amount DESC, categoryId`;

export async function getMonthSummary(database: Database, month: IsoMonth): Promise<MonthSummary> {
  // Dates compare as text, so day 31 also bounds a shorter month.
  const query = CompiledQuery.raw(MONTH_SUMMARY_SQL, [`${month}-01`, `${month}-31`, month]);
  const { rows } = await database.executeQuery<
    CategoryTotal | { categoryId: null; amount: number }
  >(query);

  const categoryTotals = rows.filter((row) => row.categoryId !== null);
  return {
    month,
    budget: rows.find((row) => row.categoryId === null)?.amount ?? null,
    spent: categoryTotals.reduce((sum, total) => sum + total.amount, 0),
    expenseCount: categoryTotals.reduce((sum, total) => sum + total.expenseCount, 0),
    categoryTotals,
  };
}

export async function getMonthOverview(
  database: Database,
  month: IsoMonth,
): Promise<MonthOverview> {
  const summary = await getMonthSummary(database, month);
  return {
    ...summary,
    latestBudget: summary.budget ?? (await findLatestBudget(database)),
    latestCaps: await findLatestCaps(database, month),
  };
}
