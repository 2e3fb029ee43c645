import { readWidgetSources, SNAPSHOT_DAY_COUNT, type WidgetSources } from './widget-sources';
import type { Connection } from '../../db/database';
import { addDays, listDates, type LocalDate } from '../../lib/local-date';
import { createExcerpt } from '../../lib/text-excerpt';
import { getStartOfDay } from '../../lib/time-zone';
import type {
  HabitsWidgetContent,
  NoteWidgetContent,
  VerseWidgetContent,
  WidgetDay,
  WidgetSnapshot,
} from '../../services/widget-service';
import { getDailyVerseId } from '../bible/daily-verse';
import { formatCitation, formatVerseLabel } from '../bible/verse-ref';
import { getHabitDayStatus } from '../habits/habit-history';
import { isScheduledOn } from '../habits/habit-schedule';
import { getNotePath, getVersePath } from '../links/routes';
import type { CurrentTime } from '../time/current-time';

/** More than the largest widget shows. */
const MAX_NOTE_EXCERPT_LENGTH = 600;

type CurrentDay = Pick<CurrentTime, 'today' | 'timeZone'>;

export async function readWidgetSnapshot(
  connection: Connection,
  currentDay: CurrentDay,
): Promise<WidgetSnapshot> {
  return buildWidgetSnapshot(await readWidgetSources(connection, currentDay.today), currentDay);
}

/** Returns the content of the iOS widgets, the Android widgets and their preview in Settings. */
function buildWidgetSnapshot(sources: WidgetSources, { today, timeZone }: CurrentDay): WidgetSnapshot {
  const buildDay = (date: LocalDate): WidgetDay => ({
    startsAt: getStartOfDay(date, timeZone),
    verse: buildVerseContent(sources, date),
    habits: buildHabitsContent(sources, date),
  });
  return {
    days: [buildDay(today), ...listDates(addDays(today, 1), SNAPSHOT_DAY_COUNT - 1).map(buildDay)],
    expiresAt: getStartOfDay(addDays(today, SNAPSHOT_DAY_COUNT), timeZone),
    note: buildNoteContent(sources),
  };
}

function buildVerseContent({ translation, dailyVerses }: WidgetSources, date: LocalDate): VerseWidgetContent {
  const verseId = getDailyVerseId(date);
  const verse = dailyVerses.find((dailyVerse) => dailyVerse.verseId === verseId);
  const displayId = verse?.displayId ?? verseId;
  return {
    reference: formatVerseLabel(displayId),
    citation: formatCitation(displayId, translation?.abbreviation),
    text: verse?.text ?? '',
    path: translation ? getVersePath(verseId, 'bible') : '/bible',
  };
}

function buildHabitsContent({ habits }: WidgetSources, date: LocalDate): HabitsWidgetContent {
  return {
    date,
    dueHabits: habits
      .filter(({ schedules }) => isScheduledOn(schedules, date))
      .flatMap((habit) => {
        const status = getHabitDayStatus(habit, date);
        return status === 'skipped'
          ? []
          : { id: habit.id, title: habit.title, isChecked: status === 'checked' };
      }),
    emptyMessage: habits.length === 0 ? 'Begin with one small daily habit.' : 'No habits today. Rest well.',
    path: '/plan?segment=habits',
  };
}

function buildNoteContent({ note }: WidgetSources): NoteWidgetContent {
  if (!note)
    return { heading: 'Pinned note', text: 'Write a note on a verse to see it here.', path: '/bible' };
  return {
    heading: formatVerseLabel(note.displayId),
    text: createExcerpt(note.body, MAX_NOTE_EXCERPT_LENGTH),
    path: getNotePath(note.verseId),
  };
}
