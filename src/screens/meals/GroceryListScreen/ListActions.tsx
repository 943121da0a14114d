import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { useToday } from '@/hooks/useClock';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useServices } from '@/hooks/useServices';
import { useDateFormatter, useLocale } from '@/hooks/useSettings';
import { formatGroceryText, type GroceryList } from '@/lib/domain/groceries/groceryList';
import { playConfirmationHaptic } from '@/lib/haptics';
import { useDeleteGroceryListMutation } from '@/store/groceries';

export function ListActions({ list }: { list: GroceryList }) {
  const { files } = useServices();
  const { languageTag } = useLocale();
  const rangeText = useDateFormatter().formatDateRange(list, useToday());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [deleteGroceryList] = useDeleteGroceryListMutation();
  const sharing = useInlineAction(() =>
    files.shareMessage(formatGroceryText(`Groceries for ${rangeText}`, list.items, languageTag)),
  );

  async function deleteList() {
    await deleteGroceryList().unwrap();
    setIsConfirmingDeletion(false);
    playConfirmationHaptic();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label="Delete list"
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <IconButton
        icon="share-outline"
        label="Share list"
        disabled={list.items.length === 0}
        onPress={() => void sharing.run()}
      />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this list?"
          message="Your meal plan and recipes stay as they are."
          choices={[{ label: 'Delete', variant: 'danger', onChoose: deleteList }]}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
