import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { buildTask } from '@test/builders';
import { createTestContext } from '@test/createTestContext';
import { flushUpdates, renderApp, simulateForeground } from '@test/renderApp';
import { buildAwayRows, MIA_ROW } from '@test/taskBuilders';

const chore = buildTask({
  id: 'cat',
  title: 'Feed the cat',
  assigneeId: MIA_ROW.id,
  dueTime: '17:00',
  repeat: 'daily',
  reminderMinutes: 0,
});
const rows = { person: [MIA_ROW], task: [chore] };

async function renderWithChore(setup: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ notificationPermission: 'granted', rows, ...setup });
  const { notifications } = app.services;
  return { ...app, notifications, getNextReminderId: () => notifications.listScheduled()[0]?.id };
}

it('schedules reminders at launch', async () => {
  const { getNextReminderId } = await renderWithChore();

  expect(getNextReminderId()).toBe('cat:2027-01-15');
});

it('cancels the reminder of a completed occurrence', async () => {
  const { press, getNextReminderId } = await renderWithChore();

  await press('Feed the cat', 'checkbox');

  expect(getNextReminderId()).toBe('cat:2027-01-16');
});

it('restores the reminder when the completion is undone', async () => {
  const { press, getNextReminderId } = await renderWithChore();
  await press('Feed the cat', 'checkbox');

  await press('Undo');

  expect(getNextReminderId()).toBe('cat:2027-01-15');
});

it('cancels the reminders of a deleted child’s tasks', async () => {
  const { press, notifications } = await renderWithChore({ route: ['Household'] });

  for (const name of ['Mia', 'Remove Mia', 'Delete their tasks']) await press(name);

  expect(notifications.listScheduled()).toEqual([]);
});

it('omits a child’s chore on an away day', async () => {
  const awayRows = buildAwayRows(['2027-01-15', '2027-01-16']);

  const { getNextReminderId } = await renderWithChore({ rows: { ...rows, ...awayRows } });

  expect(getNextReminderId()).toBe('cat:2027-01-17');
});

it('cancels every reminder when the switch in Settings is turned off', async () => {
  const { press, notifications } = await renderWithChore({ route: ['Settings'] });

  await press('Task reminders', 'switch');

  expect(notifications.listScheduled()).toEqual([]);
});

it('opens the system’s Alarms & reminders page from Settings', async () => {
  const { press, notifications } = await renderWithChore({ route: ['Settings'] });
  const openExactAlarmSettings = jest.spyOn(notifications, 'openExactAlarmSettings');

  await press(/^Alarms & reminders/);

  expect(openExactAlarmSettings).toHaveBeenCalled();
});

it('reschedules every reminder on foreground', async () => {
  const { notifications } = await renderWithChore();
  const schedule = jest.spyOn(notifications, 'schedule');

  await simulateForeground();

  expect(schedule).toHaveBeenCalledTimes(60);
});

it('reads a permission that was granted in system settings on foreground', async () => {
  const { options, getNextReminderId } = await renderWithChore({
    notificationPermission: 'denied',
    route: ['Tabs', { screen: 'Tasks' }],
  });
  await screen.findByText('Reminders can’t ring');

  options.update({ notificationPermission: 'granted' });
  await simulateForeground();

  expect(screen.queryByText('Reminders can’t ring')).toBeNull();
  expect(getNextReminderId()).toBe('cat:2027-01-15');
});

it('offers the permission prompt on Tasks when reminders predate it', async () => {
  const { press, getNextReminderId } = await renderWithChore({
    notificationPermission: 'undetermined',
    route: ['Tabs', { screen: 'Tasks' }],
  });

  await press('Allow notifications');

  expect(getNextReminderId()).toBe('cat:2027-01-15');
});

describe('a tapped reminder', () => {
  it('opens its task', async () => {
    const { notifications } = await renderWithChore();

    await act(async () => notifications.simulateTap('cat'));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Feed the cat');
  });

  it('opens its task from a cold start', async () => {
    const { services } = await createTestContext({ rows });
    services.notifications.simulateTap('cat');

    render(<App services={services} />);
    await flushUpdates();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Feed the cat');
  });

  it('keeps the edits of a task editor that was open', async () => {
    const { notifications, fill, press } = await renderWithChore({ route: ['TaskEditor'] });
    await fill('Title', 'Buy stamps');
    await act(async () => notifications.simulateTap('cat'));
    await screen.findByDisplayValue('Feed the cat');

    await press('Close');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Buy stamps');
  });
});
