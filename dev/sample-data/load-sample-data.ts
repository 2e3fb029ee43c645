import { insertHistorySample } from './history-sample';
import { insertTypicalSample } from './typical-sample';
import { hasUserRecords } from '../../src/core/backup/backup-repository';
import { importTranslation } from '../../src/core/bible/translation-import';
import { startApp } from '../../src/core/startup/start-app';
import { createWriteContext } from '../../src/core/time/write-context';
import { truncateWal } from '../../src/db/maintenance';
import type { Services } from '../../src/services/services';

/** Fills the database and skips onboarding. Does nothing when the database has records. */
export async function loadSampleData(services: Services, sampleName: 'typical' | 'ten-years'): Promise<void> {
  const app = await startApp(services);
  if (await app.database.runRead(hasUserRecords)) return;

  await importTranslation(app, 'web');
  await app.database.runWrite(async (connection) => {
    const sample = await insertTypicalSample(connection, createWriteContext(services));
    if (sampleName === 'ten-years') await insertHistorySample(sample, 10);
  });
  // Otherwise the first write after a reload copies the whole sample from the WAL again.
  await app.database.runMaintenance(truncateWal);
  await app.preferenceStore.updatePreferences({ isOnboarded: true, lastReadVerseId: 41_003_020 });
}
