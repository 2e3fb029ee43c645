import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';
import type { CurrentTime } from '../core/time/current-time';
import type { LocalDate } from '../lib/local-date';

export const CurrentTimeContext = createContext<CurrentTime | null>(null);
export const TodayContext = createContext<LocalDate | null>(null);

/** Re-renders every minute and on foreground. */
export function useCurrentTime(): CurrentTime {
  return useRequiredContext(CurrentTimeContext, 'CurrentTimeContext');
}

/** Re-renders only when the local date changes. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
