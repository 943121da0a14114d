import { listNights, type ParentingSchedule } from '@/lib/domain/coparenting/schedule';
import type { DateRange, IsoDate } from '@/lib/domain/dates';

import type { Database } from '../schema';
import { getCoparent } from './coparent';

/** Returns every pattern, and the swaps within `range`. */
export async function getParentingSchedule(
  database: Database,
  { fromDate, toDate }: DateRange,
): Promise<ParentingSchedule> {
  const patterns = await database
    .selectFrom('parentingPattern')
    .selectAll()
    .orderBy('startDate')
    .execute();
  const swapRows = await database
    .selectFrom('parentingSwap')
    .selectAll()
    .where((builder) => builder.between('date', fromDate, toDate))
    .execute();
  const swaps = Object.fromEntries(swapRows.map(({ date, isAway }) => [date, isAway === 1]));
  return { patterns, swaps };
}

/** Lists the dates whose night is spent with the co-parent. Empty while co-parenting is off. */
export async function listAwayDates(database: Database, range: DateRange): Promise<IsoDate[]> {
  const coparent = await getCoparent(database);
  if (!coparent?.isEnabled || !coparent.hasSchedule) return [];
  const nights = listNights(await getParentingSchedule(database, range), range);
  return nights.filter(({ isAway }) => isAway).map(({ date }) => date);
}
