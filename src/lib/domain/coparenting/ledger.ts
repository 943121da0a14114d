import type { CategoryId } from '../categories';
import type { IsoDate } from '../dates';

export interface LedgerEntry {
  /** The id of the expense, the co-parent's cost or the payment. */
  id: string;
  kind: 'expense' | 'coparentCost' | 'received' | 'sent';
  date: IsoDate;
  note: string;
  amount: number;
  /** Positive when the entry adds to what the co-parent owes. */
  balanceChange: number;
  /** Null unless `kind` is `expense`. */
  categoryId: CategoryId | null;
  /** Null for a payment. */
  coparentSharePercent: number | null;
  childName: string | null;
}

export interface OwedBack {
  /** The co-parent's share of the month's split expenses. */
  shareAmount: number;
  /** The part of `shareAmount` that is still in the balance. */
  outstandingAmount: number;
}

interface OwedBackInput {
  balance: number;
  shareAmount: number;
  /** The co-parent's share of the split expenses after the month. */
  laterShareAmount: number;
}

/** Payments and the co-parent's own costs settle the oldest shares first. */
export function calculateOwedBack(input: OwedBackInput): OwedBack {
  const { balance, shareAmount, laterShareAmount } = input;
  const outstandingAmount = Math.min(shareAmount, Math.max(0, balance - laterShareAmount));
  return { shareAmount, outstandingAmount };
}
