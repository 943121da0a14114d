import { act, fireEvent, screen } from '@testing-library/react-native';

import { listOpenEntries } from '@/lib/database/repositories/tasks';
import { addDays } from '@/lib/domain/dates';
import type { Task } from '@/lib/domain/tasks/task';
import { buildTask, TEST_TODAY } from '@test/builders';
import type { TestSetup } from '@test/createTestContext';
import { renderApp, simulateForeground } from '@test/renderApp';
import { buildAwayRows, buildFinishedTask, MIA_ROW } from '@test/taskBuilders';

function renderTasks(tasks: Task[], { rows, ...setup }: TestSetup = {}) {
  return renderApp({
    route: ['Tabs', { screen: 'Tasks' }],
    rows: { person: [MIA_ROW], task: tasks, ...rows },
    ...setup,
  });
}

function waitForUnfreeze() {
  return act(() => jest.advanceTimersByTimeAsync(600));
}

function listCheckboxNames(): string[] {
  return screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

describe('the list', () => {
  const tasks = [
    buildTask({ title: 'Late', dueDate: '2027-01-08' }),
    buildTask({ title: 'Current', assigneeId: MIA_ROW.id }),
    buildTask({ title: 'Weekend', dueDate: '2027-01-17' }),
    buildTask({ title: 'Someday', dueDate: null }),
  ];

  it.each([
    ['All', ['Late', 'Current', 'Weekend', 'Someday']],
    ['Today', ['Current']],
    ['This week', ['Current', 'Weekend']],
    ['Overdue, 1', ['Late']],
    ['Mia', ['Current']],
  ])('applies the chip "%s"', async (chipName, expectedTitles) => {
    const { press } = await renderTasks(tasks);

    await press(chipName, 'radio');

    expect(listCheckboxNames()).toEqual(expectedTitles);
  });

  it('returns to All when the selected child is deleted', async () => {
    const { press } = await renderTasks([]);
    await press('Mia', 'radio');

    for (const name of ['Household', 'Mia', 'Remove Mia', 'Remove', 'Back']) await press(name);

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });

  it('assigns a new task to the selected child', async () => {
    const { press, fill } = await renderTasks([]);
    await press('Mia', 'radio');

    await press('Add task');
    await fill('Title', 'Feed the cat');
    await press('Save task');

    expect(
      await screen.findByRole('button', { name: 'Feed the cat, Mia, Today' }),
    ).toBeOnTheScreen();
  });

  it('moves a task to Overdue when its time passes', async () => {
    await renderTasks([buildTask({ dueTime: '09:00' })]);

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByRole('radio', { name: 'Overdue, 1' })).toBeOnTheScreen();
  });
});

describe('completing', () => {
  const weeklyChore = buildTask({ repeat: 'weekly' });

  it('shows the occurrence as done beside the next one', async () => {
    const { press } = await renderTasks([weeklyChore]);

    await press('Water plants', 'checkbox');
    await waitForUnfreeze();

    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Water plants, Me, Jan 22/ })).toBeOnTheScreen();
  });

  it('hides the done occurrence on the next day', async () => {
    const { press, options } = await renderTasks([weeklyChore]);
    await press('Water plants', 'checkbox');
    await waitForUnfreeze();

    options.update({ now: '2027-01-16T00:01' });
    await simulateForeground();

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('completes one occurrence of a late chore on a double tap', async () => {
    const { press, database } = await renderTasks([
      buildTask({ repeat: 'daily', dueDate: '2027-01-10' }),
    ]);

    await press('Water plants', 'checkbox');
    await press('Water plants', 'checkbox');

    expect(await listOpenEntries(database, TEST_TODAY)).toMatchObject([{ dueDate: '2027-01-11' }]);
  });

  it('completes two tasks that are ticked in quick succession', async () => {
    const { press, database } = await renderTasks([buildTask(), buildTask({ title: 'Call' })]);

    await press('Water plants', 'checkbox');
    await press('Call', 'checkbox');

    expect(await listOpenEntries(database, TEST_TODAY)).toEqual([]);
  });

  it('restores the due date when the occurrence is unticked', async () => {
    const { press, user, database } = await renderTasks([weeklyChore]);
    await press('Water plants', 'checkbox');
    await waitForUnfreeze();

    await user.press(screen.getByRole('checkbox', { checked: true }));
    await waitForUnfreeze();

    expect(await listOpenEntries(database, TEST_TODAY)).toMatchObject([{ dueDate: '2027-01-15' }]);
  });

  it('shows a failed write and leaves the task unticked', async () => {
    const { press } = await renderTasks([weeklyChore], { databaseFault: 'diskFull' });

    await press('Water plants', 'checkbox');

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });
});

describe('a daily chore due 1 March, on 8 March', () => {
  const renderLateChore = () =>
    renderTasks([buildTask({ repeat: 'daily', dueDate: '2027-03-01' })], {
      now: '2027-03-08T09:00',
    });

  it.each([
    ['Skip', '2027-03-02'],
    ['Catch up', '2027-03-08'],
  ])('is moved by one tap on %s to %s', async (actionName, dueDate) => {
    const { press, database } = await renderLateChore();

    await press(`${actionName} Water plants`);

    expect(await listOpenEntries(database, TEST_TODAY)).toMatchObject([{ dueDate }]);
  });

  it.each([
    ['Water plants', 'checkbox'],
    ['Skip Water plants', 'button'],
    ['Catch up Water plants', 'button'],
  ])('is restored by Undo after the %s %s', async (name, role) => {
    const { press, database } = await renderLateChore();
    await press(name, role);

    await press('Undo');

    expect(await listOpenEntries(database, TEST_TODAY)).toMatchObject([{ dueDate: '2027-03-01' }]);
  });
});

describe('finished tasks', () => {
  it('reopens a task that was finished long ago', async () => {
    const { press } = await renderTasks([buildFinishedTask('2025-06-01')]);
    await press('Finished tasks');

    await press('Water plants', 'checkbox');
    await press('Back');

    expect(await screen.findByRole('radio', { name: 'Overdue, 1' })).toBeOnTheScreen();
  });

  it('loads older tasks at the end of the list', async () => {
    const dates = Array.from({ length: 51 }, (_, dayCount) => addDays('2026-12-31', -dayCount));
    const { press } = await renderTasks(dates.map((date) => buildFinishedTask(date)));
    await press('Finished tasks');

    fireEvent(await screen.findByText('December 2026'), 'endReached');

    expect(await screen.findByRole('button', { name: /Nov 11, 2026/ })).toBeOnTheScreen();
  });
});

describe('the chore chart', () => {
  const chore = buildTask({ repeat: 'weekly', dueDate: '2027-01-05', assigneeId: MIA_ROW.id });

  it('shows a past week with its totals', async () => {
    const { press } = await renderTasks([chore]);
    await press('Water plants', 'checkbox');
    await press('Chore chart');

    await press('Previous week');

    expect(
      await screen.findByRole('img', { name: 'Water plants: Tuesday done' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  });

  it('marks an away day', async () => {
    const { press } = await renderTasks([chore], { rows: buildAwayRows(['2027-01-12']) });

    await press('Chore chart');

    expect(
      await screen.findByRole('img', { name: 'Water plants: Tuesday away' }),
    ).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('lists overdue and today’s tasks only', async () => {
    const dueDates = ['2027-01-16', '2027-01-15', '2027-01-14'];
    await renderApp({
      rows: { task: dueDates.map((dueDate) => buildTask({ title: dueDate, dueDate })) },
    });

    await screen.findAllByRole('checkbox');
    expect(listCheckboxNames()).toEqual(['2027-01-14', '2027-01-15']);
  });

  it('counts the tasks that do not fit', async () => {
    await renderApp({ rows: { task: Array.from({ length: 6 }, () => buildTask()) } });

    expect(await screen.findByRole('button', { name: '3 more to do' })).toBeOnTheScreen();
  });
});
