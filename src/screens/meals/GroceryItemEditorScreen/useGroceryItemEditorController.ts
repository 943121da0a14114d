import type { Deletion } from '@/components/EditorScreen';
import { useEditor } from '@/hooks/useEditor';
import { useMoney } from '@/hooks/useSettings';
import { createGroceryItemSchema } from '@/lib/domain/groceries/groceryForms';
import type { GroceryItem } from '@/lib/domain/groceries/groceryList';
import { formatMeasureQuantity } from '@/lib/domain/ingredients/ingredient';
import { useDeleteGroceryItemMutation, useSaveGroceryItemMutation } from '@/store/groceries';

export function useGroceryItemEditorController(item: GroceryItem | undefined) {
  const { amountFormat, formatAmount, formatAmountInput } = useMoney();
  const [saveItem] = useSaveGroceryItemMutation();
  const [deleteItem] = useDeleteGroceryItemMutation();
  const { name = '', qty = 0, unit = '', estPrice = null, hasEnteredPrice = false } = item ?? {};

  const editor = useEditor({
    schema: createGroceryItemSchema(amountFormat),
    defaultValues: {
      name,
      qty: formatMeasureQuantity({ qty, unit }, amountFormat.locale),
      unit,
      enteredPrice: estPrice !== null && hasEnteredPrice ? formatAmountInput(estPrice) : '',
    },
    save: (draft) => saveItem({ ...draft, id: item?.id }).unwrap(),
  });

  const deletion: Deletion | undefined = item && {
    label: 'Remove item',
    title: 'Remove this item?',
    message: `“${name}” comes off the list.`,
    choices: [{ label: 'Remove', deleteRecord: () => deleteItem(item.id).unwrap() }],
  };

  const priceHint =
    estPrice !== null && !hasEnteredPrice
      ? `Estimated at ${formatAmount(estPrice)}. Enter your own price if you know it.`
      : 'The price of the whole quantity.';

  return { editor, deletion, priceHint };
}
