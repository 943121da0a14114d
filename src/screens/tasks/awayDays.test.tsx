import { screen } from '@testing-library/react-native';

import type { IsoDate } from '@/lib/domain/dates';
import { buildTask } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { buildAwayRows, MIA_ROW } from '@test/taskBuilders';

type Route = NonNullable<Parameters<typeof renderApp>[0]>['route'];

const TASKS_ROUTE: Route = ['Tabs', { screen: 'Tasks' }];
const ELAPSED_AWAY_DATES = ['2027-01-13', '2027-01-14'];
const CURRENT_AWAY_DATES = [...ELAPSED_AWAY_DATES, '2027-01-15'];

const chore = buildTask({
  id: 'cat',
  title: 'Feed the cat',
  assigneeId: MIA_ROW.id,
  dueDate: '2027-01-13',
  dueTime: '17:00',
  repeat: 'daily',
  reminderMinutes: 0,
});

async function renderWithAwayDates(awayDates: IsoDate[], route?: Route, now = '2027-01-15T09:00') {
  const app = await renderApp({
    route,
    now,
    notificationPermission: 'granted',
    rows: { person: [MIA_ROW], task: [chore], ...buildAwayRows(awayDates) },
  });
  return { ...app, getNextReminderId: () => app.services.notifications.listScheduled()[0]?.id };
}

async function turnOffCoparenting(press: (name: string) => Promise<void>) {
  for (const name of ['Co-parenting settings', 'Turn off co-parenting', 'Turn off']) {
    await press(name);
  }
}

async function deleteSchedule(press: (name: string | RegExp) => Promise<void>) {
  for (const name of [/^Change pattern/, 'Delete schedule', 'Delete']) await press(name);
}

const SCHEDULE_REMOVALS = [
  ['co-parenting is turned off', turnOffCoparenting],
  ['the schedule is deleted', deleteSchedule],
] as const;

const DUE_TODAY_LABEL = 'Feed the cat, Mia, Today, 5:00 PM, Daily, reminder set';

describe('after a handover', () => {
  it('lists the chore on Home as due today', async () => {
    await renderWithAwayDates(ELAPSED_AWAY_DATES);

    expect(await screen.findByRole('button', { name: DUE_TODAY_LABEL })).toBeOnTheScreen();
  });

  it('completes today’s occurrence from the editor', async () => {
    const { press, database } = await renderWithAwayDates(ELAPSED_AWAY_DATES, [
      'TaskEditor',
      { taskId: chore.id },
    ]);

    await press('Mark done');

    expect(await database.selectFrom('completion').selectAll().execute()).toMatchObject([
      { occurrenceDate: '2027-01-15' },
    ]);
  });

  it.each(SCHEDULE_REMOVALS)('keeps the chore due today when %s', async (_title, remove) => {
    const { press } = await renderWithAwayDates(ELAPSED_AWAY_DATES, ['Coparenting']);

    await remove(press);
    await press('Back');

    expect(await screen.findByRole('button', { name: DUE_TODAY_LABEL })).toBeOnTheScreen();
  });
});

describe('on an away day, after the chore’s time', () => {
  const renderInEvening = (route?: Route) =>
    renderWithAwayDates(CURRENT_AWAY_DATES, route, '2027-01-15T20:00');

  it('leaves the chore off Home', async () => {
    await renderInEvening();

    expect(await screen.findByText('Nothing due today')).toBeOnTheScreen();
  });

  it('lists the chore in its own group on Tasks', async () => {
    await renderInEvening(TASKS_ROUTE);

    expect(await screen.findByText('With Sam today')).toBeOnTheScreen();
  });

  it.each([
    ['Today', 'Nothing due today'],
    ['Overdue', 'Nothing overdue'],
  ])('leaves the chore out of the %s filter', async (chipName, emptyTitle) => {
    const { press } = await renderInEvening(TASKS_ROUTE);

    await press(chipName, 'radio');

    expect(screen.getByText(emptyTitle)).toBeOnTheScreen();
  });

  it('says in the editor that the chore is not due', async () => {
    await renderInEvening(['TaskEditor', { taskId: chore.id }]);

    expect(await screen.findByText(/^Not due Friday, January 15/)).toBeOnTheScreen();
  });

  it('lists the chore on Home once the night is swapped to home', async () => {
    const { press } = await renderInEvening(['Coparenting']);

    for (const name of [/January 15, .*with Sam/, 'Undo swap', 'Back']) await press(name);

    expect(await screen.findByRole('checkbox', { name: 'Feed the cat' })).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  it('resync when the pattern changes', async () => {
    const { press, getNextReminderId } = await renderWithAwayDates([], ['Coparenting']);
    await press(/^Change pattern/);
    await press('Alternating weeks', 'radio');
    await press('Sam', 'radio');

    await press('Save schedule');

    expect(getNextReminderId()).toBe('cat:2027-01-22');
  });

  it.each(SCHEDULE_REMOVALS)('resync when %s', async (_title, remove) => {
    const { press, getNextReminderId } = await renderWithAwayDates(CURRENT_AWAY_DATES, [
      'Coparenting',
    ]);

    await remove(press);

    expect(getNextReminderId()).toBe('cat:2027-01-15');
  });
});
