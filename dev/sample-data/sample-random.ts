import { BOOKS, countVerses, listChapters } from '../../src/core/bible/books';
import { formatVerseLabel, toVerseId, type VerseId } from '../../src/core/bible/verse-ref';

// prettier-ignore
const OPENINGS = ['Thank You for', 'Give me patience with', 'I am anxious about', 'Teach me to be faithful in',
  'I saw Your kindness in', 'Forgive my grumbling about', 'Bring peace to', 'I don’t know what to do about'];
// prettier-ignore
export const SUBJECTS = ['the children', 'Zoë’s exams', 'the move', 'Dad’s health', 'our small group', 'the job interview',
  'the garden', 'my sister’s wedding', 'the food bank', 'our marriage', 'the budget', 'the long commute',
  'the Sunday school class', 'my self-control', 'the neighbours', 'an old friend', 'the choir', 'the roof repair'];
// prettier-ignore
const ENDINGS = ['this week', 'even when I am tired', 'before the day begins', 'after such a hard month',
  'more than I can say', 'while we wait', 'once again', 'in this quiet season'];

const CHAPTERS = BOOKS.flatMap(({ number }) => listChapters(number));

export interface SampleRandom {
  /** Returns an integer from 0 to `count - 1`. */
  pickIndex: (count: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  pickVerseId: () => VerseId;
  writeProse: (sentenceCount: number) => string;
}

/** A seeded Lehmer generator, so that a sample is the same on every run. */
export function createSampleRandom(seed: number): SampleRandom {
  let state = seed;

  function pickIndex(count: number): number {
    state = (state * 48_271) % 2_147_483_647;
    return state % count;
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[pickIndex(items.length)];
    if (item === undefined) throw new RangeError('items is empty');
    return item;
  }

  function pickVerseId(): VerseId {
    const chapter = pickItem(CHAPTERS);
    return toVerseId({ ...chapter, verse: 1 + pickIndex(countVerses(chapter)) });
  }

  function writeSentence(): string {
    if (pickIndex(40) === 0) return `I keep returning to ${formatVerseLabel(pickVerseId())}.`;
    return `${pickItem(OPENINGS)} ${pickItem(SUBJECTS)} ${pickItem(ENDINGS)}.`;
  }

  const writeProse = (sentenceCount: number): string =>
    Array.from({ length: sentenceCount }, (_, index) => writeSentence() + (index % 5 === 4 ? '\n\n' : ' '))
      .join('')
      .trim();

  return { pickIndex, pickItem, pickVerseId, writeProse };
}
