import { screen, within } from '@testing-library/react-native';

import { listAwayDates } from '@/lib/database/repositories/parentingSchedule';
import { buildChild, buildExpense, buildTask } from '@test/builders';
import { buildCoparent, buildEvenSplit } from '@test/coparentingBuilders';
import { renderApp } from '@test/renderApp';
import type { RowsByTable } from '@test/sqlite';

const coparent = [buildCoparent()];
const disabledCoparent = [buildCoparent({ isEnabled: 0 })];
const parentingPattern = [{ startDate: '2027-01-11', nights: 'HHHHHHHAAAAAAA' }];
const shoes = buildExpense({ amount: 8000, note: 'Shoes' });
const splitRows = { expense: [shoes], expenseSplit: [buildEvenSplit(shoes)] };

function openHub(rows: RowsByTable = {}) {
  return renderApp({ route: ['Coparenting'], rows: { coparent, ...rows } });
}

describe('setup', () => {
  async function openSetup() {
    const app = await renderApp({ route: ['Coparenting'] });
    await app.press('Set up co-parenting');
    await app.fill('Co-parent’s name', ' Sam ');
    return app;
  }

  it('opens the ledger when no schedule is added', async () => {
    const { press } = await openSetup();

    await press('Save');

    expect(await screen.findByText('No shared costs yet')).toBeOnTheScreen();
  });

  it('saves nothing while the share is out of range', async () => {
    const { press, fill, database } = await openSetup();

    await fill('Their usual share of costs', '120');
    await press('Save');

    expect(screen.getByText('Enter a whole number from 0 to 100.')).toBeOnTheScreen();
    expect(await database.selectFrom('coparent').selectAll().execute()).toEqual([]);
  });

  it('restores the balance after being turned off and on', async () => {
    const { press } = await openHub(splitRows);
    await press('Co-parenting settings');
    await press('Turn off co-parenting');
    await press('Turn off');

    await press('Turn back on');

    expect(await screen.findByLabelText('Sam owes you $40.00')).toBeOnTheScreen();
  });
});

describe('schedule', () => {
  it('tells Home where the children are', async () => {
    await renderApp({ rows: { coparent, parentingPattern } });

    expect(await screen.findByText('Kids are with you until Monday')).toBeOnTheScreen();
  });

  it('tells Home nothing while co-parenting is off', async () => {
    await renderApp({ rows: { coparent: disabledCoparent, parentingPattern } });

    expect(screen.queryByText(/Kids are with/)).not.toBeOnTheScreen();
  });

  it('counts the nights of the month after a single swap', async () => {
    const { press } = await openHub({ parentingPattern });

    await press('Saturday, January 16, with you');
    await press('Swap to Sam');

    expect(await screen.findByText('13 nights with you')).toBeOnTheScreen();
    expect(screen.getByText('8 nights with Sam')).toBeOnTheScreen();
  });

  it('cancels the reminder of a child’s chore on a night that is swapped away', async () => {
    const mia = buildChild();
    const chore = buildTask({
      assigneeId: mia.id,
      repeat: 'daily',
      dueTime: '17:00',
      reminderMinutes: 0,
    });
    const { press, services } = await renderApp({
      route: ['Coparenting'],
      notificationPermission: 'granted',
      rows: { coparent, parentingPattern, person: [mia], task: [chore] },
    });

    await press('Saturday, January 16, with you');
    await press('Swap to Sam');

    const reminders = services.notifications.listScheduled().slice(0, 3);
    expect(reminders.map(({ triggerAt }) => triggerAt.getDate())).toEqual([15, 17, 25]);
  });

  it('starts a swap by giving tonight to the other parent', async () => {
    const { press } = await openHub({ parentingPattern });

    await press(/^Swap nights/);

    expect(screen.getByRole('radio', { name: 'Sam' })).toBeChecked();
  });

  it('undoes a swap', async () => {
    const parentingSwap = [{ date: '2027-01-16', isAway: 1 as const }];
    const { press } = await openHub({ parentingPattern, parentingSwap });

    await press('Saturday, January 16, with Sam, swapped');
    await press('Undo swap');

    expect(await screen.findByLabelText('Saturday, January 16, with you')).toBeOnTheScreen();
  });

  it('swaps a range of nights', async () => {
    const { press, fill, user } = await openHub({ parentingPattern });
    await press('Monday, January 18, with Sam');
    await press('Change several nights');

    await user.press(within(screen.getByLabelText('Final night')).getByRole('radio'));
    await fill('Date as YYYY-MM-DD', '2027-01-20');
    await press('Done');
    await press('Save swap');

    expect(await screen.findByText('Kids are with you until Thursday')).toBeOnTheScreen();
  });

  it('saves a custom pattern that starts from the preset last shown', async () => {
    const { press, database } = await openHub();
    await press('Schedule', 'tab');
    await press('Add a schedule');
    await press(/^2-2-3/, 'radio');

    await press(/^Custom/, 'radio');
    await press('Monday, January 11 with Sam', 'checkbox');
    await press('Save schedule');

    expect(await listAwayDates(database, { fromDate: '2027-01-01', toDate: '2027-01-17' })).toEqual(
      ['2027-01-11', '2027-01-13', '2027-01-14'],
    );
  });

  it('previews a new pattern after the nights that precede it', async () => {
    const { press } = await openHub({ parentingPattern });
    await press(/^Change pattern/);

    await press('2-2-3', 'radio');

    expect(screen.getByRole('img', { name: 'Wednesday, January 13, with you' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Wednesday, January 27, with Sam' })).toBeOnTheScreen();
  });

  it('asks before closing an edited pattern', async () => {
    const { press } = await openHub({ parentingPattern });
    await press(/^Change pattern/);
    await press(/^2-2-3/, 'radio');

    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
