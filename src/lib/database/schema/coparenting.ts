import type { PaymentDirection } from '@/lib/domain/coparenting/records';
import type { CostSplit } from '@/lib/domain/coparenting/shares';
import type { IsoDate } from '@/lib/domain/dates';

import type { Instant, SqlBoolean } from './columnTypes';

interface SplitColumns extends CostSplit {
  /** The share of the parent who did not pay, from `calculateShares`. */
  owedAmount: number;
}

export interface CoparentingTables {
  coparent: {
    id: 1;
    name: string;
    ownName: string;
    defaultSharePercent: number;
    isEnabled: SqlBoolean;
  };
  /** `nights` has one letter per night of the 14-day cycle: H for home, A for away. */
  parentingPattern: { startDate: IsoDate; nights: string };
  parentingSwap: { date: IsoDate; isAway: SqlBoolean };
  expenseSplit: SplitColumns & { expenseId: string };
  coparentCost: SplitColumns & {
    id: string;
    amount: number;
    date: IsoDate;
    note: string;
    createdAt: Instant;
  };
  coparentPayment: {
    id: string;
    direction: PaymentDirection;
    amount: number;
    date: IsoDate;
    note: string;
    /** The expense that counts a sent payment in the budget. */
    expenseId: string | null;
    createdAt: Instant;
  };
}
