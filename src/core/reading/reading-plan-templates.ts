import { interleaveChapters, listChapterIds } from './reading-schedule';
import type { DayPeriod } from '../../lib/day-period';
import type { ChapterId } from '../bible/books';

export interface ReadingPlanTemplate {
  id: string;
  title: string;
  description: string;
  dayCount: number;
  /** Selects the palette of the plan's illustration. */
  period: DayPeriod;
  listChapterIds: () => ChapterId[];
}

function listBookRange(firstBook: number, lastBook = firstBook): ChapterId[] {
  return listChapterIds(Array.from({ length: lastBook - firstBook + 1 }, (_, index) => firstBook + index));
}

export const READING_PLAN_TEMPLATES: ReadingPlanTemplate[] = [
  {
    id: 'bible-in-a-year',
    title: 'The Bible in a year',
    description: 'Cover to cover',
    dayCount: 365,
    period: 'morning',
    listChapterIds: () => listBookRange(1, 66),
  },
  {
    id: 'both-testaments',
    title: 'Old and New together',
    description: 'Side by side',
    dayCount: 365,
    period: 'evening',
    listChapterIds: () => interleaveChapters(listBookRange(1, 39), listBookRange(40, 66)),
  },
  {
    id: 'new-testament',
    title: 'The New Testament',
    description: 'All 27 books',
    dayCount: 90,
    period: 'day',
    listChapterIds: () => listBookRange(40, 66),
  },
  {
    id: 'gospels',
    title: 'The Gospels',
    description: 'One chapter a day',
    dayCount: 89,
    period: 'morning',
    listChapterIds: () => listBookRange(40, 43),
  },
  {
    id: 'psalms-and-proverbs',
    title: 'Psalms and Proverbs',
    description: 'Prayer and wisdom',
    dayCount: 60,
    period: 'night',
    listChapterIds: () => interleaveChapters(listBookRange(19), listBookRange(20)),
  },
  {
    id: 'psalms-of-comfort',
    title: 'Psalms of comfort',
    description: 'For a hard week',
    dayCount: 7,
    period: 'evening',
    listChapterIds: () => [19_023, 19_027, 19_034, 19_046, 19_091, 19_121, 19_139],
  },
  {
    id: 'christmas',
    title: 'The coming of Christ',
    description: 'Promise to manger',
    dayCount: 7,
    period: 'night',
    listChapterIds: () => [23_009, 33_005, 42_001, 40_001, 42_002, 40_002, 43_001],
  },
  {
    id: 'holy-week',
    title: 'Holy Week',
    description: 'Palm Sunday to Easter',
    dayCount: 8,
    period: 'morning',
    listChapterIds: () => [41_011, 41_012, 41_013, 43_012, 41_014, 41_015, 23_053, 43_020],
  },
  {
    id: 'prison-letters',
    title: 'Letters from prison',
    description: 'Four letters of Paul',
    dayCount: 15,
    period: 'day',
    listChapterIds: () => listChapterIds([49, 50, 51, 57]),
  },
  {
    id: 'john',
    title: 'The Gospel of John',
    description: 'A good place to begin',
    dayCount: 21,
    period: 'evening',
    listChapterIds: () => listBookRange(43),
  },
];
