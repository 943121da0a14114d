import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { Field } from '@/components/Field';
import { Input } from '@/components/Input';
import { Column } from '@/components/Layout';

import { IngredientRow, type RecipeControl } from './IngredientRow';
import type { IngredientList } from './useRecipeEditorController';

const EXAMPLE_LINES = 'For example:\n1 1/2 cups rice\n2 onions';

export function IngredientsField(props: IngredientList & { control: RecipeControl }) {
  const { control, rowIds, addPendingLines, removeRow } = props;
  const [expandedRowId, setExpandedRowId] = useState<string | null>(null);
  const { value: pendingLines, onChange } = useController({ control, name: 'pendingLines' }).field;
  const listError = useFormState({ control, name: 'ingredients' }).errors.ingredients;
  const hasRows = rowIds.length > 0;
  const hasPendingLines = pendingLines.trim() !== '';
  // The error for an empty list no longer applies once a line is typed.
  const errorMessage =
    !hasRows && hasPendingLines ? undefined : (listError?.root ?? listError)?.message;

  return (
    <Column gap="sm">
      <Field
        label="Ingredients"
        hint={
          hasRows ? 'One per line. Tap a row to correct it.' : 'Type or paste them, one per line.'
        }
        errorMessage={errorMessage}
      >
        {hasRows && (
          <ListCard>
            {rowIds.map((rowId, index) => (
              <IngredientRow
                key={rowId}
                control={control}
                index={index}
                isExpanded={rowId === expandedRowId}
                onExpandedChange={(isExpanded) => setExpandedRowId(isExpanded ? rowId : null)}
                onRemove={() => removeRow(index)}
              />
            ))}
          </ListCard>
        )}
        <Input
          aria-label="Add ingredients"
          placeholder={hasRows ? 'Add more ingredients' : EXAMPLE_LINES}
          value={pendingLines}
          onChangeText={onChange}
          isInvalid={errorMessage !== undefined}
          autoCapitalize="none"
          multiline
        />
      </Field>
      {hasPendingLines && (
        <Button
          isCompact
          variant="secondary"
          icon="add"
          label="Add to the list"
          onPress={addPendingLines}
        />
      )}
    </Column>
  );
}
