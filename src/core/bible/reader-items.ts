import type { ChapterRef } from './books';
import { buildTextBlocks, type TextBlock } from './text-blocks';
import type { VerseId } from './verse-ref';
import type { Chapter, ChapterVerse } from './verse-repository';
import type { ReaderLayout } from '../../services/bible-source';

/** One row of the reader's virtualised list. */
export type ReaderItem =
  | { type: 'chapterHeading'; chapter: ChapterRef }
  | { type: 'block'; block: TextBlock }
  | { type: 'verse'; verse: ChapterVerse }
  | { type: 'colophon'; text: string };

export function buildReaderItems(chapter: Chapter, layout: ReaderLayout): ReaderItem[] {
  const { verses } = chapter;
  const textItems =
    layout === 'verse'
      ? verses.map((verse): ReaderItem => ({ type: 'verse', verse }))
      : buildTextBlocks(verses).map((block): ReaderItem => ({ type: 'block', block }));
  const items: ReaderItem[] = [{ type: 'chapterHeading', chapter }, ...textItems];
  const colophon = verses.at(-1)?.layout.colophon;
  if (colophon) items.push({ type: 'colophon', text: colophon });
  return items;
}

/**
 * Returns the verses of `item`, each with the fraction of the item's height at which it starts. Nested
 * text cannot be measured, so the fraction is that of the characters before the verse.
 */
export function listVersePositions(item: ReaderItem): { verseId: VerseId; fraction: number }[] {
  if (item.type === 'verse') return [{ verseId: item.verse.verseId, fraction: 0 }];
  if (item.type !== 'block') return [];

  let characterCount = 0;
  const starts = item.block.segments.map(({ verse, runs }) => {
    const offset = characterCount;
    for (const run of runs) characterCount += run.text.length;
    return { verseId: verse.verseId, offset };
  });
  return starts.map(({ verseId, offset }) => ({ verseId, fraction: offset / characterCount }));
}

/** Returns the start of the list for a verse that is not in `items`. */
export function findVersePosition(items: readonly ReaderItem[], verseId: VerseId | undefined): { index: number; fraction: number } {
  for (const [index, item] of items.entries()) {
    const position = listVersePositions(item).find((candidate) => candidate.verseId === verseId);
    if (position) return { index, fraction: position.fraction };
  }
  return { index: 0, fraction: 0 };
}
