import type { Ingredient } from '../ingredients/ingredient';
import { formatCount, normalizeSearchText } from '../text';

export interface RecipeContent {
  title: string;
  servings: number;
  /** 0 when unspecified. */
  prepMinutes: number;
  ingredients: Ingredient[];
  steps: string[];
  tags: string[];
}

export interface Recipe extends RecipeContent {
  id: string;
  createdAt: string;
}

export function formatPrepTime(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const parts = [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`];
  return parts.filter(Boolean).join(' ');
}

/** Returns text such as "25 min · 4 servings". */
export function formatRecipeSummary({ prepMinutes, servings }: RecipeContent): string {
  return [formatPrepTime(prepMinutes), formatCount(servings, 'serving')]
    .filter(Boolean)
    .join(' · ');
}

/** Starts with the title, so that ordering by it is alphabetical regardless of case and accents. */
export function getRecipeSearchText({ title, ingredients, tags }: RecipeContent): string {
  const ingredientNames = ingredients.map(({ name }) => name);
  return [title, ...ingredientNames, ...tags].map(normalizeSearchText).join('\n');
}
