import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatMeasure, type Ingredient } from '@/lib/domain/ingredients/ingredient';
import { formatAllergyWarning, listMatchedAllergies } from '@/lib/domain/recipes/recipe';

import { useStyles } from './style';

interface IngredientLineProps {
  ingredient: Ingredient;
  allergies: readonly string[];
}

export function IngredientLine({ ingredient, allergies }: IngredientLineProps) {
  const styles = useStyles();
  const matchedAllergies = listMatchedAllergies([ingredient], allergies);
  return (
    <View accessible style={styles.ingredient}>
      <Row gap="md" style={styles.topAligned}>
        <Text style={styles.flexible}>{ingredient.name}</Text>
        <Text color="textSecondary" isTabular style={styles.measure}>
          {formatMeasure(ingredient)}
        </Text>
      </Row>
      {matchedAllergies.length > 0 && (
        <Row gap="xs">
          <Icon name="warning" size={14} color="danger" />
          <Text variant="caption" color="danger" style={styles.flexible}>
            {formatAllergyWarning(matchedAllergies)}
          </Text>
        </Row>
      )}
    </View>
  );
}
