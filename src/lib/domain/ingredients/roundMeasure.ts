import type { Measure } from './ingredient';
import { isCountedUnit } from './units';

/** Below `minimum`, a quantity is expressed in `smallerUnit`. */
const SMALLER_UNITS = new Map([
  ['cup', { minimum: 0.24, smallerUnit: 'tbsp', factor: 16 }],
  ['tbsp', { minimum: 0.9, smallerUnit: 'tsp', factor: 3 }],
  ['lb', { minimum: 0.24, smallerUnit: 'oz', factor: 16 }],
]);

const QUARTERS = [0, 0.25, 0.5, 0.75, 1];

/** The fractional parts in which each unit is measured. */
const FRACTIONS_BY_UNIT = new Map([
  ['cup', [...QUARTERS, 0.33, 0.67]],
  ['tbsp', [0, 0.5, 1]],
  ['tsp', QUARTERS],
  ['lb', QUARTERS],
  ['oz', QUARTERS],
]);
const MIN_FRACTION = 0.125;
const MIN_WHOLE_QUANTITY = 10;

function roundToFraction(quantity: number, fractions: number[]): number {
  const candidates = fractions.map((fraction) => Math.floor(quantity) + fraction);
  const nearest = candidates.reduce((best, candidate) =>
    Math.abs(candidate - quantity) < Math.abs(best - quantity) ? candidate : best,
  );
  return Math.max(nearest, MIN_FRACTION);
}

/**
 * Returns a measure that a cook would use: 0.04 cup is 2 tsp, 133.33 g is 133 g, and 1.2 onions
 * are 2. `unit` must be normalized.
 */
export function roundMeasure({ qty, unit }: Measure): Measure {
  if (qty === 0) return { qty, unit };
  if (isCountedUnit(unit)) return { qty: Math.ceil(qty), unit };

  const conversion = SMALLER_UNITS.get(unit);
  if (conversion && qty < conversion.minimum) {
    return roundMeasure({ qty: qty * conversion.factor, unit: conversion.smallerUnit });
  }
  const fractions = FRACTIONS_BY_UNIT.get(unit);
  if (fractions) return { qty: roundToFraction(qty, fractions), unit };
  return { qty: qty >= MIN_WHOLE_QUANTITY ? Math.round(qty) : qty, unit };
}
