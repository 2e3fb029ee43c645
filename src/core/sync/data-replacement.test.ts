import { runDataReplacement } from './data-replacement';
import { syncDevice } from './device-sync';
import { importBytes } from '../../../test/backup-helpers';
import { createTestApp } from '../../../test/create-test-app';
import { createFakeNotifications } from '../../../test/fakes/fake-notifications';
import { listHabitChecks } from '../../../test/list-habit-checks';
import { addHabit } from '../../../test/test-records';
import { yieldToEventLoop } from '../../lib/event-loop';
import { createBackupFile } from '../backup/backup-file';
import { deleteHabit } from '../habits/habit-repository';

async function createSyncedApp() {
  const app = await createTestApp();
  const habitId = await addHabit(app, { title: 'Old', reminderTime: '20:00' });
  await syncDevice(app);
  return { app, habitId };
}

function replaceHabit(app, habitId, values) {
  return runDataReplacement(app, async () => {
    await app.write(deleteHabit, habitId);
    await addHabit(app, values);
  });
}

const listPendingTitles = (app) => [
  ...new Set(app.notifications.getPendingReminders().map(({ title }) => title)),
];

test('leaves only the reminders of the imported habits pending', async () => {
  const { app } = await createSyncedApp();
  const sourceApp = await createTestApp();
  await addHabit(sourceApp, { title: 'New', reminderTime: '06:00' });

  await importBytes(app, await sourceApp.read(createBackupFile, sourceApp.clock.getNow()));

  expect(listPendingTitles(app)).toEqual(['New']);
});

test('cancels a late reminder of the old data that shares its time with a new habit', async () => {
  const { app, habitId } = await createSyncedApp();
  app.clock.setNow('2027-01-12T20:10:00-05:00');

  await replaceHabit(app, habitId, { title: 'New', reminderTime: '20:00' });

  expect(listPendingTitles(app)).toEqual(['New']);
});

test('shows the new data on the widgets', async () => {
  const { app, habitId } = await createSyncedApp();

  await replaceHabit(app, habitId, { title: 'New' });

  expect(app.widgets.getDisplayedDay().habits.dueHabits).toMatchObject([{ title: 'New' }]);
});

test('dismisses delivered reminders', async () => {
  const { app, habitId } = await createSyncedApp();
  app.notifications.deliverNextReminder();

  await replaceHabit(app, habitId, {});

  expect(app.notifications.deliveredReminders).toEqual([]);
});

test('discards a pending widget press although the new data has the same habit', async () => {
  const { app, habitId } = await createSyncedApp();
  app.widgets.pressHabit(habitId);

  await replaceHabit(app, habitId, { id: habitId });

  expect(await listHabitChecks(app)).toEqual([]);
  expect(await app.widgets.listPendingActions()).toEqual([]);
});

test('succeeds and still discards a pending press when the publication fails', async () => {
  const { app, habitId } = await createSyncedApp();
  app.widgets.pressHabit(habitId);
  app.widgets.publishSnapshot.mockRejectedValueOnce(new Error('publication failed'));

  await replaceHabit(app, habitId, { id: habitId });
  await syncDevice(app);

  expect(await listHabitChecks(app)).toEqual([]);
});

test('keeps a pending press when the replacement fails', async () => {
  const { app, habitId } = await createSyncedApp();
  app.widgets.pressHabit(habitId);

  await expect(runDataReplacement(app, () => Promise.reject(new Error('import failed')))).rejects.toThrow(
    'import failed',
  );
  await syncDevice(app);

  expect(await listHabitChecks(app)).toHaveLength(1);
});

test('delays a sync until the replacement ends', async () => {
  const app = await createTestApp();
  const events = [];
  let sync;

  await runDataReplacement(app, async () => {
    sync = syncDevice(app).then(() => events.push('sync'));
    await yieldToEventLoop();
    events.push('replacement');
  });
  await sync;

  expect(events).toEqual(['replacement', 'sync']);
});

test('requests permission and schedules when the new data has reminders', async () => {
  const app = await createTestApp({ notifications: createFakeNotifications({ isGranted: false }) });

  await runDataReplacement(app, () => addHabit(app, { title: 'New', reminderTime: '06:00' }));

  expect(listPendingTitles(app)).toEqual(['New']);
});

test('does not request permission when the new data has no reminders', async () => {
  const app = await createTestApp({ notifications: createFakeNotifications({ isGranted: false }) });

  await runDataReplacement(app, () => addHabit(app, { reminderTime: null }));

  expect(app.notifications.requestPermission).not.toHaveBeenCalled();
});
