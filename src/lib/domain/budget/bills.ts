import { z } from 'zod';

import { CATEGORY_IDS, type CategoryId } from '../categories';
import { addDays, getDayOfMonth, getMonthRange, type IsoDate, type IsoMonth } from '../dates';
import { createAmountSchema } from '../money/amountSchema';
import type { AmountFormat } from '../money/parseAmount';
import { listOccurrences } from '../recurrence';
import { createRequiredTextSchema } from '../text';

const MAX_NAME_LENGTH = 100;
// Under a week, so that a weekly bill that is paid on its due date is not due soon again at once.
const DUE_SOON_DAY_COUNT = 6;

export const BILL_REPEATS = ['weekly', 'biweekly', 'monthly'] as const;

export interface Bill {
  id: string;
  name: string;
  amount: number;
  categoryId: CategoryId;
  repeat: (typeof BILL_REPEATS)[number];
  /** The earliest unpaid occurrence. */
  dueDate: IsoDate;
  anchorDay: number;
}

export function createBillSchema(amountFormat: AmountFormat) {
  return z.object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name, like Rent.'),
    amount: createAmountSchema(amountFormat),
    categoryId: z.enum(CATEGORY_IDS),
    repeat: z.enum(BILL_REPEATS),
    dueDate: z.iso.date(),
  });
}

/** An edit that leaves the schedule alone keeps the anchor, since `dueDate` may be clamped. */
export function getBillAnchorDay(
  { dueDate, repeat }: Pick<Bill, 'dueDate' | 'repeat'>,
  savedBill: Bill | undefined,
): number {
  const isScheduleUnchanged = savedBill?.dueDate === dueDate && savedBill.repeat === repeat;
  return isScheduleUnchanged ? savedBill.anchorDay : getDayOfMonth(dueDate);
}

/** Includes overdue bills. */
export function isBillDueSoon(bill: Bill, today: IsoDate): boolean {
  return bill.dueDate <= addDays(today, DUE_SOON_DAY_COUNT);
}

export function countOverdueOccurrences(bill: Bill, today: IsoDate): number {
  return listOccurrences(bill, { fromDate: bill.dueDate, toDate: addDays(today, -1) }).length;
}

/** Sums the unpaid occurrences through the end of `month`. Overdue ones are yet to be paid too. */
export function getUnpaidBillTotal(bills: readonly Bill[], month: IsoMonth): number {
  const { toDate } = getMonthRange(month);
  return bills.reduce((total, bill) => {
    const occurrences = listOccurrences(bill, { fromDate: bill.dueDate, toDate });
    return total + occurrences.length * bill.amount;
  }, 0);
}
