import { formatPassageLabel } from './verse-ref';

test.each([
  [[19_023_001], 'Psalm 23:1'],
  [[43_003_016, 43_003_017, 43_003_018], 'John 3:16–18'],
  [[43_003_014, 43_003_016, 43_003_017, 43_003_021], 'John 3:14, 16–17, 21'],
])('labels %j as %s', (verseIds, expected) => {
  expect(formatPassageLabel(verseIds)).toBe(expected);
});
