import { View } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { AllergyMatch } from '@/lib/domain/recipes/allergyMatches';

import { AllergyNote } from './AllergyNote';
import { useStyles } from './style';

interface StepLineProps {
  stepNumber: number;
  text: string;
  recipeMatches: AllergyMatch[];
}

export function StepLine({ stepNumber, text, recipeMatches }: StepLineProps) {
  const styles = useStyles();
  return (
    <Row accessible gap="md" style={styles.topAligned}>
      <View style={styles.stepNumber}>
        <Text variant="label" color="accentText" maxFontSizeMultiplier={1.3} isTabular>
          {stepNumber}
        </Text>
      </View>
      <View style={styles.stepText}>
        <Text>{text}</Text>
        <AllergyNote matches={recipeMatches.filter(({ steps }) => steps.includes(text))} />
      </View>
    </Row>
  );
}
