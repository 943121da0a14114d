import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { DatePickerProps } from '@/lib/services/datePicker';
import { useTheme } from '@/lib/theme';

import { formatPickedValue, getNativePickerValues } from './pickerValues';
import { styles } from './style';

/** The iOS picker is a plain view, so a sheet supplies the title and the Done button. */
export function IosDatePicker(props: DatePickerProps) {
  const { title, mode, onConfirm, onCancel } = props;
  const { colors } = useTheme();
  const { value: initialInstant, ...limits } = getNativePickerValues(props);
  const [instant, setInstant] = useState(initialInstant);
  return (
    <Sheet title={title} onClose={onCancel} isContentDraggable={false}>
      <DateTimePicker
        {...limits}
        value={instant}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accentText}
        onValueChange={(_event, pickedInstant) => setInstant(pickedInstant)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => onConfirm(formatPickedValue(mode, instant))} />
    </Sheet>
  );
}
