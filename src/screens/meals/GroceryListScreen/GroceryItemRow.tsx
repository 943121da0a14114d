import { useNavigation } from '@react-navigation/native';

import { CheckMark } from '@/components/CheckMark';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useLocale, useMoney } from '@/hooks/useSettings';
import type { GroceryItem } from '@/lib/domain/groceries/groceryList';
import { formatIngredient, formatMeasure } from '@/lib/domain/ingredients/ingredient';
import { playConfirmationHaptic } from '@/lib/haptics';
import { useSetGroceryItemCheckedMutation } from '@/store/groceries';

import { styles } from './style';

const NO_BREAK_SPACE = '\u00a0';

export function GroceryItemRow({ item }: { item: GroceryItem }) {
  const navigation = useNavigation();
  const { formatAmount } = useMoney();
  const { languageTag } = useLocale();
  const [setItemChecked] = useSetGroceryItemCheckedMutation();
  const { id, name, checked, estPrice } = item;
  const measure = formatMeasure(item, languageTag).replace(' ', NO_BREAK_SPACE);
  const price = estPrice === null ? null : formatAmount(estPrice);
  const toggling = useInlineAction(async () => {
    await setItemChecked({ id, checked: !checked }).unwrap();
    playConfirmationHaptic();
  });

  return (
    <Row gap="xs" style={styles.itemRow}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={[formatIngredient(item, languageTag), price].filter(Boolean).join(', ')}
        onPress={() => void toggling.run()}
        style={styles.itemToggle}
      >
        <CheckMark isChecked={checked} />
        <Row wraps isSpread rowGap="none" style={styles.itemContent}>
          <Text
            variant="rowTitle"
            color={checked ? 'textSecondary' : 'textPrimary'}
            style={[styles.itemName, checked && styles.checkedName]}
          >
            {name} <Text color="textSecondary">{measure}</Text>
          </Text>
          {price && (
            <Text variant="label" color={checked ? 'textSecondary' : 'textPrimary'} isTabular>
              {price}
            </Text>
          )}
        </Row>
      </Touchable>
      <IconButton
        isPlain
        icon="create-outline"
        color="textSecondary"
        label={`Edit ${name}`}
        onPress={() => navigation.navigate('GroceryItemEditor', { item })}
      />
    </Row>
  );
}
