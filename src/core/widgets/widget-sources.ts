import type { Connection } from '../../db/database';
import { listDates, type LocalDate } from '../../lib/local-date';
import { getDailyVerseId } from '../bible/daily-verse';
import { getActiveTranslation, type Translation } from '../bible/translation-repository';
import { listVerses, type Verse } from '../bible/verse-repository';
import { type HabitWithHistory, loadHabitHistories } from '../habits/habit-history';
import { listActiveHabits } from '../habits/habit-repository';
import { getSettings } from '../settings/settings-repository';
import { listNotes, type NotedVerse } from '../verses/note-repository';

export const SNAPSHOT_DAY_COUNT = 30;

export interface WidgetSources {
  translation: Translation | null;
  dailyVerses: Verse[];
  /** Active habits, with their checks and skips from today on. */
  habits: HabitWithHistory[];
  /** The note chosen in Settings, or else the latest. */
  note: NotedVerse | null;
}

export async function readWidgetSources(connection: Connection, today: LocalDate): Promise<WidgetSources> {
  const { widgetNoteId } = await getSettings(connection);
  return {
    translation: await getActiveTranslation(connection),
    dailyVerses: await listVerses(connection, listDates(today, SNAPSHOT_DAY_COUNT).map(getDailyVerseId)),
    habits: await loadHabitHistories(connection, await listActiveHabits(connection), today),
    note: (await listNotes(connection, { limit: 1, id: widgetNoteId }))[0] ?? null,
  };
}
