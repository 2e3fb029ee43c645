import JSZip from 'jszip';

import { type BundledTranslation, TRANSLATION_CATALOGUE } from './translation-catalogue';
import { concatenateBytes } from '../../lib/bytes';
import { yieldToEventLoop } from '../../lib/event-loop';
import { memoize, memoizeAsync } from '../../lib/memoize';
import { consumeZipStream } from '../../lib/zip-stream';
import type { BibleSource } from '../../services/bible-source';

export function getBookEntryName(book: number): string {
  return `${String(book).padStart(2, '0')}.json`;
}

/** Serves the bundled translations. Each book is inflated only when it is read. */
export function createZipBibleSource(
  readAsset: (translation: BundledTranslation) => Promise<Uint8Array>,
): BibleSource {
  // JSZip visits every byte of an archive to open it, so each is opened once.
  const getZipLoader = memoize((translation: BundledTranslation) =>
    memoizeAsync(async () => JSZip.loadAsync(await readAsset(translation))),
  );

  return {
    listTranslations: () => TRANSLATION_CATALOGUE,
    async open(translationId) {
      const translation = TRANSLATION_CATALOGUE.find(({ id }) => id === translationId);
      if (!translation) throw new Error(`translationId "${translationId}" is not in the catalogue`);
      const zip = await getZipLoader(translation)();
      await yieldToEventLoop();

      return {
        async readBook(book) {
          const entry = zip.file(getBookEntryName(book));
          if (!entry) throw new Error(`"${translation.sourceRef}" has no entry for book ${book}`);
          const chunks: Uint8Array[] = [];
          await consumeZipStream(entry.internalStream('uint8array'), (chunk) => chunks.push(chunk));
          return concatenateBytes(chunks);
        },
      };
    },
  };
}
