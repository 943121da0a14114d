import { formatQuantity } from './quantity';
import { formatUnit, isMetricUnit } from './units';

export interface Ingredient {
  name: string;
  /** 0 when the quantity is unspecified, as for salt. */
  qty: number;
  /** Empty for an item that is counted, as onions are. */
  unit: string;
}

/** Returns "500 g", "1½ cups" or "2", or an empty string when `qty` is unspecified. */
export function formatMeasure({ qty, unit }: Omit<Ingredient, 'name'>): string {
  if (qty === 0) return '';
  const quantity = formatQuantity(qty, { usesFractions: !isMetricUnit(unit) });
  return `${quantity} ${formatUnit(unit, qty)}`.trim();
}

/** Returns "rice 500 g", "onions 2" or "salt". */
export function formatIngredient(ingredient: Ingredient): string {
  return `${ingredient.name} ${formatMeasure(ingredient)}`.trim();
}
