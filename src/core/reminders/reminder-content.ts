import type { ReminderOccurrence } from './reminder-occurrences';
import type { Formatter } from '../../lib/formatter';
import { countDaysBetween } from '../../lib/local-date';
import { type Instant, toLocalDate, toLocalDateTime } from '../../lib/time-zone';
import type { Reminder } from '../../services/notification-service';
import { getItemPath } from '../links/routes';

export function buildReminder(
  { id, fireAt, habits, deadlines }: ReminderOccurrence,
  timeZone: string,
  formatter: Formatter,
): Reminder {
  const titles = [...habits, ...deadlines].map(({ title }) => title);
  const [habit] = habits;
  const [deadline] = deadlines;

  if (habit && titles.length === 1) {
    const body = 'Take a moment for this today.';
    return { id, fireAt, title: habit.title, body, path: getItemPath('habits', habit.id) };
  }
  if (deadline && titles.length === 1) {
    const body = describeDueTime(deadline.dueAt, fireAt, timeZone, formatter);
    return { id, fireAt, title: deadline.title, body, path: getItemPath('deadlines', deadline.id) };
  }
  const body = titles.join(' · ');
  return deadline
    ? { id, fireAt, title: `${titles.length} reminders`, body, path: '/' }
    : { id, fireAt, title: `Time for ${titles.length} habits`, body, path: '/plan?segment=habits' };
}

/** Returns, for example, "Due tomorrow at 5:00 PM", relative to the day of `fireAt`. */
function describeDueTime(dueAt: Instant, fireAt: Instant, timeZone: string, formatter: Formatter): string {
  const { date, time } = toLocalDateTime(dueAt, timeZone);
  const dayCount = countDaysBetween(toLocalDate(fireAt, timeZone), date);
  const dayLabel = ['today', 'tomorrow'][dayCount] ?? formatter.formatDate(date, 'weekdayMonthDay');
  return `Due ${dayLabel} at ${formatter.formatTime(time)}`;
}
