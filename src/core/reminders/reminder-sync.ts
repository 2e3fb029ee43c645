import { planReminders } from './reminder-plan';
import { readReminderSources } from './reminder-sources';
import { createFormatter } from '../../lib/formatter';
import type { PendingReminder } from '../../services/notification-service';
import type { SyncServices } from '../sync/sync-services';
import { getCurrentTime } from '../time/current-time';

export interface ReminderSyncOptions {
  /**
   * Also schedules the unchanged reminders. Android still lists a reminder whose alarm a force stop removed,
   * and makes an existing alarm exact only when it is set again.
   */
  reschedulesAll?: boolean;
  /** Also cancels the reminders that Android has yet to deliver late. */
  cancelsElapsed?: boolean;
}

/** Applies the difference between the system's pending reminders and those that the database implies. */
export async function syncReminders(
  { database, notifications, clock, getLocaleSettings }: SyncServices,
  { reschedulesAll = false, cancelsElapsed = false }: ReminderSyncOptions = {},
): Promise<void> {
  const currentTime = getCurrentTime(clock);
  const sources = (await notifications.hasPermission())
    ? await database.runRead((connection) => readReminderSources(connection, currentTime))
    : { habits: [], deadlines: [] };
  const { reminders, elapsedIds } = planReminders(sources, currentTime, createFormatter(getLocaleSettings()));
  const pendingReminders = await notifications.listPendingReminders();

  const validIds = new Set([...(cancelsElapsed ? [] : elapsedIds), ...reminders.map(({ id }) => id)]);
  for (const { id } of pendingReminders) {
    if (!validIds.has(id)) await notifications.cancelReminder(id);
  }
  for (const reminder of reminders) {
    if (!reschedulesAll && pendingReminders.some((pending) => isSameReminder(pending, reminder))) continue;
    // iOS rejects a time that passed during this sync.
    if (reminder.fireAt > clock.getNow()) await notifications.scheduleReminder(reminder);
  }
}

function isSameReminder(first: PendingReminder, second: PendingReminder): boolean {
  return (
    first.id === second.id &&
    first.title === second.title &&
    first.body === second.body &&
    first.path === second.path
  );
}
