import { getCalendars, getLocales } from 'expo-localization';

import type { Clock } from '../services/clock';
import type { LocaleSettings } from '../services/locale-settings';

export const clockAdapter: Clock = {
  getNow: () => Date.now(),
  // Hermes caches the time zone at launch, so it is read from the system each time.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export function getLocaleSettings(): LocaleSettings {
  const { firstWeekday, uses24hourClock } = getCalendars()[0];
  return {
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: uses24hourClock,
    // expo-localization numbers Sunday as 1.
    weekStart: (firstWeekday ?? 1) - 1,
  };
}
