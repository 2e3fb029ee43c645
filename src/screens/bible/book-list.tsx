import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { type Book, toChapterRef } from '../../core/bible/books';
import { listReadChapterIds } from '../../core/reading/reading-progress';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { groupBy } from '../../lib/group-by';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { ListRow } from '../../ui/list-row';

export function BookList({ books }: { books: readonly Book[] }): ReactNode {
  const { formatCount } = useFormatter();
  const readChapterIds = useDatabaseQuery(['readChapterIds'], listReadChapterIds) ?? [];
  const readIdsByBook = groupBy(readChapterIds, (chapterId) => toChapterRef(chapterId).book);

  function describeBook({ number, chapterCount }: Book): string {
    const readCount = readIdsByBook.get(number)?.length ?? 0;
    if (readCount === 0) return formatCount(chapterCount, 'chapter');
    return readCount === chapterCount ? 'All read' : `${readCount} of ${chapterCount} read`;
  }

  return [...groupBy(books, ({ division }) => division)].map(([division, divisionBooks]) => (
    <Field key={division} label={division}>
      <CardList>
        {divisionBooks.map((book) => (
          <ListRow
            key={book.number}
            title={book.name}
            titleVariant="prose"
            value={describeBook(book)}
            onPress={() =>
              router.push(book.chapterCount === 1 ? `/bible/${book.number}/1` : `/bible/${book.number}`)
            }
          />
        ))}
      </CardList>
    </Field>
  ));
}
