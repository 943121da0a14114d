import type { PaymentDetails } from '@/lib/domain/coparenting/records';

import type { Database } from '../schema';
import type { Instant } from '../schema/columnTypes';
import { runInTransaction } from '../transaction';
import { deleteExpense, insertExpense, updateExpense } from './expenses';

interface PaymentWrite extends PaymentDetails {
  id: string;
  createdAt: Instant;
  /** Used when the payment is logged as an expense and has none yet. */
  newExpense: { id: string; note: string };
}

export async function getPayment(
  database: Database,
  paymentId: string,
): Promise<PaymentDetails | null> {
  const payment = await database
    .selectFrom('coparentPayment as payment')
    .leftJoin('expense', 'expense.id', 'payment.expenseId')
    .select(['direction', 'payment.amount', 'payment.date', 'payment.note'])
    .select('expense.categoryId as expenseCategoryId')
    .where('payment.id', '=', paymentId)
    .executeTakeFirst();
  return payment ?? null;
}

function findLinkedExpense(database: Database, paymentId: string) {
  return database
    .selectFrom('coparentPayment as payment')
    .innerJoin('expense', 'expense.id', 'payment.expenseId')
    .select(['expense.id', 'expense.note'])
    .where('payment.id', '=', paymentId)
    .executeTakeFirst();
}

/** Inserts, updates or deletes the payment's expense, and returns the id of the one that remains. */
async function saveLinkedExpense(database: Database, payment: PaymentWrite) {
  const { amount, date, createdAt, expenseCategoryId: categoryId, newExpense } = payment;
  const linkedExpense = await findLinkedExpense(database, payment.id);
  if (categoryId === null) {
    if (linkedExpense) await deleteExpense(database, linkedExpense.id);
    return null;
  }
  if (linkedExpense) {
    await updateExpense(database, { ...linkedExpense, amount, date, categoryId });
    return linkedExpense.id;
  }
  await insertExpense(database, { ...newExpense, amount, date, categoryId, createdAt });
  return newExpense.id;
}

/** Inserts the payment, or updates the one with its `id`, together with its expense. */
export function savePayment(database: Database, payment: PaymentWrite): Promise<void> {
  const { id, createdAt, direction, amount, date, note } = payment;
  return runInTransaction(database, async (transaction) => {
    const expenseId = await saveLinkedExpense(transaction, payment);
    const columns = { direction, amount, date, note, expenseId };
    await transaction
      .insertInto('coparentPayment')
      .values({ id, createdAt, ...columns })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
      .execute();
  });
}

/** Also deletes the payment's expense. Deleting that expense alone keeps the payment. */
export function deletePayment(database: Database, paymentId: string): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const linkedExpense = await findLinkedExpense(transaction, paymentId);
    if (linkedExpense) await deleteExpense(transaction, linkedExpense.id);
    await transaction.deleteFrom('coparentPayment').where('id', '=', paymentId).execute();
  });
}
