import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminder } from '@/lib/domain/tasks/reminders';

const REMINDER_CHANNEL_ID = 'reminders';
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';
const ANDROID_12_API_LEVEL = 31;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** True where reminders can be late until the parent allows "Alarms & reminders". */
  hasExactAlarmSettings(): boolean;
  openExactAlarmSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces the scheduled reminder with the same id, if there is one. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also removes delivered reminders from the notification center. */
  cancelAll(): Promise<void>;
  /** Without this call, a reminder that rings while the app is open is not shown. */
  enableForegroundDisplay(): void;
  /**
   * Calls `listener` when a reminder is tapped, and at once if a tap launched the app. Returns a
   * function that removes it.
   */
  subscribeToTaps(listener: (taskId: string) => void): () => void;
}

let wasPermissionRequested = false;

async function createReminderChannel() {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Task reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

function convertPermission({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  // Android 13 and later report `denied` before the first prompt, with canAskAgain set. They also
  // keep canAskAgain after one refusal.
  return canAskAgain && !wasPermissionRequested ? 'undetermined' : 'denied';
}

export const deviceNotifications: Notifications = {
  getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
  async requestPermission() {
    // Android 13 and later show the prompt only once a channel exists.
    await createReminderChannel();
    const response = await ExpoNotifications.requestPermissionsAsync();
    wasPermissionRequested = true;
    return convertPermission(response);
  },
  openSystemSettings: () => Linking.openSettings(),
  hasExactAlarmSettings: () =>
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
  // sendIntent rejects on a device without that page. The app's own settings page links to it.
  openExactAlarmSettings: () =>
    Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION).catch(() => Linking.openSettings()),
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
  async cancelAll() {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
  },
  enableForegroundDisplay() {
    ExpoNotifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  },
  subscribeToTaps(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse) {
      // The native module keeps the last response, which a later subscriber would receive again.
      ExpoNotifications.clearLastNotificationResponse();
      const taskId = response.notification.request.content.data?.taskId;
      if (typeof taskId === 'string') listener(taskId);
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
