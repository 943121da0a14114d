import type { Database } from '@/lib/database/schema';
import type { IsoDate } from '@/lib/domain/dates';

/**
 * - firstRun: nothing stored.
 * - empty: first run completed, no records.
 * - typical: a parent and two children, with recent history.
 * - coparenting: typical, with a co-parent, a schedule and shared costs.
 * - stress: the longest names and titles, the largest amounts, and a co-parent.
 * - oneMonth: typical, with only the previous month as history.
 * - tenYears: typical, with ten years of older history.
 */
export const HOUSEHOLD_NAMES = [
  'firstRun',
  'empty',
  'typical',
  'coparenting',
  'stress',
  'oneMonth',
  'tenYears',
] as const;

export type HouseholdName = (typeof HOUSEHOLD_NAMES)[number];

export interface SampleContext {
  /** A transaction. Amounts have two decimals. */
  database: Database;
  name: HouseholdName;
  today: IsoDate;
  selfId: string;
  childIds: readonly [string, string];
  createId(): string;
  /** Seeded, in [0, 1). Each inserter has its own sequence. */
  getRandom(): number;
}

export type RecordInserter = (context: SampleContext) => Promise<void>;
