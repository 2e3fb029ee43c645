import { createEventEmitter } from '../../src/lib/event-emitter';

export function createFakeNotifications({ isGranted = true, grantsRequest = true, launchPath = null } = {}) {
  const remindersById = new Map();
  const tapEmitter = createEventEmitter();
  const notifications = {
    isGranted,
    deliveredReminders: [],
    hasPermission: async () => notifications.isGranted,
    requestPermission: jest.fn(async () => {
      notifications.isGranted = grantsRequest;
    }),
    listPendingReminders: async () => notifications.getPendingReminders(),
    scheduleReminder: jest.fn(async (reminder) => void remindersById.set(reminder.id, reminder)),
    cancelReminder: jest.fn(async (id) => void remindersById.delete(id)),
    async dismissDeliveredReminders() {
      notifications.deliveredReminders = [];
    },
    addTapListener(listener) {
      if (launchPath) listener(launchPath);
      launchPath = null;
      return tapEmitter.addListener(listener);
    },
    openSystemSettings: jest.fn(async () => {}),
    openExactAlarmSettings: null,

    /** In firing order. */
    getPendingReminders: () =>
      [...remindersById.values()].sort((first, second) => first.fireAt - second.fireAt),
    deliverNextReminder() {
      const [reminder] = notifications.getPendingReminders();
      remindersById.delete(reminder.id);
      notifications.deliveredReminders.push(reminder);
      return reminder;
    },
    tapReminder: ({ path }) => tapEmitter.emit(path),
  };
  return notifications;
}
