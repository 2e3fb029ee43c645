import { type Backup, createBackupFile, readBackupFile } from './backup-file';
import { replaceExportedRows } from './backup-repository';
import { createSnapshotFileName } from './pre-import-snapshots';
import type { Connection } from '../../db/database';
import { type ProgressListener, scaleProgress } from '../../lib/progress';
import type { BibleSource } from '../../services/bible-source';
import { resetDueChecklists } from '../checklists/checklist-reset';
import { getSettings, updateSettings } from '../settings/settings-repository';
import type { AppServices } from '../startup/start-app';
import { runDataReplacement } from '../sync/data-replacement';
import { getCurrentTime } from '../time/current-time';

/** Lets the user pick a file, and validates it. Resolves to null on cancellation. */
export async function pickBackup(
  { files }: AppServices,
  onProgress?: ProgressListener,
): Promise<Backup | null> {
  try {
    const file = await files.pickFile();
    return file && (await readBackupFile(file, onProgress));
  } finally {
    // A failure here must not replace the result. The next launch repeats the deletion and reports it.
    await Promise.allSettled([files.deleteTemporaryFiles()]);
  }
}

/** Holds one transaction while it writes the snapshot file and replaces all rows, so no write falls between. */
export async function importBackup(
  services: AppServices,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const { database, files, preferenceStore, translationImporter, bibleSource, clock, createId } = services;
  const { drafts } = preferenceStore.getPreferences();
  const now = clock.getNow();
  const snapshotFileName = createSnapshotFileName(now, createId());

  async function storeSnapshot(connection: Connection): Promise<void> {
    const preImportSnapshot = await createBackupFile(connection, now, scaleProgress(onProgress, 0, 0.4));
    await files.snapshotDirectory.writeFile(snapshotFileName, preImportSnapshot);
  }

  await translationImporter.cancelImport();
  await runDataReplacement(services, async () => {
    try {
      await database.runWrite(async (connection) => {
        await storeSnapshot(connection);
        await replaceExportedRows(connection, backup.rowsByTable, scaleProgress(onProgress, 0.4, 0.9));
        await replaceUnknownTranslation(connection, bibleSource);
        // Before the commit, or an interruption would let an editor save an old draft over imported text.
        await preferenceStore.updatePreferences({ drafts: {} });
      });
    } catch (error) {
      // A failure of either step must not replace the original error.
      await Promise.allSettled([
        files.snapshotDirectory.deleteFile(snapshotFileName),
        preferenceStore.updatePreferences({ drafts }),
      ]);
      throw error;
    }
  });
  onProgress?.(1);
}

/** Follows `importBackup`: resets the checklists that fell due, and builds the chosen translation if it is missing. */
export async function refreshImportedData({
  database,
  clock,
  translationImporter,
}: AppServices): Promise<void> {
  await database.runWrite((connection) => resetDueChecklists(connection, getCurrentTime(clock)));
  const { translationId } = await database.runRead(getSettings);
  await translationImporter.startImport(translationId);
}

async function replaceUnknownTranslation(connection: Connection, bibleSource: BibleSource): Promise<void> {
  const translations = bibleSource.listTranslations();
  const { translationId } = await getSettings(connection);
  if (!translations.some(({ id }) => id === translationId)) {
    await updateSettings(connection, { translationId: translations[0].id });
  }
}
