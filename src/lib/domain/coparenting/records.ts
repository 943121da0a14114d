import { z } from 'zod';

import { createExpenseSchema, type ExpenseDetails } from '../budget/expenses';
import { CATEGORY_IDS, type CategoryId } from '../categories';
import type { IsoDate } from '../dates';
import type { AmountFormat } from '../money/parseAmount';
import { costSplitSchema, type CostSplit } from './shares';

export type PaymentDirection = 'received' | 'sent';

type RecordDetails = Omit<ExpenseDetails, 'categoryId'>;

/** A shared cost that the co-parent paid. It is not part of the parent's budget. */
export interface CoparentCostDetails extends RecordDetails {
  split: CostSplit;
}

export interface PaymentDetails extends RecordDetails {
  direction: PaymentDirection;
  /** The category under which a sent payment counts in the budget, or null when it does not. */
  expenseCategoryId: CategoryId | null;
}

function createRecordSchema(amountFormat: AmountFormat, today: IsoDate) {
  return createExpenseSchema(amountFormat, today).omit({ categoryId: true });
}

export function createCoparentCostSchema(amountFormat: AmountFormat, today: IsoDate) {
  return createRecordSchema(amountFormat, today).extend({ split: costSplitSchema });
}

export function createPaymentSchema(amountFormat: AmountFormat, today: IsoDate) {
  return createRecordSchema(amountFormat, today)
    .extend({
      direction: z.enum(['received', 'sent']),
      expenseCategoryId: z.enum(CATEGORY_IDS).nullable(),
    })
    .transform((payment) =>
      payment.direction === 'sent' ? payment : { ...payment, expenseCategoryId: null },
    );
}
