import { browserDialogs } from './browser-dialogs';
import type { NotificationService, Reminder } from '../../src/services/notification-service';

/** Keeps reminders in memory and never fires them. A dialog stands in for the system's settings. */
export function createBrowserNotifications(isInitiallyGranted: boolean): NotificationService {
  const remindersById = new Map<string, Reminder>();
  let isGranted = isInitiallyGranted;
  return {
    hasPermission: async () => isGranted,
    requestPermission: async () => {},
    listPendingReminders: async () => [...remindersById.values()],
    scheduleReminder: async (reminder) => void remindersById.set(reminder.id, reminder),
    cancelReminder: async (id) => void remindersById.delete(id),
    dismissDeliveredReminders: async () => {},
    addTapListener: () => () => {},
    async openSystemSettings() {
      const choice = await browserDialogs.showDialog({
        title: 'System settings',
        message: 'A phone opens its settings for this app here.',
        actions: [{ value: 'allow', label: 'Allow notifications' }],
        cancelLabel: 'Cancel',
      });
      isGranted = choice !== null;
      // A phone returns to the foreground at this point.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    openExactAlarmSettings: null,
  };
}
