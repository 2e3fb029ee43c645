import { copyFileSync } from 'node:fs';

import { exportBackup } from './backup-export';
import { readBackupFile } from './backup-file';
import { importBackup, pickBackup, refreshImportedData } from './backup-import';
import { deleteExpiredSnapshots, listSnapshots } from './pre-import-snapshots';
import {
  dumpUserData,
  importBytes,
  modifyBackup,
  queryRows,
  readBackupBytes,
  runWithDatabaseFile,
  VERSION_1_BACKUP,
} from '../../../test/backup-helpers';
import { createTestApp } from '../../../test/create-test-app';
import { createNodeSqlDriver } from '../../../test/node-sql-driver';
import { addChecklist, addDeadline, addHabit, addJournalEntry } from '../../../test/test-records';
import { MS_PER_DAY } from '../../lib/local-date';
import { getActiveTranslation } from '../bible/translation-repository';
import { getSettings } from '../settings/settings-repository';

const DRAFTS = { 'journal:2027-01-09': { body: 'Unsaved text' } };

async function addExistingData(app) {
  await addJournalEntry(app, { body: 'Earlier words on John 3:16' });
  await addHabit(app, { checkDates: ['2027-01-12'] });
  return dumpUserData(app);
}

describe('a successful import', () => {
  test('replaces the existing records with those of the version-1 fixture', async () => {
    const app = await createTestApp();
    await addExistingData(app);

    await importBytes(app, VERSION_1_BACKUP);

    expect(await dumpUserData(app)).toMatchObject({
      journal_entry: [
        { title: 'For Zoë', body: 'Mercy is new each morning. 🙏\n\n“Be still” – Psalm 46:10' },
        { title: null },
      ],
      verse_note: [{ verse_id: 43_003_016, updated_at: Date.parse('2027-01-10T13:30:00Z') }],
      goal: [{ target_thousandths: 12_000, current_thousandths: 2500 }],
      habit_schedule: [{ weekday_mask: 0b1111111 }, { weekday_mask: 0b0101010 }],
      settings: [{ translation_id: 'kjv', week_start: 1 }],
    });
  });

  test('keeps a deadline at the latest time that the form accepts', async () => {
    const app = await createTestApp({ timeZone: 'America/New_York' });
    await addDeadline(app, { due: { date: '9999-12-31', time: '23:59' } });
    const expectedData = await dumpUserData(app);

    await importBytes(app, (await exportBackup(app)).bytes);

    expect(await dumpUserData(app)).toEqual(expectedData);
  });

  test('indexes only the imported entries for search', async () => {
    const app = await createTestApp();
    await addJournalEntry(app, { date: '2027-01-12', body: 'Mercy' });

    await importBytes(app, VERSION_1_BACKUP);

    expect(await queryRows(app, `SELECT rowid FROM journal_search('mercy')`)).toEqual([{ rowid: 20270109 }]);
  });

  test('discards the drafts of the editors', async () => {
    const app = await createTestApp();
    await app.preferenceStore.updatePreferences({ drafts: DRAFTS });

    await importBytes(app, VERSION_1_BACKUP);

    expect(app.preferenceStore.getPreferences().drafts).toEqual({});
  });

  test('cancels a running translation import, which would overwrite the imported choice', async () => {
    const app = await createTestApp();
    const backup = await readBackupBytes(VERSION_1_BACKUP);
    const outcome = app.translationImporter.startImport('ylt');

    await importBackup(app, backup);

    expect(await outcome).toBe('cancelled');
    expect(await app.read(getSettings)).toMatchObject({ translationId: 'kjv' });
  });

  test.each([
    ['the chosen translation', 'kjv', 'kjv'],
    ['the default translation for one that this build lacks', 'asv', 'web'],
  ])('builds %s', async (_, translationId, expectedId) => {
    const app = await createTestApp({ translationId: 'ylt' });
    await importBytes(app, await modifyBackup((data) => (data.Settings.translationId = translationId)));

    await refreshImportedData(app);

    expect(await app.read(getActiveTranslation)).toMatchObject({ id: expectedId });
  });

  test('resets a checklist that fell due since the export', async () => {
    const app = await createTestApp();
    await addChecklist(app, { recurrence: 'daily', doneTexts: ['Pray'] });
    const { bytes } = await exportBackup(app);
    app.clock.advanceBy(MS_PER_DAY);
    await importBytes(app, bytes);

    await refreshImportedData(app);

    expect(await queryRows(app, 'SELECT done FROM checklist_item')).toEqual([{ done: 0 }]);
  });
});

describe('an interrupted import', () => {
  test('keeps the old data when the disk is full at any statement', async () => {
    const app = await createTestApp();
    const expectedData = await addExistingData(app);
    const backup = await readBackupBytes(VERSION_1_BACKUP);
    let remainingStatementCount = Infinity;
    let failedSql;
    observeStatements(app, (sql) => {
      if (remainingStatementCount-- !== 0) return;
      failedSql = sql;
      throw new Error('database or disk is full');
    });

    for (let statementIndex = 0; failedSql !== 'COMMIT'; statementIndex++) {
      remainingStatementCount = statementIndex;
      await expect(importBackup(app, backup)).rejects.toThrow('disk is full');
      expect(await dumpUserData(app)).toEqual(expectedData);
    }
  });

  test('keeps the old data when the process is killed before any statement', () =>
    runWithDatabaseFile(async (app, databasePath) => {
      const expectedData = await addExistingData(app);
      const copyPaths = [];
      let isCommitted = false;
      app.database.addCommitListener(() => (isCommitted = true));
      // A copy of the files is what a killed process leaves behind.
      observeStatements(app, () => {
        if (isCommitted) return;
        const copyPath = `${databasePath}.${copyPaths.length}`;
        for (const suffix of ['', '-wal']) copyFileSync(databasePath + suffix, copyPath + suffix);
        copyPaths.push(copyPath);
      });

      await importBytes(app, VERSION_1_BACKUP);

      expect(copyPaths.length).toBeGreaterThan(50);
      for (const copyPath of copyPaths) {
        const sqlDriver = createNodeSqlDriver(copyPath);
        expect(await dumpUserData({ sqlDriver })).toEqual(expectedData);
        sqlDriver.close();
      }
    }));

  test('keeps the old data when SQLite runs out of pages', async () => {
    const app = await createTestApp();
    const expectedData = await addExistingData(app);
    const bytes = await modifyBackup((data) => (data.JournalEntry[0].body = 'Amen. '.repeat(100_000)));
    await queryRows(app, 'PRAGMA max_page_count = 1');

    await expect(importBytes(app, bytes)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(await dumpUserData(app)).toEqual(expectedData);
  });

  test('keeps the old data when the snapshot cannot be stored', async () => {
    const app = await createTestApp();
    const expectedData = await addExistingData(app);
    jest.spyOn(app.files.snapshotDirectory, 'writeFile').mockRejectedValue(new Error('No space left'));

    await expect(importBytes(app, VERSION_1_BACKUP)).rejects.toThrow('No space left');
    expect(await dumpUserData(app)).toEqual(expectedData);
  });

  test('keeps the drafts when the commit fails', async () => {
    const app = await createTestApp();
    await app.preferenceStore.updatePreferences({ drafts: DRAFTS });
    observeStatements(app, (sql) => {
      if (sql === 'COMMIT') throw new Error('database or disk is full');
    });

    await expect(importBytes(app, VERSION_1_BACKUP)).rejects.toThrow('disk is full');
    expect(app.preferenceStore.getPreferences().drafts).toEqual(DRAFTS);
  });

  test('leaves nothing to undo', async () => {
    const app = await createTestApp();
    app.failStatements(/INSERT INTO "habit_check"/);

    await expect(importBytes(app, VERSION_1_BACKUP)).rejects.toThrow('disk is full');
    expect(await listSnapshots(app)).toEqual([]);
  });

  /** Calls `listener` before each statement, which fails if `listener` throws. */
  function observeStatements({ sqlDriver }, listener) {
    for (const method of ['executeStatement', 'executeScript']) {
      const execute = sqlDriver[method];
      sqlDriver[method] = async (sql, parameters) => {
        listener(sql);
        return execute(sql, parameters);
      };
    }
  }
});

describe('pre-import snapshots', () => {
  async function undoLatestImport(app) {
    const [{ fileName }] = await listSnapshots(app);
    app.clock.advanceBy(1000);
    await importBackup(app, await readBackupFile(await app.files.snapshotDirectory.openFile(fileName)));
  }

  test('restore the data that an import replaced', async () => {
    const app = await createTestApp();
    const expectedData = await addExistingData(app);
    await importBytes(app, VERSION_1_BACKUP);

    await undoLatestImport(app);

    expect(await dumpUserData(app)).toEqual(expectedData);
  });

  test('restore the data that an undo replaced', async () => {
    const app = await createTestApp();
    await importBytes(app, VERSION_1_BACKUP);
    const expectedData = await addExistingData(app);
    await undoLatestImport(app);

    await undoLatestImport(app);

    expect(await dumpUserData(app)).toEqual(expectedData);
  });

  test('are each kept for 7 days', async () => {
    const app = await createTestApp({ now: '2027-01-12T14:00:00Z' });
    await importBytes(app, VERSION_1_BACKUP);
    app.clock.setNow('2027-01-12T14:01:00Z');
    await importBytes(app, VERSION_1_BACKUP);
    const [newerSnapshot] = await listSnapshots(app);

    app.clock.setNow('2027-01-19T14:01:00Z');
    await deleteExpiredSnapshots(app);

    expect(await app.files.snapshotDirectory.listFileNames()).toEqual([newerSnapshot.fileName]);
  });
});

test('deletes the picker’s copy of a refused file', async () => {
  const app = await createTestApp();
  app.files.pickedBytes = VERSION_1_BACKUP.slice(0, 2000);

  await expect(pickBackup(app)).rejects.toMatchObject({ code: 'truncated' });
  expect(app.files.temporaryFileCount).toBe(0);
});
