import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { useLocale } from '@/hooks/useSettings';
import type { DatePickerProps } from '@/lib/services/datePicker';

import { formatPickedValue, getNativePickerValues } from './pickerValues';

/** Opens the system dialog once. The library's component would reset it on every render. */
export function AndroidDatePicker(props: DatePickerProps) {
  const { mode, onConfirm, onCancel } = props;
  const { uses24HourClock } = useLocale();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativePickerValues(props),
      mode,
      is24Hour: uses24HourClock ?? undefined,
      onValueChange: (_event, instant) => onConfirm(formatPickedValue(mode, instant)),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
