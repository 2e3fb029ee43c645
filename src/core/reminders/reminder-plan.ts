import { buildReminder } from './reminder-content';
import { listHabitOccurrences, type ReminderOccurrence, toDeadlineOccurrence } from './reminder-occurrences';
import type { ReminderSources } from './reminder-sources';
import type { Formatter } from '../../lib/formatter';
import { MS_PER_DAY } from '../../lib/local-date';
import type { Instant } from '../../lib/time-zone';
import type { Reminder } from '../../services/notification-service';
import type { CurrentTime } from '../time/current-time';

/** iOS keeps 64 requests, and not necessarily the soonest. */
const MAX_PENDING_COUNT = 60;
const PRIORITY_PERIOD_MS = 7 * MS_PER_DAY;
const RENEWAL_NOTICE = 'Open the app to keep your reminders coming.';

export interface ReminderPlan {
  /** What must be pending, in firing order. */
  reminders: Reminder[];
  /** Reminders that still apply although their time has passed. Android can deliver them late. */
  elapsedIds: string[];
}

export function planReminders(
  { habits, deadlines }: ReminderSources,
  currentTime: CurrentTime,
  formatter: Formatter,
): ReminderPlan {
  const { now, timeZone } = currentTime;
  const occurrences = [
    ...listHabitOccurrences(habits, MAX_PENDING_COUNT + 1, currentTime),
    ...deadlines.map(toDeadlineOccurrence),
  ].sort((first, second) => first.fireAt - second.fireAt);

  const upcoming = mergeFirstDayOverflow(
    occurrences.filter(({ fireAt }) => fireAt > now),
    now,
  );
  const selected = selectOccurrences(upcoming, now);
  const firstOmittedIndex = upcoming.findIndex((occurrence) => !selected.has(occurrence));

  return {
    reminders: upcoming
      .filter((occurrence) => selected.has(occurrence))
      .map((occurrence) => buildReminder(occurrence, timeZone, formatter))
      .map((reminder, index) =>
        index === firstOmittedIndex - 1
          ? { ...reminder, body: `${RENEWAL_NOTICE}\n${reminder.body}` }
          : reminder,
      ),
    elapsedIds: occurrences.filter(({ fireAt }) => fireAt <= now).map(({ id }) => id),
  };
}

/** When the next 24 hours alone exceed the limit, the last occurrence that fits also names the excess. */
function mergeFirstDayOverflow(upcoming: ReminderOccurrence[], now: Instant): ReminderOccurrence[] {
  const lastIndex = MAX_PENDING_COUNT - 1;
  const overflow = upcoming.slice(lastIndex).filter(({ fireAt }) => fireAt <= now + MS_PER_DAY);
  if (!overflow[0]) return upcoming;
  const merged = {
    ...overflow[0],
    habits: overflow.flatMap(({ habits }) => habits),
    deadlines: overflow.flatMap(({ deadlines }) => deadlines),
  };
  return [...upcoming.slice(0, lastIndex), merged, ...upcoming.slice(lastIndex + overflow.length)];
}

/** Fills the limit in order of priority: the soonest, the coming week, later deadlines, later habits. */
function selectOccurrences(upcoming: ReminderOccurrence[], now: Instant): Set<ReminderOccurrence> {
  const prioritized = new Set([
    ...upcoming.slice(0, 1),
    ...upcoming.filter(({ fireAt }) => fireAt <= now + PRIORITY_PERIOD_MS),
    ...upcoming.filter(({ deadlines }) => deadlines.length > 0),
    ...upcoming,
  ]);
  return new Set([...prioritized].slice(0, MAX_PENDING_COUNT));
}
