import { setHabitCheck } from './habit-check-repository';
import { createTestApp } from '../../../test/create-test-app';
import { addHabit, addJournalEntry, addPrayerRequest, addReadingPlan } from '../../../test/test-records';
import { FRIDAY } from '../../lib/local-date';
import { setRequestsPrayed } from '../prayers/prayer-repository';
import { setChapterRead } from '../reading/reading-progress';

const TODAY = '2027-01-12';
const listChecks = (connection) => connection.selectFrom('habitCheck').selectAll().execute();

test('checks only the journal habit when today’s entry is written', async () => {
  const app = await createTestApp();
  const habitId = await addHabit(app, { autoCheckTrigger: 'journal' });
  await addHabit(app, { autoCheckTrigger: 'reading' });

  await addJournalEntry(app, { date: TODAY });

  expect(await app.read(listChecks)).toEqual([{ habitId, date: TODAY }]);
});

test('checks nothing when an earlier entry is edited', async () => {
  const app = await createTestApp();
  await addHabit(app, { autoCheckTrigger: 'journal' });

  await addJournalEntry(app, { date: '2027-01-11' });

  expect(await app.read(listChecks)).toEqual([]);
});

test('checks nothing on a day on which the habit is not scheduled', async () => {
  const app = await createTestApp();
  await addHabit(app, { autoCheckTrigger: 'journal', weekdays: [FRIDAY] });

  await addJournalEntry(app, { date: TODAY });

  expect(await app.read(listChecks)).toEqual([]);
});

test('does not restore a check that the user removed', async () => {
  const app = await createTestApp();
  const habitId = await addHabit(app, { autoCheckTrigger: 'journal' });
  await addJournalEntry(app, { date: TODAY, body: 'First' });
  await app.write(setHabitCheck, { habitId, date: TODAY, isChecked: false });

  await addJournalEntry(app, { date: TODAY, body: 'First and second' });

  expect(await app.read(listChecks)).toEqual([]);
});

test.each([
  [1, 0],
  [2, 1],
])('after %d of two due requests, the prayer habit has %d check', async (prayedCount, expected) => {
  const app = await createTestApp();
  await addHabit(app, { autoCheckTrigger: 'prayer' });
  const requestIds = [
    await addPrayerRequest(app),
    await addPrayerRequest(app),
    await addPrayerRequest(app, { weekdays: [FRIDAY] }),
  ];

  await app.write(setRequestsPrayed, { requestIds: requestIds.slice(0, prayedCount), isPrayed: true });

  expect(await app.read(listChecks)).toHaveLength(expected);
});

test.each([
  [[1_001], 0],
  [[1_001, 1_002], 1],
  [[43_003], 1],
])('with Genesis 1–2 as today’s reading, reading %j gives %d check', async (chapterIds, expected) => {
  const app = await createTestApp();
  await addHabit(app, { autoCheckTrigger: 'reading' });
  await addReadingPlan(app, { days: [[1_001, 1_002]] });

  for (const chapterId of chapterIds) await app.write(setChapterRead, { chapterId, isRead: true });

  expect(await app.read(listChecks)).toHaveLength(expected);
});
