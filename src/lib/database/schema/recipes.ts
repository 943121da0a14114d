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
    createdAt: Instant;
  };
  recipePreference: {
    id: 1;
    diets: JsonText;
    allergies: JsonText;
    maxPrepMinutes: number;
    householdSize: number;
    mealType: MealSlot;
  };
}
