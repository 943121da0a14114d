import type { MonthCaps } from '@/lib/domain/budget/categoryCaps';
import { CATEGORY_IDS } from '@/lib/domain/categories';
import type { IsoMonth } from '@/lib/domain/dates';

import { insertRows } from '../insertRows';
import type { Database } from '../schema';
import { runInTransaction } from '../transaction';

/** Returns the caps of `month`, or else those of the latest earlier month with any. */
export async function findLatestCaps(
  database: Database,
  month: IsoMonth,
): Promise<MonthCaps | null> {
  const latestMonth = database
    .selectFrom('categoryCap')
    .select((builder) => builder.fn.max('month').as('month'))
    .where('month', '<=', month);
  const rows = await database
    .selectFrom('categoryCap')
    .selectAll()
    .where('month', '=', latestMonth)
    .execute();
  if (!rows[0]) return null;
  const amounts = Object.fromEntries(rows.map((row) => [row.categoryId, row.amount]));
  return { month: rows[0].month, amounts };
}

/** Replaces all of the month's caps. */
export function saveCaps(
  database: Database,
  { month, amounts }: MonthCaps,
  createId: () => string,
): Promise<void> {
  const rows = CATEGORY_IDS.flatMap((categoryId) => {
    const amount = amounts[categoryId];
    return amount ? [{ id: createId(), month, categoryId, amount }] : [];
  });
  return runInTransaction(database, async (transaction) => {
    await transaction.deleteFrom('categoryCap').where('month', '=', month).execute();
    await insertRows(transaction, 'categoryCap', rows);
  });
}
