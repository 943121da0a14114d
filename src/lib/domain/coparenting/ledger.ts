import { CATEGORY_NAMES, type CategoryId } from '../categories';
import type { IsoDate } from '../dates';
import type { PaymentDirection } from './records';

export interface LedgerEntry {
  /** The id of the expense, the co-parent's cost or the payment. */
  id: string;
  kind: 'expense' | 'coparentCost' | PaymentDirection;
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

export function isPayment({ kind }: LedgerEntry): boolean {
  return kind === 'received' || kind === 'sent';
}

export function getEntryTitle(entry: LedgerEntry): string {
  if (entry.note) return entry.note;
  if (entry.categoryId) return CATEGORY_NAMES[entry.categoryId];
  return isPayment(entry) ? 'Payment' : 'Shared cost';
}

export function getPaymentBalanceChange(direction: PaymentDirection, amount: number): number {
  return direction === 'sent' ? amount : -amount;
}

export function formatBalanceChange(
  change: number,
  formatAmount: (amount: number) => string,
): string {
  return `${change > 0 ? '+' : ''}${formatAmount(change)}`;
}

export function describeDebtor(balance: number, coparentName: string): string {
  if (balance === 0) return 'You’re even';
  return balance > 0 ? `${coparentName} owes you` : `You owe ${coparentName}`;
}

export function describeBalance(
  balance: number,
  coparentName: string,
  formatAmount: (amount: number) => string,
): string {
  const debtor = describeDebtor(balance, coparentName);
  return balance === 0 ? debtor : `${debtor} ${formatAmount(Math.abs(balance))}`;
}
