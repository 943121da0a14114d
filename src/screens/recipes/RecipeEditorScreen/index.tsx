import { Controller } from 'react-hook-form';

import { ListCard } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { CountStepper } from '@/components/Stepper';
import { TextField } from '@/components/TextField';
import { MAX_SERVINGS } from '@/lib/domain/recipes/recipeForm';
import type { StackScreenProps } from '@/navigation/rootStack';

import { IngredientsField } from './IngredientsField';
import { useRecipeEditorController } from './useRecipeEditorController';

export function RecipeEditorScreen({ route }: StackScreenProps<'RecipeEditor'>) {
  const recipe = route.params?.recipe;
  const { editor, ingredientList } = useRecipeEditorController(recipe);
  const { control } = editor.form;

  return (
    <EditorScreen title={recipe ? 'Edit recipe' : 'New recipe'} editor={editor} saveLabel="Save">
      <TextField
        control={control}
        name="title"
        label="Recipe name"
        autoFocus={!recipe}
        enterKeyHint="done"
      />
      <ListCard>
        <Controller
          control={control}
          name="servings"
          render={({ field: { value, onChange } }) => (
            <CountStepper
              label="Servings"
              value={value}
              maximum={MAX_SERVINGS}
              onChange={onChange}
            />
          )}
        />
      </ListCard>
      <IngredientsField control={control} {...ingredientList} />
      <TextField
        control={control}
        name="steps"
        label="Steps"
        placeholder="Optional"
        hint="Start each step on a new line."
        multiline
        scrollEnabled={false}
      />
      <TextField
        control={control}
        name="prepMinutes"
        label="Minutes to make"
        placeholder="Optional"
        inputMode="numeric"
        enterKeyHint="done"
      />
      <TextField
        control={control}
        name="tags"
        label="Tags"
        placeholder="Optional"
        hint="Separate them with commas: weeknight, freezer."
        enterKeyHint="done"
      />
    </EditorScreen>
  );
}
