import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useEditor } from '@/hooks/useEditor';
import { useServices } from '@/hooks/useServices';
import { findMeal } from '@/lib/domain/meals/meal';
import { mealFormSchema, type MealDraft, type MealFormValues } from '@/lib/domain/meals/mealForm';
import { useListMealsQuery, useSaveMealMutation } from '@/store/meals';

export type MealFormControl = Control<MealFormValues, unknown, MealDraft>;

interface MealFormOptions {
  /** Omit it for a new meal. */
  mealId?: string;
  defaultValues: MealFormValues;
  onSaved?: (draft: MealDraft) => void;
}

/** An editor for one meal, which asks before it replaces another meal in the chosen slot. */
export function useMealForm({ mealId, defaultValues, onSaved }: MealFormOptions) {
  const { createId } = useServices();
  const [saveMeal] = useSaveMealMutation();
  const [id] = useState(() => mealId ?? createId());
  const [isConfirming, setIsConfirming] = useState(false);

  const editor = useEditor({
    schema: mealFormSchema,
    defaultValues,
    save: (draft): Promise<void> =>
      saveMeal({ entry: { id, ...draft }, replacedMealId: conflictingMeal?.id }).unwrap(),
    onSaved,
  });

  const [date, slot] = useWatch({ control: editor.form.control, name: ['date', 'slot'] });
  const dayMeals = useListMealsQuery({ fromDate: date, toDate: date }).data?.meals ?? [];
  const otherMeals = dayMeals.filter((meal) => meal.id !== id);
  const conflictingMeal = findMeal(otherMeals, { date, slot });

  const confirmReplacement = editor.form.handleSubmit(() => setIsConfirming(true));

  function replaceMeal() {
    setIsConfirming(false);
    editor.submit();
  }

  return {
    editor: {
      ...editor,
      submit: conflictingMeal ? () => void confirmReplacement() : editor.submit,
    },
    conflictingMeal,
    replacementPrompt: isConfirming &&
      conflictingMeal && {
        meal: conflictingMeal,
        onReplace: replaceMeal,
        onCancel: () => setIsConfirming(false),
      },
  };
}
