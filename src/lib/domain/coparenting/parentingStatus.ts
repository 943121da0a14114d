import type { DateFormatter } from '../dateFormatter';
import { addDays, countDaysBetween, type DateRange, type IsoDate } from '../dates';
import { getNight, type ParentingSchedule } from './schedule';

const LOOKAHEAD_DAY_COUNT = 400;
// From one week ahead, a weekday's name would be ambiguous.
const MAX_WEEKDAY_DISTANCE = 6;

export type ParentingStatus =
  | { type: 'upcoming'; startDate: IsoDate }
  | {
      type: 'home' | 'away';
      isHandoverToday: boolean;
      /** The first date whose night is with the other parent, or null when none is scheduled. */
      nextHandoverDate: IsoDate | null;
    };

/** Returns the dates whose swaps `getParentingStatus` reads. */
export function getStatusRange(today: IsoDate): DateRange {
  return { fromDate: addDays(today, -1), toDate: addDays(today, LOOKAHEAD_DAY_COUNT) };
}

function findNextHandoverDate(schedule: ParentingSchedule, today: IsoDate, isAway: boolean) {
  for (let dayOffset = 1; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    const date = addDays(today, dayOffset);
    if (getNight(schedule, date)?.isAway !== isAway) return date;
  }
  return null;
}

/** Returns null when `schedule` has no pattern. */
export function getParentingStatus(
  schedule: ParentingSchedule,
  today: IsoDate,
): ParentingStatus | null {
  const [firstPattern] = schedule.patterns;
  if (!firstPattern) return null;
  const tonight = getNight(schedule, today);
  if (!tonight) return { type: 'upcoming', startDate: firstPattern.startDate };

  const previousNight = getNight(schedule, addDays(today, -1)) ?? tonight;
  return {
    type: tonight.isAway ? 'away' : 'home',
    isHandoverToday: previousNight.isAway !== tonight.isAway,
    nextHandoverDate: findNextHandoverDate(schedule, today, tonight.isAway),
  };
}

interface StatusContext {
  today: IsoDate;
  coparentName: string;
  dates: DateFormatter;
}

function formatDay(date: IsoDate, { today, dates }: StatusContext): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 1) return 'tomorrow';
  return dayCount <= MAX_WEEKDAY_DISTANCE
    ? dates.formatDate(date, 'weekday')
    : dates.formatRelativeDate(date, today);
}

function formatOnDay(date: IsoDate, context: StatusContext): string {
  const day = formatDay(date, context);
  return day === 'tomorrow' ? day : `on ${day}`;
}

export function describeParentingStatus(
  status: ParentingStatus,
  context: StatusContext,
): { title: string; detail?: string } {
  if (status.type === 'upcoming') {
    return { title: `Your schedule starts ${formatOnDay(status.startDate, context)}` };
  }
  const { coparentName } = context;
  const { isHandoverToday, nextHandoverDate } = status;
  if (status.type === 'home') {
    if (!nextHandoverDate) return { title: 'Kids are with you' };
    return {
      title: `Kids are with you until ${formatDay(nextHandoverDate, context)}`,
      detail: isHandoverToday ? `Back from ${coparentName} today` : `Then with ${coparentName}`,
    };
  }
  const location = isHandoverToday
    ? `Kids go to ${coparentName} today`
    : `Kids are with ${coparentName}`;
  if (!nextHandoverDate) return { title: location };
  return { title: `Back ${formatOnDay(nextHandoverDate, context)}`, detail: location };
}
