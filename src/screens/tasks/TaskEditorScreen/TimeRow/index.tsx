import { useState } from 'react';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useServices } from '@/hooks/useServices';
import { useDateFormatter } from '@/hooks/useSettings';
import type { ClockTime } from '@/lib/domain/dates';

const TITLE = 'Time';
const INITIAL_PICKER_TIME = '17:00';

interface TimeRowProps {
  value: ClockTime | null;
  onChange: (time: ClockTime | null) => void;
  disabled: boolean;
}

export function TimeRow({ value, onChange, disabled }: TimeRowProps) {
  const { DatePicker } = useServices();
  const { formatTime } = useDateFormatter();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        title={TITLE}
        subtitle={value === null ? 'Any time' : formatTime(value)}
        leading={<Icon name="time-outline" color="accentText" />}
        hasChevron={value === null}
        disabled={disabled}
        onPress={() => setIsPicking(true)}
        control={
          value !== null && (
            <IconButton
              isPlain
              icon="close-circle"
              color="textSecondary"
              label="Remove time"
              onPress={() => onChange(null)}
            />
          )
        }
      />
      {isPicking && (
        <DatePicker
          title={TITLE}
          mode="time"
          value={value ?? INITIAL_PICKER_TIME}
          onConfirm={(time) => {
            setIsPicking(false);
            onChange(time);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
