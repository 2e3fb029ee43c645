import { runInSyncQueue } from './sync-queue';
import type { SyncServices } from './sync-services';
import { requestPermissionForSavedReminders } from '../reminders/reminder-permission';
import { syncReminders } from '../reminders/reminder-sync';
import { resetWidgets } from '../widgets/widget-sync';

/**
 * Runs `replaceData`, which replaces or deletes all user data, while no sync runs. It then removes the old
 * data from the widgets and notifications. Only a failure of `replaceData` rejects: its commit triggers
 * another sync, which repeats a failed one and reports to the user.
 */
export async function runDataReplacement(
  services: SyncServices,
  replaceData: () => Promise<void>,
): Promise<void> {
  await runInSyncQueue(services, async () => {
    await replaceData();
    await Promise.allSettled([
      resetWidgets(services),
      syncReminders(services, { cancelsElapsed: true }),
      services.notifications.dismissDeliveredReminders(),
    ]);
  });
  await Promise.allSettled([requestPermissionForSavedReminders(services)]);
}
