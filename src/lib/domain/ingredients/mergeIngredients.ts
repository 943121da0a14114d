import { normalizeSearchText } from '../text';
import { normalizeName } from './inflection';
import type { Ingredient } from './ingredient';
import { roundQuantity } from './quantity';
import { getUnitFamily, isMetricUnit, normalizeUnit } from './units';

type IngredientGroup = [Ingredient, ...Ingredient[]];

const TOTAL_DECIMAL_COUNT = 2;
// Sums such as 0.7 + 0.2 + 0.1 fall short of 1 by a binary rounding error.
const SUM_TOLERANCE = 1e-9;

/** Equal for ingredients that merge into one line. */
export function getMergeKey({ name, unit }: Omit<Ingredient, 'qty'>): string {
  const [smallestUnit] = getUnitFamily(normalizeUnit(unit));
  return JSON.stringify([normalizeSearchText(normalizeName(name)), smallestUnit.unit]);
}

function sumGroup(lines: IngredientGroup): Ingredient {
  const [{ name, unit: firstUnit }] = lines;
  const family = getUnitFamily(firstUnit);
  const getSize = (unit: string) => family.find((entry) => entry.unit === unit)?.size ?? 1;
  const total = lines.reduce((sum, { qty, unit }) => sum + qty * getSize(unit), 0);

  const keepsUnit = !isMetricUnit(firstUnit) && lines.every(({ unit }) => unit === firstUnit);
  const largestUnit = family.filter(({ size }) => total / size >= 1 - SUM_TOLERANCE).pop();
  const unit = keepsUnit ? firstUnit : (largestUnit ?? family[0]).unit;
  return { name, qty: roundQuantity(total / getSize(unit), TOTAL_DECIMAL_COUNT), unit };
}

/**
 * Sums the ingredients that have the same name and convertible units, in first-seen order. A total
 * takes the largest unit in which it is at least 1, unless every line has one non-metric unit.
 */
export function mergeIngredients(ingredients: readonly Ingredient[]): Ingredient[] {
  const groupsByKey = new Map<string, IngredientGroup>();
  for (const ingredient of ingredients) {
    const { name, qty, unit } = ingredient;
    const line = { name: normalizeName(name), qty, unit: normalizeUnit(unit) };
    const key = getMergeKey(ingredient);
    const group = groupsByKey.get(key);
    if (group) group.push(line);
    else groupsByKey.set(key, [line]);
  }
  return [...groupsByKey.values()].map(sumGroup);
}
