import fc from 'fast-check';

import { countDoneItems, findChecklist, saveChecklist, setChecklistItemDone } from './checklist-repository';
import { changeWeekStart, resetDueChecklists } from './checklist-reset';
import { createTestApp } from '../../../test/create-test-app';
import { addChecklist } from '../../../test/test-records';
import { MONDAY, SUNDAY } from '../../lib/local-date';

async function resetChecklistsAt(app, id, now, timeZone) {
  app.clock.setNow(now, timeZone);
  await app.write(resetDueChecklists);
  return app.read(findChecklist, id);
}

test('stores the time of the reset', async () => {
  const app = await createTestApp({ now: '2027-01-11T21:00:00-05:00' });
  const id = await addChecklist(app, { recurrence: 'daily', doneTexts: ['Pray'] });

  const checklist = await resetChecklistsAt(app, id, '2027-01-12T07:15:00-05:00');

  expect(checklist.lastResetAt).toBe(Date.parse('2027-01-12T07:15:00-05:00'));
});

test('never resets a checklist without recurrence', async () => {
  const app = await createTestApp();
  const id = await addChecklist(app, { recurrence: 'none', doneTexts: ['Pack'] });

  expect(countDoneItems(await resetChecklistsAt(app, id, '2030-01-01T00:00:00Z'))).toBe(1);
});

describe.each([
  ['daily', '2027-07-02', '2027-07-01'],
  ['weekly', '2027-07-04', '2027-07-03'],
  ['monthly', '2027-07-01', '2027-06-30'],
])('a %s checklist checked in Tokyo on %s at 00:30', (recurrence, tokyoDate, previousDate) => {
  test('keeps its checks when the same date begins again in Los Angeles', async () => {
    const app = await createTestApp({
      now: `${tokyoDate}T00:30:00+09:00`,
      timeZone: 'Asia/Tokyo',
      weekStart: SUNDAY,
    });
    const id = await addChecklist(app, { recurrence, doneTexts: ['Pray'] });

    await resetChecklistsAt(app, id, `${previousDate}T19:00:00-07:00`, 'America/Los_Angeles');

    expect(countDoneItems(await resetChecklistsAt(app, id, `${tokyoDate}T08:00:00-07:00`))).toBe(1);
  });
});

test('keeps checks and moves the next reset when the week start changes', async () => {
  const app = await createTestApp({ now: '2027-01-10T09:00:00-05:00', weekStart: SUNDAY });
  const id = await addChecklist(app, { recurrence: 'weekly', doneTexts: ['Pray'] });

  app.clock.setNow('2027-01-13T09:00:00-05:00');
  await app.write(changeWeekStart, MONDAY);

  expect(await resetChecklistsAt(app, id, '2027-01-17T09:00:00-05:00')).toMatchObject({
    nextResetDate: '2027-01-18',
    items: [{ isDone: true }],
  });
});

test('keeps checks and moves the next reset when the recurrence changes', async () => {
  const app = await createTestApp({ now: '2027-01-02T09:00:00-05:00' });
  const id = await addChecklist(app, { recurrence: 'monthly', doneTexts: ['Pray'] });
  const { title, items } = await resetChecklistsAt(app, id, '2027-01-12T09:00:00-05:00');

  await app.write(saveChecklist, { id, title, items, projectId: null, recurrence: 'daily' });

  expect(await resetChecklistsAt(app, id, '2027-01-12T10:00:00-05:00')).toMatchObject({
    nextResetDate: '2027-01-13',
    items: [{ isDone: true }],
  });
});

test('resets on the next day after the clock was set to 2030 and back', async () => {
  const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
  const id = await addChecklist(app, { recurrence: 'daily', openTexts: ['Pray'] });
  await resetChecklistsAt(app, id, '2030-01-12T09:00:00-05:00');
  const { items } = await resetChecklistsAt(app, id, '2027-01-12T09:05:00-05:00');
  await app.write(setChecklistItemDone, { id: items[0].id, isDone: true });

  expect(countDoneItems(await resetChecklistsAt(app, id, '2027-01-13T07:00:00-05:00'))).toBe(0);
});

function getNaivePeriod(instant, recurrence, weekStart, timeZone) {
  const date = new Date(new Date(instant).toLocaleDateString('sv-SE', { timeZone }));
  const isPeriodStart = {
    daily: () => true,
    weekly: () => date.getUTCDay() === weekStart,
    monthly: () => date.getUTCDate() === 1,
  }[recurrence];
  while (!isPeriodStart()) date.setUTCDate(date.getUTCDate() - 1);
  return date.toISOString();
}

const TIME_ZONES = [
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Asia/Tokyo',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

test.each(['daily', 'weekly', 'monthly'])(
  'resets a %s checklist exactly when a later period begins, across time zones',
  async (recurrence) => {
    const visit = fc.record({
      elapsedHours: fc.oneof(fc.nat(30), fc.nat(500)),
      timeZone: fc.constantFrom(...TIME_ZONES),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.nat(6),
        fc.array(visit, { minLength: 10, maxLength: 25 }),
        async (weekStart, visits) => {
          const app = await createTestApp({ now: '2027-02-26T12:00:00Z', timeZone: 'UTC', weekStart });
          const id = await addChecklist(app, { recurrence, doneTexts: ['Pray'] });
          let latestPeriod = getNaivePeriod(app.clock.getNow(), recurrence, weekStart, 'UTC');

          for (const { elapsedHours, timeZone } of visits) {
            const now = app.clock.getNow() + elapsedHours * 3_600_000;
            const period = getNaivePeriod(now, recurrence, weekStart, timeZone);
            const { items } = await resetChecklistsAt(app, id, new Date(now).toISOString(), timeZone);

            expect(items[0].isDone).toBe(period <= latestPeriod);
            if (period > latestPeriod) latestPeriod = period;
            await app.write(setChecklistItemDone, { id: items[0].id, isDone: true });
          }
        },
      ),
      { seed: 2027, numRuns: 30 },
    );
  },
);
