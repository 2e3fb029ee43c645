import { sql } from 'kysely';

import type { Connection } from '../../db/database';
import { VERSE_TEXT_DEFINITION } from '../../db/schema/bible-schema';
import { buildIndexRowSql, SEARCH_INDEX_DEFINITION } from '../../db/schema/search-schema';

export async function dropStagingTables(connection: Connection): Promise<void> {
  await sql`DROP TABLE IF EXISTS verse_text_staging`.execute(connection);
  await sql`DROP TABLE IF EXISTS verse_search_staging`.execute(connection);
}

/** They are ordinary tables, because a TEMP table stays temporary when it is renamed. */
export async function createStagingTables(connection: Connection): Promise<void> {
  await dropStagingTables(connection);
  await sql.raw(`CREATE TABLE verse_text_staging ${VERSE_TEXT_DEFINITION}`).execute(connection);
  await sql
    .raw(`CREATE VIRTUAL TABLE verse_search_staging USING ${SEARCH_INDEX_DEFINITION}`)
    .execute(connection);
}

/** SQLite decodes and parses `bookJson`, which Hermes would do far more slowly. Returns the verse count. */
export async function stageBook(connection: Connection, bookJson: Uint8Array): Promise<number> {
  const { numAffectedRows } = await sql`
    WITH records AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(CAST(${bookJson} AS TEXT)))
    INSERT INTO verse_text_staging (verse_id, display_id, text, layout)
    SELECT
      (value ->> 'book') * 1000000 + (value ->> 'chapter') * 1000 + (value ->> 'verse'),
      (value ->> 'book') * 1000000
        + coalesce(value ->> 'displayChapter', value ->> 'chapter') * 1000
        + coalesce(value ->> 'displayVerse', value ->> 'verse'),
      value ->> 'text',
      value ->> 'layout'
    FROM records
  `.execute(connection);
  return Number(numAffectedRows);
}

export async function indexStagedText(connection: Connection): Promise<void> {
  const rowsSql = buildIndexRowSql('display_id', 'text', 'FROM verse_text_staging ORDER BY display_id');
  await sql.raw(`INSERT INTO verse_search_staging (rowid, split, joined) ${rowsSql}`).execute(connection);
}

export async function swapInStagingTables(connection: Connection): Promise<void> {
  for (const table of ['verse_text', 'verse_search']) {
    await sql.raw(`DROP TABLE ${table}`).execute(connection);
    await sql.raw(`ALTER TABLE ${table}_staging RENAME TO ${table}`).execute(connection);
  }
}
