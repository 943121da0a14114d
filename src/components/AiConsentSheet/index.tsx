import { AiDataList } from '@/components/AiDataList';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import type { ConsentPrompt } from '@/hooks/useAiRequest';
import { useServices } from '@/hooks/useServices';

import { styles } from './style';

/** Open while `prompt` is not null. */
export function AiConsentSheet({ prompt }: { prompt: ConsentPrompt | null }) {
  const { aiProviderName } = useServices().disclosures;
  const accepting = useAction(async () => prompt?.accept());
  if (!prompt) return null;

  return (
    <Sheet
      title="Before you use AI"
      message={`These details go through our server to ${aiProviderName}.`}
      onClose={prompt.decline}
    >
      <Column style={styles.details}>
        <AiDataList />
        <Text variant="caption" color="textSecondary">
          Our server also gets a random ID and proof of your subscription. Names, notes and your
          exact location stay on your phone.
        </Text>
      </Column>
      {accepting.errorMessage && <Banner tone="danger" message={accepting.errorMessage} />}
      <Row wraps>
        <Button
          isCompact
          label="Not now"
          variant="secondary"
          style={styles.button}
          onPress={prompt.decline}
        />
        <Button
          isCompact
          label="Agree and continue"
          style={styles.button}
          disabled={accepting.isRunning}
          onPress={() => void accepting.run()}
        />
      </Row>
    </Sheet>
  );
}
