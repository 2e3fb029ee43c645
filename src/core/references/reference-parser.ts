import type * as ParserModule from 'bible-passage-reference-parser/esm/bcv_parser.js';

import type { Passage } from './passage';
import { countVerses, isExistingChapter, toChapterId } from '../bible/books';
import { toVerseId, type VerseRef } from '../bible/verse-ref';

/** The chapters in which a translation prints more verses than the KJV: Romans 14 in the WEB. */
const MAX_DISPLAYED_VERSE_BY_CHAPTER_ID: Record<number, number> = { 45_014: 26 };

let loadedParser: { parser: ParserModule.bcv_parser; osisBooks: string[] } | undefined;

/** The library takes about 200 ms to load on a phone, so the first reference loads it. */
function loadParser(): NonNullable<typeof loadedParser> {
  if (!loadedParser) {
    /* eslint-disable @typescript-eslint/no-require-imports -- An import would load the library at startup. */
    const library: typeof ParserModule = require('bible-passage-reference-parser/esm/bcv_parser.js');
    const parser = new library.bcv_parser(require('bible-passage-reference-parser/esm/lang/en.js'));
    /* eslint-enable @typescript-eslint/no-require-imports */
    parser.set_options({
      // The library's verse counts are not those of our translations, so `toPassage` validates.
      passage_existence_strategy: 'none',
      osis_compaction_strategy: 'bc',
      sequence_combination_strategy: 'separate',
    });
    loadedParser = { parser, osisBooks: parser.translation_info().books };
  }
  return loadedParser;
}

/** Returns the existing passages that `text` names, in any usual spelling or abbreviation. */
export function parseReferences(text: string): Passage[] {
  if (!/[a-z][.\s]*\d/i.test(text)) return [];
  const { parser, osisBooks } = loadParser();

  return parser
    .parse(text)
    .osis_and_indices()
    .flatMap(({ osis }: { osis: string }) => {
      const [start, end = start] = osis.split('-').map((osisRef) => {
        const [osisBook = '', chapter, verse] = osisRef.split('.');
        return { book: osisBooks.indexOf(osisBook) + 1, chapter: Number(chapter), verse: Number(verse ?? 0) };
      });
      return (start && end && toPassage(start, end)) ?? [];
    });
}

/** Verse 0 stands for a whole chapter. An end beyond its chapter stops at the last verse. */
function toPassage(start: VerseRef, end: VerseRef): Passage | null {
  const getLastVerse = (ref: VerseRef): number =>
    MAX_DISPLAYED_VERSE_BY_CHAPTER_ID[toChapterId(ref)] ?? countVerses(ref);
  if (
    !isExistingChapter(start) ||
    !isExistingChapter(end) ||
    start.book !== end.book ||
    start.verse > getLastVerse(start)
  )
    return null;
  return {
    startId: toVerseId(start),
    endId: toVerseId({ ...end, verse: Math.min(end.verse || Infinity, getLastVerse(end)) }),
  };
}
