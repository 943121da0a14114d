import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

const REMINDER_CHANNEL_ID = 'reminders';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledReminder {
  id: string;
  taskId: string;
  title: string;
  body: string;
  triggerAt: Date;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  schedule(reminder: ScheduledReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Calls `listener` when a reminder is tapped. Returns a function that removes it. */
  subscribeToTaps(listener: (taskId: string) => void): () => void;
}

function createReminderChannel() {
  return ExpoNotifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Task reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export const deviceNotifications: Notifications = {
  getPermission: async () => (await ExpoNotifications.getPermissionsAsync()).status,
  async requestPermission() {
    // Android 13 and later show the prompt only once a channel exists.
    await createReminderChannel();
    return (await ExpoNotifications.requestPermissionsAsync()).status;
  },
  openSystemSettings: () => Linking.openSettings(),
  async listScheduledIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },
  async schedule({ id, taskId, title, body, triggerAt }) {
    await createReminderChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { taskId } },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  },
  cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
  cancelAll: () => ExpoNotifications.cancelAllScheduledNotificationsAsync(),
  subscribeToTaps(listener) {
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) => {
      const taskId = response.notification.request.content.data?.taskId;
      if (typeof taskId === 'string') listener(taskId);
    });
    return () => subscription.remove();
  },
};
