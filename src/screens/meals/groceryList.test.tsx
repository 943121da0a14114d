import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/rootStack';
import { buildMealEntry, buildRecipe } from '@test/builders';
import type { TestSetup } from '@test/createTestContext';
import { flushUpdates, renderApp } from '@test/renderApp';

const bowls = buildRecipe();
const risotto = buildRecipe({
  title: 'Nana’s risotto',
  ingredients: JSON.stringify([
    { name: 'Rice', qty: 0.3, unit: 'kg' },
    { name: 'onion', qty: 1, unit: '' },
  ]),
});

function openGroceryList(setup: TestSetup = {}) {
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

type App = Awaited<ReturnType<typeof openGroceryList>>;

async function buildList({ press }: App) {
  await press('Build a list');
  await press('Build list');
  await findItem(/^rice/);
}

async function openBuiltList(setup?: TestSetup) {
  const app = await openGroceryList(setup);
  await buildList(app);
  return app;
}

async function addItem({ press, fill }: App, valuesByLabel: Record<string, string>) {
  await press('Add item');
  for (const [label, text] of Object.entries(valuesByLabel)) await fill(label, text);
  await press('Save item');
}

async function chooseLastDay({ press, fill }: App, date: string) {
  await press(/^Last day/);
  await fill('Date as YYYY-MM-DD', date);
  await press('Done');
}

const findItem = (name: string | RegExp) => screen.findByRole('checkbox', { name });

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

  it('says when the meal plan has changed since', async () => {
    const { press } = await openBuiltList();

    await act(async () => navigationRef.navigate('PlanRecipe', { recipeId: bowls.id }));
    await press('Add to plan');

    expect(await screen.findByText(/^Your meals changed/)).toBeOnTheScreen();
  });
});

describe('prices', () => {
  it('sends only the items, currency, region and credentials', async () => {
    const { server } = await openBuiltList({ settings: { installId: bowls.id } });
    await findItem('rice 500 g, $2.50');

    expect(server.requests.map(({ body }) => body)).toEqual([
      {
        installId: bowls.id,
        entitlement: {
          premium: true,
          plan: 'yearly',
          expiresAt: expect.any(String),
          proof: expect.any(Object),
        },
        region: null,
        currency: 'USD',
        items: [
          { name: 'rice', qty: 500, unit: 'g' },
          { name: 'onion', qty: 1, unit: '' },
        ],
      },
    ]);
  });

  it('matches prices by index and counts the items without one', async () => {
    const app = await openGroceryList();
    const prices = [
      { name: 'onion', estPrice: 189 },
      { name: 'rice', estPrice: null },
    ];
    app.server.queueReplies({ body: { prices, label: 'general estimate' } });

    await buildList(app);

    expect(await findItem('rice 500 g, $1.89')).toBeOnTheScreen();
    expect(screen.getByText('general estimate · 1 item has no price')).toBeOnTheScreen();
  });

  it('totals estimated and entered prices', async () => {
    const app = await openBuiltList();

    await addItem(app, { Item: 'milk', Price: '3.49' });

    expect(await screen.findByText('$8.49')).toBeOnTheScreen();
  });

  it('reads prices in a currency with fewer decimals than the stored amounts', async () => {
    await openBuiltList({ settings: { currency: 'JPY' } });

    expect(await findItem('rice 500 g, ¥250')).toBeOnTheScreen();
  });

  it('names the region when location is on', async () => {
    await openBuiltList({
      settings: { locationEnabled: true },
      locationPermission: 'granted',
      position: 'columbus',
    });

    expect(await screen.findByText(/^estimate for Columbus/)).toBeOnTheScreen();
  });

  it.each([
    ['serverError', 'Couldn’t generate, try again'],
    ['malformed', 'Couldn’t generate, try again'],
    ['premiumRequired', 'We couldn’t confirm Premium'],
    ['rateLimited', 'Too many requests just now'],
  ] as const)('explains the %s failure above the list', async (serverFault, expectedTitle) => {
    await openBuiltList({ serverFault });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('fills in prices on a retry', async () => {
    const { press, options } = await openBuiltList({ serverFault: 'rateLimited' });
    await screen.findByText('Too many requests just now');

    options.update({ serverFault: 'none' });
    await press('Estimate prices');

    expect(await findItem('rice 500 g, $2.50')).toBeOnTheScreen();
  });

  it('lets items be checked while the request is pending', async () => {
    const { press } = await openBuiltList({ serverFault: 'slow' });

    await press('rice 500 g', 'checkbox');

    expect(await findItem('rice 500 g')).toBeChecked();
    expect(screen.getByText('Estimating prices')).toBeOnTheScreen();
  });

  it('splits a list above the server’s limit into several requests', async () => {
    const ingredients = Array.from({ length: 151 }, (_, index) => ({
      name: `rice ${index}`,
      qty: 1,
      unit: 'g',
    }));
    const { press, database, server } = await openGroceryList();
    await database.updateTable('recipe').set('ingredients', JSON.stringify(ingredients)).execute();

    await press('Build a list');
    await press('Build list');

    expect(await screen.findByText('$377.50')).toBeOnTheScreen();
    expect(server.requests).toHaveLength(2);
  });

  it('sends nothing when consent is declined', async () => {
    const { press, server } = await openBuiltList({ settings: { aiConsentGiven: false } });

    await press('Not now');

    expect(server.requests).toEqual([]);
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
