import { deleteAllRows } from '@/lib/database/tables';
import { buildTask } from '@test/builders';
import { createTestContext, type TestSetup } from '@test/createTestContext';

import { syncReminders } from './reminders';

const task = buildTask({ id: 'cat', dueTime: '17:00', reminderMinutes: 0 });

async function createContext(setup: TestSetup = {}) {
  const { context, options } = await createTestContext({
    notificationPermission: 'granted',
    rows: { task: [task] },
    ...setup,
  });
  return { context, options, database: context.database, notifications: context.notifications };
}

it.each([
  ['the permission is denied', { notificationPermission: 'denied' as const }],
  ['reminders are switched off', { settings: { notificationsEnabled: false } }],
])('schedules nothing while %s', async (_description, setup) => {
  const { context, notifications } = await createContext(setup);

  await syncReminders(context);

  expect(notifications.listScheduled()).toEqual([]);
});

it('replaces a reminder whose task was edited', async () => {
  const { context, database, notifications } = await createContext();
  await syncReminders(context);
  await database.updateTable('task').set({ title: 'Feed the cat', dueTime: '18:00' }).execute();

  await syncReminders(context);

  expect(notifications.listScheduled()).toMatchObject([
    { title: 'Feed the cat', triggerAt: new Date('2027-01-15T18:00') },
  ]);
});

it('schedules an unchanged reminder once, also from concurrent calls', async () => {
  const { context, notifications } = await createContext();
  const schedule = jest.spyOn(notifications, 'schedule');

  await Promise.all([syncReminders(context), syncReminders(context)]);

  expect(schedule).toHaveBeenCalledTimes(1);
});

it('schedules a reminder again when the system has lost it', async () => {
  const { context, notifications } = await createContext();
  await syncReminders(context);
  await notifications.cancelAll();

  await syncReminders(context);

  expect(notifications.listScheduled()).toHaveLength(1);
});

it('recovers from a failed call at the next sync', async () => {
  const { context, notifications } = await createContext();
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
  await expect(syncReminders(context)).rejects.toThrow('schedule failed');

  await syncReminders(context);

  expect(notifications.listScheduled()).toHaveLength(1);
});

it('leaves nothing scheduled when the household is deleted during a sync', async () => {
  const { context, database, notifications } = await createContext();
  jest.spyOn(notifications, 'listScheduledIds').mockImplementation(async () => {
    await deleteAllRows(database);
    return [];
  });

  await syncReminders(context);

  expect(notifications.listScheduled()).toEqual([]);
});
