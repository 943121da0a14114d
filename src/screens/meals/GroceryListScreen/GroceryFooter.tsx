import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useMoney } from '@/hooks/useSettings';
import { summarizePrices, type GroceryList } from '@/lib/domain/groceries/groceryList';
import { formatCount } from '@/lib/domain/text';

import { styles } from './style';

// No amount: the budget needs what was paid, not the estimate.
const EXPENSE_PREFILL = { categoryId: 'groceries', note: 'Grocery shopping' } as const;

export function GroceryFooter({ list }: { list: GroceryList }) {
  const navigation = useNavigation();
  const { formatAmount } = useMoney();
  const { total, unpricedCount } = summarizePrices(list.items);
  const details = [
    list.priceLabel,
    unpricedCount > 0 && `${formatCount(unpricedCount, 'item has', 'items have')} no price`,
  ].filter(Boolean);

  return (
    <>
      {list.items.length > 0 && (
        <Row wraps isSpread accessible style={styles.total}>
          <View style={styles.totalLabel}>
            <Text variant="rowTitle" maxFontSizeMultiplier={1.5}>
              Estimated total
            </Text>
            {details.length > 0 && (
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
                {details.join(' · ')}
              </Text>
            )}
          </View>
          <Text variant="subtitle" isTabular>
            {unpricedCount === list.items.length ? '–' : formatAmount(total)}
          </Text>
        </Row>
      )}
      <Row wraps>
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label="Add item"
          style={styles.footerButton}
          onPress={() => navigation.navigate('GroceryItemEditor')}
        />
        {list.items.length > 0 && (
          <Button
            isCompact
            label="Log what I paid"
            style={styles.footerButton}
            onPress={() => navigation.navigate('ExpenseEditor', { prefill: EXPENSE_PREFILL })}
          />
        )}
      </Row>
    </>
  );
}
