import type { Expense, ExpenseDetails } from '@/lib/domain/budget/expenses';
import { normalizeSearchText } from '@/lib/domain/text';

import type { Database } from '../schema';

function toDetailColumns({ amount, categoryId, date, note }: ExpenseDetails) {
  return { amount, categoryId, date, note, searchText: normalizeSearchText(note) };
}

export async function insertExpense(database: Database, expense: Expense): Promise<void> {
  const { id, createdAt } = expense;
  await database
    .insertInto('expense')
    .values({ id, createdAt, ...toDetailColumns(expense) })
    .execute();
}

export async function updateExpense(
  database: Database,
  expense: Omit<Expense, 'createdAt'>,
): Promise<void> {
  await database
    .updateTable('expense')
    .set(toDetailColumns(expense))
    .where('id', '=', expense.id)
    .execute();
}

export async function deleteExpense(database: Database, expenseId: string): Promise<void> {
  await database.deleteFrom('expense').where('id', '=', expenseId).execute();
}
