import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { playConfirmationHaptic } from '@/lib/haptics';
import { useDeleteAllDataMutation } from '@/store/household';

export function DeleteAllDataButton() {
  const [deleteAllData] = useDeleteAllDataMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Delete all data" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Delete all data?"
          message="Every budget, expense, task, meal, recipe and reminder is erased from this phone. Only a backup can bring them back. A subscription stays with your app store, so cancel it there."
          choices={[
            {
              label: 'Delete everything',
              variant: 'danger',
              onChoose: () => deleteAllData().unwrap().then(playConfirmationHaptic),
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
