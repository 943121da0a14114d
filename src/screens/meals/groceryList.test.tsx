import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/rootStack';
import {
  addItem,
  bowls,
  buildList,
  findItem,
  openBuiltList,
  openGroceryList,
  type GroceryApp,
} from '@test/grocerySteps';
import { flushUpdates, simulateForeground } from '@test/renderApp';

async function chooseLastDay({ press, fill }: GroceryApp, date: string) {
  await press(/^Last day/);
  await fill('Date as YYYY-MM-DD', date);
  await press('Done');
}

describe('building', () => {
  it('works offline', async () => {
    const app = await openGroceryList();
    await act(async () => app.options.update({ isOnline: false }));

    await buildList(app);

    expect(await findItem('rice 500 g')).toBeOnTheScreen();
    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(app.server.requests).toEqual([]);
  });

  it('uses only the meals of the chosen days', async () => {
    const app = await openGroceryList();
    await app.press('Build a list');

    await chooseLastDay(app, '2027-01-15');
    await app.press('Build list');

    expect(await findItem(/^rice 200 g/)).toBeOnTheScreen();
  });

  it('rejects a last day before the first', async () => {
    const app = await openGroceryList();
    await app.press('Build a list');

    await chooseLastDay(app, '2027-01-14');
    await app.press('Build list');

    expect(await screen.findByText('Choose a last day on or after the first.')).toBeOnTheScreen();
  });

  it('names the quick-logged meals that were left out', async () => {
    await openBuiltList();

    expect(await screen.findByText('Pizza with Mia')).toBeOnTheScreen();
  });

  it('opens the paywall for a free parent', async () => {
    const { press } = await openGroceryList({ subscription: 'none' });

    await press('Build a list');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
  });

  it('keeps manual items and checked state on a rebuild', async () => {
    const app = await openBuiltList();
    await addItem(app, { Item: 'dish soap' });
    await app.press(/^rice/, 'checkbox');

    await app.press(/^Jan 15 – Jan 21/);
    await app.press('Rebuild list');

    expect(await findItem(/^dish soap/)).toBeOnTheScreen();
    expect(await findItem(/^rice/)).toBeChecked();
  });

  it('unchecks the items of a list for different days', async () => {
    const app = await openGroceryList();
    await app.press('Build a list');
    await app.press('This week', 'radio');
    await app.press('Build list');
    await app.press(/^rice/, 'checkbox');
    await app.database
      .updateTable('mealEntry')
      .set('date', '2027-01-18')
      .where('recipeId', '=', bowls.id)
      .execute();

    await app.press(/^Jan 11 – Jan 17/);
    await app.press('Next week', 'radio');
    await app.press('Rebuild list');

    expect(await findItem(/^rice 200 g/)).not.toBeChecked();
  });

  it('says when the days of the list are over', async () => {
    const { options } = await openBuiltList();

    await act(async () => options.update({ now: '2027-01-22T09:00' }));
    await simulateForeground();

    expect(await screen.findByText(/^These days are over/)).toBeOnTheScreen();
  });

  it('says when the meal plan has changed since', async () => {
    const { press } = await openBuiltList();

    await act(async () => navigationRef.navigate('PlanRecipe', { recipeId: bowls.id }));
    await press('Add to plan');

    expect(await screen.findByText(/^Your meals changed/)).toBeOnTheScreen();
  });
});

describe('items', () => {
  it('accepts a fraction as the quantity', async () => {
    const app = await openBuiltList();

    await addItem(app, { Item: 'flour', Quantity: '1 1/2', Unit: 'Cups' });

    expect(await findItem('flour 1½ cups')).toBeOnTheScreen();
  });

  it('rejects a quantity that is not a number', async () => {
    const app = await openBuiltList();

    await addItem(app, { Item: 'flour', Quantity: 'some' });

    expect(await screen.findByText('Try a number like 2, 1.5 or 3/4.')).toBeOnTheScreen();
  });

  it('shows a quantity with the decimal comma of the locale', async () => {
    const app = await openBuiltList({ locale: { languageTag: 'de-DE' } });

    await addItem(app, { Item: 'flour', Quantity: '1.5', Unit: 'kg' });

    expect(await findItem('flour 1,5 kg')).toBeOnTheScreen();
  });

  it('edits an item', async () => {
    const { press, fill } = await openBuiltList();

    await press('Edit rice');
    await fill('Quantity', '750');
    await press('Save item');

    expect(await findItem('rice 750 g')).toBeOnTheScreen();
  });

  it('removes an item', async () => {
    const { press } = await openBuiltList();

    await press('Edit onion');
    await press('Remove item');
    await press('Remove');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
  });
});

it('keeps the list readable after the subscription lapses', async () => {
  const { options } = await openBuiltList();

  await act(async () => options.update({ subscription: 'expired' }));
  await flushUpdates();

  expect(await findItem('rice 500 g, $2.50')).toBeOnTheScreen();
});

it('shares the list as text', async () => {
  const { press, services } = await openBuiltList();

  await press('Share list');

  expect(services.files.sharedFiles).toMatchObject([
    { text: 'Groceries for Jan 15 – Jan 21\n\n☐ rice 500 g\n☐ onion 1' },
  ]);
});

it('logs the amount paid as a Groceries expense', async () => {
  const { press, fill, database } = await openBuiltList();

  await press('Log what I paid');
  await fill('Amount', '42.80');
  await press('Save expense');

  expect(await database.selectFrom('expense').selectAll().execute()).toMatchObject([
    { amount: 4280, categoryId: 'groceries' },
  ]);
});

it('deletes the list after confirmation', async () => {
  const { press } = await openBuiltList();

  await press('Delete list');
  await press('Delete');

  expect(await screen.findByText('Your meal plan, ready to shop')).toBeOnTheScreen();
});
