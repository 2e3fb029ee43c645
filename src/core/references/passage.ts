import type { Connection } from '../../db/database';
import { getChapterLabel } from '../bible/books';
import { formatVerseLabel, isExistingVerse, toVerseRef, type VerseId } from '../bible/verse-ref';
import { getChapterPath, getVersePath } from '../links/routes';

const MAX_PREVIEW_VERSE_COUNT = 4;

/** A typed reference within one book, in displayed numbers. A whole chapter starts at verse 0. */
export interface Passage {
  startId: VerseId;
  endId: VerseId;
}

export interface PassagePreview {
  label: string;
  /** The opening verses, or null when the active translation has none of the passage. */
  text: string | null;
  path: string;
}

export function formatPassage({ startId, endId }: Passage): string {
  const start = toVerseRef(startId);
  const end = toVerseRef(endId);
  const isOneChapter = start.chapter === end.chapter;
  if (start.verse === 0) return getChapterLabel(start) + (isOneChapter ? '' : `–${end.chapter}`);
  if (startId === endId) return formatVerseLabel(startId);
  return `${formatVerseLabel(startId)}–${isOneChapter ? '' : `${end.chapter}:`}${end.verse}`;
}

/** Returns null for a verse number that only another translation uses. */
async function getPassagePreview(connection: Connection, passage: Passage): Promise<PassagePreview | null> {
  const listVerses = (column: 'displayId' | 'verseId') =>
    connection
      .selectFrom('verseText')
      .select(['verseId', 'text'])
      .where(column, '>=', passage.startId)
      .where(column, '<=', passage.endId)
      .orderBy(column)
      .limit(MAX_PREVIEW_VERSE_COUNT + 1)
      .execute();
  const displayedVerses = await listVerses('displayId');
  const verses = displayedVerses.length > 0 ? displayedVerses : await listVerses('verseId');

  const start = toVerseRef(passage.startId);
  const isWholeChapter = start.verse === 0;
  if (verses.length === 0 && !isWholeChapter && !isExistingVerse(start)) return null;
  return {
    label: formatPassage(passage),
    text: verses.map(({ text }, index) => (index < MAX_PREVIEW_VERSE_COUNT ? text : '…')).join(' ') || null,
    path: isWholeChapter ? getChapterPath(start) : getVersePath(verses[0]?.verseId ?? passage.startId),
  };
}

export async function listPassagePreviews(
  connection: Connection,
  passages: Passage[],
): Promise<PassagePreview[]> {
  const previews: PassagePreview[] = [];
  for (const passage of removeDuplicatePassages(passages)) {
    const preview = await getPassagePreview(connection, passage);
    if (preview) previews.push(preview);
  }
  return previews;
}

export function removeDuplicatePassages(passages: Passage[]): Passage[] {
  return [...new Map(passages.map((passage) => [formatPassage(passage), passage])).values()];
}
