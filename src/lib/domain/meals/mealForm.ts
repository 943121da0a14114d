import { z } from 'zod';

import { MEAL_SLOTS } from '../mealSlots';
import { createRequiredTextSchema } from '../text';

const MAX_TEXT_LENGTH = 100;

const sharedFieldsSchema = z.object({
  date: z.iso.date(),
  slot: z.enum(MEAL_SLOTS),
  text: z.string(),
  recipeId: z.string(),
  servings: z.int().positive(),
});

/** The form keeps the values of both kinds, so that switching between them loses nothing. */
export const mealFormSchema = z
  .discriminatedUnion('kind', [
    sharedFieldsSchema.extend({
      kind: z.literal('text'),
      text: createRequiredTextSchema(MAX_TEXT_LENGTH, 'Enter what’s on the menu.'),
    }),
    sharedFieldsSchema.extend({
      kind: z.literal('recipe'),
      recipeId: z.string().min(1, 'Choose a recipe.'),
    }),
  ])
  .transform(({ kind, date, slot, text, recipeId, servings }) =>
    kind === 'text'
      ? { date, slot, text, recipeId: null, servings: null }
      : { date, slot, text: null, recipeId, servings },
  );

export type MealFormValues = z.input<typeof mealFormSchema>;
export type MealDraft = z.output<typeof mealFormSchema>;
