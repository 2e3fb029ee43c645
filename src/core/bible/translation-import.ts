import { type Book, BOOKS } from './books';
import { getActiveTranslation, setTranslationStatus } from './translation-repository';
import {
  createStagingTables,
  dropStagingTables,
  indexStagedText,
  stageBook,
  swapInStagingTables,
} from './translation-staging';
import type { Connection, Database } from '../../db/database';
import { yieldToEventLoop } from '../../lib/event-loop';
import type { TranslationInfo } from '../../services/bible-source';
import type { Services } from '../../services/services';
import { updateSettings } from '../settings/settings-repository';

export interface TranslationImportServices extends Pick<Services, 'bibleSource' | 'clock'> {
  database: Database;
}

export type ImportOutcome = 'ready' | 'cancelled';

interface ImportOptions {
  signal?: AbortSignal;
  onProgress?: (book: Book, percent: number) => void;
}

/** Stages a translation book by book, then swaps it in. The old text stays whole until that commit. */
export async function importTranslation(
  services: TranslationImportServices,
  translationId: string,
  options: ImportOptions = {},
): Promise<ImportOutcome> {
  const { database, bibleSource, clock } = services;
  const translation = bibleSource.listTranslations().find(({ id }) => id === translationId);
  if (!translation) throw new Error(`translationId "${translationId}" is not in the catalogue`);

  if ((await database.runRead(getActiveTranslation))?.id === translationId) {
    await database.runWrite((connection) => updateSettings(connection, { translationId }));
    return 'ready';
  }

  const abandonImport = (status: 'none' | 'failed'): Promise<void> =>
    database.runWrite(async (connection) => {
      await dropStagingTables(connection);
      await setTranslationStatus(connection, translation, status);
    });

  try {
    await stageTranslation(services, translation, options);
    if (options.signal?.aborted) {
      await abandonImport('none');
      return 'cancelled';
    }
    await database.runWrite(async (connection) => {
      await swapInStagingTables(connection);
      await connection.deleteFrom('translation').execute();
      await setTranslationStatus(connection, translation, 'ready', clock.getNow());
      await updateSettings(connection, { translationId });
    });
    return 'ready';
  } catch (error) {
    await abandonImport('failed');
    throw error;
  }
}

async function stageTranslation(
  { database, bibleSource }: TranslationImportServices,
  translation: TranslationInfo,
  { signal, onProgress }: ImportOptions,
): Promise<void> {
  const { id, minVerseCount } = translation;
  await database.runWrite(async (connection) => {
    await createStagingTables(connection);
    await setTranslationStatus(connection, translation, 'importing');
  });

  const archive = await bibleSource.open(id);
  let verseCount = 0;
  for (const book of BOOKS) {
    onProgress?.(book, Math.min(99, Math.floor((verseCount * 100) / minVerseCount)));
    await yieldToEventLoop();
    if (signal?.aborted) return;
    const bookJson = await archive.readBook(book.number);
    verseCount += await database.runMaintenance((connection) => stageBook(connection, bookJson));
  }

  if (verseCount < minVerseCount) {
    throw new Error(`Translation "${id}" has ${verseCount} verses; expected at least ${minVerseCount}`);
  }
  await database.runMaintenance(indexStagedText);
}

/** Removes what an import left behind when its process was killed. */
export async function clearInterruptedImport(connection: Connection): Promise<void> {
  await dropStagingTables(connection);
  await connection
    .updateTable('translation')
    .set({ status: 'failed' })
    .where('status', '=', 'importing')
    .execute();
}
