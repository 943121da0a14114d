import { getMonthRange, type DateRange, type IsoMonth } from './dates';

export interface ExportPeriod {
  unit: 'month' | 'year' | 'all';
  /** The month itself, or any month of the year. */
  month: IsoMonth;
}

/** Returns `2027-01`, `2027` or `all`. */
export function getPeriodName({ unit, month }: ExportPeriod): string {
  return { month, year: month.slice(0, 4), all: 'all' }[unit];
}

/** Returns undefined for all time. */
export function getPeriodRange(period: ExportPeriod): DateRange | undefined {
  if (period.unit === 'all') return undefined;
  if (period.unit === 'month') return getMonthRange(period.month);
  const year = getPeriodName(period);
  return { fromDate: `${year}-01-01`, toDate: `${year}-12-31` };
}
