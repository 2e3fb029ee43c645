import { type RawBuilder, sql } from 'kysely';

import { buildAllTermsExpression, buildPhraseExpression, type SearchTerm } from './search-query';
import type { Connection } from '../../db/database';
import type { LocalDate } from '../../lib/local-date';
import { toVerseId, type VerseId } from '../bible/verse-ref';

export interface SearchPage<Row> {
  rows: Row[];
  totalCount: number;
}

export interface BookRange {
  firstBook: number;
  lastBook: number;
}

export interface VerseMatch {
  verseId: VerseId;
  displayId: VerseId;
  text: string;
}

export interface EntryMatch {
  date: LocalDate;
  text: string;
}

async function readPage<Row>(
  connection: Connection,
  matches: RawBuilder<unknown>,
  rowQuery: RawBuilder<Row>,
): Promise<SearchPage<Row>> {
  const totalCount =
    (await sql<{ count: number }>`SELECT count(*) AS count FROM (${matches})`.execute(connection)).rows[0]
      ?.count ?? 0;
  return { totalCount, rows: totalCount === 0 ? [] : (await rowQuery.execute(connection)).rows };
}

/** Returns the exact phrase first, then the phrase with a longer last word, then the rest, each in canonical order. */
export function searchVerses(
  connection: Connection,
  terms: SearchTerm[],
  limit: number,
  { firstBook, lastBook }: BookRange,
): Promise<SearchPage<VerseMatch>> {
  const minId = toVerseId({ book: firstBook, chapter: 0, verse: 0 });
  const maxId = toVerseId({ book: lastBook + 1, chapter: 0, verse: 0 });
  // Drivers bind numbers as REAL, and FTS5 narrows its scan only for INTEGER bounds.
  const selectMatches = (expression: string): RawBuilder<unknown> =>
    sql`SELECT rowid AS id FROM verse_search(${expression}) WHERE rowid BETWEEN CAST(${minId} AS INTEGER) AND CAST(${maxId} AS INTEGER)`;

  const allTerms = buildAllTermsExpression(terms);
  const tiers = [
    ...new Set([
      buildPhraseExpression(terms, false),
      buildPhraseExpression(
        terms,
        terms.some(({ isPrefix }) => isPrefix),
      ),
      allTerms,
    ]),
  ];
  const tierQueries = tiers.map(
    (tier, index) => sql`
    SELECT ${sql.lit(index)} AS tier, id FROM (${selectMatches(index === 0 ? tier : `(${tier}) NOT ${tiers[index - 1]}`)} ORDER BY rowid LIMIT ${limit})`,
  );

  return readPage(
    connection,
    selectMatches(allTerms),
    sql`
    SELECT verse_id, display_id, text
    FROM (${sql.join(tierQueries, sql` UNION ALL `)} LIMIT ${limit}) JOIN verse_text ON display_id = id
    ORDER BY tier, id`,
  );
}

/** Returns the notes in canonical order, each with its body as `text`. */
export function searchNotes(
  connection: Connection,
  terms: SearchTerm[],
  limit: number,
): Promise<SearchPage<VerseMatch>> {
  const matches = sql`SELECT rowid FROM note_search(${buildAllTermsExpression(terms)})`;
  return readPage(
    connection,
    matches,
    sql`
    SELECT verse_id, coalesce(display_id, verse_id) AS display_id, body AS text
    FROM verse_note LEFT JOIN verse_text USING (verse_id)
    WHERE verse_id IN (${matches} ORDER BY rowid LIMIT ${limit})
    ORDER BY verse_id`,
  );
}

/** Returns the newest entries first. */
export function searchJournal(
  connection: Connection,
  terms: SearchTerm[],
  limit: number,
): Promise<SearchPage<EntryMatch>> {
  const matches = sql`
    SELECT format('%04d-%02d-%02d', rowid / 10000, rowid / 100 % 100, rowid % 100)
    FROM journal_search(${buildAllTermsExpression(terms)})`;
  return readPage(
    connection,
    matches,
    sql`
    SELECT date, concat_ws(' · ', title, nullif(body, '')) AS text
    FROM journal_entry
    WHERE date IN (${matches} ORDER BY rowid DESC LIMIT ${limit})
    ORDER BY date DESC`,
  );
}
