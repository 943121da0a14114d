import type { Bill } from '@/lib/domain/budget/bills';
import type { Expense } from '@/lib/domain/budget/expenses';
import type { IsoDate } from '@/lib/domain/dates';
import { getNextDueDate } from '@/lib/domain/recurrence';

import type { Database } from '../schema';
import { runInTransaction } from '../transaction';

import { insertExpense } from './expenses';

export interface DueDateChange {
  billId: string;
  fromDate: IsoDate;
  toDate: IsoDate;
}

/** Lists every bill, the earliest due first. */
export function listBills(database: Database): Promise<Bill[]> {
  return database.selectFrom('bill').selectAll().orderBy('dueDate').orderBy('name').execute();
}

export async function saveBill(database: Database, bill: Bill): Promise<void> {
  const { id, ...details } = bill;
  await database
    .insertInto('bill')
    .values(bill)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(details))
    .execute();
}

/** Keeps the expenses that paid the bill. */
export async function deleteBill(database: Database, billId: string): Promise<void> {
  await database.deleteFrom('bill').where('id', '=', billId).execute();
}

/** Returns false and changes nothing when the bill is no longer due on `fromDate`. */
export async function changeBillDueDate(
  database: Database,
  { billId, fromDate, toDate }: DueDateChange,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('bill')
    .set({ dueDate: toDate })
    .where('id', '=', billId)
    .where('dueDate', '=', fromDate)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/**
 * Logs the expense for the occurrence on `bill.dueDate` and advances the bill. Returns false and
 * changes nothing when that occurrence is already paid or skipped.
 */
export function payBill(
  database: Database,
  bill: Bill,
  payment: Omit<Expense, 'categoryId' | 'note'>,
): Promise<boolean> {
  const { id: billId, dueDate, categoryId, name } = bill;
  return runInTransaction(database, async (transaction) => {
    const change = { billId, fromDate: dueDate, toDate: getNextDueDate(bill) };
    if (!(await changeBillDueDate(transaction, change))) return false;
    await insertExpense(transaction, { ...payment, categoryId, note: name });
    await transaction
      .insertInto('billPayment')
      .values({ expenseId: payment.id, billId, occurrenceDate: dueDate })
      .execute();
    return true;
  });
}

/** Returns the bill whose most recent occurrence `expenseId` paid, with that occurrence's date. */
export async function findBillLastPaidBy(database: Database, expenseId: string) {
  const bill = await database
    .selectFrom('billPayment')
    .innerJoin('bill', 'bill.id', 'billPayment.billId')
    .selectAll('bill')
    .select('occurrenceDate')
    .where('expenseId', '=', expenseId)
    .executeTakeFirst();
  if (!bill) return null;
  return getNextDueDate({ ...bill, dueDate: bill.occurrenceDate }) === bill.dueDate ? bill : null;
}

/** Makes a bill due again if `expenseId` paid its most recent occurrence. */
export async function reopenPaidBill(database: Database, expenseId: string): Promise<void> {
  const bill = await findBillLastPaidBy(database, expenseId);
  if (!bill) return;
  const change = { billId: bill.id, fromDate: bill.dueDate, toDate: bill.occurrenceDate };
  await changeBillDueDate(database, change);
}
