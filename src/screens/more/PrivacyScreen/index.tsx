import { Linking } from 'react-native';

import { AiDataList } from '@/components/AiDataList';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StackHeader } from '@/components/Header';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { Text } from '@/components/Text';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useServices } from '@/hooks/useServices';

import { styles } from './style';
import { PRIVACY_TOPICS } from './topics';

export function PrivacyScreen() {
  const { disclosures } = useServices();
  const openingPolicy = useInlineAction(() => Linking.openURL(disclosures.privacyUrl));

  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <ScrollContent>
        {PRIVACY_TOPICS.map(({ icon, color, title, text, listsAiData }) => (
          <Card key={title}>
            <Row gap="md">
              <IconTile icon={icon} color={color} />
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
            </Row>
            <Text color="textSecondary">{text}</Text>
            {listsAiData && <AiDataList />}
          </Card>
        ))}
        <Button
          role="link"
          variant="secondary"
          icon="open-outline"
          label="Privacy policy"
          onPress={() => void openingPolicy.run()}
        />
        <Text variant="caption" color="textSecondary" isCentered>
          City names are from GeoNames, under CC BY 4.0.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
