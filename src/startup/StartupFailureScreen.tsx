import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FailureScreen } from '@/components/FailureScreen';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { ErrorSummary } from '@/lib/domain/errors';

const GENERAL_EXPLANATION = {
  title: 'Your records didn’t open',
  message: 'Nothing has been deleted or reset. Try again, or keep a copy of the data file.',
};

const EXPLANATIONS_BY_CODE: Record<string, typeof GENERAL_EXPLANATION> = {
  databaseTooNew: {
    title: 'Nestkeep needs an update',
    message: 'Your records were saved by a newer version. They’re untouched: update to open them.',
  },
  storageFull: {
    title: 'Your phone is out of storage',
    message: 'Your records are untouched. Free up some space, then try again.',
  },
};

interface StartupFailureScreenProps {
  error: ErrorSummary;
  onRetry: () => void;
}

export function StartupFailureScreen({ error, onRetry }: StartupFailureScreenProps) {
  const { files, databaseFile } = useServices();
  const sharing = useAction(() => files.shareExistingFile(databaseFile.getUri()));
  return (
    <FailureScreen {...(EXPLANATIONS_BY_CODE[error.code] ?? GENERAL_EXPLANATION)} onRetry={onRetry}>
      <Button variant="link" label="Share the data file" onPress={() => void sharing.run()} />
      {sharing.errorMessage && <Banner tone="danger" message={sharing.errorMessage} />}
    </FailureScreen>
  );
}
