import { readFileSync } from 'node:fs';

import { deleteAllData } from './data-deletion';
import {
  dumpUserData,
  importBytes,
  queryRows,
  runWithDatabaseFile,
  VERSION_1_BACKUP,
} from '../../../test/backup-helpers';
import { createTestApp } from '../../../test/create-test-app';
import { addJournalEntry } from '../../../test/test-records';
import { listStoredTranslations } from '../bible/translation-repository';

test('leaves the rows and settings of a new installation', async () => {
  const app = await createTestApp();
  const expectedData = await dumpUserData(app);
  await importBytes(app, VERSION_1_BACKUP);

  await deleteAllData(app);

  expect(await dumpUserData(app)).toEqual(expectedData);
});

test.each([
  'translation',
  'verse_text',
  `verse_search('god')`,
  `note_search('love')`,
  `journal_search('mercy')`,
])('empties %s', async (source) => {
  const app = await createTestApp({ translationId: 'web' });
  await importBytes(app, VERSION_1_BACKUP);
  expect(await queryRows(app, `SELECT rowid FROM ${source}`)).not.toEqual([]);

  await deleteAllData(app);

  expect(await queryRows(app, `SELECT rowid FROM ${source}`)).toEqual([]);
});

test('leaves no word of a deleted sentence in the database or WAL file', () =>
  runWithDatabaseFile(async (app, databasePath) => {
    const findWords = () =>
      (readFileSync(databasePath, 'latin1') + readFileSync(`${databasePath}-wal`, 'latin1')).match(
        /forgive|quarrel|zebedee/gi,
      );
    await addJournalEntry(app, { body: 'Forgive my quarrel with Zebedee.' });
    await queryRows(app, 'PRAGMA wal_checkpoint');
    await addJournalEntry(app, { body: 'Forgive my long quarrel with Zebedee.' });
    expect(findWords()).not.toBeNull();

    await deleteAllData(app);

    expect(findWords()).toBeNull();
  }));

test('deletes the pre-import snapshots', async () => {
  const app = await createTestApp();
  await importBytes(app, VERSION_1_BACKUP);

  await deleteAllData(app);

  expect(await app.files.snapshotDirectory.listFileNames()).toEqual([]);
});

test('deletes cached exports', async () => {
  const app = await createTestApp();
  await app.files.shareZip('backup.zip', VERSION_1_BACKUP);

  await deleteAllData(app);

  expect(app.files.temporaryFileCount).toBe(0);
});

test('deletes the stored preferences', async () => {
  const app = await createTestApp();
  await app.preferenceStore.updatePreferences({
    isJournalLockEnabled: true,
    drafts: { note: { body: 'Text' } },
  });

  await deleteAllData(app);

  expect(await app.keyValueStore.getItem('preferences')).toBeNull();
});

test.each([/delete from "journal_entry"/, /VACUUM/, /wal_checkpoint/])(
  'keeps the lock when %s fails',
  async (pattern) => {
    const app = await createTestApp();
    await app.preferenceStore.updatePreferences({ isJournalLockEnabled: true });
    app.failStatements(pattern);

    await expect(deleteAllData(app)).rejects.toThrow('disk is full');
    expect(app.journalLock.isLocked()).toBe(true);
  },
);

test('cancels a running translation import', async () => {
  const app = await createTestApp();
  const outcome = app.translationImporter.startImport('kjv');

  await deleteAllData(app);

  expect(await outcome).toBe('cancelled');
  expect(await app.read(listStoredTranslations)).toEqual([]);
});

test('cancels the scheduled reminders', async () => {
  const app = await createTestApp();
  await importBytes(app, VERSION_1_BACKUP);
  expect(app.notifications.getPendingReminders()).not.toEqual([]);

  await deleteAllData(app);

  expect(app.notifications.getPendingReminders()).toEqual([]);
});

test('removes the note from the widgets', async () => {
  const app = await createTestApp();
  await importBytes(app, VERSION_1_BACKUP);
  expect(JSON.stringify(app.widgets.snapshot)).toContain('Love gives first.');

  await deleteAllData(app);

  expect(JSON.stringify(app.widgets.snapshot)).not.toContain('Love gives first.');
});
