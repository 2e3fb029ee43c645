import type { Weekday } from '../../lib/local-date';
import type { SqlBoolean } from '../sql-boolean';

export interface SettingsTables {
  /** Holds exactly one row after launch. */
  settings: {
    id: 1;
    translationId: string;
    weekStart: Weekday;
    notificationsOn: SqlBoolean;
    widgetNoteId: string | null;
  };
}

export const SETTINGS_SCHEMA = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    translation_id TEXT NOT NULL,
    week_start INTEGER NOT NULL CHECK (week_start BETWEEN 0 AND 6),
    notifications_on INTEGER NOT NULL CHECK (notifications_on IN (0, 1)),
    widget_note_id TEXT REFERENCES verse_note (id) ON DELETE SET NULL
  ) STRICT;
`;
