import type { LocalDate } from '../lib/local-date';
import type { Instant } from '../lib/time-zone';

// iOS stores widget content in a property list, which cannot hold null. Each `path` is the route of a tap.

export interface VerseWidgetContent {
  /** For example, "Psalm 46:10". */
  reference: string;
  /** For example, "Psalm 46:10 · WEB". */
  citation: string;
  /** Empty without a translation. */
  text: string;
  path: string;
}

export interface NoteWidgetContent {
  heading: string;
  text: string;
  path: string;
}

export interface WidgetHabit {
  id: string;
  title: string;
  isChecked: boolean;
}

export interface HabitsWidgetContent {
  date: LocalDate;
  dueHabits: WidgetHabit[];
  /** Shown when `dueHabits` is empty. */
  emptyMessage: string;
  path: string;
}

export interface WidgetDay {
  startsAt: Instant;
  verse: VerseWidgetContent;
  habits: HabitsWidgetContent;
}

export interface WidgetSnapshot {
  /** Consecutive days, starting today. */
  days: [WidgetDay, ...WidgetDay[]];
  /** The end of the last day. */
  expiresAt: Instant;
  note: NoteWidgetContent;
}

/** A press on a habit that the widget stored because it cannot open the database. */
export interface WidgetAction {
  actionId: string;
  habitId: string;
  date: LocalDate;
  isChecked: boolean;
}

export interface WidgetService {
  /** Returns the actions since the last `publishSnapshot`. Those of one date are in the order of the presses. */
  listPendingActions: () => Promise<WidgetAction[]>;
  /** Replaces the content of all widgets, which erases the pending actions. */
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
