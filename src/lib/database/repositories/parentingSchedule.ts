import {
  listNights,
  type ParentingPattern,
  type ParentingSchedule,
} from '@/lib/domain/coparenting/schedule';
import type { NightSwap } from '@/lib/domain/coparenting/swaps';
import { listDates, type DateRange, type IsoDate } from '@/lib/domain/dates';

import { insertRows } from '../insertRows';
import type { Database } from '../schema';
import { toSqlBoolean } from '../schema/columnTypes';
import { runInTransaction } from '../transaction';
import { getCoparent } from './coparent';

const MAX_DATE: IsoDate = '9999-12-31';

export function listPatterns(database: Database): Promise<ParentingPattern[]> {
  return database.selectFrom('parentingPattern').selectAll().orderBy('startDate').execute();
}

/** Returns every pattern, and the swaps within `range`. */
export async function getParentingSchedule(
  database: Database,
  { fromDate, toDate }: DateRange,
): Promise<ParentingSchedule> {
  const patterns = await listPatterns(database);
  const swapRows = await database
    .selectFrom('parentingSwap')
    .selectAll()
    .where((builder) => builder.between('date', fromDate, toDate))
    .execute();
  const swaps = Object.fromEntries(swapRows.map(({ date, isAway }) => [date, isAway === 1]));
  return { patterns, swaps };
}

/** Returns the schedule with its swaps from `fromDate` on. It is empty while co-parenting is off. */
export async function getActiveSchedule(
  database: Database,
  fromDate: IsoDate,
): Promise<ParentingSchedule> {
  const coparent = await getCoparent(database);
  if (!coparent?.isEnabled || !coparent.hasSchedule) return { patterns: [], swaps: {} };
  return getParentingSchedule(database, { fromDate, toDate: MAX_DATE });
}

/** Lists the dates whose night is spent with the co-parent. Empty while co-parenting is off. */
export async function listAwayDates(database: Database, range: DateRange): Promise<IsoDate[]> {
  const schedule = await getActiveSchedule(database, range.fromDate);
  if (schedule.patterns.length === 0) return [];
  const nights = listNights(schedule, range);
  return nights.filter(({ isAway }) => isAway).map(({ date }) => date);
}

/** Applies `pattern` from its start date onward. Earlier nights and all swaps are unchanged. */
export function savePattern(database: Database, pattern: ParentingPattern): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await transaction
      .deleteFrom('parentingPattern')
      .where('startDate', '>=', pattern.startDate)
      .execute();
    await transaction.insertInto('parentingPattern').values(pattern).execute();
  });
}

export function swapNights(database: Database, { assignment, ...range }: NightSwap): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await transaction
      .deleteFrom('parentingSwap')
      .where((builder) => builder.between('date', range.fromDate, range.toDate))
      .execute();
    if (assignment === 'pattern') return;
    const isAway = toSqlBoolean(assignment === 'away');
    const rows = listDates(range).map((date) => ({ date, isAway }));
    await insertRows(transaction, 'parentingSwap', rows);
  });
}

export function deleteSchedule(database: Database): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await transaction.deleteFrom('parentingSwap').execute();
    await transaction.deleteFrom('parentingPattern').execute();
  });
}
