import { randomUUID } from 'node:crypto';

import type { savePayment } from '@/lib/database/repositories/coparentPayments';
import type { Tables } from '@/lib/database/schema';
import type { CostSplit } from '@/lib/domain/coparenting/shares';

import { TEST_TODAY } from './builders';

export const EVEN_SPLIT: CostSplit = { coparentSharePercent: 50, childId: null, roundingUnit: 1 };

/** A sent payment that is also logged as an expense. */
export const LOGGED_PAYMENT: Parameters<typeof savePayment>[1] = {
  date: TEST_TODAY,
  note: '',
  createdAt: `${TEST_TODAY}T12:00:00.000Z`,
  id: 'payment',
  direction: 'sent',
  amount: 2500,
  expenseCategoryId: 'kids',
  newExpense: { id: 'paymentExpense', note: 'Payment to Sam' },
};

export function buildCoparent(overrides: Partial<Tables['coparent']> = {}): Tables['coparent'] {
  return { id: 1, name: 'Sam', ownName: '', defaultSharePercent: 50, isEnabled: 1, ...overrides };
}

export function buildEvenSplit({ id, amount }: Tables['expense']): Tables['expenseSplit'] {
  return { ...EVEN_SPLIT, expenseId: id, owedAmount: Math.floor(amount / 2) };
}

export function buildPayment(
  overrides: Partial<Tables['coparentPayment']> = {},
): Tables['coparentPayment'] {
  return {
    id: randomUUID(),
    direction: 'received',
    amount: 1000,
    date: TEST_TODAY,
    note: '',
    expenseId: null,
    createdAt: `${TEST_TODAY}T12:00:00.000Z`,
    ...overrides,
  };
}
