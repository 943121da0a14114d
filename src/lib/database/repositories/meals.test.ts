import { randomUUID } from 'node:crypto';

import { buildMealEntry, buildRecipe, TEST_TODAY } from '@test/builders';
import { createTestDatabase } from '@test/sqlite';

import { copyPreviousWeek, listMeals, listNextDinners, saveMeal } from './meals';

const TODAY_RANGE = { fromDate: TEST_TODAY, toDate: TEST_TODAY };
const THIS_WEEK = { fromDate: '2027-01-11', toDate: '2027-01-17' };

it('lists a day from breakfast to snack', async () => {
  const slots = ['snack', 'dinner', 'lunch', 'breakfast'] as const;
  const database = await createTestDatabase({
    mealEntry: slots.map((slot) => buildMealEntry({ slot })),
  });

  const meals = await listMeals(database, TODAY_RANGE);

  expect(meals.map(({ slot }) => slot)).toEqual(['breakfast', 'lunch', 'dinner', 'snack']);
});

it('defaults a planned meal to the servings of its recipe', async () => {
  const recipe = buildRecipe({ servings: 6 });
  const database = await createTestDatabase({
    recipe: [recipe],
    mealEntry: [buildMealEntry({ recipeId: recipe.id })],
  });

  expect(await listMeals(database, TODAY_RANGE)).toMatchObject([{ servings: 6 }]);
});

it('lists dinners from today onward', async () => {
  const database = await createTestDatabase({
    mealEntry: [
      buildMealEntry({ date: '2027-02-01' }),
      buildMealEntry({ date: '2027-01-14' }),
      buildMealEntry({ date: '2027-01-16', slot: 'lunch' }),
      buildMealEntry({ date: TEST_TODAY }),
    ],
  });

  const dinners = await listNextDinners(database, TEST_TODAY);

  expect(dinners.map(({ date }) => date)).toEqual([TEST_TODAY, '2027-02-01']);
});

it('changes nothing when a meal is moved to an occupied slot without replacedMealId', async () => {
  const lunch = buildMealEntry({ slot: 'lunch', text: 'Soup' });
  const database = await createTestDatabase({ mealEntry: [lunch, buildMealEntry()] });

  const saving = saveMeal(database, { entry: { ...lunch, slot: 'dinner' } });

  await expect(saving).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_UNIQUE' });
  expect(await listMeals(database, TODAY_RANGE)).toMatchObject([
    { title: 'Soup' },
    { title: 'Pasta' },
  ]);
});

describe('copyPreviousWeek', () => {
  it('copies Monday to Sunday onto the same weekdays', async () => {
    const dates = ['2027-01-03', '2027-01-04', '2027-01-10'];
    const database = await createTestDatabase({
      mealEntry: dates.map((date) => buildMealEntry({ date, text: date })),
    });

    await copyPreviousWeek(database, TEST_TODAY, randomUUID);

    expect(await listMeals(database, THIS_WEEK)).toMatchObject([
      { date: '2027-01-11', title: '2027-01-04' },
      { date: '2027-01-17', title: '2027-01-10' },
    ]);
  });

  it('leaves an occupied slot unchanged', async () => {
    const database = await createTestDatabase({
      mealEntry: [buildMealEntry({ date: '2027-01-08', text: 'Soup' }), buildMealEntry()],
    });

    await copyPreviousWeek(database, TEST_TODAY, randomUUID);

    expect(await listMeals(database, THIS_WEEK)).toMatchObject([{ title: 'Pasta' }]);
  });

  it('copies the recipe and servings', async () => {
    const recipe = buildRecipe();
    const content = { recipeId: recipe.id, servings: 2 };
    const database = await createTestDatabase({
      recipe: [recipe],
      mealEntry: [buildMealEntry({ date: '2027-01-08', ...content })],
    });

    await copyPreviousWeek(database, TEST_TODAY, randomUUID);

    expect(await listMeals(database, THIS_WEEK)).toMatchObject([content]);
  });
});
