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
`;
