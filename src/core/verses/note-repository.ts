import type { Connection } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { VerseId } from '../bible/verse-ref';
import { type Verse, addDisplayId } from '../bible/verse-repository';
import { getSettings, updateSettings } from '../settings/settings-repository';
import type { WriteContext } from '../time/write-context';

/** In Unicode code points, as SQLite counts them. */
export const MAX_NOTE_LENGTH = 10_000;

export type VerseNote = Tables['verseNote'];
export type NotedVerse = VerseNote & Verse;

/** Everything that Undo restores. */
export interface DeletedNote {
  note: VerseNote;
  wasWidgetNote: boolean;
}

export async function findNote(connection: Connection, verseId: VerseId): Promise<VerseNote | null> {
  return (
    (await connection
      .selectFrom('verseNote')
      .selectAll()
      .where('verseId', '=', verseId)
      .executeTakeFirst()) ?? null
  );
}

/** Returns the most recently edited notes first. */
export async function listNotes(
  connection: Connection,
  { limit, id }: { limit: number; id?: string | null },
): Promise<NotedVerse[]> {
  const query = connection
    .selectFrom('verseNote')
    .leftJoin('verseText', 'verseText.verseId', 'verseNote.verseId')
    .selectAll('verseNote')
    .select(['displayId', 'text'])
    .orderBy('updatedAt', 'desc')
    .limit(limit);
  return (await (id ? query.where('id', '=', id) : query).execute()).map(addDisplayId);
}

/** A blank `body` deletes the note; the result is then what `restoreNote` needs. */
export async function saveNote(
  connection: Connection,
  { verseId, body }: Pick<VerseNote, 'verseId' | 'body'>,
  { createId, now }: WriteContext,
): Promise<DeletedNote | null> {
  if (body.trim() === '') return deleteNote(connection, verseId);
  await connection
    .insertInto('verseNote')
    .values({ id: createId(), verseId, body, updatedAt: now })
    .onConflict((conflict) =>
      conflict.column('verseId').doUpdateSet({ body, updatedAt: now }).where('body', '<>', body),
    )
    .execute();
  return null;
}

async function deleteNote(connection: Connection, verseId: VerseId): Promise<DeletedNote | null> {
  const { widgetNoteId } = await getSettings(connection);
  const note = await connection
    .deleteFrom('verseNote')
    .where('verseId', '=', verseId)
    .returningAll()
    .executeTakeFirst();
  return note ? { note, wasWidgetNote: note.id === widgetNoteId } : null;
}

/** Throws when the verse has a new note by now, and leaves that note as it is. */
export async function restoreNote(
  connection: Connection,
  { note, wasWidgetNote }: DeletedNote,
): Promise<void> {
  await connection.insertInto('verseNote').values(note).execute();
  if (wasWidgetNote) await updateSettings(connection, { widgetNoteId: note.id });
}
