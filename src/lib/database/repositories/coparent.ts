import type { Coparent, CoparentProfile } from '@/lib/domain/coparenting/coparent';

import type { Database } from '../schema';
import { toSqlBoolean } from '../schema/columnTypes';

/** Returns null until co-parenting has been set up. The profile is kept while it is off. */
export async function getCoparent(database: Database): Promise<Coparent | null> {
  const row = await database
    .selectFrom('coparent')
    .select(['name', 'ownName', 'defaultSharePercent', 'isEnabled'])
    .select((builder) =>
      builder.exists(builder.selectFrom('parentingPattern').select('startDate')).as('hasSchedule'),
    )
    .executeTakeFirst();
  if (!row) return null;
  return { ...row, isEnabled: row.isEnabled === 1, hasSchedule: Boolean(row.hasSchedule) };
}

/** The first save turns co-parenting on. */
export async function saveCoparent(database: Database, profile: CoparentProfile): Promise<void> {
  await database
    .insertInto('coparent')
    .values({ id: 1, isEnabled: 1, ...profile })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(profile))
    .execute();
}

export async function setCoparentingEnabled(database: Database, isEnabled: boolean): Promise<void> {
  await database.updateTable('coparent').set('isEnabled', toSqlBoolean(isEnabled)).execute();
}
