import type { IsoDate } from '@/lib/domain/dates';

/** The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
