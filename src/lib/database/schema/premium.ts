import type { IsoMonth } from '@/lib/domain/dates';

import type { Instant, JsonText, SqlBoolean } from './columnTypes';

export interface PremiumTables {
  entitlement: {
    id: 1;
    premium: SqlBoolean;
    plan: 'monthly' | 'yearly' | null;
    expiresAt: Instant | null;
    checkedAt: Instant;
    proof: JsonText | null;
  };
  insightResult: { id: string; month: IsoMonth; items: JsonText; createdAt: Instant };
}
