import type { LocalDate } from '../../lib/local-date';
import type { LocalTime } from '../../lib/time-zone';
import type { SqlBoolean } from '../sql-boolean';

/** The activity that checks a habit automatically. */
export type AutoCheckTrigger = 'reading' | 'journal' | 'prayer';

interface HabitDateRow {
  habitId: string;
  date: LocalDate;
}

export interface HabitTables {
  habit: {
    id: string;
    projectId: string | null;
    title: string;
    reminderTime: LocalTime | null;
    autoCheckTrigger: AutoCheckTrigger | null;
    sortOrder: number;
    createdAt: LocalDate;
    archived: SqlBoolean;
  };
  /** Every habit has at least one. The earliest also applies to all dates before `effectiveFrom`. */
  habitSchedule: { habitId: string; effectiveFrom: LocalDate; weekdayMask: number };
  habitCheck: HabitDateRow;
  /** A rest day, which neither extends nor breaks a streak. */
  habitSkip: HabitDateRow;
  /** The user removed the check of `date`, so no trigger may set it again. */
  habitCheckRemoval: HabitDateRow;
}

const HABIT_DATE_DEFINITION = `(
  habit_id TEXT NOT NULL REFERENCES habit (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  PRIMARY KEY (habit_id, date)
) STRICT, WITHOUT ROWID`;

export const HABIT_SCHEMA = `
  CREATE TABLE habit (
    id TEXT PRIMARY KEY,
    project_id TEXT REFERENCES project (id) ON DELETE SET NULL,
    title TEXT NOT NULL CHECK (title <> ''),
    reminder_time TEXT CHECK (reminder_time IS strftime('%H:%M', reminder_time)),
    auto_check_trigger TEXT CHECK (auto_check_trigger IN ('reading', 'journal', 'prayer')),
    sort_order INTEGER NOT NULL,
    created_at TEXT NOT NULL CHECK (created_at IS date(created_at)),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1))
  ) STRICT;

  CREATE TABLE habit_schedule (
    habit_id TEXT NOT NULL REFERENCES habit (id) ON DELETE CASCADE,
    effective_from TEXT NOT NULL CHECK (effective_from IS date(effective_from)),
    weekday_mask INTEGER NOT NULL CHECK (weekday_mask BETWEEN 1 AND 127),
    PRIMARY KEY (habit_id, effective_from)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE habit_check ${HABIT_DATE_DEFINITION};
  CREATE TABLE habit_skip ${HABIT_DATE_DEFINITION};
  CREATE TABLE habit_check_removal ${HABIT_DATE_DEFINITION};
`;
