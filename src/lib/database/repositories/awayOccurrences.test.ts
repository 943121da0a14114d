import { createChoreHarness } from '@test/createChoreHarness';
import { buildAwayRows } from '@test/taskBuilders';

import { swapNights } from './parentingSchedule';
import { undoCompletion, undoDueDateChange } from './taskOccurrences';

// Today is Friday. In a formatted week, D is done, O due, M missed, S skipped and A away.
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';

type Chore = Awaited<ReturnType<typeof createChoreHarness>>;

function createChore(
  overrides: Parameters<typeof createChoreHarness>[0],
  awayDates = [WEDNESDAY, THURSDAY],
) {
  return createChoreHarness(overrides, { rows: buildAwayRows(awayDates) });
}

function swapNight({ database }: Chore, date: string, assignment: 'home' | 'away') {
  return swapNights(database, { fromDate: date, toDate: date, assignment });
}

describe('the current occurrence', () => {
  it.each([
    ['a daily chore', { repeat: 'daily' }, FRIDAY],
    ['a weekly chore', { repeat: 'weekly' }, '2027-01-20'],
    ['a one-off task', { repeat: 'none' }, WEDNESDAY],
    ['the parent’s chore', { assigneeId: 'self' }, WEDNESDAY],
  ] as const)('of %s that was due on an away day', async (_description, overrides, dueDate) => {
    const { getEntry } = await createChore({ dueDate: WEDNESDAY, ...overrides });

    expect(await getEntry()).toMatchObject({ dueDate, isAway: false });
  });

  it('stays on a home day that was not done', async () => {
    const { getEntry } = await createChore({ dueDate: TUESDAY });

    expect(await getEntry()).toMatchObject({ dueDate: TUESDAY });
  });

  it('is flagged when today is an away day', async () => {
    const { getEntry } = await createChore({ dueDate: THURSDAY }, [THURSDAY, FRIDAY]);

    expect(await getEntry()).toMatchObject({ dueDate: FRIDAY, isAway: true });
  });

  it('returns to an elapsed away day that is swapped to home', async () => {
    const chore = await createChore({ dueDate: WEDNESDAY });

    await swapNight(chore, THURSDAY, 'home');

    expect(await chore.getEntry()).toMatchObject({ dueDate: THURSDAY });
  });

  it('passes an overdue day that is swapped to away', async () => {
    const chore = await createChore({ dueDate: TUESDAY });

    await swapNight(chore, TUESDAY, 'away');

    expect(await chore.getEntry()).toMatchObject({ dueDate: FRIDAY });
  });
});

describe('after elapsed away days', () => {
  it.each([
    ['complete', '--AADOO'],
    ['skip', '--AASOO'],
  ] as const)('%s applies to today’s occurrence', async (actionName, expected) => {
    const chore = await createChore({ dueDate: WEDNESDAY });

    await chore[actionName]();

    expect(await chore.formatChart()).toEqual({ Mia: expected });
  });

  it('makes today’s occurrence due again when its completion is undone', async () => {
    const { database, complete, getEntry } = await createChore({ dueDate: WEDNESDAY });

    await undoCompletion(database, await complete());

    expect(await getEntry()).toMatchObject({ dueDate: FRIDAY });
  });

  it('shows a recorded away day as skipped once it is swapped to home', async () => {
    const chore = await createChore({ dueDate: WEDNESDAY });
    await chore.complete();

    await swapNight(chore, THURSDAY, 'home');

    expect(await chore.formatChart()).toEqual({ Mia: '--ASDOO' });
  });

  it('keeps the away days with the child when the chore is reassigned', async () => {
    const { edit, formatChart } = await createChore({ dueDate: WEDNESDAY });

    await edit({ assigneeId: 'self' });

    expect(await formatChart()).toEqual({ Mia: '--AA---', Me: '----OOO' });
  });

  it('keeps the anchor day of a monthly chore when its title is edited', async () => {
    const { edit, getTask } = await createChoreHarness(
      { repeat: 'monthly', dueDate: '2027-01-31' },
      { today: '2027-02-02', rows: buildAwayRows(['2027-01-31']) },
    );

    await edit({ title: 'Clean the tank' });

    expect(await getTask()).toMatchObject({ dueDate: '2027-02-28', anchorDay: 31 });
  });
});

describe('skipping an overdue home day that precedes away days', () => {
  it('reports the first occurrence after them', async () => {
    const { skip } = await createChore({ dueDate: TUESDAY });

    expect(await skip()).toMatchObject({ dueDate: FRIDAY });
  });

  it('can be undone', async () => {
    const { database, skip, formatChart } = await createChore({ dueDate: TUESDAY });

    await undoDueDateChange(database, await skip());

    expect(await formatChart()).toEqual({ Mia: '-MAAOOO' });
  });
});
