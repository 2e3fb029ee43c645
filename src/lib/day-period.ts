import type { LocalTime } from './time-zone';

export type DayPeriod = 'morning' | 'day' | 'evening' | 'night';

export function getDayPeriod(time: LocalTime): DayPeriod {
  if (time < '04:00' || time >= '21:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'day' : 'evening';
}
