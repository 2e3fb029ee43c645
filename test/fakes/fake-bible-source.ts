import { TRANSLATION_CATALOGUE } from '../../src/core/bible/translation-catalogue';
import fixture from '../fixtures/bible-fixture.json';

/** Serves a few passages of each translation, in the record format of the real assets. */
export function createFakeBibleSource({ minVerseCount = 10 } = {}) {
  return {
    listTranslations: () => TRANSLATION_CATALOGUE.map((translation) => ({ ...translation, minVerseCount })),
    open: async (translationId) => ({
      readBook: async (book) =>
        Uint8Array.from(
          Buffer.from(
            JSON.stringify(
              fixture.filter((record) => record.translationId === translationId && record.book === book),
            ),
          ),
        ),
    }),
  };
}
