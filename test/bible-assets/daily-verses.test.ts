import { formatLabel, getRecord, loadRecords, TRANSLATION_IDS } from './asset-records';
import dailyVerses from '../../assets/bible/daily-verses.json';
import { MATTHEW } from '../../src/core/bible/books';
import { toVerseId } from '../../src/core/bible/verse-ref';

beforeAll(loadRecords);

describe('daily verses', () => {
  function listDailyRecords(translationId: string): VerseRecord[] {
    return dailyVerses.map(({ book, chapter, verse }) => getRecord(translationId, book, chapter, verse));
  }

  test('have 365 entries', () => {
    expect(dailyVerses).toHaveLength(365);
  });

  test('are distinct', () => {
    expect(new Set(dailyVerses.map(toVerseId)).size).toBe(dailyVerses.length);
  });

  test.each(TRANSLATION_IDS)('have at most 200 characters in %s', (translationId) => {
    expect(listDailyRecords(translationId).filter(({ text }) => text.length > 200)).toEqual([]);
  });

  test('start with a capital letter and end a sentence in the WEB', () => {
    expect(listDailyRecords('web').filter(({ text }) => !/^[“‘]*[A-Z].*[.?!][”’]*$/.test(text))).toEqual([]);
  });

  test('come from at least 50 books', () => {
    expect(new Set(dailyVerses.map(({ book }) => book)).size).toBeGreaterThanOrEqual(50);
  });

  test('include both Testaments in any 8 consecutive days', () => {
    const violations = dailyVerses.slice(0, -7).filter((_, index) => {
      const refs = dailyVerses.slice(index, index + 8);
      return refs.every(({ book }) => book < MATTHEW) || refs.every(({ book }) => book >= MATTHEW);
    });

    expect(violations).toEqual([]);
  });

  test('have the nativity from 24 to 26 December of a common year', () => {
    expect(dailyVerses.slice(357, 360).map(formatLabel)).toEqual(['Luke 2:7', 'Luke 2:11', 'Luke 2:14']);
  });
});
