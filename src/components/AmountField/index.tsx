import type { FieldValues } from 'react-hook-form';

import type { InputProps } from '@/components/Input';
import { Text } from '@/components/Text';
import { TextField, type FormFieldProps } from '@/components/TextField';
import { useMoney } from '@/hooks/useSettings';

/** An amount among other fields. The form validates it with `createAmountSchema`. */
export function AmountField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & InputProps,
) {
  const { currencySymbol } = useMoney();
  return (
    <TextField
      inputMode="decimal"
      leading={
        <Text variant="rowTitle" color="textSecondary">
          {currencySymbol}
        </Text>
      }
      {...props}
    />
  );
}
