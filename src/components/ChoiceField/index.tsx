import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Row } from '@/components/Layout';

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
  errorMessage?: string;
  disabled?: boolean;
}

/** A labelled group of chips, of which one is selected. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  disabled,
  ...fieldProps
}: ChoiceFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <Row wraps role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
