import type { Unsubscribe } from '../lib/event-emitter';
import type { Instant } from '../lib/time-zone';

export interface PendingReminder {
  /** Includes the firing time, so a reminder that moves has a new id. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface Reminder extends PendingReminder {
  fireAt: Instant;
}

export interface NotificationService {
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt if the system still allows one, and resolves when it closes. */
  requestPermission: () => Promise<void>;
  listPendingReminders: () => Promise<PendingReminder[]>;
  /** Replaces a pending reminder that has the same id. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  dismissDeliveredReminders: () => Promise<void>;
  /** Calls `listener` with the path of each tapped reminder, including one that launched the app. */
  addTapListener: (listener: (path: string) => void) => Unsubscribe;
  openSystemSettings: () => Promise<void>;
  /** Null where exact delivery needs no permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
