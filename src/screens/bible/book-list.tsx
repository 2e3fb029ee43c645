import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Book } from '../../core/bible/books';
import { useFormatter } from '../../hooks/use-formatter';
import { groupBy } from '../../lib/group-by';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { ListRow } from '../../ui/list-row';

export function BookList({ books }: { books: readonly Book[] }): ReactNode {
  const { formatCount } = useFormatter();

  function describeBook(book: Book): string {
    return formatCount(book.chapterCount, 'chapter');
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
