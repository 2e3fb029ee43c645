import { sql } from 'kysely';

import type { Connection } from '../../db/database';
import { insertRows } from '../../db/insert-rows';
import { yieldToEventLoop } from '../../lib/event-loop';
import type { LocalDate } from '../../lib/local-date';
import { listPassagePreviews, type PassagePreview } from '../references/passage';
import { findCitedPassages } from '../references/prose-references';

const REBUILD_BATCH_SIZE = 25;

interface CitingEntry {
  date: LocalDate;
  title: string | null;
  body: string;
}

export async function replaceCitations(connection: Connection, entries: CitingEntry[]): Promise<void> {
  const rows = entries.flatMap(({ date, title, body }) =>
    findCitedPassages(`${title ?? ''}\n${body}`).map((passage, sortOrder) => ({
      date,
      sortOrder,
      ...passage,
    })),
  );
  await connection
    .deleteFrom('journalCitation')
    .where(
      'date',
      'in',
      entries.map(({ date }) => date),
    )
    .execute();
  await insertRows(connection, 'journalCitation', rows);
}

/** Derives the citations of every entry, after the entries were written in bulk. */
export async function rebuildCitations(connection: Connection): Promise<void> {
  let lastDate: LocalDate | undefined = '';
  while (lastDate !== undefined) {
    const entries: CitingEntry[] = await connection
      .selectFrom('journalEntry')
      .select(['date', 'title', 'body'])
      .where('date', '>', lastDate)
      .where(sql<boolean>`concat(title, body) GLOB '*[0-9]*'`)
      .orderBy('date')
      .limit(REBUILD_BATCH_SIZE)
      .execute();
    await replaceCitations(connection, entries);
    await yieldToEventLoop();
    lastDate = entries.at(-1)?.date;
  }
}

export async function listCitedPassages(connection: Connection, date: LocalDate): Promise<PassagePreview[]> {
  const citations = await connection
    .selectFrom('journalCitation')
    .selectAll()
    .where('date', '=', date)
    .orderBy('sortOrder')
    .execute();
  return listPassagePreviews(connection, citations);
}
