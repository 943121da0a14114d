import { useController } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { FieldMessage } from '@/components/Field';
import { Column } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { RecipeRow } from '@/components/RecipeRow';
import { useGetRecipeQuery } from '@/store/recipes';

import { ServingsStepper } from '../components/ServingsStepper';
import type { MealFormControl } from '../useMealForm';
import { RecipeChooser } from './RecipeChooser';

interface ChosenRecipeProps {
  control: MealFormControl;
  recipeId: string;
  onClear: () => void;
}

function ChosenRecipe({ control, recipeId, onClear }: ChosenRecipeProps) {
  const recipeQuery = useGetRecipeQuery(recipeId);
  return (
    <QueryView isInline query={recipeQuery} skeleton={[127]}>
      {(recipe) => (
        <Column gap="xs">
          <ListCard>
            {recipe && <RecipeRow recipe={recipe} />}
            <ServingsStepper control={control} />
          </ListCard>
          <Button variant="link" label="Choose another recipe" onPress={onClear} />
        </Column>
      )}
    </QueryView>
  );
}

export function RecipeFields({ control }: { control: MealFormControl }) {
  const { field: recipeIdField, fieldState } = useController({ control, name: 'recipeId' });
  const { field: servingsField } = useController({ control, name: 'servings' });

  if (recipeIdField.value) {
    return (
      <ChosenRecipe
        control={control}
        recipeId={recipeIdField.value}
        onClear={() => recipeIdField.onChange('')}
      />
    );
  }
  return (
    <Column gap="sm">
      <FieldMessage errorMessage={fieldState.error?.message} />
      <RecipeChooser
        onChoose={({ id, servings }) => {
          servingsField.onChange(servings);
          recipeIdField.onChange(id);
        }}
      />
    </Column>
  );
}
