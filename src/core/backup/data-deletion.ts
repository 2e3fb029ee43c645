import { deleteAllRows } from './backup-repository';
import { deleteAllSnapshots } from './pre-import-snapshots';
import { compactDatabase } from '../../db/maintenance';
import { initializeSettings } from '../settings/settings-repository';
import type { AppServices } from '../startup/start-app';
import { runDataReplacement } from '../sync/data-replacement';

/**
 * Returns the app to its first launch. The order makes an interruption safe: copies go first, so that the
 * app never looks empty while a copy remains, and the preferences last, because they hold the journal lock.
 */
export async function deleteAllData(services: AppServices): Promise<void> {
  const { database, files, preferenceStore, translationImporter } = services;
  await translationImporter.cancelImport();
  await files.deleteTemporaryFiles();
  await deleteAllSnapshots(services);
  await preferenceStore.updatePreferences({ drafts: {} });
  await runDataReplacement(services, () =>
    database.runWrite(async (connection) => {
      await deleteAllRows(connection);
      await initializeSettings(connection, services);
    }),
  );
  await database.runMaintenance(compactDatabase);
  await preferenceStore.clearPreferences();
}
