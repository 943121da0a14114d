import { findAllergenMatches } from '../allergens/findAllergenMatches';
import { findUnlistedAllergens } from '../allergens/findUnlistedAllergens';
import type { Ingredient } from '../ingredients/ingredient';
import type { RecipeContent } from './recipe';

/** An allergy that a recipe matches. With no ingredients and no steps, the title matched. */
export interface AllergyMatch {
  allergy: string;
  ingredients: Ingredient[];
  steps: string[];
}

type CheckedRecipe = Pick<RecipeContent, 'title' | 'ingredients' | 'steps'>;

function findAllergyMatch(recipe: CheckedRecipe, allergy: string): AllergyMatch | null {
  // A unit is free text, so it can name a food too.
  const ingredients = recipe.ingredients.filter(
    ({ name, unit }) => findAllergenMatches([name, unit], [allergy]).length > 0,
  );
  const ingredientNames = recipe.ingredients.map(({ name }) => name);
  const { isInTitle, steps } = findUnlistedAllergens({ ...recipe, ingredientNames }, allergy);
  const isMatch = ingredients.length > 0 || steps.length > 0 || isInTitle;
  return isMatch ? { allergy, ingredients, steps } : null;
}

/** Returns a match for each of `allergies` in the recipe's ingredients, title or steps. */
export function listAllergyMatches(
  recipe: CheckedRecipe,
  allergies: readonly string[],
): AllergyMatch[] {
  return allergies.flatMap((allergy) => findAllergyMatch(recipe, allergy) ?? []);
}

export function formatAllergyWarning(matches: readonly AllergyMatch[]): string {
  return `Allergy: ${matches.map(({ allergy }) => allergy).join(', ')}`;
}
