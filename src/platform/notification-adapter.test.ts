import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createNotificationAdapter } from './notification-adapter';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.example' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REQUEST = { identifier: 'first', content: { title: 'Pray', body: 'Now', data: { path: '/habits/1' } } };

function createAdapterFor(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createNotificationAdapter();
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test.each([
  [{ granted: true, status: 'granted' }, true],
  [{ granted: true, status: 'denied' }, false],
  [{ granted: false, status: 'undetermined' }, false],
])('maps the permission %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await createNotificationAdapter().hasPermission()).toBe(expected);
});

test('requests alerts and sounds but no badge on iOS', async () => {
  await createAdapterFor('ios', '18.0').requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test('creates the Android channel before the prompt', async () => {
  const { setNotificationChannelAsync, requestPermissionsAsync } = Notifications;

  await createAdapterFor('android', 34).requestPermission();

  expect(setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  expect(setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('schedules a date trigger under the id of the reminder', async () => {
  await createNotificationAdapter().scheduleReminder({
    id: 'first',
    fireAt: 1000,
    title: 'Pray',
    body: 'Now',
    path: '/habits/1',
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'first',
    content: { title: 'Pray', body: 'Now', sound: true, data: { path: '/habits/1' } },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

test('lists the scheduled requests as reminders', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([REQUEST]);

  expect(await createNotificationAdapter().listPendingReminders()).toEqual([
    { id: 'first', title: 'Pray', body: 'Now', path: '/habits/1' },
  ]);
});

test('cancels a request by id', async () => {
  await createNotificationAdapter().cancelReminder('first');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('first');
});

test('dismisses all delivered notifications', async () => {
  await createNotificationAdapter().dismissDeliveredReminders();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request: REQUEST } });

  createNotificationAdapter().addTapListener(listener);

  expect(listener.mock.calls).toEqual([['/habits/1']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNotificationAdapter().addTapListener(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: { request: REQUEST },
  });

  expect(listener.mock.calls).toEqual([['/habits/1']]);
});

test('shows a reminder that fires in the foreground', async () => {
  createNotificationAdapter();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldSetBadge: false });
});

test('opens the system settings of the app', async () => {
  await createNotificationAdapter().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens the exact alarm setting of the app on Android 12', async () => {
  await createAdapterFor('android', 31).openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.example',
  });
});

test.each([
  ['android', 30],
  ['ios', '18.0'],
])('has no exact alarm setting on %s %s', (os, version) => {
  expect(createAdapterFor(os, version).openExactAlarmSettings).toBeNull();
});
