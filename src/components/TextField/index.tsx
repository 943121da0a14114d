import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field } from '@/components/Field';
import { Input, type InputProps } from '@/components/Input';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FormFieldProps<Values, Output> & InputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </Field>
  );
}
