import { syncDevice } from './device-sync';
import { createTestApp } from '../../../test/create-test-app';
import { listHabitChecks } from '../../../test/list-habit-checks';
import { addHabit, addJournalEntry } from '../../../test/test-records';
import { setHabitCheck } from '../habits/habit-check-repository';
import { deleteHabit } from '../habits/habit-repository';

const TODAY = '2027-01-12';

async function createSyncedApp() {
  const app = await createTestApp({ now: `${TODAY}T09:00:00-05:00` });
  const habitId = await addHabit(app, { reminderTime: '20:00' });
  await syncDevice(app);
  return { app, habitId };
}

test('writes a widget check to the date shown, however much later the app opens', async () => {
  const { app, habitId } = await createSyncedApp();
  app.clock.setNow('2027-01-14T09:00:00-05:00');
  app.widgets.pressHabit(habitId);
  app.clock.setNow('2027-03-01T09:00:00-05:00');

  await syncDevice(app);

  expect(await listHabitChecks(app)).toEqual([{ habitId, date: '2027-01-14' }]);
});

test('cancels the reminder of a habit that was checked on the widget', async () => {
  const { app, habitId } = await createSyncedApp();
  app.widgets.pressHabit(habitId);

  await syncDevice(app);

  expect(app.notifications.getPendingReminders()[0].fireAt).toBe(Date.parse('2027-01-13T20:00:00-05:00'));
});

test('applies presses in order', async () => {
  const { app, habitId } = await createSyncedApp();
  app.widgets.pressHabit(habitId, true);
  app.widgets.pressHabit(habitId, false);

  await syncDevice(app);

  expect(await listHabitChecks(app)).toEqual([]);
  expect(await app.widgets.listPendingActions()).toEqual([]);
});

test('does not apply a press again after a failed publication', async () => {
  const { app, habitId } = await createSyncedApp();
  app.widgets.pressHabit(habitId);
  app.widgets.publishSnapshot.mockRejectedValueOnce(new Error('publication failed'));
  await expect(syncDevice(app)).rejects.toThrow('publication failed');
  await app.write(setHabitCheck, { habitId, date: TODAY, isChecked: false });

  await syncDevice(app);

  expect(await listHabitChecks(app)).toEqual([]);
});

test('keeps a press whose write failed for the next sync', async () => {
  const { app, habitId } = await createSyncedApp();
  app.widgets.pressHabit(habitId);
  const restoreStatements = app.failStatements(/^insert/);
  await expect(syncDevice(app)).rejects.toThrow('disk is full');
  restoreStatements();

  await syncDevice(app);

  expect(await listHabitChecks(app)).toEqual([{ habitId, date: TODAY }]);
});

test('writes a press that arrives during a sync', async () => {
  const { app, habitId } = await createSyncedApp();
  const secondHabitId = await addHabit(app);
  app.widgets.pressHabit(habitId);
  const unsubscribe = app.database.addCommitListener(() => {
    unsubscribe();
    app.widgets.pressHabit(secondHabitId);
  });

  await syncDevice(app);

  expect(await listHabitChecks(app)).toHaveLength(2);
});

test('discards a press on a deleted habit', async () => {
  const { app, habitId } = await createSyncedApp();
  app.widgets.pressHabit(habitId);
  await app.write(deleteHabit, habitId);

  await syncDevice(app);

  expect(await app.widgets.listPendingActions()).toEqual([]);
});

test('does not publish an unchanged snapshot', async () => {
  const { app } = await createSyncedApp();
  await addJournalEntry(app);

  await syncDevice(app);

  expect(app.widgets.publishSnapshot).toHaveBeenCalledTimes(1);
});

test('schedules reminders when the widgets fail', async () => {
  const app = await createTestApp();
  await addHabit(app, { reminderTime: '20:00' });
  app.widgets.publishSnapshot.mockRejectedValue(new Error('publication failed'));

  await expect(syncDevice(app)).rejects.toThrow('publication failed');

  expect(app.notifications.getPendingReminders()).toHaveLength(60);
});

test('schedules each reminder once when two syncs overlap', async () => {
  const app = await createTestApp();
  await addHabit(app, { reminderTime: '20:00' });

  await Promise.all([syncDevice(app), syncDevice(app)]);

  expect(app.notifications.scheduleReminder).toHaveBeenCalledTimes(60);
});
