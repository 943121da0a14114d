import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Row } from '@/components/Layout';
import { useServices } from '@/hooks/useServices';
import { useDateFormatter } from '@/hooks/useSettings';
import type { ClockTime } from '@/lib/domain/dates';

const LABEL = 'Time';
const INITIAL_PICKER_TIME = '17:00';

interface TimeFieldProps {
  value: ClockTime | null;
  onChange: (time: ClockTime | null) => void;
  disabled: boolean;
}

export function TimeField({ value, onChange, disabled }: TimeFieldProps) {
  const { DatePicker } = useServices();
  const { formatTime } = useDateFormatter();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Field label={LABEL}>
      <Row wraps role="radiogroup" aria-label={LABEL}>
        <Chip
          label="Any time"
          isSelected={value === null}
          disabled={disabled}
          onPress={() => onChange(null)}
        />
        <Chip
          icon="time-outline"
          label={value === null ? 'Pick a time' : formatTime(value)}
          isSelected={value !== null}
          disabled={disabled}
          onPress={() => setIsPicking(true)}
        />
      </Row>
      {isPicking && (
        <DatePicker
          title={LABEL}
          mode="time"
          value={value ?? INITIAL_PICKER_TIME}
          onConfirm={(time) => {
            setIsPicking(false);
            onChange(time);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
