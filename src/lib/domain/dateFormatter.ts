import {
  countDaysBetween,
  type ClockTime,
  type DateRange,
  type IsoDate,
  type IsoMonth,
} from './dates';
import type { Locale } from './locale';

const DATE_STYLES = {
  /** Jan 15 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 15, 2027 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Friday, January 15 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Friday */
  weekday: { weekday: 'long' },
  /** Fri */
  weekdayShort: { weekday: 'short' },
  /** F */
  weekdayNarrow: { weekday: 'narrow' },
  /** January */
  month: { month: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** January 2027 */
  monthWithYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate(date: IsoDate | IsoMonth, style: DateStyle): string;
  /** Returns Yesterday, Today, Tomorrow or a short date, with its year when that is not today's. */
  formatRelativeDate(date: IsoDate, today: IsoDate): string;
  /** Jan 11 – Jan 17, with years when an end is not in today's year. */
  formatDateRange(range: DateRange, today: IsoDate): string;
  formatTime(time: ClockTime): string;
}

export function createDateFormatter({ regionCode, uses24HourClock }: Locale): DateFormatter {
  // The app's text is English, so dates use English names in the order of the device's region.
  const languageTag = regionCode ? `en-${regionCode}` : 'en';
  const formatsByStyle = new Map<string, Intl.DateTimeFormat>();

  // Calendar values are parsed and formatted in the same zone, so no conversion takes place.
  function formatValue(isoText: string, style: string, options: Intl.DateTimeFormatOptions) {
    const format =
      formatsByStyle.get(style) ??
      new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    formatsByStyle.set(style, format);
    return format.format(Date.parse(isoText));
  }

  function formatDate(date: IsoDate | IsoMonth, style: DateStyle) {
    return formatValue(date, style, DATE_STYLES[style]);
  }

  function formatShortDate(date: IsoDate, today: IsoDate) {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'shortWithYear');
  }

  function formatDateRange({ fromDate, toDate }: DateRange, today: IsoDate) {
    const dates = fromDate === toDate ? [fromDate] : [fromDate, toDate];
    return dates.map((date) => formatShortDate(date, today)).join(' – ');
  }

  function formatRelativeDate(date: IsoDate, today: IsoDate) {
    return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatShortDate(date, today);
  }

  function formatTime(time: ClockTime) {
    const options: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
    if (uses24HourClock !== null) options.hourCycle = uses24HourClock ? 'h23' : 'h12';
    return formatValue(`2000-01-01T${time}Z`, 'time', options);
  }

  return { formatDate, formatRelativeDate, formatDateRange, formatTime };
}
