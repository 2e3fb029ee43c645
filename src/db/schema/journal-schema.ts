import type { LocalDate } from '../../lib/local-date';
import type { Instant } from '../../lib/time-zone';

export interface JournalTables {
  journalEntry: {
    id: string;
    date: LocalDate;
    title: string | null;
    body: string;
    createdAt: Instant;
    updatedAt: Instant;
  };
  /** A passage that the entry of `date` cites, derived from its text. */
  journalCitation: { date: LocalDate; sortOrder: number; startId: number; endId: number };
}

export const JOURNAL_SCHEMA = `
  CREATE TABLE journal_entry (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE CHECK (date IS date(date)),
    title TEXT,
    body TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE journal_citation (
    date TEXT NOT NULL REFERENCES journal_entry (date) ON DELETE CASCADE,
    sort_order INTEGER NOT NULL,
    start_id INTEGER NOT NULL,
    end_id INTEGER NOT NULL,
    PRIMARY KEY (date, sort_order)
  ) STRICT, WITHOUT ROWID;
`;
