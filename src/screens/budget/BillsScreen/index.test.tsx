import { screen } from '@testing-library/react-native';

import { listBills } from '@/lib/database/repositories/bills';
import { getMonthSummary } from '@/lib/database/repositories/budgets';
import type { Bill } from '@/lib/domain/budget/bills';
import { buildMonthBudget } from '@test/builders';
import { renderApp } from '@test/renderApp';

const daycare: Bill = {
  id: 'daycare',
  name: 'Daycare',
  amount: 10_000,
  categoryId: 'childcare',
  repeat: 'weekly',
  dueDate: '2027-01-18',
  anchorDay: 18,
};

const openBills = () => renderApp({ route: ['Bills'], rows: { bill: [daycare] } });

it('lists a bill after it is added', async () => {
  const { press, fill } = await renderApp({ route: ['Bills'] });

  await press('Add a bill');
  await fill('Name', 'Rent');
  await fill('Usual amount', '750');
  await press('Save bill');

  expect(await screen.findByLabelText('Rent, $750.00 · Today')).toBeOnTheScreen();
});

it('logs the expense and advances the bill in one tap', async () => {
  const { database, press } = await openBills();

  await press('Mark Daycare as paid');

  expect(await getMonthSummary(database, '2027-01')).toMatchObject({ spent: 10_000 });
  expect(await screen.findByText('$100.00 · Jan 25')).toBeOnTheScreen();
});

it('pays once when the second tap lands on the next occurrence', async () => {
  const { database, press } = await openBills();

  await press('Mark Daycare as paid');
  await press('Mark Daycare as paid');

  expect(await getMonthSummary(database, '2027-01')).toMatchObject({ expenseCount: 1 });
});

it('undoes a payment', async () => {
  const { database, press } = await openBills();
  await press('Mark Daycare as paid');

  await press('Undo');

  expect(await getMonthSummary(database, '2027-01')).toMatchObject({ spent: 0 });
  expect(await listBills(database)).toEqual([daycare]);
});

it('logs a different amount without changing the usual one', async () => {
  const { database, press, fill } = await openBills();

  await press(/^Daycare,/);
  await press('Paid a different amount');
  await fill('Amount paid', '112.40');
  await press('Mark as paid');

  expect(await getMonthSummary(database, '2027-01')).toMatchObject({ spent: 11_240 });
  expect(await listBills(database)).toEqual([{ ...daycare, dueDate: '2027-01-25' }]);
});

it('skips an occurrence without logging it', async () => {
  const { database, press } = await openBills();

  await press(/^Daycare,/);
  await press('Skip this time');

  expect(await getMonthSummary(database, '2027-01')).toMatchObject({ spent: 0 });
  expect(await listBills(database)).toMatchObject([{ dueDate: '2027-01-25' }]);
});

it('undoes a skip', async () => {
  const { database, press } = await openBills();
  await press(/^Daycare,/);
  await press('Skip this time');

  await press('Undo');

  expect(await listBills(database)).toEqual([daycare]);
});

it('reports a payment that could not be saved', async () => {
  const { options, press } = await openBills();

  options.update({ databaseFault: 'diskFull' });
  await press('Mark Daycare as paid');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

it('deletes a bill after confirmation', async () => {
  const { press } = await openBills();

  await press(/^Daycare,/);
  await press('Edit bill');
  await press('Delete bill');
  await press('Delete');

  expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
});

describe('a bill that is several occurrences behind', () => {
  const openOverdueBill = () =>
    renderApp({ now: '2027-02-03T09:00', route: ['Bills'], rows: { bill: [daycare] } });

  it('says how many are overdue', async () => {
    await openOverdueBill();

    expect(await screen.findByText(/3 overdue/)).toBeOnTheScreen();
  });

  it('skips them all in one step', async () => {
    const { database, press } = await openOverdueBill();

    await press(/^Daycare,/);
    await press('Skip all 3 overdue');

    expect(await listBills(database)).toMatchObject([{ dueDate: '2027-02-08' }]);
  });
});

describe('on Home', () => {
  it('shows a bill that is due soon', async () => {
    await renderApp({ rows: { bill: [daycare] } });

    expect(await screen.findByLabelText('Mark Daycare as paid')).toBeOnTheScreen();
  });

  it('has no section when no bill is due soon', async () => {
    await renderApp({ rows: { bill: [{ ...daycare, dueDate: '2027-01-25' }] } });
    await screen.findByText('Set a budget');

    expect(screen.queryByText('Bills due soon')).not.toBeOnTheScreen();
  });

  it('shows a failed read under its own heading', async () => {
    await renderApp({ databaseFault: 'failedReads' });

    expect(await screen.findByRole('heading', { name: 'Bills due soon' })).toBeOnTheScreen();
  });

  it('sets the unpaid bills aside from the amount per day', async () => {
    const monthBudget = [buildMonthBudget({ amount: 190_000 })];

    await renderApp({ rows: { monthBudget, bill: [daycare] } });

    expect(await screen.findByText('About $100 a day')).toBeOnTheScreen();
    expect(screen.getByText('$200 is set aside for bills.')).toBeOnTheScreen();
  });

  it('says when the unpaid bills need all that is left', async () => {
    const monthBudget = [buildMonthBudget({ amount: 15_000 })];

    await renderApp({ rows: { monthBudget, bill: [daycare] } });

    expect(await screen.findByText('Unpaid bills of $200 will use the rest.')).toBeOnTheScreen();
  });
});
