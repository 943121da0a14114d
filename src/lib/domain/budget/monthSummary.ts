import type { CategoryId } from '../categories';
import type { IsoMonth } from '../dates';

export interface CategoryTotal {
  categoryId: CategoryId;
  amount: number;
  expenseCount: number;
}

export interface MonthSummary {
  month: IsoMonth;
  budget: number | null;
  spent: number;
  expenseCount: number;
  /** The categories with spending, largest first. */
  categoryTotals: CategoryTotal[];
}
