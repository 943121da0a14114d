import { normalizeName, pluralizeName } from '../ingredients/inflection';
import { formatIngredient, inflectName, type Ingredient } from '../ingredients/ingredient';
import { getMergeKey, mergeIngredients } from '../ingredients/mergeIngredients';
import { roundMeasure } from '../ingredients/roundMeasure';
import type { RecipeContent } from '../recipes/recipe';

export const MAX_ITEM_NAME_LENGTH = 100;
// The planned text is stored and compared, so it must not follow the device's locale.
const PLANNED_TEXT_LOCALE = 'en-US';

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
function getDisplayName(line: Ingredient, ingredients: Ingredient[]): string {
  const pluralName = pluralizeName(line.name);
  const isWrittenInPlural = ingredients.some(
    (ingredient) => ingredient.name.trim().toLowerCase() === pluralName,
  );
  return inflectName({ ...line, name: isWrittenInPlural ? pluralName : line.name });
}

/** Scales each recipe to its planned servings, merges them, then rounds each total. */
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
    const measure = roundMeasure(line);
    const name = getDisplayName({ ...line, ...measure }, ingredients).slice(
      0,
      MAX_ITEM_NAME_LENGTH,
    );
    return { name, ...measure, sourceKey: getMergeKey(line) };
  });
}

/** Equal for two meal plans that need the same groceries, in any order. */
export function getPlannedText(lines: readonly Ingredient[]): string {
  return lines
    .map((line) => formatIngredient(line, PLANNED_TEXT_LOCALE))
    .sort()
    .join('\n');
}
