import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { Field, type FieldProps } from '@/components/Field';
import { Row } from '@/components/Layout';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { useDateFormatter } from '@/hooks/useSettings';
import { addDays, type IsoDate } from '@/lib/domain/dates';

interface DateFieldProps extends FieldProps {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** Adds a "No date" chip. */
  onClear?: () => void;
  /** One-tap dates, in days from today. */
  shortcutOffsets?: readonly number[];
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
}

export function DateField({
  value,
  onChange,
  onClear,
  shortcutOffsets = [],
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useServices();
  const { formatDate, formatRelativeDate } = useDateFormatter();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const shortcutDates = shortcutOffsets.map((dayOffset) => addDays(today, dayOffset));
  const isCustomDate = value !== null && !shortcutDates.includes(value);

  return (
    <Field {...fieldProps}>
      <Row wraps role="radiogroup" aria-label={fieldProps.label}>
        {onClear && <Chip label="No date" isSelected={value === null} onPress={onClear} />}
        {shortcutDates.map((date) => (
          <Chip
            key={date}
            label={formatRelativeDate(date, today)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={isCustomDate ? formatDate(value, 'shortWithYear') : 'Pick a date'}
          isSelected={isCustomDate}
          onPress={() => setIsPicking(true)}
        />
      </Row>
      {isPicking && (
        <DatePicker
          title={fieldProps.label}
          mode="date"
          value={value ?? today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => {
            setIsPicking(false);
            onChange(date);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
