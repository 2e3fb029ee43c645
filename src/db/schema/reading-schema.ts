import type { LocalDate } from '../../lib/local-date';
import type { Instant } from '../../lib/time-zone';

/** A `chapterId` is `book * 1_000 + chapter`. */
export interface ReadingTables {
  /** `templateId` is null for a plan that the user composed. */
  readingPlan: { id: string; templateId: string | null; title: string; createdAt: Instant };
  readingPlanDay: {
    planId: string;
    /** Starts at 1. */
    day: number;
    /** JSON array of chapter ids in reading order. */
    chapterIds: string;
    readOn: LocalDate | null;
  };
  chapterRead: { chapterId: number; readOn: LocalDate };
}

export const READING_SCHEMA = `
  CREATE TABLE reading_plan (
    id TEXT PRIMARY KEY,
    template_id TEXT,
    title TEXT NOT NULL CHECK (title <> ''),
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE reading_plan_day (
    plan_id TEXT NOT NULL REFERENCES reading_plan (id) ON DELETE CASCADE,
    day INTEGER NOT NULL CHECK (day >= 1),
    chapter_ids TEXT NOT NULL CHECK (json_array_length(chapter_ids) > 0),
    read_on TEXT CHECK (read_on IS date(read_on)),
    PRIMARY KEY (plan_id, day)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE chapter_read (
    chapter_id INTEGER PRIMARY KEY CHECK (chapter_id / 1000 BETWEEN 1 AND 66),
    read_on TEXT NOT NULL CHECK (read_on IS date(read_on))
  ) STRICT;
`;
