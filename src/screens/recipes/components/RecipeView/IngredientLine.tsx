import { View } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useSettings';
import { formatMeasure, inflectName, type Ingredient } from '@/lib/domain/ingredients/ingredient';
import type { AllergyMatch } from '@/lib/domain/recipes/allergyMatches';

import { AllergyNote } from './AllergyNote';
import { useStyles } from './style';

interface IngredientLineProps {
  ingredient: Ingredient;
  recipeMatches: AllergyMatch[];
}

export function IngredientLine({ ingredient, recipeMatches }: IngredientLineProps) {
  const styles = useStyles();
  const { languageTag } = useLocale();
  const matches = recipeMatches.filter(({ ingredients }) => ingredients.includes(ingredient));
  return (
    <View accessible style={styles.ingredient}>
      <Row gap="md" style={styles.topAligned}>
        <Text style={styles.flexible}>{inflectName(ingredient)}</Text>
        <Text color="textSecondary" isTabular style={styles.measure}>
          {formatMeasure(ingredient, languageTag)}
        </Text>
      </Row>
      <AllergyNote matches={matches} />
    </View>
  );
}
