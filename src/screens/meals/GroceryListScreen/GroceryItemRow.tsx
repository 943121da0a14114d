import { useNavigation } from '@react-navigation/native';

import { CheckMark } from '@/components/CheckMark';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useMoney } from '@/hooks/useSettings';
import type { GroceryItem } from '@/lib/domain/groceries/groceryList';
import { formatIngredient } from '@/lib/domain/ingredients/ingredient';
import { playConfirmationHaptic } from '@/lib/haptics';
import { useSetGroceryItemCheckedMutation } from '@/store/groceries';

export function GroceryItemRow({ item }: { item: GroceryItem }) {
  const navigation = useNavigation();
  const { formatAmount } = useMoney();
  const [setItemChecked] = useSetGroceryItemCheckedMutation();
  const toggling = useInlineAction(async () => {
    await setItemChecked({ id: item.id, checked: !item.checked }).unwrap();
    playConfirmationHaptic();
  });

  return (
    <ListRow
      role="checkbox"
      aria-checked={item.checked}
      title={formatIngredient(item)}
      titleColor={item.checked ? 'textSecondary' : 'textPrimary'}
      value={item.estPrice === null ? undefined : formatAmount(item.estPrice)}
      valueColor="textSecondary"
      leading={<CheckMark isChecked={item.checked} />}
      onPress={() => void toggling.run()}
      control={
        <IconButton
          isPlain
          icon="create-outline"
          color="textSecondary"
          label={`Edit ${item.name}`}
          onPress={() => navigation.navigate('GroceryItemEditor', { item })}
        />
      }
    />
  );
}
