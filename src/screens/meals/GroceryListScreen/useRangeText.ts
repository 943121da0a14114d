import { useDateFormatter } from '@/hooks/useSettings';
import type { DateRange } from '@/lib/domain/dates';

/** Returns "Jan 15 – Jan 21", or one date for a range of one day. */
export function useRangeText({ fromDate, toDate }: DateRange): string {
  const { formatDate } = useDateFormatter();
  const dates = fromDate === toDate ? [fromDate] : [fromDate, toDate];
  return dates.map((date) => formatDate(date, 'short')).join(' – ');
}
