import type { IsoMonth } from '@/lib/domain/dates';
import type { InsightResult } from '@/lib/domain/premium/insights';

import type { Database } from '../schema';

/** Returns the result for `month`, or else the most recently generated one. */
export async function getLastInsightResult(
  database: Database,
  month: IsoMonth,
): Promise<InsightResult | null> {
  const row = await database
    .selectFrom('insightResult')
    .select(['month', 'items', 'createdAt'])
    .orderBy((builder) => builder('month', '=', month), 'desc')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? { ...row, items: JSON.parse(row.items) } : null;
}

/** Replaces the month's earlier result. */
export async function saveInsightResult(
  database: Database,
  result: InsightResult & { id: string },
): Promise<void> {
  const row = { ...result, items: JSON.stringify(result.items) };
  await database
    .insertInto('insightResult')
    .values(row)
    .onConflict((conflict) => conflict.column('month').doUpdateSet(row))
    .execute();
}
