import moment from 'moment';

/** A local calendar date, `YYYY-MM-DD`. Strings in this format sort chronologically. */
export type IsoDate = string;
/** A calendar month, `YYYY-MM`. */
export type IsoMonth = string;
/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;

/** Both ends are included. */
export interface DateRange {
  fromDate: IsoDate;
  toDate: IsoDate;
}

const DATE_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;

// Calendar arithmetic runs in moment's UTC mode, where every day has 24 hours. No instant is
// converted, so the device's time zone cannot shift a date.
function parseCalendarDate(date: IsoDate | IsoMonth) {
  return moment.utc(Date.parse(date));
}

export function getLocalDate(instant: Date): IsoDate {
  return moment(instant).format(DATE_FORMAT);
}

export function getLocalTime(instant: Date): ClockTime {
  return moment(instant).format('HH:mm');
}

/** Returns the instant at which the device's wall clock shows `time` on `date`. */
export function createLocalInstant(date: IsoDate, time: ClockTime): Date {
  return moment(`${date}T${time}`).toDate();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return parseCalendarDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  return parseCalendarDate(month).add(monthCount, 'months').format('YYYY-MM');
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: IsoDate, toDate: IsoDate): number {
  return parseCalendarDate(toDate).diff(parseCalendarDate(fromDate), 'days');
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getDaysInMonth(month: IsoMonth): number {
  return parseCalendarDate(month).daysInMonth();
}

/** 0 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return parseCalendarDate(date).day();
}

/** Returns `dayOfMonth` in `month`, clamped to the month's last day. */
export function getDateInMonth(month: IsoMonth, dayOfMonth: number): IsoDate {
  return `${month}-${String(Math.min(dayOfMonth, getDaysInMonth(month))).padStart(2, '0')}`;
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { fromDate: `${month}-01`, toDate: `${month}-${getDaysInMonth(month)}` };
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: IsoDate): DateRange {
  const monday = parseCalendarDate(date).startOf('isoWeek').format(DATE_FORMAT);
  return { fromDate: monday, toDate: addDays(monday, DAYS_PER_WEEK - 1) };
}

export function listDates({ fromDate, toDate }: DateRange): IsoDate[] {
  const dayCount = Math.max(0, countDaysBetween(fromDate, toDate) + 1);
  return Array.from({ length: dayCount }, (_, dayOffset) => addDays(fromDate, dayOffset));
}

/** Returns the rows of a month grid. The first and last rows include days of adjacent months. */
export function listMonthGridWeeks(month: IsoMonth, firstWeekday: number): IsoDate[][] {
  const { fromDate } = getMonthRange(month);
  const leadingDayCount = (getWeekday(fromDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + getDaysInMonth(month)) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const weekStart = addDays(fromDate, weekIndex * DAYS_PER_WEEK - leadingDayCount);
    return listDates({ fromDate: weekStart, toDate: addDays(weekStart, DAYS_PER_WEEK - 1) });
  });
}
