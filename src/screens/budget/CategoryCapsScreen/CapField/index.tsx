import { useController, type Control } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { FieldMessage } from '@/components/Field';
import { Input } from '@/components/Input';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useSettings';
import { CATEGORY_NAMES, type CategoryId } from '@/lib/domain/categories';

import { CategoryTile } from '../../CategoryTile';
import { styles } from './style';

const INPUT_WIDTH = 116;

interface CapFieldProps<Output> {
  control: Control<{ amounts: Record<CategoryId, string> }, unknown, Output>;
  categoryId: CategoryId;
  spent: number;
}

export function CapField<Output>({ control, categoryId, spent }: CapFieldProps<Output>) {
  const { currencySymbol, formatAmount } = useMoney();
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `amounts.${categoryId}` });

  return (
    <Column gap="xs" style={styles.container}>
      <Row wraps>
        <Row gap="md" style={styles.category}>
          <CategoryTile categoryId={categoryId} />
          <View style={styles.text}>
            <Text variant="rowTitle">{CATEGORY_NAMES[categoryId]}</Text>
            {spent > 0 && (
              <Text variant="caption" color="textSecondary">
                {formatAmount(spent)} spent
              </Text>
            )}
          </View>
        </Row>
        <View style={[styles.input, { flexBasis: INPUT_WIDTH * fontScale }]}>
          <Input
            ref={ref}
            aria-label={`${CATEGORY_NAMES[categoryId]} cap`}
            inputMode="decimal"
            placeholder="No cap"
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            isInvalid={error !== undefined}
            leading={value !== '' && <Text color="textSecondary">{currencySymbol}</Text>}
          />
        </View>
      </Row>
      <FieldMessage errorMessage={error?.message} />
    </Column>
  );
}
