import { toVerseId, type VerseId } from './verse-ref';
import dailyVerses from '../../../assets/bible/daily-verses.json';
import { getDayOfYear, type LocalDate } from '../../lib/local-date';

export function getDailyVerseIndex(date: LocalDate): number {
  return (getDayOfYear(date) - 1) % dailyVerses.length;
}

export function getDailyVerseId(date: LocalDate): VerseId {
  const ref = dailyVerses[getDailyVerseIndex(date)];
  if (!ref) throw new RangeError(`date is "${date}"; expected YYYY-MM-DD`);
  return toVerseId(ref);
}
