import { randomUUID } from 'node:crypto';

import { buildMealEntry, buildRecipe, TEST_TODAY } from '@test/builders';
import { createTestDatabase } from '@test/sqlite';

import type { Database } from '../schema';
import {
  buildGroceryList,
  deleteGroceryItem,
  getGroceryList,
  getGroceryPlan,
  saveGroceryItem,
  savePriceEstimates,
} from './groceries';

const MILK = { name: 'milk', qty: 1, unit: 'l', enteredPrice: null };
const EGGS = { name: 'eggs', qty: 6, unit: '', enteredPrice: null };

function buildList(database: Database, { startsFresh = false } = {}) {
  const range = { fromDate: TEST_TODAY, toDate: TEST_TODAY };
  const createdAt = '2027-01-15T14:00:00.000Z';
  return buildGroceryList(database, { range, startsFresh, createdAt }, randomUUID);
}

async function listNamesAndPrices(database: Database) {
  const list = await getGroceryList(database);
  return list?.items.map(({ name, estPrice }) => [name, estPrice]);
}

/** Creates a list of planned rice and manual milk, and the write of a reply with their prices. */
async function createPendingEstimate() {
  const recipe = buildRecipe();
  const database = await createTestDatabase({
    recipe: [recipe],
    mealEntry: [
      buildMealEntry({ recipeId: recipe.id }),
      buildMealEntry({ recipeId: recipe.id, date: '2027-01-16' }),
    ],
  });
  await buildList(database);
  await saveGroceryItem(database, { ...MILK, id: 'milk' });
  const { id: listId = '', items = [] } = (await getGroceryList(database)) ?? {};
  const estimates = items.map((item, index) => ({ item, price: (index + 1) * 100 }));
  const saveEstimates = (fractionDigits = 2) =>
    savePriceEstimates(database, { listId, label: 'general estimate', fractionDigits, estimates });
  return { database, riceId: items[0]?.id ?? '', saveEstimates };
}

it('builds from the meals in the range alone', async () => {
  const { database } = await createPendingEstimate();

  expect((await getGroceryList(database))?.items[0]).toMatchObject({ name: 'rice', qty: 200 });
});

it('reports a recipe without ingredients as omitted', async () => {
  const recipe = buildRecipe({ title: 'Takeout', ingredients: '[]' });
  const database = await createTestDatabase({
    recipe: [recipe],
    mealEntry: [buildMealEntry({ recipeId: recipe.id })],
  });

  const plan = await getGroceryPlan(database, { fromDate: TEST_TODAY, toDate: TEST_TODAY });

  expect(plan.omittedTitles).toEqual(['Takeout']);
});

it('discards manual items when it starts fresh', async () => {
  const { database } = await createPendingEstimate();

  await buildList(database, { startsFresh: true });

  expect(await listNamesAndPrices(database)).toEqual([['rice', null]]);
});

describe('savePriceEstimates', () => {
  it('converts prices to the stored number of decimals', async () => {
    const { database, saveEstimates } = await createPendingEstimate();

    await saveEstimates(0);

    expect(await listNamesAndPrices(database)).toEqual([
      ['rice', 10_000],
      ['milk', 20_000],
    ]);
  });

  it('prices the right items after one is removed and another added', async () => {
    const { database, riceId, saveEstimates } = await createPendingEstimate();
    await deleteGroceryItem(database, riceId);
    await saveGroceryItem(database, { ...EGGS, id: 'eggs' });

    await saveEstimates();

    expect(await listNamesAndPrices(database)).toEqual([
      ['milk', 200],
      ['eggs', null],
    ]);
  });

  it('skips an item whose quantity changed', async () => {
    const { database, saveEstimates } = await createPendingEstimate();
    await saveGroceryItem(database, { ...MILK, id: 'milk', qty: 3 });

    await saveEstimates();

    expect(await listNamesAndPrices(database)).toContainEqual(['milk', null]);
  });

  it('does not replace an entered price', async () => {
    const { database, saveEstimates } = await createPendingEstimate();
    await saveGroceryItem(database, { ...MILK, id: 'milk', enteredPrice: 349 });

    await saveEstimates();

    expect(await listNamesAndPrices(database)).toContainEqual(['milk', 349]);
  });

  it('prices the items that a rebuild left unchanged', async () => {
    const { database, saveEstimates } = await createPendingEstimate();
    await buildList(database);

    await saveEstimates();

    expect(await listNamesAndPrices(database)).toContainEqual(['rice', 100]);
  });
});
