import { createJournalLock, type JournalLock } from '../lock/journal-lock';
import type { Database } from '../../db/database';
import type { Services } from '../../services/services';
import { createTranslationImporter, type TranslationImporter } from '../bible/translation-importer';
import { clearInterruptedImport } from '../bible/translation-import';
import { loadPreferenceStore, type PreferenceStore } from '../preferences/preference-store';
import { initializeSettings } from '../settings/settings-repository';

/** The device services, and the state that one launch builds on them. */
export interface AppServices extends Services {
  database: Database;
  preferenceStore: PreferenceStore;
  translationImporter: TranslationImporter; journalLock: JournalLock;
}

export async function startApp(services: Services): Promise<AppServices> {
  const [database, preferenceStore] = await Promise.all([
    services.openDatabase(),
    loadPreferenceStore(services.keyValueStore),
  ]);
  await database.runWrite(async (connection) => {
    await initializeSettings(connection, services);
    await clearInterruptedImport(connection);
  });
  const translationImporter = createTranslationImporter({ ...services, database });
  const journalLock = createJournalLock(services, preferenceStore);
return { ...services, database, preferenceStore, translationImporter, journalLock };
}
