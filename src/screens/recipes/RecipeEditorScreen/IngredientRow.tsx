import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/hooks/useSettings';
import { formatMeasure } from '@/lib/domain/ingredients/ingredient';
import {
  createIngredientSchema,
  type RecipeFormInput,
  type RecipeFormOutput,
} from '@/lib/domain/recipes/recipeForm';

import { styles } from './style';

export type RecipeControl = Control<RecipeFormInput, unknown, RecipeFormOutput>;

interface IngredientRowProps {
  control: RecipeControl;
  index: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onRemove: () => void;
}

/** A summary that expands into fields. An invalid row stays expanded, so its error is visible. */
export function IngredientRow(props: IngredientRowProps) {
  const { control, index, isExpanded, onExpandedChange, onRemove } = props;
  const { languageTag } = useLocale();
  const rowName = `ingredients.${index}` as const;
  const rowValues = useWatch({ control, name: rowName });
  const ingredient = createIngredientSchema(languageTag).safeParse(rowValues).data;

  if (ingredient && !isExpanded) {
    const measure = formatMeasure(ingredient, languageTag);
    return (
      <Row gap="xs" style={styles.row}>
        <Touchable
          aria-label={['Edit', measure, ingredient.name].filter(Boolean).join(' ')}
          onPress={() => onExpandedChange(true)}
          style={styles.summary}
        >
          <Text style={styles.name}>{ingredient.name}</Text>
          <Text color="accentText" isTabular style={styles.measure}>
            {measure}
          </Text>
        </Touchable>
        <IconButton
          isPlain
          icon="close"
          color="textSecondary"
          label={`Remove ${ingredient.name}`}
          onPress={onRemove}
        />
      </Row>
    );
  }

  // A row that opened because it was invalid must not close on the keystroke that corrects it.
  const fieldProps = {
    control,
    onFocus: () => onExpandedChange(true),
    autoCapitalize: 'none',
  } as const;
  return (
    <Column style={styles.fields}>
      <TextField {...fieldProps} name={`${rowName}.name`} label="Ingredient" />
      <Row wraps gap="md" style={styles.measureFields}>
        <View style={styles.measureField}>
          <TextField
            {...fieldProps}
            name={`${rowName}.qty`}
            label="Quantity"
            keyboardType="numbers-and-punctuation"
          />
        </View>
        <View style={styles.measureField}>
          <TextField {...fieldProps} name={`${rowName}.unit`} label="Unit" autoCorrect={false} />
        </View>
      </Row>
      <Row wraps isSpread>
        <Button variant="link" label="Remove" onPress={onRemove} />
        <Button
          isCompact
          variant="secondary"
          label="Done"
          onPress={() => onExpandedChange(false)}
        />
      </Row>
    </Column>
  );
}
