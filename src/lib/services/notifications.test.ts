import type * as ExpoNotifications from 'expo-notifications';
import type * as ReactNative from 'react-native';

import type * as NotificationsModule from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

/** Loads new module instances, since the adapter remembers whether it has asked for permission. */
function loadAdapter(platformName: 'android' | 'ios' = 'android') {
  jest.resetModules();
  const { Platform, Linking } = require('react-native') as typeof ReactNative;
  Platform.OS = platformName;
  const expo = jest.mocked(require('expo-notifications') as typeof ExpoNotifications);
  const { deviceNotifications } = require('./notifications') as typeof NotificationsModule;
  return { expo, Linking: jest.mocked(Linking), notifications: deviceNotifications };
}

function buildPermission(status: string, canAskAgain: boolean) {
  return { status, canAskAgain } as ExpoNotifications.NotificationPermissionsStatus;
}

function buildResponse(data: object) {
  return {
    notification: { request: { content: { data } } },
  } as ExpoNotifications.NotificationResponse;
}

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('reads status %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
  const { expo, notifications } = loadAdapter();
  expo.getPermissionsAsync.mockResolvedValue(buildPermission(status, canAskAgain));

  expect(await notifications.getPermission()).toBe(expected);
});

it('reads a first refusal on Android as denied', async () => {
  const { expo, notifications } = loadAdapter();
  expo.requestPermissionsAsync.mockResolvedValue(buildPermission('denied', true));
  expo.getPermissionsAsync.mockResolvedValue(buildPermission('denied', true));

  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe('denied');
});

it('creates the Android channel before it asks for permission', async () => {
  const { expo, notifications } = loadAdapter();
  expo.requestPermissionsAsync.mockImplementation(async () => {
    const hasChannel = expo.setNotificationChannelAsync.mock.calls.length > 0;
    return buildPermission(hasChannel ? 'granted' : 'denied', true);
  });

  expect(await notifications.requestPermission()).toBe('granted');
});

it('schedules a date trigger on the channel, under the reminder’s id', async () => {
  const { expo, notifications } = loadAdapter();
  const triggerAt = new Date('2027-01-15T17:00');

  await notifications.schedule({ id: 'id', taskId: 'cat', title: 'Feed', body: 'Due', triggerAt });

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { title: 'Feed', body: 'Due', sound: true, data: { taskId: 'cat' } },
    trigger: { type: 'date', date: triggerAt, channelId: 'reminders' },
  });
});

it('removes scheduled and delivered reminders in cancelAll', async () => {
  const { expo, notifications } = loadAdapter();

  await notifications.cancelAll();

  expect(expo.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(expo.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('shows a banner for a reminder that rings in the foreground', async () => {
  const { expo, notifications } = loadAdapter();

  notifications.enableForegroundDisplay();

  const handler = expo.setNotificationHandler.mock.lastCall?.[0];
  const behavior = await handler?.handleNotification(buildResponse({}).notification);
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it('reports the tap that launched the app once', () => {
  const { expo, notifications } = loadAdapter();
  expo.getLastNotificationResponse.mockReturnValue(buildResponse({ taskId: 'cat' }));
  expo.clearLastNotificationResponse.mockImplementation(() => {
    expo.getLastNotificationResponse.mockReturnValue(null);
  });
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['cat']]);
});

it('reports only the taps that carry a task id', () => {
  const { expo, notifications } = loadAdapter();
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const emitResponse = expo.addNotificationResponseReceivedListener.mock.lastCall?.[0];

  emitResponse?.(buildResponse({}));
  emitResponse?.(buildResponse({ taskId: 'cat' }));

  expect(listener.mock.calls).toEqual([['cat']]);
});

it('has no exact alarm settings on iOS', () => {
  expect(loadAdapter('ios').notifications.hasExactAlarmSettings()).toBe(false);
});

it('opens the app’s settings when the exact alarm page is missing', async () => {
  const { Linking, notifications } = loadAdapter();
  Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));

  await notifications.openExactAlarmSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
