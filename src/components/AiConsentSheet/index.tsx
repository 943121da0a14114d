import { AiDataList } from '@/components/AiDataList';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import type { ConsentPrompt } from '@/hooks/useAiRequest';
import { useServices } from '@/hooks/useServices';

/** Open while `prompt` is not null. */
export function AiConsentSheet({ prompt }: { prompt: ConsentPrompt | null }) {
  const { aiProviderName } = useServices().disclosures;
  const accepting = useAction(async () => prompt?.accept());
  if (!prompt) return null;

  return (
    <Sheet
      title="Before you use AI"
      message={`When you ask, Nestkeep sends these details through its server to ${aiProviderName}.`}
      onClose={prompt.decline}
    >
      <AiDataList />
      <Text variant="caption" color="textSecondary">
        Our server also gets a random ID and proof of your subscription. Names, notes and your exact
        location stay on your phone.
      </Text>
      {accepting.errorMessage && <Banner tone="danger" message={accepting.errorMessage} />}
      <Button
        label="Agree and continue"
        disabled={accepting.isRunning}
        onPress={() => void accepting.run()}
      />
      <Button label="Not now" variant="secondary" onPress={prompt.decline} />
    </Sheet>
  );
}
