import { Mutex } from 'async-mutex';

import { getAmountFractionDigits } from '@/lib/database/repositories/household';
import { listAwayDates } from '@/lib/database/repositories/parentingSchedule';
import { listOpenEntries } from '@/lib/database/repositories/tasks';
import { createDateFormatter } from '@/lib/domain/dateFormatter';
import { getLocalDate } from '@/lib/domain/dates';
import { getReminderRange, planReminders, type Reminder } from '@/lib/domain/tasks/reminders';
import { readSettings } from '@/lib/services/settingsStorage';

import { api, createQueryFn, type StoreContext } from './api';

const syncMutex = new Mutex();
// The serialized reminders that this process has scheduled, which a sync need not schedule again.
const scheduledContentById = new Map<string, string>();

async function listExpectedReminders(context: StoreContext): Promise<Reminder[]> {
  const { database, settingsStorage, notifications, clock, getLocale } = context;
  const settings = await readSettings(settingsStorage);
  if (!settings?.notificationsEnabled) return [];
  if ((await notifications.getPermission()) !== 'granted') return [];

  const now = clock.getNow();
  return planReminders({
    entries: await listOpenEntries(database, getLocalDate(now)),
    awayDates: new Set(await listAwayDates(database, getReminderRange(now))),
    dateFormatter: createDateFormatter(getLocale()),
    now,
  });
}

/** Makes the system's schedule match the database. Concurrent calls run one after another. */
export function syncReminders(context: StoreContext): Promise<void> {
  const { database, notifications, clock } = context;
  return syncMutex.runExclusive(async () => {
    const reminders = await listExpectedReminders(context);
    const expectedIds = new Set(reminders.map(({ id }) => id));
    const scheduledIds = new Set(await notifications.listScheduledIds());

    // Cancelled first, so that the total never exceeds the system's limit.
    for (const id of scheduledIds) {
      if (expectedIds.has(id)) continue;
      await notifications.cancel(id);
      scheduledContentById.delete(id);
    }
    for (const reminder of reminders) {
      const { id, triggerAt } = reminder;
      const content = JSON.stringify(reminder);
      const isUnchanged = scheduledIds.has(id) && scheduledContentById.get(id) === content;
      // iOS rejects a trigger that passed while the earlier calls were awaited.
      if (isUnchanged || triggerAt <= clock.getNow()) continue;
      await notifications.schedule(reminder);
      scheduledContentById.set(id, content);
    }

    // The household can be deleted after the tasks were read, and no later sync would follow.
    const isHouseholdDeleted = (await getAmountFractionDigits(database)) === null;
    if (isHouseholdDeleted) await notifications.cancelAll();
  });
}

const remindersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getNotificationPermission: build.query({
      queryFn: createQueryFn(({ notifications }) => notifications.getPermission()),
      providesTags: ['NotificationPermission'],
    }),
    requestNotificationPermission: build.mutation({
      queryFn: createQueryFn(({ notifications }) => notifications.requestPermission()),
      invalidatesTags: ['NotificationPermission'],
    }),
    openNotificationSettings: build.mutation({
      queryFn: createQueryFn(({ notifications }) => notifications.openSystemSettings()),
      invalidatesTags: ['NotificationPermission'],
    }),
    /** A query, so that every mutation of the data that reminders depend on runs it again. */
    syncReminders: build.query({
      queryFn: createQueryFn(syncReminders),
      providesTags: [
        'Task',
        'Person',
        'Settings',
        'NotificationPermission',
        'Coparent',
        'ParentingSchedule',
      ],
    }),
    /**
     * Reads the permission again and reschedules every reminder. Android makes an alarm exact only
     * if "Alarms & reminders" was allowed when it was scheduled.
     */
    refreshReminders: build.mutation({
      queryFn: createQueryFn(async () => scheduledContentById.clear()),
      invalidatesTags: ['NotificationPermission'],
    }),
  }),
});

export const {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
  useOpenNotificationSettingsMutation,
  useSyncRemindersQuery,
  useRefreshRemindersMutation,
} = remindersApi;
