import { readReminderSources } from './reminder-sources';
import { syncDevice } from '../sync/device-sync';
import type { SyncServices } from '../sync/sync-services';
import { getCurrentTime } from '../time/current-time';

// Android reports `denied` both before and after its first prompt, so the app records the request itself.
const REQUEST_STORAGE_KEY = 'hasRequestedNotificationPermission';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export async function getReminderPermission({
  notifications,
  keyValueStore,
}: SyncServices): Promise<ReminderPermission> {
  if (await notifications.hasPermission()) return 'granted';
  return (await keyValueStore.getItem(REQUEST_STORAGE_KEY)) === null ? 'undetermined' : 'denied';
}

/** Shows the system's prompt unless the user has answered it, then schedules the saved reminders. */
export async function requestReminderPermission(services: SyncServices): Promise<void> {
  if ((await getReminderPermission(services)) !== 'undetermined') return;
  await services.notifications.requestPermission();
  await services.keyValueStore.setItem(REQUEST_STORAGE_KEY, 'true');
  await syncDevice(services);
}

export async function requestPermissionForSavedReminders(services: SyncServices): Promise<void> {
  const { habits, deadlines } = await services.database.runRead((connection) =>
    readReminderSources(connection, getCurrentTime(services.clock)),
  );
  if (habits.length + deadlines.length > 0) await requestReminderPermission(services);
}
