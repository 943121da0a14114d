import { screen } from '@testing-library/react-native';

import { buildMealEntry, buildRecipe } from './builders';
import type { TestSetup } from './createTestContext';
import { renderApp } from './renderApp';

export const bowls = buildRecipe();
const risotto = buildRecipe({
  title: 'Nana’s risotto',
  ingredients: JSON.stringify([
    { name: 'Rice', qty: 0.3, unit: 'kg' },
    { name: 'onion', qty: 1, unit: '' },
  ]),
});

export function openGroceryList(setup: TestSetup = {}) {
  return renderApp({
    route: ['GroceryList'],
    subscription: 'yearly',
    ...setup,
    settings: { aiConsentGiven: true, ...setup.settings },
    rows: {
      recipe: [bowls, risotto],
      mealEntry: [
        buildMealEntry({ recipeId: bowls.id }),
        buildMealEntry({ recipeId: risotto.id, date: '2027-01-16' }),
        buildMealEntry({ text: 'Pizza with Mia', date: '2027-01-17' }),
      ],
    },
  });
}

export type GroceryApp = Awaited<ReturnType<typeof openGroceryList>>;

export async function buildList({ press }: GroceryApp) {
  await press('Build a list');
  await press('Build list');
  await findItem(/^rice/);
}

export async function openBuiltList(setup?: TestSetup) {
  const app = await openGroceryList(setup);
  await buildList(app);
  return app;
}

export async function addItem({ press, fill }: GroceryApp, valuesByLabel: Record<string, string>) {
  await press('Add item');
  for (const [label, text] of Object.entries(valuesByLabel)) await fill(label, text);
  await press('Save item');
}

export const findItem = (name: string | RegExp) => screen.findByRole('checkbox', { name });
