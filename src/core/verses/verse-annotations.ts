import { sql } from 'kysely';

import type { Connection } from '../../db/database';
import type { HighlightColour } from '../../db/schema/bible-schema';
import type { VerseId } from '../bible/verse-ref';

export interface VerseAnnotation {
  hasNote?: boolean;
  highlight?: HighlightColour;
}

export type VerseAnnotations = Record<VerseId, VerseAnnotation>;

export async function getVerseAnnotations(
  connection: Connection,
  verseIds: readonly VerseId[],
): Promise<VerseAnnotations> {
  const idList = sql<VerseId>`(SELECT value FROM json_each(${JSON.stringify(verseIds)}))`;
  const notes = await connection
    .selectFrom('verseNote')
    .select('verseId')
    .where('verseId', 'in', idList)
    .execute();
  const highlights = await connection
    .selectFrom('highlight')
    .select(['verseId', 'colour'])
    .where('verseId', 'in', idList)
    .execute();

  const annotations: VerseAnnotations = {};
  for (const { verseId } of notes) annotations[verseId] = { hasNote: true };
  for (const { verseId, colour } of highlights)
    annotations[verseId] = { ...annotations[verseId], highlight: colour };
  return annotations;
}
