import { z } from 'zod';

const textListSchema = z.array(z.string().min(1));

const ingredientListSchema = z.array(
  z.object({ name: z.string().min(1).max(100), qty: z.number().nonnegative(), unit: z.string() }),
);

/** The schema of each JSON column's parsed value, by table and column. */
export const RECIPE_JSON_SCHEMAS = {
  recipe: { ingredients: ingredientListSchema, steps: textListSchema, tags: textListSchema },
  recipePreference: { diets: textListSchema },
};
