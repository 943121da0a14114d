import { useController } from 'react-hook-form';

import type { Deletion } from '@/components/EditorScreen';
import { useCurrentTime, useToday } from '@/hooks/useClock';
import type { IsoDate } from '@/lib/domain/dates';
import { chooseEmptySlot, findMeal, type Meal } from '@/lib/domain/meals/meal';
import type { MealSlot } from '@/lib/domain/mealSlots';
import { useDeleteMealsMutation } from '@/store/meals';

import { useMealForm } from '../useMealForm';

export interface MealEditorInput {
  date: IsoDate;
  /** The meal in this slot, if there is one, is edited. */
  slot: MealSlot | undefined;
  dayMeals: Meal[];
}

export function useMealEditorController({ date, slot, dayMeals }: MealEditorInput) {
  const today = useToday();
  const currentTime = useCurrentTime();
  const [deleteMeals] = useDeleteMealsMutation();
  const meal = slot && findMeal(dayMeals, { date, slot });

  const mealForm = useMealForm({
    mealId: meal?.id,
    defaultValues: {
      date,
      slot: slot ?? chooseEmptySlot(dayMeals, date === today ? currentTime : null),
      kind: meal?.recipeId ? 'recipe' : 'text',
      text: meal?.text ?? '',
      recipeId: meal?.recipeId ?? '',
      servings: meal?.servings ?? 1,
    },
  });
  const kindField = useController({ control: mealForm.editor.form.control, name: 'kind' }).field;

  const deletion: Deletion | undefined = meal && {
    label: 'Remove meal',
    title: `Remove this ${meal.slot}?`,
    message: meal.recipeId
      ? `“${meal.title}” comes off the plan and stays in your saved recipes.`
      : `“${meal.title}” comes off the plan.`,
    choices: [{ label: 'Remove', deleteRecord: () => deleteMeals([meal.id]).unwrap() }],
  };

  return {
    ...mealForm,
    isNew: !meal,
    kind: kindField.value,
    changeKind: kindField.onChange,
    deletion,
  };
}
