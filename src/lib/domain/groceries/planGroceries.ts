import { normalizeName, pluralizeName } from '../ingredients/inflection';
import { formatIngredient, type Ingredient } from '../ingredients/ingredient';
import { getMergeKey, mergeIngredients } from '../ingredients/mergeIngredients';
import { isCountedUnit } from '../ingredients/units';
import type { RecipeContent } from '../recipes/recipe';

export const MAX_ITEM_NAME_LENGTH = 100;

export interface PlannedRecipe {
  recipe: Pick<RecipeContent, 'servings' | 'ingredients'>;
  servings: number;
}

export interface PlannedLine extends Ingredient {
  /** Identifies the line across rebuilds. */
  sourceKey: string;
}

function scaleIngredients({ recipe, servings }: PlannedRecipe): Ingredient[] {
  return recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    qty: (ingredient.qty * servings) / recipe.servings,
  }));
}

/** Merging makes every name singular, but a list reads "carrots 5" and "rolled oats 1 cup". */
function getDisplayName({ name, qty, unit }: Ingredient, ingredients: Ingredient[]): string {
  if (unit === '' && qty > 0) return qty > 1 ? pluralizeName(name) : name;
  const pluralName = pluralizeName(name);
  const isWrittenInPlural = ingredients.some(
    (ingredient) => ingredient.name.trim().toLowerCase() === pluralName,
  );
  return isWrittenInPlural ? pluralName : name;
}

/** Scales each recipe to its planned servings, merges them, then rounds counted items up. */
export function planGroceries(plannedRecipes: readonly PlannedRecipe[]): PlannedLine[] {
  const ingredients = plannedRecipes.flatMap(scaleIngredients);
  const measuredNames = new Set(
    ingredients.filter(({ qty }) => qty > 0).map(({ name }) => normalizeName(name)),
  );
  // "salt" adds nothing to a list that has "salt 1 tsp".
  const neededIngredients = ingredients.filter(
    ({ name, qty }) => qty > 0 || !measuredNames.has(normalizeName(name)),
  );

  return mergeIngredients(neededIngredients).map((line) => {
    const qty = isCountedUnit(line.unit) ? Math.ceil(line.qty) : line.qty;
    const name = getDisplayName({ ...line, qty }, ingredients).slice(0, MAX_ITEM_NAME_LENGTH);
    return { name, qty, unit: line.unit, sourceKey: getMergeKey(line) };
  });
}

/** Equal for two meal plans that need the same groceries, in any order. */
export function getPlannedText(lines: readonly Ingredient[]): string {
  return lines.map(formatIngredient).sort().join('\n');
}
