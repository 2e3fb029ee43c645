import { getDailyVerseIndex } from './daily-verse';

test.each([
  ['2027-01-01', 0],
  ['2027-12-31', 364],
  ['2028-12-30', 364],
])('uses the day of the year minus one on %s', (date, expected) => {
  expect(getDailyVerseIndex(date)).toBe(expected);
});

test('wraps to index 0 on 31 December of a leap year', () => {
  expect(getDailyVerseIndex('2028-12-31')).toBe(0);
});
