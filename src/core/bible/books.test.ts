import { BOOKS, filterBooksByName, getAdjacentChapter } from './books';

test('has 1,189 chapters', () => {
  expect(BOOKS.reduce((total, { chapterCount }) => total + chapterCount, 0)).toBe(1189);
});

test('continues from Malachi 4 to Matthew 1', () => {
  expect(getAdjacentChapter({ book: 39, chapter: 4 }, 1)).toEqual({ book: 40, chapter: 1 });
});

test('goes back from Proverbs 1 to Psalm 150', () => {
  expect(getAdjacentChapter({ book: 20, chapter: 1 }, -1)).toEqual({ book: 19, chapter: 150 });
});

test.each([
  [{ book: 1, chapter: 1 }, -1],
  [{ book: 66, chapter: 22 }, 1],
])('has no chapter beside %j in direction %d', (chapter, direction) => {
  expect(getAdjacentChapter(chapter, direction)).toBeNull();
});

test.each(['1jo', '1 Jo.', ' 1 JOHN '])('finds 1 John by "%s"', (query) => {
  expect(filterBooksByName(query).map(({ name }) => name)).toEqual(['1 John']);
});

test.each([
  ['1jn', '1 John'],
  ['Revelations', 'Revelation'],
])('finds "%s" as %s', (query, expected) => {
  expect(filterBooksByName(query).map(({ name }) => name)).toEqual([expected]);
});
