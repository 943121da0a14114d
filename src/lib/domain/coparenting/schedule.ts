import { countDaysBetween, listDates, type DateRange, type IsoDate } from '../dates';

export const CYCLE_NIGHT_COUNT = 14;

export interface ParentingPattern {
  startDate: IsoDate;
  /** One letter per night of the cycle that begins on `startDate`: H for home, A for away. */
  nights: string;
}

export interface ParentingSchedule {
  /** In ascending order of `startDate`. Each applies until the next one starts. */
  patterns: ParentingPattern[];
  /** Whether the children are away, for each date that overrides the pattern. */
  swaps: Partial<Record<IsoDate, boolean>>;
}

/** The night that begins on the evening of `date`. */
export interface Night {
  date: IsoDate;
  isAway: boolean;
  /** True when a swap makes the night differ from its pattern. */
  isSwapped: boolean;
}

export function findPattern(
  patterns: ParentingPattern[],
  date: IsoDate,
): ParentingPattern | undefined {
  return patterns.filter(({ startDate }) => startDate <= date).at(-1);
}

/** Returns null for a date before the first pattern. */
export function getNight({ patterns, swaps }: ParentingSchedule, date: IsoDate): Night | null {
  const pattern = findPattern(patterns, date);
  if (!pattern) return null;
  const nightIndex = countDaysBetween(pattern.startDate, date) % CYCLE_NIGHT_COUNT;
  const isAwayInPattern = pattern.nights[nightIndex] === 'A';
  const isAway = swaps[date] ?? isAwayInPattern;
  return { date, isAway, isSwapped: isAway !== isAwayInPattern };
}

export function listNights(schedule: ParentingSchedule, range: DateRange): Night[] {
  return listDates(range).flatMap((date) => getNight(schedule, date) ?? []);
}
