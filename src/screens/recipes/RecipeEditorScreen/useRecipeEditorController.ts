import { useFieldArray } from 'react-hook-form';

import { useEditor } from '@/hooks/useEditor';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import { parseIngredientLines } from '@/lib/domain/recipes/parseIngredientLines';
import type { Recipe, RecipeContent } from '@/lib/domain/recipes/recipe';
import {
  createRecipeFormSchema,
  toIngredientInput,
  toRecipeFormInput,
} from '@/lib/domain/recipes/recipeForm';
import { useSaveRecipeMutation } from '@/store/recipes';

const BLANK_RECIPE: RecipeContent = {
  title: '',
  servings: 4,
  prepMinutes: 0,
  ingredients: [],
  steps: [],
  tags: [],
};

export function useRecipeEditorController(recipe: Recipe | undefined) {
  const { createId } = useServices();
  const { languageTag } = useLocale();
  const showToast = useToast();
  const [saveRecipe] = useSaveRecipeMutation();
  const editor = useEditor({
    schema: createRecipeFormSchema(languageTag),
    defaultValues: toRecipeFormInput(recipe ?? BLANK_RECIPE, languageTag),
    async save({ pendingLines, ...content }) {
      await saveRecipe({ ...content, id: recipe?.id ?? createId() }).unwrap();
      showToast({ message: 'Recipe saved' });
    },
  });
  const { control, getValues, setValue } = editor.form;
  const { fields, append, remove } = useFieldArray({ control, name: 'ingredients' });

  function addPendingLines() {
    const ingredients = parseIngredientLines(getValues('pendingLines'));
    if (ingredients.length === 0) return;
    const rows = ingredients.map((ingredient) => toIngredientInput(ingredient, languageTag));
    append(rows, { shouldFocus: false });
    setValue('pendingLines', '', { shouldDirty: true });
  }

  function submit() {
    addPendingLines();
    return editor.submit();
  }

  return {
    editor: { ...editor, submit },
    ingredientList: { rowIds: fields.map(({ id }) => id), addPendingLines, removeRow: remove },
  };
}

export type IngredientList = ReturnType<typeof useRecipeEditorController>['ingredientList'];
