import fc from 'fast-check';

import { zRecipeRequest } from '@/lib/api/generated/zod.gen';

import { parseIngredientLines } from './parseIngredientLines';
import {
  allergyFormSchema,
  COMMON_ALLERGIES,
  createDefaultPreferences,
  preferenceFormSchema,
  stepPrepMinutes,
  toSelection,
} from './preferences';
import { formatPrepTime } from './recipe';
import { createRecipeFormSchema, toRecipeFormInput } from './recipeForm';

describe('parseIngredientLines', () => {
  it.each([
    ['1 1/2 cups rice', 1.5, 'cup', 'rice'],
    ['1-1/2 cups rice', 1.5, 'cup', 'rice'],
    ['1½ Tbsp. olive oil', 1.5, 'tbsp', 'olive oil'],
    ['200g pasta', 200, 'g', 'pasta'],
    ['200g/7oz pasta', 200, 'g', 'pasta'],
    ['pasta 200 g', 200, 'g', 'pasta'],
    ['2 onions', 2, '', 'onions'],
    ['2x onions', 2, '', 'onions'],
    ['2 large eggs', 2, '', 'large eggs'],
    ['1,5 litres milk', 1.5, 'l', 'milk'],
    ['1,250 kg flour', 1.25, 'kg', 'flour'],
    ['1,000 g flour', 1000, 'g', 'flour'],
    ['1.000 g flour', 1000, 'g', 'flour'],
    ['2-3 cloves of garlic', 3, 'clove', 'garlic'],
    ['a pinch of salt', 1, 'pinch', 'salt'],
    ['Pinch salt', 1, 'pinch', 'salt'],
    ['half a lemon', 0.5, '', 'lemon'],
    ['about 2 cups water', 2, 'cup', 'water'],
    ['2 x 400g tins tomatoes', 2, 'tin', 'tomatoes (400g)'],
    ['1 (14 oz) can beans', 1, 'can', 'beans (14 oz)'],
    ['1 cup (240 ml) milk', 1, 'cup', 'milk (240 ml)'],
    ['• 2 onions', 2, '', 'onions'],
    ['- 2\u00a0onions', 2, '', 'onions'],
    ['▢2 onions', 2, '', 'onions'],
    ['3. 2 onions', 2, '', 'onions'],
  ])('reads "%s"', (line, qty, unit, name) => {
    expect(parseIngredientLines(line)).toEqual([{ name, qty, unit }]);
  });

  it.each([
    'salt',
    'pound cake',
    '2% milk',
    '00 flour',
    'Chinese 5 spice',
    '5-spice powder',
    'juice of 1 lemon',
    'For serving: peanuts',
  ])('keeps all of "%s" as the name', (line) => {
    expect(parseIngredientLines(line)).toEqual([{ name: line, qty: 0, unit: '' }]);
  });

  it('skips headings and blank lines, with any line ends', () => {
    const ingredients = parseIngredientLines('Ingredients\r\n\r\nrice\rFor the sauce:\nhoney\n');

    expect(ingredients.map(({ name }) => name)).toEqual(['rice', 'honey']);
  });

  it('never drops the name of a food', () => {
    const word = fc.constantFrom(
      ...'2 1/2 1,5 200g x of or cup cans (14 oz) , - large 5%'.split(' '),
    );
    const words = fc.array(word, { maxLength: 4 });

    fc.assert(
      fc.property(words, words, (before, after) => {
        const [ingredient] = parseIngredientLines([...before, 'flax', ...after].join(' '));
        expect(ingredient?.name).toContain('flax');
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('createRecipeFormSchema', () => {
  const recipe = {
    title: 'Soup',
    servings: 4,
    prepMinutes: 25,
    ingredients: [
      { name: 'rice', qty: 1.5, unit: 'cup' },
      { name: 'flour', qty: 1.25, unit: 'kg' },
      { name: 'salt', qty: 0, unit: '' },
    ],
    steps: ['Chop.', '2 minutes later, stir.'],
    tags: ['Quick', 'Freezer'],
  };
  const recipeFormSchema = createRecipeFormSchema('en-US');
  const input = toRecipeFormInput(recipe, 'en-US');

  it('changes nothing when a recipe is reopened and saved', () => {
    expect(recipeFormSchema.parse(input)).toMatchObject(recipe);
  });

  it('removes the numbering of pasted steps', () => {
    const { steps } = recipeFormSchema.parse({ ...input, steps: '1. Chop.\r\nStep 2:\nStir.' });

    expect(steps).toEqual(['Chop.', 'Stir.']);
  });

  it.each([
    ['', 0],
    [' 25 min ', 25],
    ['1.5', undefined],
    ['1441', undefined],
  ])('reads the time "%s" as %s', (prepMinutes, expectedMinutes) => {
    const { data } = recipeFormSchema.safeParse({ ...input, prepMinutes });

    expect(data?.prepMinutes).toBe(expectedMinutes);
  });
});

describe('preferences', () => {
  function buildEntries(count: number, length: number) {
    return Array.from({ length: count }, (_, index) => String(index).padEnd(length, 'x'));
  }

  it.each([
    [30, 60],
    [31, 5],
    [40, 60],
    [41, 5],
    [1, 61],
  ])('agrees with the API on %i entries of %i characters', (count, length) => {
    const entries = buildEntries(count, length);
    const selection = toSelection(entries, []);

    expect([
      preferenceFormSchema.shape.diets.safeParse(selection).success,
      allergyFormSchema.shape.allergies.safeParse(selection).success,
    ]).toEqual([
      zRecipeRequest.shape.diet.safeParse(entries).success,
      zRecipeRequest.shape.allergies.safeParse(entries).success,
    ]);
  });

  it('merges typed allergies with the chosen ones, without duplicates', () => {
    const selection = { options: ['Eggs'], otherText: ' kiwi,, EGGS ;Kiwi' };

    expect(allergyFormSchema.parse({ allergies: selection }).allergies).toEqual(['Eggs', 'kiwi']);
  });

  it('shows a typed common allergy as its chip', () => {
    expect(toSelection(['dairy', 'kiwi'], COMMON_ALLERGIES)).toEqual({
      options: ['Dairy'],
      otherText: 'kiwi',
    });
  });

  it('limits the default household size to what the API accepts', () => {
    expect(createDefaultPreferences(15).householdSize).toBe(12);
  });

  it.each([
    [30, 1, 40],
    [33, -1, 30],
    [5, -1, 5],
    [240, 1, 240],
  ] as const)('steps %i minutes by %i to %i', (minutes, direction, expectedMinutes) => {
    expect(stepPrepMinutes(minutes, direction)).toBe(expectedMinutes);
  });
});

it.each([
  [0, ''],
  [25, '25 min'],
  [60, '1 h'],
  [95, '1 h 35 min'],
])('formats %i minutes as "%s"', (minutes, expectedText) => {
  expect(formatPrepTime(minutes)).toBe(expectedText);
});
