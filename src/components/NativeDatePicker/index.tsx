import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/hooks/useSettings';
import { createLocalInstant, getLocalDate, getLocalTime } from '@/lib/domain/dates';
import type { DatePickerProps } from '@/lib/services/datePicker';
import { useTheme } from '@/lib/theme';

import { styles } from './style';

export function NativeDatePicker(props: DatePickerProps) {
  const { title, mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { colors } = useTheme();
  const { uses24HourClock } = useLocale();
  const today = useToday();
  const [instant, setInstant] = useState(() =>
    // Noon exists on every date, including those on which DST skips midnight.
    mode === 'date' ? createLocalInstant(value, '12:00') : createLocalInstant(today, value),
  );
  const formatInstant = mode === 'date' ? getLocalDate : getLocalTime;
  const sharedProps = {
    value: instant,
    minimumDate: minimumDate ? createLocalInstant(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? createLocalInstant(maximumDate, '23:59') : undefined,
  };

  // Android's picker is a dialog with its own buttons. The iOS picker is a plain view.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...sharedProps}
        mode={mode}
        is24Hour={uses24HourClock ?? undefined}
        onValueChange={(_event, pickedInstant) => onConfirm(formatInstant(pickedInstant))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onCancel} isContentDraggable={false}>
      <DateTimePicker
        {...sharedProps}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accentText}
        onValueChange={(_event, pickedInstant) => setInstant(pickedInstant)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(formatInstant(instant))} />
    </Sheet>
  );
}
