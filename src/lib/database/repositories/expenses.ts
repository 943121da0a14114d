import type { Expense, ExpenseDetails } from '@/lib/domain/budget/expenses';
import type { CategoryId } from '@/lib/domain/categories';
import { normalizeSearchText } from '@/lib/domain/text';

import type { Database } from '../schema';

export const EXPENSE_COLUMNS = ['id', 'amount', 'categoryId', 'date', 'note', 'createdAt'] as const;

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

export function getExpense(database: Database, expenseId: string): Promise<Expense> {
  return database
    .selectFrom('expense')
    .select(EXPENSE_COLUMNS)
    .where('id', '=', expenseId)
    .executeTakeFirstOrThrow();
}

/** Ignores bill payments, whose category the parent did not choose when logging them. */
export async function findLastUsedCategory(database: Database): Promise<CategoryId | null> {
  const row = await database
    .selectFrom('expense')
    .leftJoin('billPayment', 'billPayment.expenseId', 'expense.id')
    .select('categoryId')
    .where('billPayment.expenseId', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.categoryId ?? null;
}
