import type { IsoDate } from '@/lib/domain/dates';

import type { Instant, SqlBoolean } from './columnTypes';

export interface CoparentingTables {
  coparent: { id: 1; name: string; defaultSharePercent: number; isEnabled: SqlBoolean };
  /** `nights` has one letter per night of the 14-day cycle: H for home, A for away. */
  parentingPattern: { startDate: IsoDate; nights: string };
  parentingSwap: { date: IsoDate; isAway: SqlBoolean };
  expenseSplit: { expenseId: string; coparentSharePercent: number; childId: string | null };
  coparentCost: {
    id: string;
    amount: number;
    date: IsoDate;
    note: string;
    coparentSharePercent: number;
    childId: string | null;
    createdAt: Instant;
  };
  coparentPayment: {
    id: string;
    direction: 'received' | 'sent';
    amount: number;
    date: IsoDate;
    note: string;
    expenseId: string | null;
    createdAt: Instant;
  };
}
