import { View } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';

import { useStyles } from './style';

export function StepLine({ stepNumber, text }: { stepNumber: number; text: string }) {
  const styles = useStyles();
  return (
    <Row accessible gap="md" style={styles.topAligned}>
      <View style={styles.stepNumber}>
        <Text variant="label" color="accentText" maxFontSizeMultiplier={1.3} isTabular>
          {stepNumber}
        </Text>
      </View>
      <Text style={[styles.flexible, styles.stepText]}>{text}</Text>
    </Row>
  );
}
