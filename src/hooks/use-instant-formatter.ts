import { useCurrentTime } from './use-current-time';
import { useFormatter } from './use-formatter';
import { type Instant, toLocalDateTime } from '../lib/time-zone';

/** Returns a function that formats an instant as, for example, "Today, 7:10 AM". */
export function useInstantFormatter(): (instant: Instant) => string {
  const { formatRelativeDate, formatTime } = useFormatter();
  const { today, timeZone } = useCurrentTime();
  return (instant) => {
    const { date, time } = toLocalDateTime(instant, timeZone);
    return `${formatRelativeDate(date, today)}, ${formatTime(time)}`;
  };
}
