import { readFileSync } from 'node:fs';

import { readBackupFile } from './backup-file';
import {
  corruptText,
  createZip,
  modifyBackup,
  readBackupBytes,
  unzipBackup,
  VERSION_1_BACKUP,
} from '../../../test/backup-helpers';

const MEGABYTE = 1024 * 1024;

describe('the zip file', () => {
  test.each([
    ['an empty file', 'empty', () => new Uint8Array()],
    ['a photo', 'notZip', () => readFileSync('assets/images/icon.png')],
    ['a truncated zip', 'truncated', () => VERSION_1_BACKUP.slice(0, 2000)],
    ['a flipped byte that leaves valid JSON', 'corrupt', () => corruptText(VERSION_1_BACKUP, 'Mercy')],
    ['a zip of other files', 'notBackup', () => createZip({ 'Journal.json': '{}' })],
    [
      'another app’s zip with the same entry names',
      'notBackup',
      () => createZip({ 'manifest.json': '{"schemaVersion":7}', 'data.json': '{}' }),
    ],
  ])('refuses %s with code %s', async (_, code, createBytes) => {
    await expect(readBackupBytes(await createBytes())).rejects.toMatchObject({ code });
  });

  test('refuses a newer schema whatever its content', async () => {
    const bytes = await createZip({
      'manifest.json': '{"app":"christian-life-planner","schemaVersion":2}',
      'data.json': 'another format',
    });

    await expect(readBackupBytes(bytes)).rejects.toMatchObject({ code: 'newerSchema' });
  });
});

describe('the size limit', () => {
  let zipBomb;
  beforeAll(async () => {
    const { manifest } = await unzipBackup(VERSION_1_BACKUP);
    zipBomb = await createZip({ 'manifest.json': manifest, 'data.json': new Uint8Array(129 * MEGABYTE) });
  });

  test('refuses a file over 128 MB without reading it', async () => {
    const file = { byteCount: 128 * MEGABYTE + 1, readBytes: jest.fn() };

    await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('refuses an entry that inflates to over 128 MB', async () => {
    await expect(readBackupBytes(zipBomb)).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test('stops inflating at the declared size when the header understates it', async () => {
    const uncompressedSizeOffset = 24;
    const bytes = Buffer.from(zipBomb);
    bytes.writeUInt32LE(100, bytes.lastIndexOf('PK\x01\x02') + uncompressedSizeOffset);

    await expect(readBackupBytes(bytes)).rejects.toMatchObject({
      code: 'corrupt',
      cause: { message: expect.stringContaining('exceeds the declared') },
    });
  });
});

describe('a backup that was zipped again on a computer', () => {
  const toWindowsText = (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`;

  test.each([
    [
      'an enclosing directory and __MACOSX',
      ({ manifest, data }) => ({
        '__MACOSX/My backup/._manifest.json': 'resource fork',
        '__MACOSX/My backup/._data.json': 'resource fork',
        'My backup/.DS_Store': '',
        'My backup/data.json': data,
        'My backup/manifest.json': manifest,
      }),
    ],
    [
      'backslashes in its paths',
      ({ manifest, data }) => ({ 'backup\\manifest.json': manifest, 'backup\\data.json': data }),
    ],
    [
      'a BOM and CRLF',
      ({ manifest, data }) => ({
        'manifest.json': toWindowsText(manifest),
        'data.json': toWindowsText(data),
      }),
    ],
  ])('equals the original with %s', async (_, createEntries) => {
    const bytes = await createZip(createEntries(await unzipBackup(VERSION_1_BACKUP)));

    expect(await readBackupBytes(bytes)).toEqual(await readBackupBytes(VERSION_1_BACKUP));
  });

  test('equals the original in the ZIP64 form of `zip -fz`', async () => {
    const bytes = readFileSync('test/fixtures/backup-v1-zip64.zip');

    expect(await readBackupBytes(bytes)).toEqual(await readBackupBytes(VERSION_1_BACKUP));
  });

  test('is refused when its JSON is not UTF-8', async () => {
    const { manifest } = await unzipBackup(VERSION_1_BACKUP);
    const bytes = await createZip({
      'manifest.json': manifest,
      'data.json': Buffer.from('{"title":"Zoë"}', 'latin1'),
    });

    await expect(readBackupBytes(bytes)).rejects.toMatchObject({
      code: 'invalidJson',
      location: 'data.json',
    });
  });

  test('is refused together with a second backup', async () => {
    const { manifest, data } = await unzipBackup(VERSION_1_BACKUP);
    const bytes = await createZip({
      'old/manifest.json': manifest,
      'old/data.json': data,
      'new/manifest.json': manifest,
      'new/data.json': data,
    });

    await expect(readBackupBytes(bytes)).rejects.toMatchObject({ code: 'multipleBackups' });
  });
});

describe('the records', () => {
  test.each(['2027-01-15T17:00:00-05:00', '2027-01-15 22:00:00Z'])('reads the instant %s', async (dueAt) => {
    const { rowsByTable } = await readBackupBytes(
      await modifyBackup((data) => (data.Deadline[0].dueAt = dueAt)),
    );

    expect(rowsByTable.deadline[0].dueAt).toBe(Date.UTC(2027, 0, 15, 22));
  });

  test.each([
    ['a duplicate id', 'JournalEntry[1]', (data) => (data.JournalEntry[1].id = data.JournalEntry[0].id)],
    [
      'two entries of one date',
      'JournalEntry[1]',
      (data) => (data.JournalEntry[1].date = data.JournalEntry[0].date),
    ],
    ['a duplicate check', 'HabitCheck[1]', (data) => (data.HabitCheck[1] = data.HabitCheck[0])],
    ['a wrong count', 'manifest.counts.Pin', (_, manifest) => (manifest.counts.Pin = 2)],
    ['a missing record', 'manifest.counts.JournalEntry', (data) => data.JournalEntry.pop()],
    ['a missing entity', 'data.Goal', (data) => delete data.Goal],
    ['an unknown entity', 'data', (data) => (data.Sermon = [])],
    ['an unknown field', 'Pin[0]', (data) => (data.Pin[0].label = 'Comfort')],
    [
      'an unknown widget note',
      'Settings[0].widgetNoteId',
      (data) => (data.Settings.widgetNoteId = 'unknown'),
    ],
    [
      'a habit without a schedule',
      'Habit[0].weekdays',
      (data, manifest) => {
        data.HabitSchedule = [];
        manifest.counts.HabitSchedule = 0;
      },
    ],
  ])('refuses %s at %s', async (_, location, modify) => {
    await expect(readBackupBytes(await modifyBackup(modify))).rejects.toMatchObject({
      code: 'invalidData',
      location,
    });
  });

  test.each([
    ['HabitCheck', 'habitId', 'unknown'],
    ['JournalEntry', 'date', '2027-02-30'],
    ['JournalEntry', 'date', '2027-02-29'],
    ['JournalEntry', 'body', 'Before\0after'],
    ['JournalEntry', 'body', '\uD83D'],
    ['Deadline', 'dueAt', '2027-02-30T12:00:00.000Z'],
    ['Deadline', 'dueAt', '2027-01-15T17:00:00'],
    ['Deadline', 'doneAt', '2027-01-15T17:00:00Z'],
    ['Pin', 'ref', { book: 43, chapter: 3, verse: 37 }],
    ['VerseNote', 'body', ''],
    ['Project', 'colour', 'green'],
    ['Goal', 'target', 0],
    ['Goal', 'current', 0.0001],
    ['GoalProgress', 'delta', 0],
    ['Habit', 'reminderTime', '24:00'],
    ['Habit', 'weekdays', [0]],
    ['HabitSchedule', 'weekdays', []],
    ['Checklist', 'nextResetDate', null],
  ])('refuses %s.%s = %j', async (entity, field, value) => {
    const bytes = await modifyBackup((data) => (data[entity][0][field] = value));

    await expect(readBackupBytes(bytes)).rejects.toMatchObject({
      code: 'invalidData',
      location: `${entity}[0].${field}`,
    });
  });
});
