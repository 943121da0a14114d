import { normalizeName, pluralizeName } from './inflection';

/** The other singular spellings of each unit of weight, volume or length. */
const MEASURING_UNITS: Record<string, string[]> = {
  mg: ['milligram'],
  g: ['gram', 'gramme', 'gr', 'gm', 'grm'],
  kg: ['kilogram', 'kilogramme', 'kilo'],
  ml: ['milliliter', 'millilitre', 'cc'],
  cl: ['centiliter', 'centilitre'],
  dl: ['deciliter', 'decilitre'],
  l: ['liter', 'litre', 'ltr', 'lt'],
  cm: ['centimeter', 'centimetre'],
  tsp: ['teaspoon', 'teaspoonful', 'tea spoon', 'tspn', 't'],
  tbsp: ['tablespoon', 'tablespoonful', 'table spoon', 'tbl', 'tb', 'tblsp', 'tbspn'],
  cup: ['c', 'cupful'],
  oz: ['ounce'],
  lb: ['pound'],
  'fl oz': ['fluid ounce', 'fl ounce', 'fluid oz', 'floz'],
  pint: ['pt'],
  quart: ['qt'],
  gallon: ['gal'],
  inch: [],
};

const METRIC_UNITS = ['mg', 'g', 'kg', 'ml', 'cl', 'dl', 'l', 'cm'];
const ABBREVIATED_UNITS = [...METRIC_UNITS, 'tsp', 'tbsp', 'oz', 'lb', 'fl oz'];

const unitsBySpelling = new Map(
  Object.entries(MEASURING_UNITS).flatMap(([unit, spellings]) =>
    [unit, ...spellings].map((spelling) => [spelling, unit] as const),
  ),
);

/** A unit and its size in the smallest unit of its family. */
interface UnitSize {
  unit: string;
  size: number;
}

/** Units that convert to each other, from smallest to largest. */
export type UnitFamily = readonly [UnitSize, ...UnitSize[]];

const UNIT_FAMILIES: UnitFamily[] = [
  [
    { unit: 'g', size: 1 },
    { unit: 'kg', size: 1000 },
  ],
  [
    { unit: 'ml', size: 1 },
    { unit: 'l', size: 1000 },
  ],
  [
    { unit: 'tsp', size: 1 },
    { unit: 'tbsp', size: 3 },
    { unit: 'cup', size: 48 },
  ],
  [
    { unit: 'oz', size: 1 },
    { unit: 'lb', size: 16 },
  ],
];

/** Returns the standard spelling of `unit`: "Tablespoons" is "tbsp" and "Cans" is "can". */
export function normalizeUnit(unit: string): string {
  const bareUnit = unit.replace(/\./g, ' ').replace(/\(e?s\)/i, '');
  // Cookbooks distinguish T, a tablespoon, from t, a teaspoon.
  if (bareUnit.trim() === 'T') return 'tbsp';
  const spelling = normalizeName(bareUnit);
  return unitsBySpelling.get(spelling) ?? spelling;
}

/** A unit that converts to no other is a family of one. `unit` must be normalized. */
export function getUnitFamily(unit: string): UnitFamily {
  const family = UNIT_FAMILIES.find((sizes) => sizes.some((entry) => entry.unit === unit));
  return family ?? [{ unit, size: 1 }];
}

export function isMetricUnit(unit: string): boolean {
  return METRIC_UNITS.includes(normalizeUnit(unit));
}

/** True for no unit, and for units such as cans and cloves, which are bought whole. */
export function isCountedUnit(unit: string): boolean {
  return !unitsBySpelling.has(normalizeUnit(unit));
}

export function formatUnit(unit: string, quantity: number): string {
  const normalizedUnit = normalizeUnit(unit);
  // A lowercase l looks like the digit 1.
  if (normalizedUnit === 'l') return 'L';
  const isInvariant = ABBREVIATED_UNITS.includes(normalizedUnit);
  const isAdjective = /^(small|medium|large|whole|each|dozen)$/.test(normalizedUnit);
  return quantity <= 1 || isInvariant || isAdjective
    ? normalizedUnit
    : pluralizeName(normalizedUnit);
}
