import { buildTask, TEST_TODAY } from '@test/builders';
import { createChoreHarness } from '@test/createChoreHarness';
import { createTestDatabase } from '@test/sqlite';
import { buildFinishedTask } from '@test/taskBuilders';

import { deleteTask, listEntriesDoneOn, listFinishedEntries, listOpenEntries } from './tasks';

it('orders open tasks by date and time, with missing values last', async () => {
  const database = await createTestDatabase({
    task: [
      buildTask({ id: 'undated', dueDate: null }),
      buildTask({ id: 'tomorrow', dueDate: '2027-01-16', dueTime: '06:00' }),
      buildTask({ id: 'anyTime' }),
      buildTask({ id: 'evening', dueTime: '19:00' }),
    ],
  });

  const taskIds = (await listOpenEntries(database, TEST_TODAY)).map(({ task }) => task.id);

  expect(taskIds).toEqual(['evening', 'anyTime', 'tomorrow', 'undated']);
});

it('lists the tasks finished within the local day', async () => {
  const localTimes = [
    '2027-01-14T23:59',
    '2027-01-15T00:00',
    '2027-01-15T23:59',
    '2027-01-16T00:00',
  ];
  const database = await createTestDatabase({
    task: localTimes.map((id) =>
      buildTask({ id, status: 'done', completedAt: new Date(id).toISOString() }),
    ),
  });

  const taskIds = (await listEntriesDoneOn(database, '2027-01-15')).map(({ task }) => task.id);

  expect(taskIds).toEqual(['2027-01-15T23:59', '2027-01-15T00:00']);
});

it('lists a completed occurrence with the assignee it had', async () => {
  const { database, complete, edit } = await createChoreHarness();
  await complete();

  await edit({ assigneeId: 'self' });

  expect(await listEntriesDoneOn(database, '2027-01-15')).toMatchObject([
    { dueDate: '2027-01-15', assignee: { name: 'Mia' } },
  ]);
});

it('pages finished tasks from the most recent', async () => {
  const dates = ['2026-03-01', '2027-01-02', '2025-06-01'];
  const database = await createTestDatabase({ task: dates.map((date) => buildFinishedTask(date)) });

  const page = await listFinishedEntries(database, { offset: 1, limit: 1 });

  expect(page).toMatchObject([{ dueDate: '2026-03-01' }]);
});

it.each([
  [{ title: 'Pay rent' }, 31],
  [{ dueDate: '2027-02-20' }, 20],
])('after the edit %o of a clamped monthly task, anchors on day %i', async (changes, anchorDay) => {
  const chore = await createChoreHarness({
    repeat: 'monthly',
    dueDate: '2027-02-28',
    anchorDay: 31,
  });

  await chore.edit(changes);

  expect(await chore.getTask()).toMatchObject({ anchorDay });
});

it('reopens a finished task that is set to repeat', async () => {
  const { complete, edit, getTask } = await createChoreHarness({ repeat: 'none' });
  await complete();

  await edit({ repeat: 'weekly' });

  expect(await getTask()).toMatchObject({ status: 'open', completedAt: null });
});

it('deletes the history with the task', async () => {
  const { database, complete, skip, formatChart } = await createChoreHarness();
  await complete();
  await skip();

  await deleteTask(database, 'chore');

  expect(await formatChart()).toEqual({});
});
