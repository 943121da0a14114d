import { act, screen } from '@testing-library/react-native';

import { loadSettings } from '@/store/settings';
import { buildChild } from '@test/builders';
import type { TestSetup } from '@test/createTestContext';
import { buildRecipeResponse } from '@test/fakeServer';
import { renderApp } from '@test/renderApp';

const GENERATION_FAILED = 'Couldn’t generate, try again';
const rows = { allergy: [{ position: 0, name: 'Dairy' }], person: [buildChild()] };
const unsafeReply = {
  body: buildRecipeResponse({
    title: 'Dal',
    ingredients: [{ name: 'ghee', qty: 1, unit: 'tbsp' }],
  }),
};

function openGenerator(setup: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    route: ['RecipeGenerator'],
    subscription: 'yearly',
    settings: { aiConsentGiven: true },
    rows,
    ...setup,
  });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('request', () => {
  it('sends exactly the preferences, the install id and the entitlement', async () => {
    const { press, fill, server, context } = await openGenerator();

    await press('Lunch', 'radio');
    await press('Decrease max minutes');
    await press('Vegetarian', 'checkbox');
    await fill('Other preferences', ' not spicy, ');
    await press('Generate recipe');

    expect(server.requests.map(({ path }) => path)).toEqual(['/v1/recipe']);
    expect(server.requests[0]?.body).toEqual({
      installId: (await loadSettings(context)).installId,
      entitlement: expect.objectContaining({ premium: true, plan: 'yearly' }),
      diet: ['Vegetarian', 'not spicy'],
      allergies: ['Dairy'],
      maxPrep: 25,
      household: 2,
      mealType: 'lunch',
    });
  });

  it('remembers the preferences', async () => {
    const { press, fill } = await openGenerator({ route: ['SavedRecipes'] });
    await press('Generate a recipe');
    await press('Snack', 'radio');
    await press('Halal', 'checkbox');
    await fill('Other preferences', 'not spicy');
    await press('Generate recipe');
    await press('Back');
    await press('Back');

    await press('Generate a recipe');

    expect(await screen.findByRole('radio', { name: 'Snack' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Halal' })).toBeChecked();
    expect(screen.getByLabelText('Other preferences')).toHaveDisplayValue('not spicy');
  });

  it('rejects a preference that is too long, without a request', async () => {
    const { press, fill, server } = await openGenerator();

    await fill('Other preferences', 'x'.repeat(61));
    await press('Generate recipe');

    expect(await screen.findByText(/each preference to 60 characters/)).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('sends nothing before consent', async () => {
    const { press, server } = await openGenerator({ settings: {} });

    await press('Generate recipe');

    expect(await screen.findByText('Before you use AI')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('offers Premium in place of generating after a lapse', async () => {
    await openGenerator({ subscription: 'expired' });

    expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Generate recipe' })).toBeNull();
  });
});

describe('allergies', () => {
  it('shows the first safe recipe, after two that match', async () => {
    const { press, server } = await openGenerator();
    server.queueReplies(unsafeReply, unsafeReply);

    await press('Generate recipe');

    expect(await screen.findByText('Tomato rice')).toBeOnTheScreen();
  });

  it('regenerates a recipe that has the allergen only in a step', async () => {
    const { press, server } = await openGenerator();
    server.queueReplies({ body: buildRecipeResponse({ title: 'Dal', steps: ['Top with ghee.'] }) });

    await press('Generate recipe');

    expect(await screen.findByText('Tomato rice')).toBeOnTheScreen();
  });

  it('fails after two regenerations, without showing the recipe', async () => {
    const { press, server } = await openGenerator();
    server.queueReplies(unsafeReply, unsafeReply, unsafeReply);

    await press('Generate recipe');

    expect(await screen.findByText(GENERATION_FAILED)).toBeOnTheScreen();
    expect(screen.queryByText('Dal')).toBeNull();
    expect(server.requests).toHaveLength(3);
  });
});

describe('failures', () => {
  it.each<[TestSetup, string, number]>([
    [{ serverFault: 'serverError' }, GENERATION_FAILED, 2],
    [{ serverFault: 'malformed' }, GENERATION_FAILED, 2],
    [{ serverFault: 'premiumRequired' }, 'We couldn’t confirm Premium', 1],
    [{ serverFault: 'rateLimited' }, 'Too many requests just now', 1],
    [{ isOnline: false }, 'Needs a connection', 0],
  ])('with %j shows "%s" after %i requests', async (fault, expectedTitle, requestCount) => {
    const { press, server, options } = await openGenerator();
    await act(async () => options.update(fault));

    await press('Generate recipe');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(server.requests).toHaveLength(requestCount);
  });

  it('says that it is still working while the server is slow', async () => {
    const { press } = await openGenerator({ serverFault: 'slow' });
    await press('Generate recipe');

    await advanceTime(10_000);

    expect(screen.getByText('Still working on it…')).toBeOnTheScreen();
  });

  it('fails after two timeouts', async () => {
    const { press } = await openGenerator({ serverFault: 'slow' });
    await press('Generate recipe');

    await advanceTime(40_000);

    expect(await screen.findByText(GENERATION_FAILED)).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('aborts the request on %s', async (buttonName) => {
    const { press, server } = await openGenerator({ serverFault: 'slow' });
    await press('Generate recipe');

    await press(buttonName);

    expect(server.requests.map(({ signal }) => signal.aborted)).toEqual([true]);
  });
});
