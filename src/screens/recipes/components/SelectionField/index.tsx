import { useController, type FieldValues } from 'react-hook-form';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Input } from '@/components/Input';
import { Column, Row } from '@/components/Layout';
import type { FormFieldProps } from '@/components/TextField';
import type { Selection } from '@/lib/domain/recipes/preferences';

interface SelectionFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  options: readonly string[];
  otherLabel: string;
  otherPlaceholder: string;
}

/** Edits a `Selection`: chips for the common choices, and a text field for any others. */
export function SelectionField<Values extends FieldValues, Output>(
  props: SelectionFieldProps<Values, Output>,
) {
  const { control, name, label, hint, options, otherLabel, otherPlaceholder } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const selection: Selection = value;

  function toggleOption(toggledOption: string) {
    const selectedOptions = options.filter(
      (option) => selection.options.includes(option) !== (option === toggledOption),
    );
    onChange({ ...selection, options: selectedOptions });
  }

  return (
    <Column gap="lg">
      <Field label={label}>
        <Row wraps role="group" aria-label={label}>
          {options.map((option) => (
            <Chip
              key={option}
              role="checkbox"
              label={option}
              isSelected={selection.options.includes(option)}
              onPress={() => toggleOption(option)}
            />
          ))}
        </Row>
      </Field>
      <Field label={otherLabel} hint={hint} errorMessage={error?.message}>
        <Input
          ref={ref}
          aria-label={otherLabel}
          placeholder={otherPlaceholder}
          value={selection.otherText}
          onChangeText={(otherText) => onChange({ ...selection, otherText })}
          onBlur={onBlur}
          isInvalid={error !== undefined}
          enterKeyHint="done"
        />
      </Field>
    </Column>
  );
}
