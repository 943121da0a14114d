import { z } from 'zod';

import { countDaysBetween, getMonthRange, listDates, type IsoMonth } from '../dates';
import type { Night, ParentingSchedule } from './schedule';

const MAX_SWAP_NIGHT_COUNT = 366;

export const nightSwapSchema = z
  .object({
    fromDate: z.iso.date(),
    toDate: z.iso.date(),
    /** `pattern` removes the swaps in the range. */
    assignment: z.enum(['home', 'away', 'pattern']),
  })
  .refine(({ fromDate, toDate }) => toDate >= fromDate, {
    path: ['toDate'],
    error: 'Pick a date on or after the first night.',
  })
  .refine(({ fromDate, toDate }) => countDaysBetween(fromDate, toDate) < MAX_SWAP_NIGHT_COUNT, {
    path: ['toDate'],
    error: 'Swap up to a year at a time. For longer, change the pattern.',
  });

export type NightSwap = z.infer<typeof nightSwapSchema>;

/** Returns the swap that gives `night` to the other parent. */
export function createReversingSwap({ date, isAway, isSwapped }: Night): NightSwap {
  const oppositeAssignment = isAway ? 'home' : 'away';
  return { fromDate: date, toDate: date, assignment: isSwapped ? 'pattern' : oppositeAssignment };
}

/** Returns `schedule` as it will be in `month` once `swap` is saved. */
export function applySwap(
  schedule: ParentingSchedule,
  { fromDate, toDate, assignment }: NightSwap,
  month: IsoMonth,
): ParentingSchedule {
  const swaps = { ...schedule.swaps };
  for (const date of listDates(getMonthRange(month))) {
    if (date < fromDate || date > toDate) continue;
    swaps[date] = assignment === 'pattern' ? undefined : assignment === 'away';
  }
  return { ...schedule, swaps };
}
