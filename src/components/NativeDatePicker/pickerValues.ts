import { createLocalInstant, getLocalDate, getLocalTime } from '@/lib/domain/dates';
import type { DatePickerProps } from '@/lib/services/datePicker';

// A date with no DST transition, so that every wall-clock time exists on it.
const TIME_PICKER_DATE = '2026-01-14';

export function getNativePickerValues({ mode, value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    // Noon exists on every date, including those on which DST skips midnight.
    value:
      mode === 'date'
        ? createLocalInstant(value, '12:00')
        : createLocalInstant(TIME_PICKER_DATE, value),
    minimumDate: minimumDate ? createLocalInstant(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? createLocalInstant(maximumDate, '23:59') : undefined,
  };
}

export function formatPickedValue(mode: DatePickerProps['mode'], instant: Date): string {
  return mode === 'date' ? getLocalDate(instant) : getLocalTime(instant);
}
