import { sql } from 'kysely';

import type { Connection } from '../../db/database';
import { groupBy } from '../../lib/group-by';
import { getStartOfMonth, type LocalDate } from '../../lib/local-date';
import { collapseWhitespace } from '../../lib/text';
import type { VerseId } from '../bible/verse-ref';
import { formatPassage } from '../references/passage';

const EXCERPT_LENGTH = 240;

export interface JournalPreview {
  date: LocalDate;
  title: string | null;
  excerpt: string;
  citationLabels: string[];
}

interface PreviewFilter {
  limit: number;
  date?: LocalDate;
  /** Selects the entries that cite the verse with this display id. */
  citedDisplayId?: VerseId;
}

/** Returns the newest entries first. */
export async function listJournalPreviews(
  connection: Connection,
  { limit, date, citedDisplayId }: PreviewFilter,
): Promise<JournalPreview[]> {
  let query = connection
    .selectFrom('journalEntry')
    .select(['date', 'title', sql<string>`substr(body, 1, ${EXCERPT_LENGTH})`.as('excerpt')]);
  if (date) query = query.where('date', '=', date);
  if (citedDisplayId) query = query.where('date', 'in', selectCitingDates(connection, citedDisplayId));
  const rows = await query.orderBy('date', 'desc').limit(limit).execute();

  const citations = await connection
    .selectFrom('journalCitation')
    .selectAll()
    .where(
      'date',
      'in',
      rows.map((row) => row.date),
    )
    .orderBy('sortOrder')
    .execute();
  const citationsByDate = groupBy(citations, (citation) => citation.date);
  return rows.map((row) => ({
    ...row,
    excerpt: collapseWhitespace(row.excerpt),
    citationLabels: (citationsByDate.get(row.date) ?? []).map(formatPassage),
  }));
}

function selectCitingDates(connection: Connection, displayId: VerseId) {
  return connection
    .selectFrom('journalCitation')
    .select('date')
    .distinct()
    .where('startId', '<=', displayId)
    .where('endId', '>=', displayId);
}

export async function countCitingEntries(connection: Connection, displayId: VerseId): Promise<number> {
  return (await selectCitingDates(connection, displayId).execute()).length;
}

/** Returns null on 29 February, which the previous year lacks. */
export async function findEntryOneYearAgo(
  connection: Connection,
  today: LocalDate,
): Promise<JournalPreview | null> {
  const date = `${Number(today.slice(0, 4)) - 1}${today.slice(4)}`;
  return (await listJournalPreviews(connection, { date, limit: 1 }))[0] ?? null;
}

/** Returns the dates that have an entry in the month that starts on `month`. */
export async function listEntryDates(connection: Connection, month: LocalDate): Promise<LocalDate[]> {
  const rows = await connection
    .selectFrom('journalEntry')
    .select('date')
    .where('date', '>=', month)
    .where('date', '<', getStartOfMonth(month, 1))
    .execute();
  return rows.map(({ date }) => date);
}
