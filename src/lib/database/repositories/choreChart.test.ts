import { createChoreHarness } from '@test/createChoreHarness';
import { buildAwayRows } from '@test/taskBuilders';

import { setCoparentingEnabled } from './coparent';
import { deleteChild } from './people';

// Today is Friday. In a formatted week, D is done, O due, M missed, S skipped and A away.
const DUE_MONDAY = { dueDate: '2027-01-11' };

it('shows past occurrences as missed and the rest as due', async () => {
  const { formatChart } = await createChoreHarness(DUE_MONDAY);

  expect(await formatChart()).toEqual({ Mia: 'MMMMOOO' });
});

it('leaves out one-off tasks', async () => {
  const { formatChart } = await createChoreHarness({ repeat: 'none' });

  expect(await formatChart()).toEqual({});
});

it('shows a late tick on the day that it was due', async () => {
  const { complete, formatChart } = await createChoreHarness(DUE_MONDAY);

  await complete();

  expect(await formatChart()).toEqual({ Mia: 'DMMMOOO' });
});

it('does not count a skipped day as missed or expected', async () => {
  const { skip, complete, getChart } = await createChoreHarness(DUE_MONDAY);

  await skip();
  await complete();

  expect((await getChart()).personCharts).toMatchObject([
    { totals: { doneCount: 1, missedCount: 2, expectedCount: 6 } },
  ]);
});

it('keeps missed days of past weeks after a catch-up', async () => {
  const { catchUp, formatChart } = await createChoreHarness({ dueDate: '2027-01-07' });

  await catchUp();

  expect(await formatChart('2027-01-07')).toEqual({ Mia: '---MMMM' });
});

it('keeps done and missed days with the previous assignee', async () => {
  const { complete, edit, formatChart } = await createChoreHarness(DUE_MONDAY);
  await complete();

  await edit({ assigneeId: 'self' });

  expect(await formatChart()).toEqual({ Mia: 'DMMM---', Me: '----OOO' });
});

it('keeps missed days with the previous assignee after a catch-up', async () => {
  const { edit, catchUp, formatChart } = await createChoreHarness(DUE_MONDAY);
  await edit({ assigneeId: 'self' });

  await catchUp();

  expect(await formatChart()).toEqual({ Mia: 'MMMM---', Me: '----OOO' });
});

it('credits a late tick of a reassigned chore to the new assignee', async () => {
  const { edit, complete, formatChart } = await createChoreHarness(DUE_MONDAY);
  await edit({ assigneeId: 'self' });

  await complete();

  expect(await formatChart()).toEqual({ Mia: '-MMM---', Me: 'D---OOO' });
});

it.each([
  [{ dueDate: '2027-01-17' }, 'MMMM--O'],
  [{ repeat: 'weekly' as const }, 'MMMM---'],
  [{ repeat: 'none' as const }, 'MMMM---'],
])('keeps missed days after the edit %o', async (changes, expected) => {
  const { edit, formatChart } = await createChoreHarness(DUE_MONDAY);

  await edit(changes);

  expect(await formatChart()).toEqual({ Mia: expected });
});

it('drops the days before a chore was created when its due date is corrected', async () => {
  const createdAt = new Date('2027-01-15T08:00').toISOString();
  const { edit, formatChart } = await createChoreHarness({ ...DUE_MONDAY, createdAt });

  await edit({ dueDate: '2027-01-15' });

  expect(await formatChart()).toEqual({ Mia: '----OOO' });
});

it('removes the history of a deleted child', async () => {
  const { database, complete, catchUp, formatChart } = await createChoreHarness(DUE_MONDAY);
  await complete();
  await catchUp();

  await deleteChild(database, { childId: 'mia', taskHandling: 'reassign' });

  expect(await formatChart()).toEqual({ Me: '----OOO' });
});

describe('with away days on Monday, Tuesday and Saturday', () => {
  const options = { rows: buildAwayRows(['2027-01-11', '2027-01-12', '2027-01-16']) };

  it('excuses a child’s chore', async () => {
    const { formatChart } = await createChoreHarness(DUE_MONDAY, options);

    expect(await formatChart()).toEqual({ Mia: 'AAMMOAO' });
  });

  it('does not excuse the parent’s chore', async () => {
    const chore = await createChoreHarness({ ...DUE_MONDAY, assigneeId: 'self' }, options);

    expect(await chore.formatChart()).toEqual({ Me: 'MMMMOOO' });
  });

  it('counts a chore that was done anyway', async () => {
    const { complete, formatChart } = await createChoreHarness(DUE_MONDAY, {
      ...options,
      today: '2027-01-11',
    });

    await complete();

    expect(await formatChart()).toEqual({ Mia: 'DAOOOAO' });
  });

  it('keeps caught-up away days excused after co-parenting is turned off', async () => {
    const { database, catchUp, formatChart } = await createChoreHarness(DUE_MONDAY, options);
    await catchUp();

    await setCoparentingEnabled(database, false);

    expect(await formatChart()).toEqual({ Mia: 'SSMMOOO' });
  });
});
