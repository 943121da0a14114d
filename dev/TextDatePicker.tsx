import { useState } from 'react';

import { Button } from '@/components/Button';
import { Input } from '@/components/Input';
import { Sheet } from '@/components/Sheet';
import type { DatePickerProps } from '@/lib/services/datePicker';

const FORMATS = {
  date: { label: 'Date as YYYY-MM-DD', pattern: /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/ },
  time: { label: 'Time as HH:mm', pattern: /^([01]\d|2[0-3]):[0-5]\d$/ },
};

/** Stands in for the native picker, which draws nothing in a browser or in Jest. */
export function TextDatePicker(props: DatePickerProps) {
  const { title, mode, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [text, setText] = useState(value);
  const { label, pattern } = FORMATS[mode];
  const isValid =
    pattern.test(text) && text >= (minimumDate ?? text) && text <= (maximumDate ?? text);
  return (
    <Sheet title={title} message={label} onClose={onCancel}>
      <Input aria-label={label} value={text} onChangeText={setText} isInvalid={!isValid} />
      <Button label="Done" disabled={!isValid} onPress={() => onConfirm(text)} />
    </Sheet>
  );
}
