import { AiError } from '@/lib/api/aiClient';
import { listAllergies } from '@/lib/database/repositories/recipePreferences';
import { listAllergyMatches } from '@/lib/domain/recipes/allergyMatches';
import type { RecipePreferences } from '@/lib/domain/recipes/preferences';
import type { Recipe } from '@/lib/domain/recipes/recipe';

import { createAiQueryFn } from './aiQueryFn';
import { api } from './api';

const MAX_REGENERATION_COUNT = 2;

export interface GeneratedRecipe {
  /** Matches no saved allergy, and is not saved. */
  recipe: Recipe;
  preferences: RecipePreferences;
}

const generateSafeRecipe = createAiQueryFn(
  async ({ ai, database, createId }, preferences: RecipePreferences): Promise<GeneratedRecipe> => {
    const allergies = await listAllergies(database);
    const details = {
      diet: preferences.diets,
      allergies,
      maxPrep: preferences.maxPrepMinutes,
      household: preferences.householdSize,
      mealType: preferences.mealType,
    };
    for (let attemptIndex = 0; attemptIndex <= MAX_REGENERATION_COUNT; attemptIndex += 1) {
      const recipe = await ai.generateRecipe(details);
      const isSafe = listAllergyMatches(recipe, allergies).length === 0;
      // A local id, so that saving the result cannot overwrite another recipe.
      if (isSafe) return { recipe: { ...recipe, id: createId() }, preferences };
    }
    throw new AiError(
      'generationFailed',
      `recipe matched an allergy after ${MAX_REGENERATION_COUNT} regenerations`,
    );
  },
);

export const { useGenerateRecipeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    generateRecipe: build.mutation<GeneratedRecipe, RecipePreferences>({
      queryFn: generateSafeRecipe,
    }),
  }),
});
