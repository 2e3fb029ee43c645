import type { Database } from '../../db/database';
import type { Services } from '../../services/services';
import { clearInterruptedImport } from '../bible/translation-import';
import { createTranslationImporter, type TranslationImporter } from '../bible/translation-importer';
import { createJournalLock, type JournalLock } from '../lock/journal-lock';
import { loadPreferenceStore, type PreferenceStore } from '../preferences/preference-store';
import { initializeSettings } from '../settings/settings-repository';

/** The device services, and the state that one launch builds on them. */
export interface AppServices extends Services {
  database: Database;
  preferenceStore: PreferenceStore;
  translationImporter: TranslationImporter;
  journalLock: JournalLock;
}

export async function startApp(services: Services): Promise<AppServices> {
  const database = await services.openDatabase();
  const preferenceStore = await loadPreferenceStore(services.keyValueStore);
  await database.runWrite(async (connection) => {
    await initializeSettings(connection, services);
    await clearInterruptedImport(connection);
  });
  const translationImporter = createTranslationImporter({ ...services, database });
  const journalLock = createJournalLock(services, preferenceStore);
  return { ...services, database, preferenceStore, translationImporter, journalLock };
}
