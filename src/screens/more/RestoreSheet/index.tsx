import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { useDateFormatter, useSettings } from '@/hooks/useSettings';
import { getLocalDate } from '@/lib/domain/dates';

import { BackupContents } from './BackupContents';
import type { RestoreController } from './useRestoreController';

const FAILURE_MESSAGES: Record<string, string> = {
  backupTooLarge: 'This file is over 50 MB, which is too large to be a Nestkeep backup.',
  backupTruncated:
    'This backup is incomplete or damaged. It may not have finished saving or downloading.',
  backupForeign: 'This file isn’t a Nestkeep backup. Look for one named “nestkeep-backup”.',
  backupTooNew: 'This backup is from a newer version. Update Nestkeep, then try again.',
  backupInvalid: 'This backup has damaged or edited records.',
  storageFull: 'Your phone is out of storage. Free up some space and try again.',
};

export function RestoreSheet({ controller }: { controller: RestoreController }) {
  const { state, close, pickFile, confirm } = controller;
  const { onboarded } = useSettings();
  const { formatDate } = useDateFormatter();

  switch (state.step) {
    case 'closed':
      return null;
    case 'reading':
    case 'restoring':
      return (
        <Sheet
          title={state.step === 'reading' ? 'Reading your backup…' : 'Restoring…'}
          message="Keep Nestkeep open for a moment."
          onClose={close}
        >
          <ProgressBar label="Restore" progress={state.step === 'reading' ? 0 : state.progress} />
        </Sheet>
      );
    case 'confirming': {
      const backupDate = getLocalDate(new Date(state.backup.createdAt));
      return (
        <Sheet
          title={`Backup from ${formatDate(backupDate, 'shortWithYear')}`}
          message={onboarded ? 'Restoring replaces everything now in Nestkeep.' : undefined}
          onClose={close}
        >
          <BackupContents backup={state.backup} />
          <Button
            label={onboarded ? 'Replace and restore' : 'Restore'}
            variant={onboarded ? 'danger' : 'primary'}
            onPress={() => confirm(state.backup)}
          />
          <Button label="Cancel" variant="secondary" onPress={close} />
        </Sheet>
      );
    }
    case 'failed':
      return (
        <Sheet
          title="Couldn’t restore"
          message="Nothing on this phone was changed."
          onClose={close}
        >
          <Banner
            tone="danger"
            message={FAILURE_MESSAGES[state.errorCode] ?? 'The file couldn’t be read or saved.'}
          />
          <Button label="Choose a file" onPress={pickFile} />
          <Button label="Cancel" variant="secondary" onPress={close} />
        </Sheet>
      );
  }
}
