import { MS_PER_DAY } from '../../lib/local-date';
import type { Instant } from '../../lib/time-zone';
import type { AppServices } from '../startup/start-app';

const REMINDER_DELAY_MS = 30 * MS_PER_DAY;

type ReminderServices = Pick<AppServices, 'preferenceStore' | 'clock'>;

/** Called at the first change since the last export, and when the user dismisses the reminder. */
export function scheduleExportReminder({ preferenceStore, clock }: ReminderServices): Promise<void> {
  return preferenceStore.updatePreferences({ exportReminderAt: clock.getNow() + REMINDER_DELAY_MS });
}

/** Records that the user holds a file, made at `exportedAt`, with the data that is on this device. */
export function recordExport(
  { preferenceStore, clock }: ReminderServices,
  exportedAt: Instant,
): Promise<void> {
  // An imported file can be older than the last export.
  const lastExportedAt = Math.min(
    clock.getNow(),
    Math.max(exportedAt, preferenceStore.getPreferences().lastExportedAt ?? 0),
  );
  return preferenceStore.updatePreferences({ lastExportedAt, exportReminderAt: null });
}
