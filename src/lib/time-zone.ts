import { type LocalDate, MS_PER_DAY } from './local-date';
import { memoize } from './memoize';

/** Milliseconds since 1970-01-01T00:00:00Z. */
export type Instant = number;

/** A wall-clock time, as 24-hour `HH:mm`. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

// Hermes caches the device's time zone at launch, so every conversion passes the zone to Intl.
const getWallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const [month, day, year, hour, minute] = getWallClockFormat(timeZone).format(instant).split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return toLocalDateTime(instant, timeZone).date;
}

/** Returns the instant at which a clock in UTC shows the given date and time. */
export function toUtcInstant({ date, time }: LocalDateTime): Instant {
  return Date.parse(`${date}T${time}:00Z`);
}

/**
 * Returns the instant at which clocks in `timeZone` show `dateTime`. At a daylight saving transition,
 * a repeated time resolves to its first occurrence and a skipped time moves forward by the gap.
 */
export function toInstant(dateTime: LocalDateTime, timeZone: string): Instant {
  const utcInstant = toUtcInstant(dateTime);
  const getOffset = (instant: Instant): number => toUtcInstant(toLocalDateTime(instant, timeZone)) - instant;
  const isValidOffset = (offset: number): boolean => getOffset(utcInstant - offset) === offset;

  const offsetBefore = getOffset(utcInstant - MS_PER_DAY);
  if (isValidOffset(offsetBefore)) return utcInstant - offsetBefore;
  const offsetAfter = getOffset(utcInstant + MS_PER_DAY);
  return utcInstant - (isValidOffset(offsetAfter) ? offsetAfter : offsetBefore);
}

export function getStartOfDay(date: LocalDate, timeZone: string): Instant {
  return toInstant({ date, time: '00:00' }, timeZone);
}
