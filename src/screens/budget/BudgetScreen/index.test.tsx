import { act, screen } from '@testing-library/react-native';

import { findLatestCaps } from '@/lib/database/repositories/categoryCaps';
import { buildExpense, buildMonthBudget } from '@test/builders';
import type { TestSetup } from '@test/createTestContext';
import { flushUpdates, renderApp, simulateForeground } from '@test/renderApp';

const openBudget = (setup: TestSetup = {}) =>
  renderApp({ route: ['Tabs', { screen: 'Budget' }], ...setup });

describe('the month', () => {
  it('explains the status with the spent and elapsed percentages', async () => {
    await openBudget({
      now: '2027-01-03T09:00',
      rows: {
        monthBudget: [buildMonthBudget({ amount: 100_000 })],
        expense: [buildExpense({ amount: 45_000, date: '2027-01-02' })],
      },
    });

    expect(screen.getByText('You’ve spent 45% and January is 10% through.')).toBeOnTheScreen();
  });

  it('reuses the latest budget in one tap', async () => {
    const monthBudget = [buildMonthBudget({ month: '2026-12', amount: 280_000 })];
    const { press } = await openBudget({ rows: { monthBudget } });

    await press('Use $2,800 again');

    expect(await screen.findByLabelText('Remaining, $2,800.00')).toBeOnTheScreen();
  });

  it('asks for a budget again after it is removed', async () => {
    const { press } = await openBudget({ rows: { monthBudget: [buildMonthBudget()] } });

    await press(/^Edit budget/);
    await press('Remove budget');
    await press('Remove');

    expect(await screen.findByText('Set a budget')).toBeOnTheScreen();
  });

  it('follows the calendar into a new month', async () => {
    const { options, press } = await openBudget();
    await press('Previous month');
    await press('Next month');

    options.update({ now: '2027-02-01T07:00' });
    await simulateForeground();

    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  it('explains how to add to an empty past month', async () => {
    const { press } = await openBudget();

    await press('Previous month');

    expect(await screen.findByText(/add an expense and pick its date/)).toBeOnTheScreen();
  });

  it('hides the floating button, which would cover Try again, after a failed read', async () => {
    const { options, press } = await openBudget();
    options.update({ databaseFault: 'failedReads' });

    await press('Previous month');

    expect(screen.queryByRole('button', { name: 'Add expense' })).not.toBeOnTheScreen();
  });

  it('loads on retry after a failed read', async () => {
    const { options, press } = await openBudget();
    options.update({ databaseFault: 'failedReads' });
    await press('Previous month');

    options.update({ databaseFault: 'none' });
    await press('Try again');

    expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
  });
});

describe('category caps', () => {
  const expense = [buildExpense({ categoryId: 'kids', amount: 14_200 })];
  const kidsCap = { id: 'cap', month: '2027-01', categoryId: 'kids', amount: 12_000 } as const;
  const decemberCaps = [{ ...kidsCap, month: '2026-12' }];

  it('flags a category that is over its new cap', async () => {
    const { press, fill } = await openBudget({ subscription: 'yearly', rows: { expense } });

    await press('Category caps');
    await fill('Kids cap', '120');
    await press('Save caps');

    expect(await screen.findByText('$22.00 over its cap')).toBeOnTheScreen();
  });

  it('copies the latest caps in one tap', async () => {
    const rows = { expense, categoryCap: decemberCaps };
    const { press } = await openBudget({ subscription: 'yearly', rows });

    await press('Copy December’s caps');

    expect(await screen.findByText('$22.00 over its cap')).toBeOnTheScreen();
  });

  it('fills the editor from the latest caps', async () => {
    const rows = { categoryCap: decemberCaps };
    const { press } = await openBudget({ subscription: 'yearly', rows });

    await press(/^Category caps/);
    await press('Copy from December');

    expect(screen.getByLabelText('Kids cap')).toHaveDisplayValue('120');
  });

  it('hides but keeps the caps when the subscription lapses', async () => {
    const rows = { expense, categoryCap: [kidsCap] };
    const { options, database } = await openBudget({ subscription: 'yearly', rows });
    await screen.findByText('$22.00 over its cap');

    await act(async () => options.update({ subscription: 'expired' }));
    await flushUpdates();

    expect(screen.queryByText(/its cap/)).not.toBeOnTheScreen();
    expect((await findLatestCaps(database, '2027-01'))?.amounts).toEqual({ kids: 12_000 });
  });

  it('shows the paywall to a free parent', async () => {
    const { press } = await openBudget();

    await press(/^Category caps/);

    expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  });
});

describe('trends', () => {
  const rows = {
    monthBudget: [buildMonthBudget({ month: '2026-12', amount: 5000 })],
    expense: [buildExpense({ amount: 8000 }), buildExpense({ amount: 6000, date: '2026-12-05' })],
  };

  it('describes each month against its budget', async () => {
    const { press } = await openBudget({ rows });

    await press('Trends');

    const name = /December, \$60.00 of \$50.00; January, \$80.00 with no budget/;
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  it('says when a past range has no expenses', async () => {
    await renderApp({ rows, route: ['Trends', { month: '2026-11' }] });

    expect(await screen.findByText('Nothing to compare')).toBeOnTheScreen();
  });

  it('compares a category with the previous month', async () => {
    const { press } = await openBudget({ rows });

    await press('Trends');

    expect(await screen.findByText('$20.00 more than Dec')).toBeOnTheScreen();
  });
});
