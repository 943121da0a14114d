import type { CategoryId } from '@/lib/domain/categories';
import type { IsoDate, IsoMonth } from '@/lib/domain/dates';
import type { RepeatInterval } from '@/lib/domain/recurrence';

import type { Instant } from './columnTypes';

export interface BudgetTables {
  monthBudget: { id: string; month: IsoMonth; amount: number };
  categoryCap: { id: string; month: IsoMonth; categoryId: CategoryId; amount: number };
  expense: {
    id: string;
    amount: number;
    categoryId: CategoryId;
    date: IsoDate;
    note: string;
    /** `normalizeSearchText(note)`, stored because SQLite cannot ignore accents. */
    searchText: string;
    createdAt: Instant;
  };
  bill: {
    id: string;
    name: string;
    amount: number;
    categoryId: CategoryId;
    repeat: Exclude<RepeatInterval, 'daily'>;
    dueDate: IsoDate;
    anchorDay: number;
  };
  billPayment: { expenseId: string; billId: string; occurrenceDate: IsoDate };
}
