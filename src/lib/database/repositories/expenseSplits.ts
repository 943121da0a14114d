import { calculateShares, type CostSplit } from '@/lib/domain/coparenting/shares';

import type { Database } from '../schema';
import { runInTransaction } from '../transaction';

export async function getExpenseSplit(
  database: Database,
  expenseId: string,
): Promise<CostSplit | null> {
  const split = await database
    .selectFrom('expenseSplit')
    .select(['coparentSharePercent', 'childId', 'roundingUnit'])
    .where('expenseId', '=', expenseId)
    .executeTakeFirst();
  return split ?? null;
}

/** Calculates the share from the stored expense, so it must follow each write of that expense. */
export function saveExpenseSplit(
  database: Database,
  expenseId: string,
  split: CostSplit | null,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await transaction.deleteFrom('expenseSplit').where('expenseId', '=', expenseId).execute();
    if (!split) return;
    const { amount } = await transaction
      .selectFrom('expense')
      .select('amount')
      .where('id', '=', expenseId)
      .executeTakeFirstOrThrow();
    const owedAmount = calculateShares(amount, split, 'self').coparentShare;
    await transaction
      .insertInto('expenseSplit')
      .values({ ...split, expenseId, owedAmount })
      .execute();
  });
}

export async function hasLinkedPayment(database: Database, expenseId: string): Promise<boolean> {
  const payment = await database
    .selectFrom('coparentPayment')
    .select('id')
    .where('expenseId', '=', expenseId)
    .executeTakeFirst();
  return payment !== undefined;
}

/** Copies an expense's amount and date to the sent payment that it records, if there is one. */
export async function updateLinkedPayment(database: Database, expenseId: string): Promise<void> {
  await database
    .updateTable('coparentPayment')
    .from('expense')
    .set(({ ref }) => ({ amount: ref('expense.amount'), date: ref('expense.date') }))
    .whereRef('expense.id', '=', 'coparentPayment.expenseId')
    .where('expense.id', '=', expenseId)
    .execute();
}
