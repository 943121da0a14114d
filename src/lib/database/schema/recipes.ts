import type { MealSlot } from '@/lib/domain/mealSlots';

import type { Instant, JsonText } from './columnTypes';

export interface RecipeTables {
  recipe: {
    id: string;
    title: string;
    servings: number;
    prepMinutes: number;
    ingredients: JsonText;
    steps: JsonText;
    tags: JsonText;
    /** The output of `getRecipeSearchText`. */
    searchText: string;
    createdAt: Instant;
  };
  allergy: { position: number; name: string };
  recipePreference: {
    id: 1;
    diets: JsonText;
    maxPrepMinutes: number;
    householdSize: number;
    mealType: MealSlot;
  };
}
