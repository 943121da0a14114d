import { screen } from '@testing-library/react-native';

import { loadSettings } from '@/store/settings';
import { renderApp } from '@test/renderApp';

const renderFirstRun = (setup = {}) => renderApp({ household: 'firstRun', ...setup });
const listBudgets = (database) =>
  database.selectFrom('monthBudget').select(['month', 'amount']).execute();

it('defaults to the currency of the locale', async () => {
  await renderFirstRun({ locale: { currencyCode: 'GBP' } });

  expect(await screen.findByRole('button', { name: /^Currency.*GBP/ })).toBeOnTheScreen();
});

it('saves the first budget for the current month', async () => {
  const { fill, press, database } = await renderFirstRun();

  await fill('Monthly budget', '2,000');
  await press('Get started');

  expect(await listBudgets(database)).toEqual([{ month: '2027-01', amount: 200_000 }]);
});

it('stores amounts at the scale of the first currency', async () => {
  const { fill, press, database } = await renderFirstRun();
  await press(/^Currency/);
  await fill('Search currencies', 'yen');
  await press(/JPY/, 'radio');

  await fill('Monthly budget', '3,200');
  await press('Get started');

  expect(await listBudgets(database)).toMatchObject([{ amount: 3200 }]);
});

it('opens Home when it is skipped', async () => {
  const { press } = await renderFirstRun();

  await press('Skip');

  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});

it('stays on first run when the budget is invalid', async () => {
  const { fill, press, context } = await renderFirstRun();

  await fill('Monthly budget', '0');
  await press('Get started');

  expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();
  expect(await loadSettings(context)).toMatchObject({ onboarded: false });
});

it('shows a failed write', async () => {
  const { press } = await renderFirstRun({ databaseFault: 'diskFull' });

  await press('Get started');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});
