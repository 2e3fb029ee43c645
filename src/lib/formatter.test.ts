import { createFormatter } from './formatter';

const americanFormatter = createFormatter({ languageTag: 'en-US', uses24HourClock: null });

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-15', 'Friday, January 15'],
  ['2026-10-03', 'Saturday, October 3, 2026'],
])('formats %s relative to 12 January 2027', (date, expected) => {
  expect(americanFormatter.formatRelativeDate(date, '2027-01-12')).toBe(expected);
});

test('prefers the 24-hour device setting to the convention of the locale', () => {
  expect(createFormatter({ languageTag: 'en-US', uses24HourClock: true }).formatTime('18:05')).toBe('18:05');
});

test('uses the decimal separator of the locale', () => {
  expect(createFormatter({ languageTag: 'de-DE', uses24HourClock: null }).formatNumber(2.5)).toBe('2,5');
});

test.each([
  [1, '1 entry'],
  [3650, '3,650 entries'],
])('formats a count of %d', (count, expected) => {
  expect(americanFormatter.formatCount(count, 'entry', 'entries')).toBe(expected);
});
