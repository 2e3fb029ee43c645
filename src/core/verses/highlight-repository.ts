import type { Connection } from '../../db/database';
import type { HighlightColour } from '../../db/schema/bible-schema';
import type { VerseId } from '../bible/verse-ref';
import { type Verse, addDisplayId } from '../bible/verse-repository';
import type { WriteContext } from '../time/write-context';

export const HIGHLIGHT_COLOURS = ['yellow', 'green', 'blue', 'rose'] as const satisfies HighlightColour[];

export interface HighlightedVerse extends Verse {
  colour: HighlightColour;
}

/** Returns the newest highlights first. */
export async function listHighlightedVerses(
  connection: Connection,
  limit: number,
): Promise<HighlightedVerse[]> {
  const rows = await connection
    .selectFrom('highlight')
    .leftJoin('verseText', 'verseText.verseId', 'highlight.verseId')
    .select(['highlight.verseId', 'colour', 'displayId', 'text'])
    .orderBy('createdAt', 'desc')
    .orderBy('highlight.verseId')
    .limit(limit)
    .execute();
  return rows.map(addDisplayId);
}

/** A null `colour` removes the highlights. */
export async function setHighlights(
  connection: Connection,
  { verseIds, colour }: { verseIds: VerseId[]; colour: HighlightColour | null },
  { now }: WriteContext,
): Promise<void> {
  await connection.deleteFrom('highlight').where('verseId', 'in', verseIds).execute();
  if (colour === null) return;
  await connection
    .insertInto('highlight')
    .values(verseIds.map((verseId) => ({ verseId, colour, createdAt: now })))
    .execute();
}

export interface HighlightedPassage extends HighlightedVerse {
  displayIds: VerseId[];
}

/** Joins each run of consecutive verses of one colour into a passage. */
export function joinAdjacentHighlights(verses: readonly HighlightedVerse[]): HighlightedPassage[] {
  const passages: HighlightedPassage[] = [];
  for (const verse of verses) {
    const passage = passages.at(-1);
    if (
      passage?.text &&
      verse.text &&
      passage.colour === verse.colour &&
      passage.displayIds.at(-1) === verse.displayId - 1
    ) {
      passage.text += ` ${verse.text}`;
      passage.displayIds.push(verse.displayId);
    } else {
      passages.push({ ...verse, displayIds: [verse.displayId] });
    }
  }
  return passages;
}
