import { findReadingPlan } from './reading-plan-repository';
import { isChapterRead, setChapterRead } from './reading-progress';
import { createTestApp } from '../../../test/create-test-app';
import { addReadingPlan } from '../../../test/test-records';

const DAYS = [[1_001, 1_002], [1_003]];

async function getNextDay(app, planId) {
  return (await app.read(findReadingPlan, planId)).nextDay.day;
}

test.each([
  [[1_001], 1],
  [[1_001, 1_002], 2],
])('after marking chapters %j the next day is %d', async (chapterIds, expected) => {
  const app = await createTestApp();
  const planId = await addReadingPlan(app, { days: DAYS });

  for (const chapterId of chapterIds) await app.write(setChapterRead, { chapterId, isRead: true });

  expect(await getNextDay(app, planId)).toBe(expected);
});

test('reopens the day when its last chapter is unmarked', async () => {
  const app = await createTestApp();
  const planId = await addReadingPlan(app, { days: DAYS });
  for (const chapterId of DAYS[0]) await app.write(setChapterRead, { chapterId, isRead: true });

  await app.write(setChapterRead, { chapterId: 1_002, isRead: false });

  expect(await getNextDay(app, planId)).toBe(1);
});

test('offers a chapter read last year again when a new plan reaches it', async () => {
  const app = await createTestApp({ now: '2026-01-12T09:00:00-05:00' });
  await app.write(setChapterRead, { chapterId: 1_001, isRead: true });

  app.clock.setNow('2027-01-12T09:00:00-05:00');
  await addReadingPlan(app, { days: DAYS });

  expect(await app.read(isChapterRead, 1_001, 'America/New_York')).toBe(false);
});
