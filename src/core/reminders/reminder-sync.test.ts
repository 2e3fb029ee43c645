import { syncReminders } from './reminder-sync';
import { createTestApp } from '../../../test/create-test-app';
import { addDeadline, addHabit, addProject } from '../../../test/test-records';
import { addDays, FRIDAY, MONDAY, MS_PER_DAY, WEDNESDAY } from '../../lib/local-date';
import { toLocalDateTime } from '../../lib/time-zone';
import { setDeadlineDone } from '../deadlines/deadline-repository';
import { setHabitCheck } from '../habits/habit-check-repository';
import { setHabitArchived } from '../habits/habit-repository';
import { addHabitSkips } from '../habits/habit-skip-repository';
import { deleteProject } from '../projects/project-repository';
import { updateSettings } from '../settings/settings-repository';

async function syncAndListReminders(app) {
  await syncReminders(app);
  return app.notifications.getPendingReminders();
}

async function syncAndListLocalTimes(app) {
  return (await syncAndListReminders(app)).map(({ fireAt }) => {
    const { date, time } = toLocalDateTime(fireAt, app.clock.getTimeZone());
    return `${date} ${time}`;
  });
}

const formatTime = (hour, minute) => `${hour}:${String(minute).padStart(2, '0')}`;
const hasRenewalNotice = ({ body }) => body.includes('Open the app');

describe('habit reminders', () => {
  async function createAppWithMondayCheck() {
    const app = await createTestApp({ now: '2027-01-11T07:00:00-05:00' });
    const habitId = await addHabit(app, { weekdays: [MONDAY, WEDNESDAY, FRIDAY], reminderTime: '20:00' });
    await syncReminders(app);
    await app.write(setHabitCheck, { habitId, date: '2027-01-11', isChecked: true });
    return { app, habitId };
  }

  test('schedules no reminder until Wednesday when a Mon/Wed/Fri habit is checked on Monday morning', async () => {
    const { app } = await createAppWithMondayCheck();

    expect((await syncAndListLocalTimes(app)).slice(0, 2)).toEqual(['2027-01-13 20:00', '2027-01-15 20:00']);
  });

  test('restores the reminder of Monday when its check is removed', async () => {
    const { app, habitId } = await createAppWithMondayCheck();
    await syncReminders(app);

    await app.write(setHabitCheck, { habitId, date: '2027-01-11', isChecked: false });

    expect((await syncAndListLocalTimes(app))[0]).toBe('2027-01-11 20:00');
  });

  test('schedules no reminder on rest days', async () => {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
    const habitId = await addHabit(app, { reminderTime: '20:00' });
    await app.write(addHabitSkips, { habitId, startDate: '2027-01-12', endDate: '2027-06-30' });

    expect((await syncAndListLocalTimes(app))[0]).toBe('2027-07-01 20:00');
  });

  test('names habits that share a time in one reminder', async () => {
    const app = await createTestApp();
    await addHabit(app, { title: 'Pray', reminderTime: '20:00' });
    await addHabit(app, { title: 'Read', reminderTime: '20:00' });

    expect((await syncAndListReminders(app))[0]).toMatchObject({
      title: 'Time for 2 habits',
      body: 'Pray · Read',
      path: '/plan?segment=habits',
    });
  });

  test('fires at 07:00 in London after a flight from New York', async () => {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00', timeZone: 'America/New_York' });
    await addHabit(app, { reminderTime: '07:00' });
    await syncReminders(app);

    app.clock.setNow('2027-01-13T06:00:00Z', 'Europe/London');

    expect((await syncAndListReminders(app)).slice(0, 2).map(({ fireAt }) => fireAt)).toEqual([
      Date.parse('2027-01-13T07:00:00Z'),
      Date.parse('2027-01-14T07:00:00Z'),
    ]);
  });

  test('moves a time that daylight saving skips forward for that day only', async () => {
    const app = await createTestApp({ now: '2027-03-13T01:00:00-05:00' });
    await addHabit(app, { reminderTime: '02:30' });

    expect((await syncAndListLocalTimes(app)).slice(0, 3)).toEqual([
      '2027-03-13 02:30',
      '2027-03-14 03:30',
      '2027-03-15 02:30',
    ]);
  });
});

describe('deadline reminders', () => {
  test.each([
    [60, '2027-01-22T16:00:00-05:00', /^Due today at 5:00\sPM$/],
    [1440, '2027-01-21T17:00:00-05:00', /^Due tomorrow at 5:00\sPM$/],
    [10_080, '2027-01-15T17:00:00-05:00', /^Due Friday, January 22 at 5:00\sPM$/],
  ])('fires %i minutes before the due time', async (reminderMinutes, expectedInstant, expectedBody) => {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
    await addDeadline(app, {
      title: 'Send the rota',
      due: { date: '2027-01-22', time: '17:00' },
      reminderMinutes,
    });

    expect(await syncAndListReminders(app)).toMatchObject([
      {
        fireAt: Date.parse(expectedInstant),
        title: 'Send the rota',
        body: expect.stringMatching(expectedBody),
      },
    ]);
  });

  test('schedules nothing for a reminder time in the past', async () => {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
    await addDeadline(app, { due: { date: '2027-01-12', time: '09:30' }, reminderMinutes: 60 });

    expect(await syncAndListReminders(app)).toEqual([]);
  });
});

describe('cancellation', () => {
  test.each([
    [
      'the habit is archived',
      ['Deadline'],
      (app, ids) => app.write(setHabitArchived, { id: ids.habitId, isArchived: true }),
    ],
    [
      'the deadline is done',
      ['Habit'],
      (app, ids) => app.write(setDeadlineDone, { id: ids.deadlineId, isDone: true }),
    ],
    [
      'the project is deleted with its items',
      [],
      (app, ids) => app.write(deleteProject, { id: ids.projectId, deletesItems: true }),
    ],
    ['notifications are turned off', [], (app) => app.write(updateSettings, { notificationsOn: false })],
  ])('when %s, leaves reminders for %j', async (_description, expectedTitles, applyChange) => {
    const app = await createTestApp();
    const projectId = await addProject(app);
    const habitId = await addHabit(app, { title: 'Habit', reminderTime: '20:00', projectId });
    const deadlineId = await addDeadline(app, { title: 'Deadline', reminderMinutes: 0, projectId });
    const listTitles = async () => [...new Set((await syncAndListReminders(app)).map(({ title }) => title))];
    expect(await listTitles()).toEqual(['Habit', 'Deadline']);

    await applyChange(app, { projectId, habitId, deadlineId });

    expect(await listTitles()).toEqual(expectedTitles);
  });
});

describe('the limit of 60 pending reminders', () => {
  async function createAppWithManyReminders(getDueDate) {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
    for (let index = 0; index < 20; index++)
      await addHabit(app, { title: `Habit ${index}`, reminderTime: formatTime(10, index) });
    for (let index = 0; index < 50; index++) {
      await addDeadline(app, {
        title: `Deadline ${index}`,
        due: { date: getDueDate(index), time: formatTime(18, index) },
        reminderMinutes: 0,
      });
    }
    return app;
  }

  function countItemsOfFirstDay(app, reminders) {
    const firstDayReminders = reminders.filter(({ fireAt }) => fireAt <= app.clock.getNow() + MS_PER_DAY);
    return new Set(
      firstDayReminders.flatMap(({ title, body }) => `${title} ${body}`.match(/(Habit|Deadline) \d+/g)),
    ).size;
  }

  test('omits nothing of the next 24 hours with 20 habits and a deadline on each of 50 days', async () => {
    const app = await createAppWithManyReminders((index) => addDays('2027-01-12', index));

    const reminders = await syncAndListReminders(app);

    expect(reminders).toHaveLength(60);
    expect(countItemsOfFirstDay(app, reminders)).toBe(21);
  });

  test('names all 70 items when all are in the next 24 hours', async () => {
    const app = await createAppWithManyReminders(() => '2027-01-12');

    const reminders = await syncAndListReminders(app);

    expect(reminders).toHaveLength(60);
    expect(countItemsOfFirstDay(app, reminders)).toBe(70);
  });

  async function createAppWithDistantDeadline() {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
    await addHabit(app, { title: 'Habit', reminderTime: '20:00' });
    await addDeadline(app, {
      title: 'Deadline',
      due: { date: addDays('2027-01-12', 90), time: '17:00' },
      reminderMinutes: 0,
    });
    return app;
  }

  test('keeps a deadline reminder in 90 days beside a daily habit', async () => {
    const reminders = await syncAndListReminders(await createAppWithDistantDeadline());

    expect(reminders.at(-1).title).toBe('Deadline');
  });

  test('asks to open the app only in the reminder before the first omitted one', async () => {
    const reminders = await syncAndListReminders(await createAppWithDistantDeadline());

    expect(reminders.filter(hasRenewalNotice)).toEqual([
      reminders.findLast(({ title }) => title === 'Habit'),
    ]);
  });

  test('does not ask to open the app when nothing is omitted', async () => {
    const app = await createTestApp();
    await addDeadline(app, { reminderMinutes: 0 });

    expect((await syncAndListReminders(app)).map(hasRenewalNotice)).toEqual([false]);
  });
});

describe('the applied difference', () => {
  const DEADLINE = { due: { date: '2027-01-15', time: '17:00' }, reminderMinutes: 0 };

  async function createSyncedApp() {
    const app = await createTestApp();
    const id = await addDeadline(app, DEADLINE);
    await syncReminders(app);
    app.notifications.scheduleReminder.mockClear();
    return { app, id };
  }

  test('is empty when nothing changed', async () => {
    const { app } = await createSyncedApp();

    await syncReminders(app);

    expect(app.notifications.scheduleReminder).not.toHaveBeenCalled();
    expect(app.notifications.cancelReminder).not.toHaveBeenCalled();
  });

  test('replaces a reminder whose title changed', async () => {
    const { app, id } = await createSyncedApp();

    await addDeadline(app, { ...DEADLINE, id, title: 'Renamed' });

    expect(await syncAndListReminders(app)).toMatchObject([{ title: 'Renamed' }]);
  });

  test('includes unchanged reminders with reschedulesAll', async () => {
    const { app } = await createSyncedApp();

    await syncReminders(app, { reschedulesAll: true });

    expect(app.notifications.scheduleReminder).toHaveBeenCalledTimes(1);
  });

  test('keeps a reminder that the system is late to deliver', async () => {
    const { app } = await createSyncedApp();

    app.clock.setNow('2027-01-15T17:20:00-05:00');

    expect(await syncAndListLocalTimes(app)).toEqual(['2027-01-15 17:00']);
  });
});
