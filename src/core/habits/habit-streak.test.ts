import fc from 'fast-check';

import { setHabitCheck } from './habit-check-repository';
import { addHabitSkips } from './habit-skip-repository';
import { listHabitSummaries, listTodayHabits } from './habit-summaries';
import { createTestApp } from '../../../test/create-test-app';
import { addHabit } from '../../../test/test-records';
import { insertRows } from '../../db/insert-rows';
import {
  addDays,
  ALL_WEEKDAYS,
  FRIDAY,
  getWeekday,
  listDates,
  MONDAY,
  WEDNESDAY,
} from '../../lib/local-date';
import { toWeekdayMask } from '../../lib/weekday-mask';
import { getCurrentTime } from '../time/current-time';

async function getStreaks(app) {
  const [{ currentStreak, bestStreak }] = await app.read(
    listHabitSummaries,
    getCurrentTime(app.clock).today,
    7,
  );
  return { current: currentStreak, best: bestStreak };
}

test('keeps the streak while today is still unchecked', async () => {
  const app = await createTestApp({ now: '2027-01-12T23:59:00-05:00' });
  await addHabit(app, { checkDates: ['2027-01-10', '2027-01-11'] });

  expect(await getStreaks(app)).toEqual({ current: 2, best: 2 });
});

test('ends the current streak once a scheduled day has passed unchecked', async () => {
  const app = await createTestApp({ now: '2027-01-13T00:00:00-05:00' });
  await addHabit(app, { checkDates: ['2027-01-10', '2027-01-11'] });

  expect(await getStreaks(app)).toEqual({ current: 0, best: 2 });
});

test('keeps a streak of 36 when a Monday, Wednesday and Friday habit becomes daily', async () => {
  const app = await createTestApp({ now: '2027-01-04T09:00:00-05:00' });
  const weekdays = [MONDAY, WEDNESDAY, FRIDAY];
  const checkDates = listDates('2027-01-04', 82).filter((date) => weekdays.includes(getWeekday(date)));
  const id = await addHabit(app, { weekdays, checkDates });

  app.clock.setNow('2027-03-27T09:00:00-04:00');
  await addHabit(app, { id, weekdays: ALL_WEEKDAYS });

  expect(await getStreaks(app)).toEqual({ current: 36, best: 36 });
});

test('keeps backdated checks counting when the schedule changes on the day of creation', async () => {
  const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
  const id = await addHabit(app, { checkDates: ['2027-01-09', '2027-01-10', '2027-01-11'] });

  await addHabit(app, { id, weekdays: [FRIDAY] });

  expect((await getStreaks(app)).current).toBe(3);
});

test('keeps the check of today counting when the new schedule omits today', async () => {
  const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
  const id = await addHabit(app, { checkDates: ['2027-01-11', '2027-01-12'] });

  await addHabit(app, { id, weekdays: [FRIDAY] });

  expect((await getStreaks(app)).current).toBe(2);
});

test('counts three days across the end of daylight saving time in New York', async () => {
  const app = await createTestApp({ now: '2027-11-08T23:30:00-05:00', timeZone: 'America/New_York' });
  await addHabit(app, { checkDates: ['2027-11-06', '2027-11-07', '2027-11-08'] });

  expect((await getStreaks(app)).current).toBe(3);
});

test.each([
  ['2027-07-01T19:00:00-07:00', 1],
  ['2027-07-02T08:00:00-07:00', 2],
])('after a check on 2 July in Tokyo, the streak in Los Angeles at %s is %d', async (now, expected) => {
  const app = await createTestApp({ now: '2027-07-02T00:30:00+09:00', timeZone: 'Asia/Tokyo' });
  await addHabit(app, { checkDates: ['2027-07-01', '2027-07-02'] });

  app.clock.setNow(now, 'America/Los_Angeles');

  expect((await getStreaks(app)).current).toBe(expected);
});

test('counts 11 for ten checks, three skipped days and one check', async () => {
  const app = await createTestApp({ now: '2027-01-14T09:00:00-05:00' });
  const habitId = await addHabit(app, { checkDates: [...listDates('2027-01-01', 10), '2027-01-14'] });

  await app.write(addHabitSkips, { habitId, startDate: '2027-01-11', endDate: '2027-01-13' });

  expect(await getStreaks(app)).toEqual({ current: 11, best: 11 });
});

test('counts a streak on the Dashboard that is longer than its first query window', async () => {
  const app = await createTestApp();
  await addHabit(app, { checkDates: listDates('2026-01-13', 365) });

  expect(await app.read(listTodayHabits, '2027-01-12')).toMatchObject([{ currentStreak: 365 }]);
});

test('accepts a check seven days back, before the habit was created', async () => {
  const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });

  await app.write(setHabitCheck, { habitId: await addHabit(app), date: '2027-01-05', isChecked: true });

  expect((await getStreaks(app)).best).toBe(1);
});

test.each(['2027-01-04', '2027-01-13'])('rejects a check of %s on 12 January', async (date) => {
  const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });

  await expect(
    app.write(setHabitCheck, { habitId: await addHabit(app), date, isChecked: true }),
  ).rejects.toThrow(RangeError);
});

function calculateNaiveStreaks({ schedules, checkDates, skipDates }, today) {
  const runs = [0];
  for (
    const cursor = new Date('2026-01-01');
    cursor <= new Date(today);
    cursor.setUTCDate(cursor.getUTCDate() + 1)
  ) {
    const date = cursor.toISOString().slice(0, 10);
    const schedule = schedules.filter(({ effectiveFrom }) => effectiveFrom <= date).at(-1) ?? schedules[0];
    if (!schedule.weekdays.includes(cursor.getUTCDay())) continue;
    if (checkDates.includes(date)) runs[runs.length - 1]++;
    else if (date !== today && !skipDates.includes(date)) runs.push(0);
  }
  return { current: runs.at(-1), best: Math.max(...runs) };
}

test.each(['America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
  'agrees with a day-by-day calculation in %s',
  async (timeZone) => {
    const createDayOffsetsArbitrary = (maxLength) =>
      fc.uniqueArray(fc.integer({ min: -150, max: 1 }), { minLength: 1, maxLength });
    const scenarios = fc.record({
      now: fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true }),
      scheduleOffsets: createDayOffsetsArbitrary(3),
      weekdaySets: fc.array(fc.subarray(ALL_WEEKDAYS, { minLength: 1 }), { minLength: 3, maxLength: 3 }),
      missedOffsets: createDayOffsetsArbitrary(6),
      skipOffsets: createDayOffsetsArbitrary(10),
    });

    await fc.assert(
      fc.asyncProperty(
        scenarios,
        async ({ now, scheduleOffsets, weekdaySets, missedOffsets, skipOffsets }) => {
          const today = now.toLocaleDateString('sv-SE', { timeZone });
          const toDates = (offsets) => offsets.map((offset) => addDays(today, offset)).sort();
          const schedules = toDates(scheduleOffsets).map((effectiveFrom, index) => ({
            effectiveFrom,
            weekdays: weekdaySets[index],
          }));
          const skipDates = toDates(skipOffsets);
          const uncheckedDates = toDates([...missedOffsets, ...skipOffsets]);
          const checkDates = listDates(addDays(today, -150), 152).filter(
            (date) => !uncheckedDates.includes(date),
          );
          const app = await createTestApp({ now: now.toISOString(), timeZone });
          const habitId = await addHabit(app);
          await app.write(async (connection) => {
            await connection.deleteFrom('habitSchedule').execute();
            await insertRows(
              connection,
              'habitSchedule',
              schedules.map(({ effectiveFrom, weekdays }) => ({
                habitId,
                effectiveFrom,
                weekdayMask: toWeekdayMask(weekdays),
              })),
            );
            await insertRows(
              connection,
              'habitCheck',
              checkDates.map((date) => ({ habitId, date })),
            );
            await insertRows(
              connection,
              'habitSkip',
              skipDates.map((date) => ({ habitId, date })),
            );
          });

          const expected = calculateNaiveStreaks({ schedules, checkDates, skipDates }, today);
          expect(await getStreaks(app)).toEqual(expected);
          for (const { currentStreak } of await app.read(listTodayHabits, today))
            expect(currentStreak).toBe(expected.current);
        },
      ),
      { seed: 2027, numRuns: 40 },
    );
  },
);
