import { fireEvent, screen } from '@testing-library/react-native';

import { getExpensePage } from '@/lib/database/repositories/expenseList';
import { getExpenseSplit } from '@/lib/database/repositories/expenseSplits';
import type { Database } from '@/lib/database/schema';
import { buildExpense, TEST_TODAY } from '@test/builders';
import type { TestSetup } from '@test/createTestContext';
import { flushUpdates, renderApp } from '@test/renderApp';

async function listExpenses(database: Database) {
  return (await getExpensePage(database, {}, null)).expenses;
}

async function startExpense(amountText: string, setup: TestSetup = {}) {
  const app = await renderApp({ route: ['ExpenseEditor'], ...setup });
  await app.fill('Amount', amountText);
  return app;
}

describe('a new expense', () => {
  it('starts in the last-used category', async () => {
    const olderByDate = { date: '2026-12-01', createdAt: '2027-01-10T00:00:00.000Z' };
    const expense = [buildExpense(), buildExpense({ ...olderByDate, categoryId: 'health' })];

    await startExpense('', { rows: { expense } });

    expect(screen.getByRole('radio', { name: 'Health' })).toBeChecked();
  });

  it('is saved once on a double tap', async () => {
    const { database } = await startExpense('12');
    const saveButton = screen.getByRole('button', { name: 'Save expense' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listExpenses(database)).toHaveLength(1);
  });

  it.each(['2027-01-31T21:00', '2027-02-01T07:00'])('has the local date at %s', async (now) => {
    const { database, press } = await startExpense('12', { now });

    await press('Save expense');

    expect(await listExpenses(database)).toMatchObject([{ date: now.slice(0, 10) }]);
  });

  it('explains an invalid amount', async () => {
    const { press } = await startExpense('0');

    await press('Save expense');

    expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
  });

  it('keeps the typed amount when the write fails', async () => {
    const { options, press } = await startExpense('12.50');

    options.update({ databaseFault: 'diskFull' });
    await press('Save expense');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.50');
  });

  it('returns to Budget on its own month when it was opened from Budget', async () => {
    const { press, fill } = await renderApp({
      now: '2027-01-01T09:00',
      route: ['Tabs', { screen: 'Budget' }],
    });
    await press('Add expense');
    await fill('Amount', '12');

    await press('Yesterday', 'radio');
    await press('Save expense');

    expect(await screen.findByText('December 2026')).toBeOnTheScreen();
  });
});

describe('a saved expense', () => {
  const lessons = buildExpense({
    amount: 2505,
    categoryId: 'kids',
    note: 'Swim lessons',
    date: '2026-11-03',
  });

  async function openLessons(setup: TestSetup = {}) {
    const app = await renderApp({ route: ['AllExpenses'], rows: { expense: [lessons] }, ...setup });
    await app.press(/^Swim lessons/);
    return app;
  }

  it('is unchanged by saving it again in a locale with a decimal comma', async () => {
    const { database, press } = await openLessons({ locale: { languageTag: 'de-DE' } });

    await press('Save expense');

    expect(await database.selectFrom('expense').selectAll().execute()).toEqual([lessons]);
  });

  it('shows its edit in the list', async () => {
    const { press, fill } = await openLessons();

    await fill('Amount', '30');
    await press('Save expense');

    expect(await screen.findByLabelText('Swim lessons, Kids, $30.00')).toBeOnTheScreen();
  });

  it('is copied to today by Log again', async () => {
    const { database, press } = await openLessons();

    await press('Log again');
    await press('Save expense');

    const details = { amount: 2505, categoryId: 'kids', note: 'Swim lessons' };
    expect(await listExpenses(database)).toMatchObject([
      { ...details, date: TEST_TODAY },
      { ...details, date: '2026-11-03' },
    ]);
  });
});

describe('a split expense', () => {
  const coparent = { id: 1, name: 'Sam', ownName: '', defaultSharePercent: 50 } as const;
  const split = { coparentSharePercent: 50, childId: null, roundingUnit: 1 };
  const expense = buildExpense({ amount: 8000 });

  function editSplitExpense(isEnabled: 0 | 1) {
    return renderApp({
      route: ['ExpenseEditor', { expenseId: expense.id }],
      rows: {
        coparent: [{ ...coparent, isEnabled }],
        expense: [expense],
        expenseSplit: [{ ...split, expenseId: expense.id, owedAmount: 4000 }],
      },
    });
  }

  it('shows the amount owed back on Budget', async () => {
    const { press } = await startExpense('80', {
      rows: { coparent: [{ ...coparent, isEnabled: 1 }] },
    });

    await press('Split with Sam', 'switch');
    await press('Save expense');
    await press('Budget', 'tab');

    expect(await screen.findByLabelText(/^Owed back.*\$40\.00$/)).toBeOnTheScreen();
  });

  it('recalculates the share when its amount is edited', async () => {
    const { database, press, fill } = await editSplitExpense(1);

    await fill('Amount', '100');
    await press('Save expense');

    const shares = await database.selectFrom('expenseSplit').select('owedAmount').execute();
    expect(shares).toEqual([{ owedAmount: 5000 }]);
  });

  it('keeps its split when it is edited while co-parenting is off', async () => {
    const { database, press } = await editSplitExpense(0);

    await press('Save expense');

    expect(await getExpenseSplit(database, expense.id)).toEqual(split);
  });

  it('is logged again without the split while co-parenting is off', async () => {
    const { database, press } = await editSplitExpense(0);

    await press('Log again');
    await press('Save expense');

    expect(await database.selectFrom('expenseSplit').selectAll().execute()).toHaveLength(1);
  });
});

describe('searching', () => {
  const expense = [
    buildExpense({ note: 'Café', amount: 500, date: '2025-03-01' }),
    buildExpense({ note: 'cafe', amount: 250 }),
    buildExpense({ note: 'Gas' }),
  ];

  it('focuses the field when it is opened from Budget’s search button', async () => {
    const { press } = await renderApp({ route: ['Tabs', { screen: 'Budget' }] });

    await press('Search expenses');

    expect(screen.getByRole('searchbox')).toHaveProp('autoFocus', true);
  });

  it('totals the matches across all months', async () => {
    const { fill } = await renderApp({ route: ['AllExpenses'], rows: { expense } });

    await fill('Search expenses', 'CAFE');

    expect(await screen.findByText('2 expenses · $7.50')).toBeOnTheScreen();
  });

  it('offers the full list when nothing matches', async () => {
    const { fill, press } = await renderApp({ route: ['AllExpenses'], rows: { expense } });
    await fill('Search expenses', 'yacht');

    await press('Show all expenses');

    expect(await screen.findByText('Gas')).toBeOnTheScreen();
  });
});
