import fc from 'fast-check';

import { normalizeName, pluralizeName } from './inflection';
import { formatIngredient, inflectName, type Ingredient } from './ingredient';
import { mergeIngredients } from './mergeIngredients';
import { createQuantitySchema, formatQuantity, parseQuantity } from './quantity';
import { roundMeasure } from './roundMeasure';
import { normalizeUnit } from './units';

type Line = [name: string, qty: number, unit: string];

const buildIngredient = ([name, qty, unit]: Line): Ingredient => ({ name, qty, unit });
const mergeLines = (...lines: Line[]) =>
  mergeIngredients(lines.map(buildIngredient)).map(({ name, qty, unit }) => [name, qty, unit]);

describe('parseQuantity', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' .5 ', 0.5],
    ['0,125', 0.125],
    ['3/4', 0.75],
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['½', 0.5],
    ['1½', 1.5],
    ['2 ¼', 2.25],
    ['٣', 3],
  ])('reads %j as %d', (text, expected) => {
    expect(parseQuantity(text, 'en-US')).toBe(expected);
  });

  it.each(['', 'two', '-1', '1/0', '0/0', '1.2.3', '1 2', '2-3', '1e3', '1,250', '200 g'])(
    'rejects %j',
    (text) => {
      expect(parseQuantity(text, 'en-US')).toBeNull();
    },
  );

  it.each([
    ['1,250', 'de-DE', 1.25],
    ['1.250', 'de-DE', null],
    ['1.250', 'en-US', 1.25],
  ])('reads the ambiguous %j in %s as %j', (text, locale, expected) => {
    expect(parseQuantity(text, locale)).toBe(expected);
  });

  it('reads back every formatted quantity', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 80_000 }),
      fc.boolean(),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'ar-EG'),
      (eighthCount, usesFractions, locale) => {
        const quantity = eighthCount / 8;
        const text = formatQuantity(quantity, { locale, usesFractions });
        expect(parseQuantity(text, locale)).toBe(quantity);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('createQuantitySchema', () => {
  const quantitySchema = createQuantitySchema('en-US');

  it('reads a blank field as unspecified', () => {
    expect(quantitySchema.parse('  ')).toBe(0);
  });

  it.each([
    ['lots', 'Try a number like 2, 1.5 or 3/4.'],
    ['100001', 'Use a smaller quantity.'],
  ])('explains why %j is invalid', (text, expectedMessage) => {
    expect(quantitySchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});

describe('inflection', () => {
  it.each([
    ['brownie', 'brownies'],
    ['veggie', 'veggies'],
    ['apple pie', 'apple pies'],
    ['hush puppy', 'hush puppies'],
    ['green chili', 'green chilies'],
    ['red chilli', 'red chillies'],
    ['quiche', 'quiches'],
    ['rutabaga', 'rutabagas'],
    ['pavlova', 'pavlovas'],
    ['anchovy', 'anchovies'],
    ['jalapeño', 'jalapeños'],
    ['pecan half', 'pecan halves'],
    ['tomato, diced', 'tomatoes, diced'],
    ['onion finely chopped', 'onions finely chopped'],
    ['carrot peeled and diced', 'carrots peeled and diced'],
    ['large chopped onion', 'large chopped onions'],
    ['egg at room temperature', 'eggs at room temperature'],
    ['heart of palm', 'hearts of palm'],
    ['brussels sprout', 'brussels sprouts'],
  ])('converts between %j and %j', (singular, plural) => {
    expect([normalizeName(plural), pluralizeName(singular)]).toEqual([singular, plural]);
  });

  it.each(['ramen', 'foie gras', 'rooibos', 'sea bass', 'citrus', 'grits', 'pavlova', '豆腐'])(
    'does not change the singular %j',
    (name) => {
      expect(normalizeName(name)).toBe(name);
    },
  );
});

it.each([
  ['Tbsp.', 'tbsp'],
  ['tbs', 'tbsp'],
  ['T', 'tbsp'],
  ['t', 'tsp'],
  ['lbs', 'lb'],
  ['Kilos', 'kg'],
  ['fl. oz.', 'fl oz'],
  ['cup(s)', 'cup'],
  ['Pinches', 'pinch'],
  ['constructor', 'constructor'],
])('normalizes the unit %j to %j', (unit, expected) => {
  expect(normalizeUnit(unit)).toBe(expected);
});

it.each<[Line, string]>([
  [['rice', 500, 'g'], 'rice 500 g'],
  [['flour', 1.5, 'kg'], 'flour 1.5 kg'],
  [['broth', 1, 'l'], 'broth 1 L'],
  [['milk', 1.5, 'cup'], 'milk 1½ cups'],
  [['oil', 0.33, 'cups'], 'oil ⅓ cup'],
  [['garlic', 3, 'clove'], 'garlic 3 cloves'],
  [['eggs', 2, 'large'], 'eggs 2 large'],
  [['onions', 2, ''], 'onions 2'],
  [['salt', 0, ''], 'salt'],
])('formats %j as %j', (line, expected) => {
  expect(formatIngredient(buildIngredient(line), 'en-US')).toBe(expected);
});

it('formats a quantity with the decimal separator of the locale', () => {
  expect(formatIngredient({ name: 'flour', qty: 1.5, unit: 'kg' }, 'de-DE')).toBe('flour 1,5 kg');
});

it.each<[Line, string]>([
  [['carrot', 2, ''], 'carrots'],
  [['Carrots', 1, ''], 'Carrot'],
  [['carrot', 200, 'g'], 'carrot'],
  [['chives', 0, ''], 'chives'],
])('inflects the name of %j as %j', (line, expected) => {
  expect(inflectName(buildIngredient(line))).toBe(expected);
});

it.each([
  [0.04, 'cup', 2, 'tsp'],
  [0.06, 'cup', 1, 'tbsp'],
  [0.13, 'cup', 2, 'tbsp'],
  [0.33, 'cup', 0.33, 'cup'],
  [1.56, 'cup', 1.5, 'cup'],
  [0.33, 'tbsp', 1, 'tsp'],
  [0.03, 'tsp', 0.125, 'tsp'],
  [0.13, 'lb', 2, 'oz'],
  [133.33, 'g', 133, 'g'],
  [1.25, 'kg', 1.25, 'kg'],
])('rounds %d %s to %d %s', (qty, unit, expectedQty, expectedUnit) => {
  expect(roundMeasure({ qty, unit })).toEqual({ qty: expectedQty, unit: expectedUnit });
});

describe('mergeIngredients', () => {
  it('sums convertible units', () => {
    expect(mergeLines(['Rice', 200, 'g'], ['rice', 0.3, 'kg'])).toEqual([['rice', 500, 'g']]);
  });

  it('uses the largest unit in which the total is at least 1', () => {
    expect(mergeLines(['stock', 800, 'ml'], ['stock', 450, 'ml'])).toEqual([['stock', 1.25, 'l']]);
  });

  it('keeps a non-metric unit that every line uses', () => {
    expect(mergeLines(['cumin', 3, 'tsp'], ['cumin', 4, 'tsp'])).toEqual([['cumin', 7, 'tsp']]);
  });

  it('keeps units that do not convert on separate lines', () => {
    expect(mergeLines(['oats', 90, 'g'], ['oats', 1, 'cup'])).toHaveLength(2);
  });

  it('ignores accents in names', () => {
    expect(mergeLines(['jalapeños', 2, ''], ['jalapeno', 1, ''])).toEqual([['jalapeño', 3, '']]);
  });

  it('gives the same totals in any order', () => {
    const lineArbitrary = fc.tuple(
      fc.constantFrom('leek', 'Leeks', 'rice'),
      fc.nat(400).map((quarterCount) => quarterCount / 4),
      fc.constantFrom('', 'g', 'kg', 'tsp', 'tbsp', 'cups', 'oz', 'lb', 'can'),
    );
    const property = fc.property(fc.array(lineArbitrary), (lines) => {
      expect(mergeLines(...[...lines].reverse()).sort()).toEqual(mergeLines(...lines).sort());
    });
    fc.assert(property, { seed: 1 });
  });
});
