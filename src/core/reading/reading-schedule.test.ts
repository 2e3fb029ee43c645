import fc from 'fast-check';

import { toNewPlan } from './reading-plan-repository';
import { READING_PLAN_TEMPLATES } from './reading-plan-templates';
import { divideIntoDays, formatChapters, listChapterIds } from './reading-schedule';
import { BOOKS, countWords, toChapterRef } from '../bible/books';

const BOOK_NUMBERS = BOOKS.map(({ number }) => number);
const getDays = (templateId) =>
  toNewPlan(
    READING_PLAN_TEMPLATES.find(({ id }) => id === templateId),
    1,
  ).days;
const countDayWords = (chapterIds) =>
  chapterIds.reduce((total, chapterId) => total + countWords(toChapterRef(chapterId)), 0);

describe.each(['bible-in-a-year', 'both-testaments'])('the plan %s', (templateId) => {
  test('has each of the 1,189 chapters exactly once', () => {
    expect(
      getDays(templateId)
        .flat()
        .sort((first, second) => first - second),
    ).toEqual(listChapterIds(BOOK_NUMBERS));
  });

  test('keeps every day within half of the average length', () => {
    const wordCounts = getDays(templateId).map(countDayWords);
    const average = countDayWords(listChapterIds(BOOK_NUMBERS)) / 365;

    expect(wordCounts.filter((count) => Math.abs(count - average) > average / 2)).toEqual([]);
  });
});

test.each(READING_PLAN_TEMPLATES)(
  'the plan $id has text on each of its $dayCount days',
  ({ id, dayCount }) => {
    expect(getDays(id).filter((chapterIds) => countDayWords(chapterIds) > 0)).toHaveLength(dayCount);
  },
);

test('starts both Testaments on the first day of the combined plan', () => {
  expect(formatChapters(getDays('both-testaments')[0])).toMatch(/^Genesis 1.*, Matthew 1$/);
});

test('divides any choice of books into non-empty days that keep its order', () => {
  fc.assert(
    fc.property(fc.subarray(BOOK_NUMBERS, { minLength: 1 }), fc.nat(), (books, daySeed) => {
      const chapterIds = listChapterIds(books);
      const dayCount = 1 + (daySeed % chapterIds.length);

      const days = divideIntoDays(chapterIds, dayCount);

      expect(days.filter((day) => day.length > 0)).toHaveLength(dayCount);
      expect(days.flat()).toEqual(chapterIds);
    }),
    { seed: 7 },
  );
});

test.each([
  [[19_023], 'Psalm 23'],
  [[19_001, 19_002, 19_003, 20_001], 'Psalms 1–3, Proverbs 1'],
  [[64_001, 65_001, 66_001], '3 John, Jude, Revelation 1'],
])('formats %j as %s', (chapterIds, expected) => {
  expect(formatChapters(chapterIds)).toBe(expected);
});
