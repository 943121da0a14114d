import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { assertBackupSizeIsAllowed, parseBackup, type Backup } from '@/lib/domain/backupFile';
import { summarizeError } from '@/lib/domain/errors';
import { playConfirmationHaptic } from '@/lib/haptics';
import { useRestoreBackupMutation } from '@/store/backup';

type RestoreState =
  | { step: 'closed' }
  | { step: 'reading' }
  | { step: 'confirming'; backup: Backup }
  | { step: 'restoring'; progress: number }
  | { step: 'failed'; errorCode: string };

export function useRestoreController() {
  const { files } = useServices();
  const showToast = useToast();
  const [restoreBackup] = useRestoreBackupMutation();
  const [state, setState] = useState<RestoreState>({ step: 'closed' });

  const close = () => setState({ step: 'closed' });
  const showFailure = (error: unknown) =>
    setState({ step: 'failed', errorCode: summarizeError(error).code });

  async function readPickedFile() {
    const file = await files.pickFile();
    if (!file) return;
    assertBackupSizeIsAllowed(file.byteCount);
    setState({ step: 'reading' });
    setState({ step: 'confirming', backup: parseBackup(await file.readText()) });
  }

  async function replaceData(backup: Backup) {
    const onProgress = (progress: number) => setState({ step: 'restoring', progress });
    onProgress(0);
    await restoreBackup({ backup, onProgress }).unwrap();
    close();
    playConfirmationHaptic();
    showToast({ message: 'Your backup is restored.' });
  }

  const picking = useAction(() => readPickedFile().catch(showFailure));
  const restoring = useAction((backup: Backup) => replaceData(backup).catch(showFailure));

  return {
    state,
    close,
    pickFile: () => void picking.run(),
    confirm: (backup: Backup) => void restoring.run(backup),
  };
}

export type RestoreController = ReturnType<typeof useRestoreController>;
