import type { Instant } from '../../lib/time-zone';

export type TranslationStatus = 'none' | 'importing' | 'ready' | 'failed';
export type HighlightColour = 'yellow' | 'green' | 'blue' | 'rose';

/** A `verseId` is a VerseRef packed as `book * 1_000_000 + chapter * 1_000 + verse`. */
export interface BibleTables {
  /** The import state of this device. The row with status `ready` owns the rows of `verseText`. */
  translation: {
    id: string;
    name: string;
    abbreviation: string;
    sourceRef: string;
    importedAt: Instant | null;
    status: TranslationStatus;
  };
  verseText: {
    verseId: number;
    /** The numbers that the translation prints, packed like `verseId`. */
    displayId: number;
    text: string;
    /** JSON of a `VerseLayout`. */
    layout: string | null;
  };
  pin: { id: string; verseId: number; sortOrder: number; createdAt: Instant };
  verseNote: { id: string; verseId: number; body: string; updatedAt: Instant };
  highlight: { verseId: number; colour: HighlightColour; createdAt: Instant };
}

/** Shared with the staging table of the translation import, which is renamed to `verse_text`. */
export const VERSE_TEXT_DEFINITION = `(
  verse_id INTEGER PRIMARY KEY CHECK (verse_id / 1000000 BETWEEN 1 AND 66),
  display_id INTEGER NOT NULL UNIQUE,
  text TEXT NOT NULL CHECK (text <> ''),
  layout TEXT
) STRICT`;

export const BIBLE_SCHEMA = `
  CREATE TABLE translation (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    abbreviation TEXT NOT NULL,
    source_ref TEXT NOT NULL,
    imported_at INTEGER,
    status TEXT NOT NULL CHECK (status IN ('none', 'importing', 'ready', 'failed'))
  ) STRICT;

  CREATE TABLE verse_text ${VERSE_TEXT_DEFINITION};

  CREATE TABLE pin (
    id TEXT PRIMARY KEY,
    verse_id INTEGER NOT NULL UNIQUE CHECK (verse_id / 1000000 BETWEEN 1 AND 66),
    sort_order INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE verse_note (
    id TEXT PRIMARY KEY,
    verse_id INTEGER NOT NULL UNIQUE CHECK (verse_id / 1000000 BETWEEN 1 AND 66),
    body TEXT NOT NULL CHECK (length(body) BETWEEN 1 AND 10000),
    updated_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX verse_note_by_updated_at ON verse_note (updated_at);

  CREATE TABLE highlight (
    verse_id INTEGER PRIMARY KEY CHECK (verse_id / 1000000 BETWEEN 1 AND 66),
    colour TEXT NOT NULL CHECK (colour IN ('yellow', 'green', 'blue', 'rose')),
    created_at INTEGER NOT NULL
  ) STRICT;
`;
