import type { Notifications, ScheduledReminder } from '@/lib/services/notifications';

import type { OptionsStore } from './options';

export function createFakeNotifications(options: OptionsStore) {
  const remindersById = new Map<string, ScheduledReminder>();
  const tapListeners = new Set<(taskId: string) => void>();

  const notifications: Notifications = {
    getPermission: async () => options.get().notificationPermission,
    async requestPermission() {
      if (options.get().notificationPermission === 'undetermined') {
        options.update({ notificationPermission: 'granted' });
      }
      return options.get().notificationPermission;
    },
    openSystemSettings: async () => options.update({ notificationPermission: 'granted' }),
    listScheduledIds: async () => [...remindersById.keys()],
    schedule: async (reminder) => void remindersById.set(reminder.id, reminder),
    cancel: async (id) => void remindersById.delete(id),
    cancelAll: async () => remindersById.clear(),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };

  return {
    ...notifications,
    listScheduled: () => [...remindersById.values()],
    simulateTap: (taskId: string) => tapListeners.forEach((listener) => listener(taskId)),
  };
}
