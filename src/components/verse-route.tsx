import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { NotFoundScreen } from './not-found-screen';
import { isExistingVerse, toVerseRef } from '../core/bible/verse-ref';
import { getVerse, type Verse } from '../core/bible/verse-repository';
import { useDatabaseQuery } from '../hooks/use-database-query';

/** Renders `children` with the verse that the route's `verseId` names. */
export function VerseRoute({ children }: { children: (verse: Verse) => ReactNode }): ReactNode {
  const verseId = Number(useLocalSearchParams<{ verseId: string }>().verseId);
  const verse = useDatabaseQuery(['routeVerse', verseId], async (connection) =>
    isExistingVerse(toVerseRef(verseId)) ? getVerse(connection, verseId) : null,
  );

  if (verse === null) return <NotFoundScreen title="That verse isn’t in the Bible." />;
  return verse && <Fragment key={verseId}>{children(verse)}</Fragment>;
}
