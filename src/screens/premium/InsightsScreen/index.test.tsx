import { act, screen } from '@testing-library/react-native';

import { loadSettings } from '@/store/settings';
import { buildExpense, buildMonthBudget } from '@test/builders';
import type { TestSetup } from '@test/createTestContext';
import { buildErrorReply, INSIGHTS_RESPONSE, type FakeReply } from '@test/fakeServer';
import { flushUpdates, renderApp } from '@test/renderApp';

const NEW_TIP = INSIGHTS_RESPONSE.items[1].text;
const SAVED_TIP = 'A saved tip.';

const expenseRows = [
  buildExpense({ amount: 4000, note: 'Mia’s birthday cake' }),
  buildExpense({ amount: 1500, date: '2027-01-02' }),
  buildExpense({ amount: 90_000, categoryId: 'housing' }),
  buildExpense({ amount: 2500, categoryId: 'diningOut', date: '2026-12-31' }),
  buildExpense({ amount: 700, categoryId: 'kids', date: '2026-11-30' }),
];

function buildResultRow(month: string, createdAt = new Date('2027-01-10T18:30')) {
  const items = JSON.stringify([{ kind: 'tip', text: SAVED_TIP }]);
  return { id: month, month, items, createdAt: createdAt.toISOString() };
}

function openInsights({ rows, ...setup }: TestSetup = {}) {
  return renderApp({
    route: ['Insights', { month: '2027-01' }],
    subscription: 'yearly',
    settings: { aiConsentGiven: true },
    rows: { expense: expenseRows, monthBudget: [buildMonthBudget()], ...rows },
    ...setup,
  });
}

describe('generating', () => {
  it('sends the budget and two months of totals, and no note, name or date', async () => {
    const { press, server, context } = await openInsights();

    await press('Generate');

    expect(server.requests.map(({ body }) => body)).toEqual([
      {
        installId: (await loadSettings(context)).installId,
        entitlement: await context.billing.getEntitlement(),
        budget: 200_000,
        totals: { groceries: 5500, housing: 90_000 },
        prevTotals: { diningOut: 2500 },
      },
    ]);
  });

  it('sends a null budget for a month that has none', async () => {
    const { press, server } = await openInsights({ rows: { monthBudget: [] } });

    await press('Generate');

    expect(server.requests[0].body).toMatchObject({ budget: null });
  });

  it('marks each item as a tip or a warning', async () => {
    const { press } = await openInsights();

    await press('Generate');

    expect(await screen.findByLabelText(`Tip: ${NEW_TIP}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Warning: Dining Out/)).toBeOnTheScreen();
  });

  it('replaces the month’s earlier result', async () => {
    const { press } = await openInsights({ rows: { insightResult: [buildResultRow('2027-01')] } });

    await press('Generate again');

    expect(await screen.findByText(NEW_TIP)).toBeOnTheScreen();
    expect(screen.queryByText(SAVED_TIP)).toBeNull();
  });

  it('is not offered for a month without expenses', async () => {
    await openInsights({ rows: { expense: [] } });

    expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Generate/ })).toBeNull();
  });

  it('opens the paywall for a free parent', async () => {
    const { press } = await openInsights({ subscription: 'none' });

    await press('Generate');

    expect(await screen.findByText('Nestkeep Premium')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('is aborted by %s', async (buttonName) => {
    const { press, server } = await openInsights({ serverFault: 'slow' });
    await press('Generate');

    await press(buttonName);

    expect(server.requests.map(({ signal }) => signal.aborted)).toEqual([true]);
  });

  it('shows no failure after Cancel', async () => {
    const { press } = await openInsights({ serverFault: 'slow' });
    await press('Generate');

    await press('Cancel');

    expect(screen.getByRole('button', { name: 'Generate' })).toBeEnabled();
    expect(screen.queryByText('Couldn’t generate, try again')).toBeNull();
  });
});

describe('the last result', () => {
  it('stays readable with its date after a lapse', async () => {
    await openInsights({
      subscription: 'expired',
      rows: { insightResult: [buildResultRow('2027-01')] },
    });

    expect(await screen.findByText(SAVED_TIP)).toBeOnTheScreen();
    expect(screen.getByText(/^Jan 10 at 6:30\sPM$/)).toBeOnTheScreen();
  });

  it('is the latest of another month when this month has none', async () => {
    const insightResult = [buildResultRow('2026-12'), buildResultRow('2026-11', new Date(0))];
    await openInsights({ rows: { insightResult } });

    expect(await screen.findByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  });

  it('is this month’s even when another is newer', async () => {
    const insightResult = [buildResultRow('2026-12'), buildResultRow('2027-01', new Date(0))];
    await openInsights({ rows: { insightResult } });

    expect(await screen.findByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  it('is kept when a new request fails', async () => {
    const rows = { insightResult: [buildResultRow('2027-01')] };
    const { press } = await openInsights({ serverFault: 'serverError', rows });

    await press('Generate again');

    await screen.findByText('Couldn’t generate, try again');
    expect(screen.getByText(SAVED_TIP)).toBeOnTheScreen();
  });
});

describe('consent', () => {
  async function openConsentSheet() {
    const app = await openInsights({ settings: { aiConsentGiven: false } });
    await app.press('Generate');
    return app;
  }

  it('names the AI provider', async () => {
    await openConsentSheet();

    expect(await screen.findByText(/through our server to Example AI/)).toBeOnTheScreen();
  });

  it('sends nothing when declined', async () => {
    const { press, server } = await openConsentSheet();

    await press('Not now');

    expect(server.requests).toEqual([]);
  });

  it('is asked once', async () => {
    const { press, server } = await openConsentSheet();

    await press('Agree and continue');
    await press('Generate again');

    expect(server.requests).toHaveLength(2);
  });
});

describe('failures', () => {
  it.each<[string, FakeReply]>([
    ['Couldn’t generate, try again', { body: 'not JSON' }],
    ['We couldn’t use those details', buildErrorReply(400, 'invalidRequest')],
    ['We couldn’t confirm Premium', buildErrorReply(402, 'premiumRequired')],
    ['Too many requests just now', buildErrorReply(429, 'rateLimited')],
    ['That’s today’s limit', buildErrorReply(429, 'quotaExceeded')],
  ])('shows "%s"', async (expectedTitle, reply) => {
    const { press, server } = await openInsights();
    server.queueReplies(reply, reply);

    await press('Generate');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('fails after two timeouts', async () => {
    const { press } = await openInsights({ serverFault: 'slow' });
    await press('Generate');
    await screen.findByRole('progressbar', { name: 'Looking at January' });

    await act(() => jest.advanceTimersByTimeAsync(40_000));

    expect(screen.getByText('Couldn’t generate, try again')).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    const { press } = await openInsights({ isOnline: false });

    await press('Generate');

    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  });

  it('says when the result cannot be stored', async () => {
    const { press } = await openInsights({ databaseFault: 'diskFull' });

    await press('Generate');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  });

  it('asks the store again after status 402', async () => {
    const { press, services } = await openInsights({ serverFault: 'premiumRequired' });
    const getEntitlement = jest.spyOn(services.billing, 'getEntitlement');

    await press('Generate');
    await flushUpdates();

    expect(getEntitlement).toHaveBeenCalledTimes(1);
  });
});
