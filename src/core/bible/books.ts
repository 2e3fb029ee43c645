import chapterSizes from '../../../assets/bible/chapter-sizes.json';

export type Testament = 'old' | 'new';

export interface Book {
  /** 1 (Genesis) to 66 (Revelation). */
  number: number;
  name: string;
  testament: Testament;
  division: string;
  chapterCount: number;
}

export interface ChapterRef {
  book: number;
  chapter: number;
}

/** A `ChapterRef` as one integer that sorts in canonical order: John 3 is 43003. */
export type ChapterId = number;

export const PSALMS = 19;
export const MATTHEW = 40;
const MAX_CONTRACTION_LENGTH = 3;

// prettier-ignore
const BOOK_NAMES_BY_DIVISION = {
  'The Law': ['Genesis', 'Exodus', 'Leviticus', 'Numbers', 'Deuteronomy'],
  'History': ['Joshua', 'Judges', 'Ruth', '1 Samuel', '2 Samuel', '1 Kings', '2 Kings', '1 Chronicles',
    '2 Chronicles', 'Ezra', 'Nehemiah', 'Esther'],
  'Poetry and wisdom': ['Job', 'Psalms', 'Proverbs', 'Ecclesiastes', 'Song of Solomon'],
  'Major prophets': ['Isaiah', 'Jeremiah', 'Lamentations', 'Ezekiel', 'Daniel'],
  'Minor prophets': ['Hosea', 'Joel', 'Amos', 'Obadiah', 'Jonah', 'Micah', 'Nahum', 'Habakkuk', 'Zephaniah',
    'Haggai', 'Zechariah', 'Malachi'],
  'Gospels and Acts': ['Matthew', 'Mark', 'Luke', 'John', 'Acts'],
  'Paul’s letters': ['Romans', '1 Corinthians', '2 Corinthians', 'Galatians', 'Ephesians', 'Philippians',
    'Colossians', '1 Thessalonians', '2 Thessalonians', '1 Timothy', '2 Timothy', 'Titus', 'Philemon'],
  'General letters and Revelation': ['Hebrews', 'James', '1 Peter', '2 Peter', '1 John', '2 John', '3 John',
    'Jude', 'Revelation'],
};

export const BOOKS: readonly Book[] = Object.entries(BOOK_NAMES_BY_DIVISION)
  .flatMap(([division, names]) => names.map((name) => ({ name, division })))
  .map((book, index) => ({
    ...book,
    number: index + 1,
    testament: index + 1 < MATTHEW ? 'old' : 'new',
    chapterCount: chapterSizes.verseCounts[index]?.length ?? 0,
  }));

export function findBook(book: number): Book | undefined {
  return BOOKS[book - 1];
}

export function getBook(book: number): Book {
  const foundBook = findBook(book);
  if (!foundBook) throw new RangeError(`book is ${book}; expected 1 to ${BOOKS.length}`);
  return foundBook;
}

/** Returns 0 for a chapter that does not exist. */
export function countVerses({ book, chapter }: ChapterRef): number {
  return chapterSizes.verseCounts[book - 1]?.[chapter - 1] ?? 0;
}

/** Returns the length of the chapter in the KJV. */
export function countWords({ book, chapter }: ChapterRef): number {
  return chapterSizes.wordCounts[book - 1]?.[chapter - 1] ?? 0;
}

export function isExistingChapter(ref: ChapterRef): boolean {
  return countVerses(ref) > 0;
}

/** Returns the name that stands before one chapter number: "Psalm" for the Psalms. */
export function getCitationName(book: number): string {
  return book === PSALMS ? 'Psalm' : getBook(book).name;
}

export function getChapterLabel({ book, chapter }: ChapterRef): string {
  return `${getCitationName(book)} ${chapter}`;
}

export function toChapterId({ book, chapter }: ChapterRef): ChapterId {
  return book * 1_000 + chapter;
}

export function toChapterRef(chapterId: ChapterId): ChapterRef {
  return { book: Math.floor(chapterId / 1_000), chapter: chapterId % 1_000 };
}

export function listChapters(book: number): ChapterRef[] {
  return Array.from({ length: getBook(book).chapterCount }, (_, index) => ({ book, chapter: index + 1 }));
}

/** Crosses book boundaries. Returns null before Genesis 1 and after Revelation 22. */
export function getAdjacentChapter({ book, chapter }: ChapterRef, direction: 1 | -1): ChapterRef | null {
  const chapterInBook = { book, chapter: chapter + direction };
  if (isExistingChapter(chapterInBook)) return chapterInBook;
  const adjacentBook = findBook(book + direction);
  return adjacentBook
    ? { book: adjacentBook.number, chapter: direction === 1 ? 1 : adjacentBook.chapterCount }
    : null;
}

/** Ignores case, spaces and full stops. Without a match, it tries a contraction ("jn") or a plural ("Revelations"). */
export function filterBooksByName(query: string): Book[] {
  const normalizeName = (name: string): string => name.toLowerCase().replace(/[\s.]/g, '');
  const text = normalizeName(query);
  const books = BOOKS.filter(({ name }) => normalizeName(name).includes(text));
  if (books.length > 0 || !/^\d?[a-z]+$/.test(text)) return books;

  const pattern = new RegExp(
    text.length <= MAX_CONTRACTION_LENGTH ? `^${[...text].join('.*')}` : `^${text.replace(/s$/, '')}`,
  );
  return BOOKS.filter(({ name }) => pattern.test(normalizeName(name)));
}
