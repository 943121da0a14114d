import { listAllergyMatches } from './allergyMatches';

// Every expectation in this file is model-labelled.

function buildRecipe({ title = 'Dinner', ingredientName = 'carrot', step = 'Cook.' }) {
  return { title, ingredients: [{ name: ingredientName, qty: 1, unit: '' }], steps: [step] };
}

it('finds an allergen that was typed as a unit', () => {
  const ingredients = [{ name: 'beaten', qty: 2, unit: 'egg' }];

  expect(listAllergyMatches({ ...buildRecipe({}), ingredients }, ['Dairy', 'Eggs'])).toEqual([
    { allergy: 'Eggs', ingredients, steps: [] },
  ]);
});

it.each([
  ['Dairy', 'Serve with grated parmesan, if you like.'],
  ['Dairy', 'Butter the dish.'],
  ['Dairy', 'Serve with a creamy dip.'],
  ['Dairy', 'Add a splash of milk until creamy.'],
  ['Eggs', 'Top each bowl with a fried egg.'],
  ['Eggs', 'Serve with mayo for dipping.'],
  ['Wheat', 'Serve with crusty bread.'],
  ['Wheat', 'Serve with toast for dipping.'],
  ['Wheat', 'Serve in a roll or a wrap.'],
  ['Wheat', 'Toast the bread.'],
  ['Gluten', 'Season with soy sauce.'],
  ['Peanuts', 'Garnish with crushed peanuts (optional).'],
  ['Tree nuts', 'Swirl in a spoonful of pesto.'],
  ['Sesame', 'Serve with hummus.'],
  ['Fish', 'Add a dash of Worcestershire.'],
  ['kiwi', 'Top with sliced kiwis.'],
])('finds %s in the step "%s"', (allergy, step) => {
  expect(listAllergyMatches(buildRecipe({ step }), [allergy])).toEqual([
    { allergy, ingredients: [], steps: [step] },
  ]);
});

it.each([
  ['Peanuts', 'Satay chicken'],
  ['Dairy', 'Cheesy potato bake'],
  ['Shellfish', 'Shrimp fried rice'],
  ['Tree nuts', 'Almond pancakes'],
  ['Wheat', 'Turkey sandwiches'],
])('finds %s in the title "%s"', (allergy, title) => {
  expect(listAllergyMatches(buildRecipe({ title }), [allergy])).toHaveLength(1);
});

it.each([
  ['Wheat', 'Toast the cumin, then roll into balls and wrap in foil.'],
  ['Wheat', 'Add the rice and toast for 1-2 minutes.'],
  ['Wheat', 'Slice against the grain.'],
  ['Dairy', 'Mash until creamy and spread on a cookie sheet.'],
  ['Eggs', 'Pour the batter into a muffin tin.'],
  ['Tree nuts', 'Cook until it smells nutty.'],
  ['Fish', 'Char the peppers.'],
  ['corn', 'Fold each corner over.'],
])('does not find %s in the cooking terms of "%s"', (allergy, step) => {
  expect(listAllergyMatches(buildRecipe({ step }), [allergy])).toEqual([]);
});

describe('a substitute ingredient', () => {
  it.each([
    ['Dairy', 'coconut milk', 'Pour in the milk.'],
    ['Wheat', 'rice noodle', 'Toss with the drained noodles.'],
    ['Gluten', 'corn tortillas', 'Warm the tortillas.'],
  ])('is not taken for %s when a step shortens "%s"', (allergy, ingredientName, step) => {
    expect(listAllergyMatches(buildRecipe({ ingredientName, step }), [allergy])).toEqual([]);
  });

  it.each([
    ['Dairy', 'coconut milk', 'Serve with a glass of milk.'],
    ['Dairy', 'butter beans', 'Melt the butter.'],
    ['Wheat', 'corn tortillas', 'Warm the flour tortillas.'],
  ])('does not hide %s beside "%s" in "%s"', (allergy, ingredientName, step) => {
    expect(listAllergyMatches(buildRecipe({ ingredientName, step }), [allergy])).toHaveLength(1);
  });
});

describe('a dish', () => {
  it('is judged by its ingredients when the title names it', () => {
    const recipe = buildRecipe({ title: 'Banana pancakes', step: 'Flip each pancake once.' });

    expect(listAllergyMatches(recipe, ['Dairy', 'Eggs', 'Wheat'])).toEqual([]);
  });

  it('matches when it is served on the side', () => {
    const recipe = buildRecipe({ title: 'Berry compote', step: 'Serve over pancakes.' });

    expect(listAllergyMatches(recipe, ['Eggs'])).toHaveLength(1);
  });
});
