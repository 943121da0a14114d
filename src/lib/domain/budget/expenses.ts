import type { CategoryId } from '../categories';
import type { IsoDate } from '../dates';

/** The part of an expense that the parent enters. */
export interface ExpenseDetails {
  amount: number;
  categoryId: CategoryId;
  date: IsoDate;
  note: string;
}

export interface Expense extends ExpenseDetails {
  id: string;
  createdAt: string;
}
