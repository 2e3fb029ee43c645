import type { LocalDate } from '../../lib/local-date';
import type { Instant } from '../../lib/time-zone';
import type { SqlBoolean } from '../sql-boolean';

export type GoalStatus = 'active' | 'completed' | 'archived';
export type Recurrence = 'none' | 'daily' | 'weekly' | 'monthly';

export interface PlannerTables {
  project: { id: string; name: string; colour: string; createdAt: Instant; archived: SqlBoolean };
  goal: {
    id: string;
    projectId: string | null;
    title: string;
    description: string;
    targetThousandths: number;
    unit: string;
    currentThousandths: number;
    dueDate: LocalDate | null;
    status: GoalStatus;
    createdAt: Instant;
  };
  goalProgress: { id: string; goalId: string; deltaThousandths: number; at: Instant };
  checklist: {
    id: string;
    projectId: string | null;
    title: string;
    recurrence: Recurrence;
    lastResetAt: Instant;
    /** Null exactly when `recurrence` is `none`. */
    nextResetDate: LocalDate | null;
    createdAt: Instant;
  };
  checklistItem: { id: string; checklistId: string; text: string; sortOrder: number; done: SqlBoolean };
  deadline: {
    id: string;
    projectId: string | null;
    title: string;
    dueAt: Instant;
    notes: string;
    reminderMinutes: number | null;
    /** Null while the deadline is open. */
    doneAt: Instant | null;
  };
}

export const PLANNER_SCHEMA = `
  CREATE TABLE project (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    colour TEXT NOT NULL CHECK (colour GLOB '#??????'),
    created_at INTEGER NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1))
  ) STRICT;

  CREATE TABLE goal (
    id TEXT PRIMARY KEY,
    project_id TEXT REFERENCES project (id) ON DELETE SET NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
    description TEXT NOT NULL,
    target_thousandths INTEGER NOT NULL CHECK (target_thousandths > 0),
    unit TEXT NOT NULL,
    current_thousandths INTEGER NOT NULL CHECK (current_thousandths >= 0),
    due_date TEXT CHECK (due_date IS date(due_date)),
    status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'archived')),
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE goal_progress (
    id TEXT PRIMARY KEY,
    goal_id TEXT NOT NULL REFERENCES goal (id) ON DELETE CASCADE,
    delta_thousandths INTEGER NOT NULL CHECK (delta_thousandths <> 0),
    at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX goal_progress_by_goal ON goal_progress (goal_id, at);

  CREATE TABLE checklist (
    id TEXT PRIMARY KEY,
    project_id TEXT REFERENCES project (id) ON DELETE SET NULL,
    title TEXT NOT NULL CHECK (title <> ''),
    recurrence TEXT NOT NULL CHECK (recurrence IN ('none', 'daily', 'weekly', 'monthly')),
    last_reset_at INTEGER NOT NULL,
    next_reset_date TEXT CHECK (next_reset_date IS date(next_reset_date)),
    created_at INTEGER NOT NULL,
    CHECK ((recurrence = 'none') = (next_reset_date IS NULL))
  ) STRICT;

  CREATE TABLE checklist_item (
    id TEXT PRIMARY KEY,
    checklist_id TEXT NOT NULL REFERENCES checklist (id) ON DELETE CASCADE,
    text TEXT NOT NULL CHECK (text <> ''),
    sort_order INTEGER NOT NULL,
    done INTEGER NOT NULL CHECK (done IN (0, 1))
  ) STRICT;
  CREATE INDEX checklist_item_by_checklist ON checklist_item (checklist_id, sort_order);

  CREATE TABLE deadline (
    id TEXT PRIMARY KEY,
    project_id TEXT REFERENCES project (id) ON DELETE SET NULL,
    title TEXT NOT NULL CHECK (title <> ''),
    due_at INTEGER NOT NULL,
    notes TEXT NOT NULL,
    reminder_minutes INTEGER CHECK (reminder_minutes >= 0),
    done_at INTEGER
  ) STRICT;
  CREATE INDEX deadline_by_due_at ON deadline (due_at);
  CREATE INDEX deadline_by_done_at ON deadline (done_at, due_at);
  CREATE INDEX deadline_by_project ON deadline (project_id);
`;
