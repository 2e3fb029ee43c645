import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { memoizeAsync } from '../lib/memoize';
import type { NotificationService } from '../services/notification-service';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

/** Android shows its permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function getPath({ content }: Notifications.NotificationRequest): string {
  return typeof content.data?.path === 'string' ? content.data.path : '/';
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}

export function createNotificationAdapter(): NotificationService {
  const ensureChannel = memoizeAsync(createChannel);
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async hasPermission() {
      const { granted, status } = await Notifications.getPermissionsAsync();
      // Android sets `granted` from the runtime permission alone, even while notifications are disabled.
      return granted && status !== Notifications.PermissionStatus.DENIED;
    },
    async requestPermission() {
      await ensureChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    listPendingReminders: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map((request) => ({
        id: request.identifier,
        title: request.content.title ?? '',
        body: request.content.body ?? '',
        path: getPath(request),
      })),
    async scheduleReminder({ id, fireAt, title, body, path }) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { path } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissDeliveredReminders: () => Notifications.dismissAllNotificationsAsync(),
    addTapListener(listener) {
      function consumeResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(getPath(notification.request));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) consumeResponse(launchResponse);
      return () => subscription.remove();
    },
    openSystemSettings: () => Linking.openSettings(),
    openExactAlarmSettings:
      Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL ? openExactAlarmSettings : null,
  };
}
