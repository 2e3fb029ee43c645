import type { LocalDate } from '../../lib/local-date';
import { type Instant, type LocalTime, toLocalDateTime } from '../../lib/time-zone';
import type { Clock } from '../../services/clock';

/** One reading of the clock. Rules receive it as a parameter and never read the clock themselves. */
export interface CurrentTime {
  now: Instant;
  today: LocalDate;
  time: LocalTime;
  timeZone: string;
}

export function getCurrentTime(clock: Clock): CurrentTime {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  const { date, time } = toLocalDateTime(now, timeZone);
  return { now, today: date, time, timeZone };
}
