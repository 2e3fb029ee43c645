import {
  addDays,
  getDayOfYear,
  getStartOfMonth,
  getStartOfWeek,
  getWeekday,
  isLocalDate,
  listWeekdays,
  MONDAY,
  SATURDAY,
  WEDNESDAY,
} from './local-date';

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['2027-01-09', SATURDAY],
  ['1969-12-24', WEDNESDAY],
])('returns the weekday of %s', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});

test('puts Sunday in the preceding week when weeks start on Monday', () => {
  expect(getStartOfWeek('2027-01-10', MONDAY)).toBe('2027-01-04');
});

test('lists weekdays from the week start', () => {
  expect(listWeekdays(SATURDAY)).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

test('does not skip February when adding a month to 31 January', () => {
  expect(getStartOfMonth('2027-01-31', 1)).toBe('2027-02-01');
});

test('counts 366 days in a leap year', () => {
  expect(getDayOfYear('2028-12-31')).toBe(366);
});

test('accepts a leap day', () => {
  expect(isLocalDate('2028-02-29')).toBe(true);
});

test.each(['2027-02-30', '2027-13-01', '2027-1-9', 'today', ''])('rejects "%s" as a date', (text) => {
  expect(isLocalDate(text)).toBe(false);
});
