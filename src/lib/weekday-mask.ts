import { ALL_WEEKDAYS, type Weekday } from './local-date';

/** Packs weekdays into an integer in which bit N is set for weekday N. */
export function toWeekdayMask(weekdays: readonly Weekday[]): number {
  return weekdays.reduce((mask, weekday) => mask | (1 << weekday), 0);
}

export function fromWeekdayMask(mask: number): Weekday[] {
  return ALL_WEEKDAYS.filter((weekday) => (mask & (1 << weekday)) !== 0);
}
