import {
  type ChapterId,
  countWords,
  getBook,
  getChapterLabel,
  listChapters,
  toChapterId,
  toChapterRef,
} from '../bible/books';

/** Returns a function that gives the number of words before the chapter at an index of `chapterIds`. */
function createWordOffsetLookup(chapterIds: readonly ChapterId[]): (index: number) => number {
  let totalWordCount = 0;
  const endOffsets = chapterIds.map((chapterId) => (totalWordCount += countWords(toChapterRef(chapterId))));
  return (index) => endOffsets[index - 1] ?? 0;
}

export function listChapterIds(books: readonly number[]): ChapterId[] {
  return books.flatMap(listChapters).map(toChapterId);
}

/** Splits `chapterIds`, in order, into `dayCount` days of similar length. No day is empty. */
export function divideIntoDays(chapterIds: readonly ChapterId[], dayCount: number): ChapterId[][] {
  const chapterCount = chapterIds.length;
  if (dayCount < 1 || dayCount > chapterCount)
    throw new RangeError(`dayCount is ${dayCount}; expected 1 to ${chapterCount}`);
  const getWordOffset = createWordOffsetLookup(chapterIds);

  /** Returns the index at which the first of `partCount` equal parts of a range of chapters ends. */
  function findSplitIndex(startIndex: number, endIndex: number, partCount: number): number {
    const targetOffset =
      getWordOffset(startIndex) + (getWordOffset(endIndex) - getWordOffset(startIndex)) / partCount;
    let index = startIndex + 1;
    while (
      index <= endIndex - partCount &&
      (getWordOffset(index) + getWordOffset(index + 1)) / 2 <= targetOffset
    )
      index++;
    return index;
  }

  const boundaries = [0];
  for (let day = 0; day < dayCount; day++) {
    boundaries.push(findSplitIndex(boundaries[day] ?? 0, chapterCount, dayCount - day));
  }
  // A long chapter leaves the day before it short, so each pair of days is evened out, last pair first.
  for (let day = dayCount - 1; day > 0; day--) {
    boundaries[day] = findSplitIndex(boundaries[day - 1] ?? 0, boundaries[day + 1] ?? chapterCount, 2);
  }
  return boundaries
    .slice(1)
    .map((endIndex, day) =>
      chapterIds.slice(boundaries[day], endIndex).sort((first, second) => first - second),
    );
}

/** Merges sequences of chapters so that they advance at the same pace and end together. */
export function interleaveChapters(...sequences: ChapterId[][]): ChapterId[] {
  return sequences
    .flatMap((chapterIds) => {
      const getWordOffset = createWordOffsetLookup(chapterIds);
      return chapterIds.map((chapterId, index) => ({
        chapterId,
        position: getWordOffset(index) / getWordOffset(chapterIds.length),
      }));
    })
    .sort((first, second) => first.position - second.position)
    .map(({ chapterId }) => chapterId);
}

/** Returns, for example, "Genesis 1–3, Matthew 1". */
export function formatChapters(chapterIds: readonly ChapterId[]): string {
  return chapterIds
    .map((chapterId, index) => {
      const ref = toChapterRef(chapterId);
      const isContinued = chapterIds[index + 1] === chapterId + 1;
      if (chapterIds[index - 1] === chapterId - 1) return isContinued ? '' : `–${ref.chapter}`;
      const { name, chapterCount } = getBook(ref.book);
      const label = isContinued ? `${name} ${ref.chapter}` : getChapterLabel(ref);
      return (index > 0 ? ', ' : '') + (chapterCount === 1 ? name : label);
    })
    .join('');
}
