import { useFormatter } from './use-formatter';
import { useSettings } from './use-settings';
import { ALL_WEEKDAYS, listWeekdays, SUNDAY, type Weekday } from '../lib/local-date';

/** Returns "Every day", or the short names in the order of the user's week. */
export function useWeekdaysLabel(weekdays: readonly Weekday[]): string {
  const { formatWeekday } = useFormatter();
  const weekStart = useSettings()?.weekStart ?? SUNDAY;
  if (weekdays.length === ALL_WEEKDAYS.length) return 'Every day';
  return listWeekdays(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, weekdays.length === 1 ? 'long' : 'short'))
    .join(', ');
}
