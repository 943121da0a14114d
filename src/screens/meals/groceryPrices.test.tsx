import { act, screen } from '@testing-library/react-native';

import {
  addItem,
  bowls,
  buildList,
  findItem,
  openBuiltList,
  openGroceryList,
} from '@test/grocerySteps';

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

it('needs a connection before it asks for consent', async () => {
  const app = await openGroceryList({ settings: { aiConsentGiven: false } });
  await act(async () => app.options.update({ isOnline: false }));

  await buildList(app);

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText('Before you use AI')).toBeNull();
});
