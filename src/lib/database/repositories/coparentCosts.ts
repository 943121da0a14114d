import type { CoparentCostDetails } from '@/lib/domain/coparenting/records';
import { calculateShares } from '@/lib/domain/coparenting/shares';

import type { Database } from '../schema';
import type { Instant } from '../schema/columnTypes';

export async function getCoparentCost(
  database: Database,
  costId: string,
): Promise<CoparentCostDetails | null> {
  const row = await database
    .selectFrom('coparentCost')
    .select(['amount', 'date', 'note', 'coparentSharePercent', 'childId', 'roundingUnit'])
    .where('id', '=', costId)
    .executeTakeFirst();
  if (!row) return null;
  const { amount, date, note, ...split } = row;
  return { amount, date, note, split };
}

/** Inserts the cost, or updates the one with its `id`, which keeps its `createdAt`. */
export async function saveCoparentCost(
  database: Database,
  { id, createdAt, split, ...details }: CoparentCostDetails & { id: string; createdAt: Instant },
): Promise<void> {
  const owedAmount = calculateShares(details.amount, split, 'coparent').ownShare;
  const columns = { ...details, ...split, owedAmount };
  await database
    .insertInto('coparentCost')
    .values({ id, createdAt, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

export async function deleteCoparentCost(database: Database, costId: string): Promise<void> {
  await database.deleteFrom('coparentCost').where('id', '=', costId).execute();
}
