/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** 0 (Sunday) to 6 (Saturday). */
export type Weekday = number;

export const SUNDAY = 0;
export const MONDAY = 1;
export const TUESDAY = 2;
export const WEDNESDAY = 3;
export const THURSDAY = 4;
export const FRIDAY = 5;
export const SATURDAY = 6;
export const ALL_WEEKDAYS: Weekday[] = [SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY];

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** Returns the number of days since 1970-01-01. Loops over many dates use day numbers, not strings. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns false for a malformed string and for a date that does not exist, such as `2027-02-30`. */
export function isLocalDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const dayNumber = toDayNumber(text);
  return Number.isInteger(dayNumber) && fromDayNumber(dayNumber) === text;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns `dayCount` consecutive dates from `startDate`. */
export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  const startDayNumber = toDayNumber(startDate);
  return Array.from({ length: dayCount }, (_, index) => fromDayNumber(startDayNumber + index));
}

export function getWeekdayOfDayNumber(dayNumber: number): Weekday {
  return (((dayNumber + THURSDAY) % 7) + 7) % 7;
}

export function getWeekday(date: LocalDate): Weekday {
  return getWeekdayOfDayNumber(toDayNumber(date));
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(weekStart: Weekday): Weekday[] {
  return ALL_WEEKDAYS.map((offset) => (weekStart + offset) % 7);
}

export function getStartOfWeek(date: LocalDate, weekStart: Weekday): LocalDate {
  return addDays(date, -((getWeekday(date) - weekStart + 7) % 7));
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getStartOfMonth(date: LocalDate, monthOffset = 0): LocalDate {
  const utcDate = new Date(date);
  return fromDayNumber(utcDate.setUTCMonth(utcDate.getUTCMonth() + monthOffset, 1) / MS_PER_DAY);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Returns 1 to 366. */
export function getDayOfYear(date: LocalDate): number {
  return countDaysBetween(`${date.slice(0, 4)}-01-01`, date) + 1;
}

export function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** Returns the whole weeks that cover `startDate` to `endDate`. */
export function listWeeks(startDate: LocalDate, endDate: LocalDate, weekStart: Weekday): LocalDate[][] {
  const firstDate = getStartOfWeek(startDate, weekStart);
  const weekCount = Math.floor(countDaysBetween(firstDate, endDate) / 7) + 1;
  return Array.from({ length: weekCount }, (_, index) => listDates(addDays(firstDate, index * 7), 7));
}
