import type { ChapterRef } from './books';
import type { VerseLayout } from './verse-record';
import { formatPassageLabel, toVerseId, type VerseId } from './verse-ref';
import type { Connection } from '../../db/database';

export interface Verse {
  verseId: VerseId;
  /** The numbers that the active translation prints. Labels use them. */
  displayId: VerseId;
  /** Null when the active translation omits the verse, or when there is no translation. */
  text: string | null;
}

export interface ChapterVerse extends Verse {
  layout: VerseLayout;
}

export interface Chapter extends ChapterRef {
  verses: ChapterVerse[];
}

export const ABSENT_VERSE_TEXT = 'Not in this translation';

/** Completes a row that was left-joined to `verseText`. */
export function addDisplayId<Row extends { verseId: VerseId; displayId: VerseId | null }>(
  row: Row,
): Row & { displayId: VerseId } {
  return { ...row, displayId: row.displayId ?? row.verseId };
}

export async function getVerse(connection: Connection, verseId: VerseId): Promise<Verse> {
  const [verse] = await listVerses(connection, [verseId]);
  return verse ?? createAbsentVerse(verseId);
}

/** Returns one verse for each of `verseIds`, in the same order. */
export async function listVerses(connection: Connection, verseIds: readonly VerseId[]): Promise<Verse[]> {
  const rows = await connection
    .selectFrom('verseText')
    .select(['verseId', 'displayId', 'text'])
    .where('verseId', 'in', verseIds)
    .execute();
  const rowsById = new Map(rows.map((row) => [row.verseId, row]));
  return verseIds.map((verseId) => rowsById.get(verseId) ?? createAbsentVerse(verseId));
}

/** `ref` has displayed numbers. A gap in the numbering becomes a verse without text. */
export async function getChapter(connection: Connection, { book, chapter }: ChapterRef): Promise<Chapter> {
  const rows = await connection
    .selectFrom('verseText')
    .selectAll()
    .where('displayId', '>', toVerseId({ book, chapter, verse: 0 }))
    .where('displayId', '<', toVerseId({ book, chapter: chapter + 1, verse: 0 }))
    .orderBy('displayId')
    .execute();

  const verses: ChapterVerse[] = [];
  for (const { verseId, displayId, text, layout } of rows) {
    for (let absentId = (verses.at(-1)?.displayId ?? displayId) + 1; absentId < displayId; absentId++) {
      verses.push({ ...createAbsentVerse(absentId), layout: {} });
    }
    verses.push({ verseId, displayId, text, layout: layout === null ? {} : JSON.parse(layout) });
  }
  return { book, chapter, verses };
}

function createAbsentVerse(verseId: VerseId): Verse {
  return { verseId, displayId: verseId, text: null };
}

/** Returns the text for Copy and Share. `verses` are of one chapter, in order. */
export function formatQuotation(verses: readonly Verse[], abbreviation: string): string {
  const text = verses.flatMap((verse) => verse.text ?? []).join(' ');
  return `${text}\n${formatPassageLabel(verses.map(({ displayId }) => displayId))} (${abbreviation})`;
}
