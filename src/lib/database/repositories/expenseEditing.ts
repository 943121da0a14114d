import type { Expense, ExpenseDetails } from '@/lib/domain/budget/expenses';
import type { CostSplit } from '@/lib/domain/coparenting/shares';

import type { Database } from '../schema';
import { runInTransaction } from '../transaction';

import { findBillLastPaidBy, reopenPaidBill } from './bills';
import { deleteExpense, getExpense, insertExpense, updateExpense } from './expenses';
import { getExpenseSplit, saveExpenseSplit, updateLinkedPayment } from './expenseSplits';

export interface ExpenseWithSplit extends ExpenseDetails {
  split: CostSplit | null;
}

export interface EditableExpense extends ExpenseWithSplit {
  id: string;
  /** The bill that becomes due again when the expense is deleted. */
  paidBillName: string | null;
}

export async function getEditableExpense(
  database: Database,
  expenseId: string,
): Promise<EditableExpense> {
  return {
    ...(await getExpense(database, expenseId)),
    split: await getExpenseSplit(database, expenseId),
    paidBillName: (await findBillLastPaidBy(database, expenseId))?.name ?? null,
  };
}

export function insertExpenseWithSplit(
  database: Database,
  expense: Expense & ExpenseWithSplit,
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await insertExpense(transaction, expense);
    if (expense.split) await saveExpenseSplit(transaction, expense.id, expense.split);
  });
}

export function updateExpenseWithSplit(
  database: Database,
  expense: ExpenseWithSplit & { id: string },
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await updateExpense(transaction, expense);
    await saveExpenseSplit(transaction, expense.id, expense.split);
    await updateLinkedPayment(transaction, expense.id);
  });
}

export function deleteExpenseAndReopenBill(database: Database, expenseId: string): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await reopenPaidBill(transaction, expenseId);
    await deleteExpense(transaction, expenseId);
  });
}
