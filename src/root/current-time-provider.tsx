import { type ReactNode, useEffect, useState } from 'react';

import { getCurrentTime } from '../core/time/current-time';
import { useAppStateListener } from '../hooks/use-app-state-listener';
import { CurrentTimeContext, TodayContext } from '../hooks/use-current-time';
import { useServices } from '../hooks/use-services';
import { MS_PER_MINUTE } from '../lib/local-date';

/** The app's only clock timer. It fires at the start of each minute. */
export function CurrentTimeProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => getCurrentTime(clock));

  useEffect(() => {
    const delayMs = MS_PER_MINUTE - (currentTime.now % MS_PER_MINUTE);
    const timeout = setTimeout(() => setCurrentTime(getCurrentTime(clock)), delayMs);
    return () => clearTimeout(timeout);
  }, [clock, currentTime]);

  useAppStateListener((status) => {
    if (status === 'active') setCurrentTime(getCurrentTime(clock));
  });

  return (
    <CurrentTimeContext value={currentTime}>
      <TodayContext value={currentTime.today}>{children}</TodayContext>
    </CurrentTimeContext>
  );
}
