import JSZip from 'jszip';

import { type BundledTranslation, TRANSLATION_CATALOGUE } from './translation-catalogue';
import type { BibleSource } from '../../services/bible-source';

export function getBookEntryName(book: number): string {
  return `${String(book).padStart(2, '0')}.json`;
}

/** Serves the bundled translations. Each book is inflated only when it is read. */
export function createZipBibleSource(
  readAsset: (translation: BundledTranslation) => Promise<Uint8Array>,
): BibleSource {
  return {
    listTranslations: () => TRANSLATION_CATALOGUE,
    async open(translationId) {
      const translation = TRANSLATION_CATALOGUE.find(({ id }) => id === translationId);
      if (!translation) throw new Error(`translationId "${translationId}" is not in the catalogue`);
      const zip = await JSZip.loadAsync(await readAsset(translation));

      return {
        async readBook(book) {
          const entry = zip.file(getBookEntryName(book));
          if (!entry) throw new Error(`"${translation.sourceRef}" has no entry for book ${book}`);
          return entry.async('uint8array');
        },
      };
    },
  };
}
