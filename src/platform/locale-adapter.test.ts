import { getCalendars, getLocales } from 'expo-localization';

import { clockAdapter, getLocaleSettings } from './locale-adapter';
import { MONDAY, SUNDAY } from '../lib/local-date';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test('reads the time zone from the system on every call', () => {
  getCalendars
    .mockReturnValueOnce([{ timeZone: 'America/New_York' }])
    .mockReturnValueOnce([{ timeZone: 'Europe/London' }]);

  expect([clockAdapter.getTimeZone(), clockAdapter.getTimeZone()]).toEqual([
    'America/New_York',
    'Europe/London',
  ]);
});

test.each([
  [1, SUNDAY],
  [2, MONDAY],
  [null, SUNDAY],
])('maps firstWeekday %s to weekStart %i', (firstWeekday, weekStart) => {
  getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock: true }]);
  getLocales.mockReturnValue([{ languageTag: 'de-DE' }]);

  expect(getLocaleSettings()).toEqual({ languageTag: 'de-DE', uses24HourClock: true, weekStart });
});
