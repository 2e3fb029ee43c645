import type { ChapterRef } from './books';
import type { VerseId } from './verse-ref';
import { ABSENT_VERSE_TEXT, type Chapter, type ChapterVerse } from './verse-repository';
import type { ReaderLayout } from '../../services/bible-source';

/** One row of the reader's virtualised list. A row lays its verses out only when it is drawn. */
export type ReaderItem =
  | { type: 'chapterHeading'; chapter: ChapterRef }
  | { type: 'passage'; verses: ChapterVerse[] }
  | { type: 'verse'; verse: ChapterVerse }
  | { type: 'colophon'; text: string };

/** In the paragraph layout, a row starts at each verse that begins a paragraph or a line. */
export function buildReaderItems(chapter: Chapter, layout: ReaderLayout): ReaderItem[] {
  let item: ReaderItem = { type: 'chapterHeading', chapter };
  const items: ReaderItem[] = [item];

  for (const verse of chapter.verses) {
    if (item.type === 'passage' && verse.layout.breaks?.[0]?.[0] !== 0) {
      item.verses.push(verse);
    } else {
      item = layout === 'verse' ? { type: 'verse', verse } : { type: 'passage', verses: [verse] };
      items.push(item);
    }
  }

  const colophon = chapter.verses.at(-1)?.layout.colophon;
  if (colophon) items.push({ type: 'colophon', text: colophon });
  return items;
}

/**
 * Returns the verses of `item`, each with the fraction of the item's height at which it starts. Nested
 * text cannot be measured, so the fraction is that of the characters before the verse.
 */
export function listVersePositions(item: ReaderItem): { verseId: VerseId; fraction: number }[] {
  if (item.type === 'verse') return [{ verseId: item.verse.verseId, fraction: 0 }];
  if (item.type !== 'passage') return [];

  let characterCount = 0;
  const starts = item.verses.map(({ verseId, text }) => {
    const offset = characterCount;
    characterCount += (text ?? ABSENT_VERSE_TEXT).length;
    return { verseId, offset };
  });
  return starts.map(({ verseId, offset }) => ({ verseId, fraction: offset / characterCount }));
}

/** Returns the start of the list for a verse that is not in `items`. */
export function findVersePosition(
  items: readonly ReaderItem[],
  verseId: VerseId | undefined,
): { index: number; fraction: number } {
  for (const [index, item] of items.entries()) {
    const position = listVersePositions(item).find((candidate) => candidate.verseId === verseId);
    if (position) return { index, fraction: position.fraction };
  }
  return { index: 0, fraction: 0 };
}
