import type { Recipe } from '@/lib/domain/recipes/recipe';
import { buildChild, buildMealEntry, buildRecipe } from '@test/builders';
import { createTestDatabase } from '@test/sqlite';

import { getRecipePreferences, listAllergies, replaceAllergies } from './recipePreferences';
import { deleteRecipe, getRecipe, listRecipes, saveRecipe, toRecipeRow } from './recipes';

const crepes: Recipe = {
  id: 'crepes',
  title: 'Crêpes',
  servings: 4,
  prepMinutes: 20,
  ingredients: [{ name: '2% milk', qty: 1, unit: 'cup' }],
  steps: ['Whisk.'],
  tags: ['Weekend'],
  createdAt: '2027-01-01T12:00:00.000Z',
};

async function searchTitles(searchText: string, limit = 10) {
  const database = await createTestDatabase({
    recipe: [
      buildRecipe({ title: 'Dal' }),
      toRecipeRow(crepes),
      buildRecipe({ title: 'apple pie' }),
    ],
  });
  const { recipes, hasMore } = await listRecipes(database, { searchText, limit });
  return { titles: recipes.map(({ title }) => title), hasMore };
}

it('lists recipes by title, ignoring case', async () => {
  expect(await searchTitles('')).toEqual({
    titles: ['apple pie', 'Crêpes', 'Dal'],
    hasMore: false,
  });
});

it('reports the recipes beyond the limit', async () => {
  expect(await searchTitles('', 2)).toEqual({ titles: ['apple pie', 'Crêpes'], hasMore: true });
});

it.each([' CREPE ', 'milk crêp', 'weekend', '%'])(
  'finds only the crêpes for "%s"',
  async (text) => {
    expect((await searchTitles(text)).titles).toEqual(['Crêpes']);
  },
);

it('keeps the creation time when a recipe is saved again', async () => {
  const database = await createTestDatabase({ recipe: [toRecipeRow(crepes)] });

  await saveRecipe(database, { ...crepes, title: 'Blini', createdAt: '2027-02-02T00:00:00.000Z' });

  expect(await getRecipe(database, 'crepes')).toEqual({ ...crepes, title: 'Blini' });
});

it('keeps the title as the text of planned meals when a recipe is deleted', async () => {
  const database = await createTestDatabase({
    recipe: [toRecipeRow(crepes)],
    mealEntry: [buildMealEntry({ recipeId: 'crepes', servings: 2 })],
  });

  await deleteRecipe(database, 'crepes');

  expect(await database.selectFrom('mealEntry').selectAll().execute()).toMatchObject([
    { text: 'Crêpes', recipeId: null, servings: null },
  ]);
});

it('keeps the saved allergies when their replacement fails', async () => {
  const database = await createTestDatabase({ allergy: [{ position: 0, name: 'Eggs' }] });

  await expect(replaceAllergies(database, ['Soy', ''])).rejects.toMatchObject({
    code: 'SQLITE_CONSTRAINT_CHECK',
  });

  expect(await listAllergies(database)).toEqual(['Eggs']);
});

it('defaults the household size to the number of people', async () => {
  const database = await createTestDatabase({ person: [buildChild()] });

  expect((await getRecipePreferences(database)).householdSize).toBe(2);
});
