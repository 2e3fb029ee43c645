import { THOUSANDTHS_PER_UNIT } from './amount';
import { addDays, countDaysBetween, isSameYear, type LocalDate, type Weekday } from './local-date';
import { memoize } from './memoize';
import { type LocalTime, toUtcInstant } from './time-zone';

const DATE_STYLES = {
  /** Tuesday, January 12, 2027 */
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** Tuesday, January 12 */
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 12, 2027 */
  monthDayYear: { month: 'long', day: 'numeric', year: 'numeric' },
  /** Jan 12, 2027 */
  shortMonthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 12 */
  monthDay: { month: 'long', day: 'numeric' },
  /** Jan 12 */
  shortMonthDay: { month: 'short', day: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const REFERENCE_SUNDAY = '2023-01-01';

export type DateStyle = keyof typeof DATE_STYLES;

export interface FormatSettings {
  /** BCP 47, such as `de-DE`. */
  languageTag: string;
  /** Null follows the convention of `languageTag`. */
  uses24HourClock: boolean | null;
}

export interface Formatter {
  languageTag: string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** Returns the month and day, with the year when it is not the year of `today`. */
  formatMonthDay: (date: LocalDate, today: LocalDate) => string;
  /** Returns "Yesterday", "Today", "Tomorrow", or the weekday and date. */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
  formatWeekday: (weekday: Weekday, width: 'long' | 'short' | 'narrow') => string;
  formatTime: (time: LocalTime) => string;
  /** Groups thousands and shows up to three decimals. */
  formatNumber: (value: number) => string;
  formatAmount: (thousandths: number) => string;
  /** Returns, for example, "1 entry" or "3,650 entries". `plural` defaults to `singular` + "s". */
  formatCount: (count: number, singular: string, plural?: string) => string;
}

export function createFormatter({ languageTag, uses24HourClock }: FormatSettings): Formatter {
  // Local dates and times carry no zone, so they are formatted as UTC instants.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], calendar: 'gregory', timeZone: 'UTC' }),
  );
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 3 });

  const formatDate = (date: LocalDate, style: DateStyle): string =>
    getDateFormat(style).format(Date.parse(date));

  return {
    languageTag,
    formatDate,
    formatMonthDay: (date, today) => formatDate(date, isSameYear(date, today) ? 'monthDay' : 'monthDayYear'),
    formatRelativeDate: (date, today) =>
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
      formatDate(date, isSameYear(date, today) ? 'weekdayMonthDay' : 'full'),
    formatWeekday: (weekday, width) => formatDate(addDays(REFERENCE_SUNDAY, weekday), `${width}Weekday`),
    formatTime: (time) => timeFormat.format(toUtcInstant({ date: REFERENCE_SUNDAY, time })),
    formatNumber: (value) => numberFormat.format(value),
    formatAmount: (thousandths) => numberFormat.format(thousandths / THOUSANDTHS_PER_UNIT),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${numberFormat.format(count)} ${count === 1 ? singular : plural}`,
  };
}
