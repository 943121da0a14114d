import { addMonths, getMonth, getMonthRange, type DateRange, type IsoDate } from '../dates';
import type { CoparentProfile } from './coparent';
import type { LedgerEntry } from './ledger';

export interface Statement {
  range: DateRange;
  openingBalance: number;
  /** Oldest first. */
  entries: LedgerEntry[];
  closingBalance: number;
}

export type StatementNames = Pick<CoparentProfile, 'name' | 'ownName'>;

export interface StatementLine extends LedgerEntry {
  /** The balance after this entry. */
  balance: number;
}

/** A statement is read by the co-parent, so it never says "you". An unnamed parent is "me". */
export function getOwnName({ ownName }: StatementNames): string {
  return ownName || 'me';
}

export function getPayerName({ kind }: LedgerEntry, names: StatementNames): string {
  return kind === 'expense' || kind === 'sent' ? getOwnName(names) : names.name;
}

export function listStatementLines({ openingBalance, entries }: Statement): StatementLine[] {
  let balance = openingBalance;
  return entries.map((entry) => {
    balance += entry.balanceChange;
    return { ...entry, balance };
  });
}

export function describeStatementBalance(
  balance: number,
  names: StatementNames,
  formatAmount: (amount: number) => string,
): string {
  if (balance === 0) return 'Nothing is owed';
  const amountText = formatAmount(Math.abs(balance));
  if (balance > 0) return `${names.name} owes ${getOwnName(names)} ${amountText}`;
  return `${names.ownName ? `${names.ownName} owes` : 'I owe'} ${names.name} ${amountText}`;
}

export function getStatementFileName({ fromDate, toDate }: DateRange, extension: string): string {
  return `shared-costs-${fromDate}-to-${toDate}.${extension}`;
}

export function getMonthToDateRange(today: IsoDate): DateRange {
  return { ...getMonthRange(getMonth(today)), toDate: today };
}

export function listStatementPeriods(today: IsoDate): { label: string; range: DateRange }[] {
  const month = getMonth(today);
  const year = Number(today.slice(0, 4));
  const isJanuary = month.endsWith('-01');
  const yearToDate = { label: 'This year', range: { fromDate: `${year}-01-01`, toDate: today } };
  return [
    { label: 'This month', range: getMonthToDateRange(today) },
    { label: 'Last month', range: getMonthRange(addMonths(month, -1)) },
    // In January it would be the same range as this month.
    ...(isJanuary ? [] : [yearToDate]),
    { label: 'Last year', range: { fromDate: `${year - 1}-01-01`, toDate: `${year - 1}-12-31` } },
  ];
}
