import { sql } from 'kysely';

import type { Connection } from '../../db/database';
import type { VerseId } from '../bible/verse-ref';
import { type Verse, addDisplayId } from '../bible/verse-repository';
import type { WriteContext } from '../time/write-context';

export interface PinnedVerse extends Verse {
  id: string;
}

export async function listPinnedVerses(connection: Connection): Promise<PinnedVerse[]> {
  const rows = await connection
    .selectFrom('pin')
    .leftJoin('verseText', 'verseText.verseId', 'pin.verseId')
    .select(['id', 'pin.verseId', 'displayId', 'text'])
    .orderBy('sortOrder')
    .execute();
  return rows.map(addDisplayId);
}

export async function isVersePinned(connection: Connection, verseId: VerseId): Promise<boolean> {
  return (
    (await connection.selectFrom('pin').select('id').where('verseId', '=', verseId).executeTakeFirst()) !==
    undefined
  );
}

/** A new pin comes first. Pinning a pinned verse changes nothing. */
export async function setVersePinned(
  connection: Connection,
  { verseId, isPinned }: { verseId: VerseId; isPinned: boolean },
  { createId, now }: WriteContext,
): Promise<void> {
  if (!isPinned) {
    await connection.deleteFrom('pin').where('verseId', '=', verseId).execute();
  } else if (!(await isVersePinned(connection, verseId))) {
    await connection
      .updateTable('pin')
      .set({ sortOrder: sql`sort_order + 1` })
      .execute();
    await connection
      .insertInto('pin')
      .values({ id: createId(), verseId, sortOrder: 0, createdAt: now })
      .execute();
  }
}

export async function reorderPins(connection: Connection, pinIds: string[]): Promise<void> {
  await sql`
    UPDATE pin SET sort_order = ordered.key
    FROM json_each(${JSON.stringify(pinIds)}) AS ordered
    WHERE pin.id = ordered.value
  `.execute(connection);
}
