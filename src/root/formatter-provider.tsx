import { type ReactNode, useMemo, useState } from 'react';

import { useAppStateListener } from '../hooks/use-app-state-listener';
import { FormatterContext } from '../hooks/use-formatter';
import { useServices } from '../hooks/use-services';
import { createFormatter } from '../lib/formatter';

export function FormatterProvider({ children }: { children: ReactNode }): ReactNode {
  const { getLocaleSettings } = useServices();
  const [{ languageTag, uses24HourClock }, setLocaleSettings] = useState(getLocaleSettings);

  // Android changes the locale without restarting the app.
  useAppStateListener(() => setLocaleSettings(getLocaleSettings()));

  const formatter = useMemo(
    () => createFormatter({ languageTag, uses24HourClock }),
    [languageTag, uses24HourClock],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
