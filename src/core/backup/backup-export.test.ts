import { exportBackup } from './backup-export';
import { importBytes, unzipBackup, VERSION_1_BACKUP } from '../../../test/backup-helpers';
import { createTestApp } from '../../../test/create-test-app';
import { addHabit, addJournalEntry } from '../../../test/test-records';

async function exportJson(app, onProgress) {
  const { manifest, data } = await unzipBackup((await exportBackup(app, onProgress)).bytes);
  return { manifest: JSON.parse(manifest), data: JSON.parse(data) };
}

test('names the file after the local date', async () => {
  const app = await createTestApp({ now: '2027-01-13T02:00:00Z', timeZone: 'America/New_York' });

  expect((await exportBackup(app)).fileName).toBe('christian-life-planner-2027-01-12.zip');
});

test('writes the time, the schema version and the counts to the manifest', async () => {
  const app = await createTestApp({ now: '2027-01-12T14:00:00Z' });
  await addHabit(app, { checkDates: ['2027-01-11', '2027-01-12'] });

  expect((await exportJson(app)).manifest).toMatchObject({
    exportedAt: '2027-01-12T14:00:00.000Z',
    schemaVersion: 1,
    counts: { Habit: 1, HabitCheck: 2, JournalEntry: 0 },
  });
});

test('stores the entries without compression', async () => {
  const app = await createTestApp();
  await addJournalEntry(app, { body: 'Keep me near You.' });

  expect(Buffer.from((await exportBackup(app)).bytes).toString()).toContain('Keep me near You.');
});

test('writes the entities and fields of the version-1 fixture', async () => {
  const app = await createTestApp();
  await importBytes(app, VERSION_1_BACKUP);

  expect((await exportJson(app)).data).toEqual(JSON.parse((await unzipBackup(VERSION_1_BACKUP)).data));
});

test('excludes a write that starts during the export', async () => {
  const app = await createTestApp();
  let concurrentWrite;

  const { data } = await exportJson(app, () => (concurrentWrite ??= addHabit(app)));

  await expect(concurrentWrite).resolves.toEqual(expect.any(String));
  expect(data).toMatchObject({ Habit: [], HabitSchedule: [] });
});

test('reports progress up to completion', async () => {
  const app = await createTestApp();
  const fractions = [];

  await exportBackup(app, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
