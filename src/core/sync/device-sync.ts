import { runInSyncQueue } from './sync-queue';
import type { SyncServices } from './sync-services';
import { type ReminderSyncOptions, syncReminders } from '../reminders/reminder-sync';
import { syncWidgets } from '../widgets/widget-sync';

/** Brings the widgets and the pending reminders up to date. A failure of one does not stop the other. */
export function syncDevice(services: SyncServices, options?: ReminderSyncOptions): Promise<void> {
  return runInSyncQueue(services, async () => {
    try {
      // This comes first because a check made on a widget cancels a reminder.
      await syncWidgets(services);
    } finally {
      await syncReminders(services, options);
    }
  });
}
