import type { CachedEntitlement } from '@/lib/domain/premium/entitlement';

import type { Database } from '../schema';
import { toSqlBoolean } from '../schema/columnTypes';

export async function getCachedEntitlement(database: Database): Promise<CachedEntitlement | null> {
  const row = await database
    .selectFrom('entitlement')
    .select(['premium', 'plan', 'expiresAt', 'checkedAt', 'proof'])
    .executeTakeFirst();
  if (!row) return null;
  return { ...row, premium: row.premium === 1, proof: JSON.parse(row.proof ?? 'null') };
}

/** Stores nothing for a parent who has never subscribed, so a free row means a lapse. */
export async function saveCachedEntitlement(
  database: Database,
  entitlement: CachedEntitlement,
): Promise<void> {
  const columns = {
    ...entitlement,
    premium: toSqlBoolean(entitlement.premium),
    proof: entitlement.proof && JSON.stringify(entitlement.proof),
  };
  if (!entitlement.premium) {
    await database.updateTable('entitlement').set(columns).execute();
    return;
  }
  await database
    .insertInto('entitlement')
    .values({ id: 1, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}
