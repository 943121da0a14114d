import {
  addDays,
  addMonths,
  countDaysBetween,
  getDateInMonth,
  getMonth,
  type DateRange,
  type IsoDate,
} from './dates';

export type RepeatInterval = 'daily' | 'weekly' | 'biweekly' | 'monthly';

export const REPEAT_LABELS: Record<RepeatInterval, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  biweekly: 'Every 2 weeks',
  monthly: 'Monthly',
};

const INTERVAL_DAY_COUNTS = { daily: 1, weekly: 7, biweekly: 14 };

export interface Recurrence {
  dueDate: IsoDate;
  repeat: RepeatInterval;
  /** The day of month originally chosen. Monthly repeats return to it after a shorter month. */
  anchorDay: number;
}

export function getNextDueDate({ dueDate, repeat, anchorDay }: Recurrence): IsoDate {
  return repeat === 'monthly'
    ? getDateInMonth(addMonths(getMonth(dueDate), 1), anchorDay)
    : addDays(dueDate, INTERVAL_DAY_COUNTS[repeat]);
}

export function getFirstOccurrenceOnOrAfter(recurrence: Recurrence, date: IsoDate): IsoDate {
  const { dueDate, repeat, anchorDay } = recurrence;
  if (dueDate >= date) return dueDate;
  if (repeat === 'monthly') {
    const candidate = getDateInMonth(getMonth(date), anchorDay);
    return candidate >= date ? candidate : getNextDueDate({ ...recurrence, dueDate: candidate });
  }
  const intervalDayCount = INTERVAL_DAY_COUNTS[repeat];
  const intervalCount = Math.ceil(countDaysBetween(dueDate, date) / intervalDayCount);
  return addDays(dueDate, intervalCount * intervalDayCount);
}

/** Lists the occurrences within `range`. None precedes `recurrence.dueDate`. */
export function listOccurrences(recurrence: Recurrence, range: DateRange): IsoDate[] {
  const occurrences: IsoDate[] = [];
  let dueDate = getFirstOccurrenceOnOrAfter(recurrence, range.fromDate);
  while (dueDate <= range.toDate) {
    occurrences.push(dueDate);
    dueDate = getNextDueDate({ ...recurrence, dueDate });
  }
  return occurrences;
}
