import type { Reminder } from '@/lib/domain/tasks/reminders';
import type { Notifications } from '@/lib/services/notifications';

import type { OptionsStore } from './options';

/** Behaves as an Android phone on which the parent allows whatever is asked. */
export function createFakeNotifications(options: OptionsStore) {
  const remindersById = new Map<string, Reminder>();
  const tapListeners = new Set<(taskId: string) => void>();
  let launchTaskId: string | null = null;

  const notifications: Notifications = {
    getPermission: async () => options.get().notificationPermission,
    async requestPermission() {
      if (options.get().notificationPermission === 'undetermined') {
        options.update({ notificationPermission: 'granted' });
      }
      return options.get().notificationPermission;
    },
    openSystemSettings: async () => options.update({ notificationPermission: 'granted' }),
    hasExactAlarmSettings: () => true,
    openExactAlarmSettings: () => Promise.resolve(),
    listScheduledIds: async () => [...remindersById.keys()],
    schedule: async (reminder) => void remindersById.set(reminder.id, reminder),
    cancel: async (id) => void remindersById.delete(id),
    cancelAll: async () => remindersById.clear(),
    enableForegroundDisplay: () => undefined,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTaskId !== null) listener(launchTaskId);
      launchTaskId = null;
      return () => void tapListeners.delete(listener);
    },
  };

  return {
    ...notifications,
    /** Lists the scheduled reminders in the order they ring. */
    listScheduled: () =>
      [...remindersById.values()].sort(
        (first, second) => first.triggerAt.getTime() - second.triggerAt.getTime(),
      ),
    /** With no subscriber, this is the tap that launches the app. */
    simulateTap(taskId: string) {
      if (tapListeners.size === 0) launchTaskId = taskId;
      for (const listener of tapListeners) listener(taskId);
    },
  };
}
