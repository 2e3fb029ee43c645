import { getBook } from './books';
import { type ImportOutcome, importTranslation, type TranslationImportServices } from './translation-import';
import { createEventEmitter, type Unsubscribe } from '../../lib/event-emitter';
import { createTaskQueue } from '../../lib/task-queue';

export interface ImportProgress {
  translationId: string;
  bookName: string;
  percent: number;
}

/** Runs one import at a time, independently of the screen that started it. */
export interface TranslationImporter {
  /** Cancels a running import first. */
  startImport: (translationId: string) => Promise<ImportOutcome>;
  /** Resolves when no import is running. */
  cancelImport: () => Promise<void>;
  /** Returns null when no import is running. */
  getProgress: () => ImportProgress | null;
  addProgressListener: (listener: () => void) => Unsubscribe;
}

export function createTranslationImporter(services: TranslationImportServices): TranslationImporter {
  const progressEmitter = createEventEmitter();
  let progress: ImportProgress | null = null;
  let abortController = new AbortController();
  const runInQueue = createTaskQueue();

  function setProgress(nextProgress: ImportProgress | null): void {
    progress = nextProgress;
    progressEmitter.emit();
  }

  async function runImport(translationId: string, signal: AbortSignal): Promise<ImportOutcome> {
    setProgress({ translationId, bookName: getBook(1).name, percent: 0 });
    try {
      return await importTranslation(services, translationId, {
        signal,
        onProgress: (book, percent) => setProgress({ translationId, bookName: book.name, percent }),
      });
    } finally {
      setProgress(null);
    }
  }

  return {
    startImport(translationId) {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      return runInQueue(() => runImport(translationId, signal));
    },
    async cancelImport() {
      abortController.abort();
      await runInQueue(async () => {});
    },
    getProgress: () => progress,
    addProgressListener: progressEmitter.addListener,
  };
}
