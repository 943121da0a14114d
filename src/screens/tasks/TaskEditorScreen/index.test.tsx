import { screen, waitFor } from '@testing-library/react-native';

import { findTask, listOpenEntries } from '@/lib/database/repositories/tasks';
import type { Task } from '@/lib/domain/tasks/task';
import { buildTask, TEST_TODAY } from '@test/builders';
import type { TestSetup } from '@test/createTestContext';
import { renderApp } from '@test/renderApp';
import { buildAwayRows, MIA_ROW } from '@test/taskBuilders';

const AWAY_HINT = 'On days Mia is with Sam, this chore won’t ring or count as missed.';

function openNewTask(setup: TestSetup = {}) {
  return renderApp({ route: ['TaskEditor'], rows: { person: [MIA_ROW] }, ...setup });
}

function openTask(overrides: Partial<Task> = {}, { rows, ...setup }: TestSetup = {}) {
  return renderApp({
    route: ['TaskEditor', { taskId: 'task' }],
    rows: { person: [MIA_ROW], task: [buildTask({ id: 'task', ...overrides })], ...rows },
    ...setup,
  });
}

it('saves every field of a new task', async () => {
  const { press, fill, database } = await openNewTask();

  await fill('Title', ' Take out the bins ');
  await fill('Notes', 'Green lid');
  await press('Mia', 'radio');
  await press('Tomorrow', 'radio');
  await press('Repeat, Never');
  await press('Every 2 weeks', 'radio');
  await press('Reminder, None');
  await press('1 hour before', 'radio');
  await press('Time, Any time');
  await fill('Time as HH:mm', '07:30');
  await press('Done');
  await press('Save task');

  expect((await listOpenEntries(database, TEST_TODAY))[0]?.task).toMatchObject({
    title: 'Take out the bins',
    notes: 'Green lid',
    assigneeId: MIA_ROW.id,
    dueDate: '2027-01-16',
    dueTime: '07:30',
    repeat: 'biweekly',
    reminderMinutes: 60,
  });
});

it('asks for a title', async () => {
  const { press } = await openNewTask();

  await press('Save task');

  expect(await screen.findByText('Enter what needs doing.')).toBeOnTheScreen();
});

it('starts from the prefilled title and notes', async () => {
  await renderApp({ route: ['TaskEditor', { prefill: { title: 'Test alarms', notes: 'Hall' } }] });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Test alarms');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Hall');
});

it('clears the time, repeat and reminder with the date', async () => {
  const { press, database } = await openTask({
    dueTime: '17:00',
    repeat: 'daily',
    reminderMinutes: 0,
  });

  await press('No date', 'radio');
  await press('Save task');

  expect(await findTask(database, 'task')).toMatchObject({
    dueDate: null,
    dueTime: null,
    repeat: 'none',
    reminderMinutes: null,
  });
});

it('removes the time', async () => {
  const { press, database } = await openTask({ dueTime: '17:00' });

  await press('Remove time');
  await press('Save task');

  expect(await findTask(database, 'task')).toMatchObject({ dueTime: null });
});

it('deletes a task after confirmation', async () => {
  const { press, database } = await openTask();

  await press('Delete task');
  await press('Delete');

  expect(await findTask(database, 'task')).toBeNull();
});

it('explains that a task no longer exists', async () => {
  await renderApp({ route: ['TaskEditor', { taskId: 'deleted' }] });

  expect(await screen.findByText('This task was deleted')).toBeOnTheScreen();
});

it.each([
  ['Mark done', 1],
  ['Skip', 0],
])('advances a chore with %s and saves %i completions', async (label, completionCount) => {
  const { press, database } = await openTask({ repeat: 'weekly' });

  await press(label);

  expect(await findTask(database, 'task')).toMatchObject({ dueDate: '2027-01-22' });
  expect(await database.selectFrom('completion').selectAll().execute()).toHaveLength(
    completionCount,
  );
});

it('disables Mark done while there are unsaved edits', async () => {
  const { fill } = await openTask();

  await fill('Title', 'Water the ferns');

  expect(screen.getByRole('button', { name: 'Mark done' })).toBeDisabled();
});

describe('the reminder field', () => {
  it('asks for permission only when a reminder is chosen', async () => {
    const { press, options } = await openNewTask();
    expect(options.get().notificationPermission).toBe('undetermined');

    await press('Reminder, None');
    await press('At the time', 'radio');

    expect(options.get().notificationPermission).toBe('granted');
  });

  it('is disabled with an explanation when the prompt is refused', async () => {
    const { press, options } = await openNewTask();
    options.update({ notificationPermission: 'denied' });

    await press('Reminder, None');
    await press('At the time', 'radio');

    expect(await screen.findByText('Reminders can’t ring')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Reminder,/ })).toBeDisabled();
  });

  it('is enabled after reminders are turned on from its banner', async () => {
    const { press } = await openNewTask({ settings: { notificationsEnabled: false } });

    await press('Turn reminders on');

    await waitFor(() => expect(screen.getByRole('button', { name: /^Reminder,/ })).toBeEnabled());
  });

  it('says that a task without a time counts from 9:00', async () => {
    await openTask({ dueDate: '2027-01-20', reminderMinutes: 0 });

    expect(await screen.findByText(/reminders count from 9:00\sAM\.$/)).toBeOnTheScreen();
  });

  it('says when the reminder time has passed', async () => {
    await openTask({ dueTime: '09:30', reminderMinutes: 60 });

    expect(await screen.findByText(/That time has passed/)).toBeOnTheScreen();
  });
});

describe('the away-day hint', () => {
  const childChore = { repeat: 'daily', assigneeId: MIA_ROW.id } as const;
  const rows = buildAwayRows([]);

  it('is shown for a child’s repeating chore', async () => {
    await openTask(childChore, { rows });

    expect(await screen.findByText(AWAY_HINT)).toBeOnTheScreen();
  });

  it.each([
    ['without a schedule', childChore, { coparent: rows.coparent }],
    ['for a one-off task', { assigneeId: MIA_ROW.id }, rows],
  ])('is hidden %s', async (_description, task, coparentingRows) => {
    await openTask(task, { rows: coparentingRows });

    await screen.findByLabelText('Title');
    expect(screen.queryByText(AWAY_HINT)).toBeNull();
  });
});
