import { z } from 'zod';

import { formatMeasureQuantity, type Ingredient } from '../ingredients/ingredient';
import { createQuantitySchema } from '../ingredients/quantity';
import { normalizeUnit } from '../ingredients/units';
import { normalizeDigits } from '../money/normalizeDigits';
import { createOptionalTextSchema, createRequiredTextSchema } from '../text';
import type { RecipeContent } from './recipe';
import { createTextListSchema, removeDuplicates, splitCommaList, splitLines } from './textLists';

export const MAX_SERVINGS = 20;
const MAX_INGREDIENT_COUNT = 60;
const MAX_PREP_MINUTES = 24 * 60;

export function createIngredientSchema(locale: string) {
  return z.object({
    name: createRequiredTextSchema(100, 'Enter a name.'),
    qty: createQuantitySchema(locale),
    unit: createOptionalTextSchema(30).transform(normalizeUnit),
  });
}

const prepMinutesSchema = z
  .string()
  .transform((text) => normalizeDigits(text).replace(/\s*min(ute)?s?$/i, ''))
  .pipe(z.string().regex(/^\d*$/, 'Enter whole minutes, like 25.'))
  .transform(Number)
  .pipe(z.number().max(MAX_PREP_MINUTES, `Enter ${MAX_PREP_MINUTES} minutes or fewer.`));

export function createRecipeFormSchema(locale: string) {
  return z.object({
    title: createRequiredTextSchema(100, 'Give your recipe a name.'),
    servings: z.int().positive(),
    prepMinutes: prepMinutesSchema,
    ingredients: z
      .array(createIngredientSchema(locale))
      .min(1, 'Add at least one ingredient.')
      .max(MAX_INGREDIENT_COUNT, `Keep it to ${MAX_INGREDIENT_COUNT} ingredients or fewer.`),
    /** Ingredient lines that have not become rows yet. */
    pendingLines: z.string(),
    steps: z
      .string()
      .transform(splitLines)
      .pipe(createTextListSchema({ maxCount: 50, maxLength: 1000, entryName: 'step' })),
    tags: z
      .string()
      .transform((text) => removeDuplicates(splitCommaList(text)))
      .pipe(createTextListSchema({ maxCount: 10, maxLength: 30, entryName: 'tag' })),
  });
}

export type RecipeFormInput = z.input<ReturnType<typeof createRecipeFormSchema>>;
export type RecipeFormOutput = z.output<ReturnType<typeof createRecipeFormSchema>>;

export function toIngredientInput(ingredient: Ingredient, locale: string) {
  return { ...ingredient, qty: formatMeasureQuantity(ingredient, locale) };
}

export function toRecipeFormInput(recipe: RecipeContent, locale: string): RecipeFormInput {
  return {
    title: recipe.title,
    servings: recipe.servings,
    prepMinutes: recipe.prepMinutes > 0 ? String(recipe.prepMinutes) : '',
    ingredients: recipe.ingredients.map((ingredient) => toIngredientInput(ingredient, locale)),
    pendingLines: '',
    steps: recipe.steps.join('\n\n'),
    tags: recipe.tags.join(', '),
  };
}
