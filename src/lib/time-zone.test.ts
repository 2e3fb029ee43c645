import { toInstant, toLocalDateTime } from './time-zone';

test.each([
  ['Asia/Tokyo', { date: '2027-07-02', time: '00:30' }],
  ['America/Los_Angeles', { date: '2027-07-01', time: '08:30' }],
  ['Asia/Kathmandu', { date: '2027-07-01', time: '21:15' }],
])('converts an instant to the wall clock of %s', (timeZone, expected) => {
  expect(toLocalDateTime(Date.parse('2027-07-01T15:30:00Z'), timeZone)).toEqual(expected);
});

test('uses the new offset later on the day of a transition', () => {
  expect(toInstant({ date: '2027-03-14', time: '07:00' }, 'America/New_York')).toBe(
    Date.parse('2027-03-14T07:00:00-04:00'),
  );
});

test('moves a skipped time forward by the gap', () => {
  expect(toInstant({ date: '2027-03-14', time: '02:30' }, 'America/New_York')).toBe(
    Date.parse('2027-03-14T03:30:00-04:00'),
  );
});

test('resolves a repeated time to its first occurrence', () => {
  expect(toInstant({ date: '2027-11-07', time: '01:30' }, 'America/New_York')).toBe(
    Date.parse('2027-11-07T01:30:00-04:00'),
  );
});
