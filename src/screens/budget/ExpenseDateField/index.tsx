import { useController, type FieldValues } from 'react-hook-form';

import { DateField } from '@/components/DateField';
import type { FormFieldProps } from '@/components/TextField';
import { useToday } from '@/hooks/useClock';

/** A date that cannot be in the future. */
export function ExpenseDateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FormFieldProps<Values, Output>) {
  const today = useToday();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <DateField
      label={label}
      shortcutOffsets={[0, -1]}
      maximumDate={today}
      value={value}
      errorMessage={error?.message}
      onChange={onChange}
    />
  );
}
