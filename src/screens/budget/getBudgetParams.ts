import { getMonth, type IsoDate, type IsoMonth } from '@/lib/domain/dates';

/** Leaves the current month unset, so that Budget follows the calendar into the next one. */
export function getBudgetParams(month: IsoMonth, today: IsoDate) {
  return { month: month < getMonth(today) ? month : undefined };
}
