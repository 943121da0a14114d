import { pluralizeName, singularizeName } from './inflection';
import { formatQuantity } from './quantity';
import { formatUnit, isMetricUnit } from './units';

export interface Measure {
  /** 0 when the quantity is unspecified, as for salt. */
  qty: number;
  /** Empty for an item that is counted, as onions are. */
  unit: string;
}

export interface Ingredient extends Measure {
  name: string;
}

/** Returns "1.5" for a metric unit and "1½" for any other, as a quantity field shows them. */
export function formatMeasureQuantity({ qty, unit }: Measure, locale: string): string {
  return formatQuantity(qty, { locale, usesFractions: !isMetricUnit(unit) });
}

/** Returns "500 g", "1½ cups" or "2", or an empty string when `qty` is unspecified. */
export function formatMeasure(measure: Measure, locale: string): string {
  const { qty, unit } = measure;
  if (qty === 0) return '';
  return `${formatMeasureQuantity(measure, locale)} ${formatUnit(unit, qty)}`.trim();
}

/** Returns "rice 500 g", "onions 2" or "salt". */
export function formatIngredient(ingredient: Ingredient, locale: string): string {
  return `${ingredient.name} ${formatMeasure(ingredient, locale)}`.trim();
}

/** Makes a counted item's name agree with `qty`, as in "carrots 2". Any other name is unchanged. */
export function inflectName({ name, qty, unit }: Ingredient): string {
  if (unit !== '' || qty === 0) return name;
  return qty > 1 ? pluralizeName(name) : singularizeName(name);
}
