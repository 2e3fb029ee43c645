import { sql } from 'kysely';

import type { VerseRecord } from './verse-record';
import { toVerseId, toVerseRef, type VerseId } from './verse-ref';
import type { Verse } from './verse-repository';
import type { Database } from '../../db/database';
import type { BibleSource } from '../../services/bible-source';

/** Reads one verse from a bundled translation without importing it. */
export async function readBundledVerse(
  { database, bibleSource }: { database: Database; bibleSource: BibleSource },
  translationId: string,
  verseId: VerseId,
): Promise<Verse> {
  const { book, chapter, verse } = toVerseRef(verseId);
  const bookJson = await (await bibleSource.open(translationId)).readBook(book);
  // SQLite searches the book's JSON, so JavaScript parses only the one record.
  const { rows } = await database.runRead((connection) =>
    sql<{ value: string }>`
      SELECT value FROM json_each(CAST(${bookJson} AS TEXT))
      WHERE value ->> 'chapter' = ${chapter} AND value ->> 'verse' = ${verse}
    `.execute(connection),
  );
  if (!rows[0]) return { verseId, displayId: verseId, text: null };

  const { text, displayChapter = chapter, displayVerse = verse }: VerseRecord = JSON.parse(rows[0].value);
  return { verseId, displayId: toVerseId({ book, chapter: displayChapter, verse: displayVerse }), text };
}
