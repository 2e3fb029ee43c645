import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChapterGrid } from './chapter-grid';
import { BackBar } from '../../components/back-bar';
import { ScreenTitle } from '../../components/detail-screen';
import { NotFoundScreen } from '../../components/not-found-screen';
import { findBook } from '../../core/bible/books';
import { getChapterPath } from '../../core/links/routes';
import { useFormatter } from '../../hooks/use-formatter';
import { Screen, ScreenScrollView } from '../../ui/screen';

export function ChapterListScreen(): ReactNode {
  const { formatCount } = useFormatter();
  const book = findBook(Number(useLocalSearchParams<{ book: string }>().book));

  if (!book) return <NotFoundScreen title="That book isn’t in the Bible." />;
  return (
    <Screen omittedInset="bottom">
      <BackBar />
      <ScreenScrollView>
        <ScreenTitle title={book.name} subtitle={formatCount(book.chapterCount, 'chapter')} />
        <ChapterGrid
          book={book.number}
          onSelect={(chapter) => router.push(getChapterPath(chapter, 'bible'))}
        />
      </ScreenScrollView>
    </Screen>
  );
}
