import type { LocalDate } from '../../lib/local-date';

export interface PrayerTables {
  prayerRequest: {
    id: string;
    projectId: string | null;
    title: string;
    details: string;
    /** See `toWeekdayMask`. */
    weekdayMask: number;
    createdOn: LocalDate;
    answeredOn: LocalDate | null;
    answerNote: string;
  };
  /** The request was checked as prayed on `date`. */
  prayerCheck: { requestId: string; date: LocalDate };
  /** The devotional flow was finished on `date`. */
  devotionalCompletion: { date: LocalDate };
}

export const PRAYER_SCHEMA = `
  CREATE TABLE prayer_request (
    id TEXT PRIMARY KEY,
    project_id TEXT REFERENCES project (id) ON DELETE SET NULL,
    title TEXT NOT NULL CHECK (title <> ''),
    details TEXT NOT NULL,
    weekday_mask INTEGER NOT NULL CHECK (weekday_mask BETWEEN 1 AND 127),
    created_on TEXT NOT NULL CHECK (created_on IS date(created_on)),
    answered_on TEXT CHECK (answered_on IS date(answered_on)),
    answer_note TEXT NOT NULL
  ) STRICT;
  CREATE INDEX prayer_request_by_project ON prayer_request (project_id);
  CREATE INDEX prayer_request_by_answered_on ON prayer_request (answered_on);

  CREATE TABLE prayer_check (
    request_id TEXT NOT NULL REFERENCES prayer_request (id) ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    PRIMARY KEY (request_id, date)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE devotional_completion (
    date TEXT PRIMARY KEY CHECK (date IS date(date))
  ) STRICT, WITHOUT ROWID;
`;
