import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { type Book, toChapterRef } from '../../core/bible/books';
import { listReadChapterIds } from '../../core/reading/reading-progress';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { groupBy } from '../../lib/group-by';
import { CardList } from '../../ui/card';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';

export function BookList({ books }: { books: readonly Book[] }): ReactNode {
  const { formatCount } = useFormatter();
  const readChapterIds = useDatabaseQuery(['readChapterIds'], listReadChapterIds) ?? [];
  const readIdsByBook = groupBy(readChapterIds, (chapterId) => toChapterRef(chapterId).book);

  function getProgressProps({ number, chapterCount }: Book): Pick<ListRowProps, 'value' | 'accessory'> {
    const readCount = readIdsByBook.get(number)?.length ?? 0;
    if (readCount === 0) return { value: formatCount(chapterCount, 'chapter') };
    return readCount === chapterCount
      ? { accessory: <ReadLabel /> }
      : { value: `${readCount} of ${chapterCount} read` };
  }

  return [...groupBy(books, ({ division }) => division)].map(([division, divisionBooks]) => (
    <Field key={division} label={division}>
      <CardList>
        {divisionBooks.map((book) => (
          <ListRow
            key={book.number}
            title={book.name}
            titleVariant="prose"
            {...getProgressProps(book)}
            onPress={() =>
              router.push(book.chapterCount === 1 ? `/bible/${book.number}/1` : `/bible/${book.number}`)
            }
          />
        ))}
      </CardList>
    </Field>
  ));
}

function ReadLabel(): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={Check} color="primary" size={15} />
      <Text variant="label" color="primary">
        Read
      </Text>
    </Row>
  );
}
