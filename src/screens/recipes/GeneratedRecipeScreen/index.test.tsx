import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildErrorReply, buildRecipeResponse } from '@test/fakeServer';
import { flushUpdates, renderApp } from '@test/renderApp';

async function openResult() {
  const app = await renderApp({
    route: ['RecipeGenerator'],
    subscription: 'yearly',
    settings: { aiConsentGiven: true },
  });
  await app.press('Lunch', 'radio');
  await app.press('Generate recipe');
  await screen.findByText('Tomato rice');
  return app;
}

it('names a counted ingredient in the plural', async () => {
  const { press, server } = await openResult();
  const ingredients = [{ name: 'carrot', qty: 2, unit: '' }];
  server.queueReplies({ body: buildRecipeResponse({ ingredients }) });

  await press('Try another');

  expect(await screen.findByText('carrots')).toBeOnTheScreen();
});

it('stores nothing until it is saved', async () => {
  const { database } = await openResult();

  expect(await database.selectFrom('recipe').selectAll().execute()).toEqual([]);
});

it('is stored once after a double tap on Save and then Add to plan', async () => {
  const { press, database } = await openResult();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();
  await press('Add to plan');

  expect(await database.selectFrom('recipe').select('title').execute()).toEqual([
    { title: 'Tomato rice' },
  ]);
});

it('is planned for the meal that was asked for', async () => {
  const { press, database } = await openResult();

  await press('Add to plan');
  await press('Add to plan');

  expect(await database.selectFrom('mealEntry').select('slot').execute()).toEqual([
    { slot: 'lunch' },
  ]);
});

it('offers to save the next recipe after one was saved', async () => {
  const { press } = await openResult();
  await press('Save');
  await screen.findByRole('button', { name: 'Saved' });

  await press('Try another');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeEnabled();
});

it('drops the subscription error after a renewal', async () => {
  const { press, options } = await openResult();
  await act(async () => options.update({ subscription: 'expired' }));
  await flushUpdates();
  await press('Try another');

  await press('Check subscription');
  await press('Subscribe');

  expect(await screen.findByText('Tomato rice')).toBeOnTheScreen();
  expect(screen.queryByText('We couldn’t confirm Premium')).toBeNull();
});

it('stays on screen when the next request fails', async () => {
  const { press, server } = await openResult();
  server.queueReplies(buildErrorReply(429, 'quotaExceeded'));

  await press('Try another');

  expect(await screen.findByText('That’s today’s limit')).toBeOnTheScreen();
  expect(screen.getByText('Tomato rice')).toBeOnTheScreen();
});
