import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { playConfirmationHaptic } from '@/lib/haptics';
import { useShareBackupMutation } from '@/store/backup';
import { useDeleteAllDataMutation } from '@/store/household';

export function DeleteAllDataButton() {
  const [deleteAllData] = useDeleteAllDataMutation();
  const [shareBackup] = useShareBackupMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Delete all data" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Delete all data?"
          message="Everything in Nestkeep is erased from this phone, and only a backup can bring it back. This doesn’t cancel a subscription."
          choices={[
            {
              label: 'Delete everything',
              variant: 'danger',
              onChoose: () => deleteAllData().unwrap().then(playConfirmationHaptic),
            },
            // Second, so that a double tap on "Delete all data" cannot land on the first choice.
            {
              label: 'Back up first',
              variant: 'secondary',
              onChoose: () => shareBackup(() => undefined).unwrap(),
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
