import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ChapterFooter } from './chapter-footer';
import { ReaderBar } from './reader-bar';
import { BackBar } from '../../components/back-bar';
import { NotFoundScreen } from '../../components/not-found-screen';
import { ScriptureReader } from '../../components/reader/scripture-reader';
import { TranslationPrompt } from '../../components/translation-prompt';
import { type ChapterRef, getAdjacentChapter, isExistingChapter, toChapterId } from '../../core/bible/books';
import { getActiveTranslation } from '../../core/bible/translation-repository';
import { isExistingVerse, toVerseId, toVerseRef, type VerseId } from '../../core/bible/verse-ref';
import { getChapter, getVerse } from '../../core/bible/verse-repository';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useUpdatePreferences } from '../../hooks/use-preference';
import { Screen } from '../../ui/screen';
import { Column } from '../../ui/stack';

const MIN_SWIPE_DISTANCE = 60;
/** Left free for the system's back gesture. */
const EDGE_WIDTH = 28;

export function TabReaderScreen(): ReactNode {
  return <ReaderRoute isPushed={false} />;
}

export function PushedReaderScreen(): ReactNode {
  return <ReaderRoute isPushed />;
}

function ReaderRoute({ isPushed }: { isPushed: boolean }): ReactNode {
  const params = useLocalSearchParams<{ book: string; chapter: string; verse?: string }>();
  const chapterRef = { book: Number(params.book), chapter: Number(params.chapter) };
  const verseRef = { ...chapterRef, verse: Number(params.verse) };

  if (!isExistingChapter(chapterRef)) return <NotFoundScreen title="That passage isn’t in the Bible." />;
  return (
    <Screen omittedInset={isPushed ? undefined : 'bottom'}>
      <ChapterReader
        chapterRef={chapterRef}
        verseId={isExistingVerse(verseRef) ? toVerseId(verseRef) : undefined}
        isPushed={isPushed}
      />
    </Screen>
  );
}

function openChapter({ book, chapter }: ChapterRef): void {
  router.setParams({ book, chapter, verse: undefined });
}

interface ChapterReaderProps {
  chapterRef: ChapterRef;
  verseId: VerseId | undefined;
  isPushed: boolean;
}

function ChapterReader({ chapterRef, verseId, isPushed }: ChapterReaderProps): ReactNode {
  const updatePreferences = useUpdatePreferences();
  const page = useDatabaseQuery(
    ['readerPage', chapterRef, verseId],
    async (connection) => {
      // The translation can print a linked verse in another chapter.
      const displayedRef = verseId ? toVerseRef((await getVerse(connection, verseId)).displayId) : chapterRef;
      return {
        verseId,
        translation: await getActiveTranslation(connection),
        chapters: [await getChapter(connection, displayedRef)],
      };
    },
    { keepsPreviousData: true },
  );

  const openedVerseId = verseId ?? toVerseId({ ...chapterRef, verse: 1 });
  // Looking a verse up from another screen does not change `lastReadVerseId`.
  const tracksPosition = !isPushed || verseId === undefined;
  useEffect(() => {
    if (tracksPosition) updatePreferences({ lastReadVerseId: openedVerseId });
  }, [tracksPosition, openedVerseId, updatePreferences]);

  const chapter = page?.chapters[0];
  if (!chapter) return null;
  if (!page.translation) {
    return (
      <>
        <BackBar />
        <TranslationPrompt />
      </>
    );
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('chapter-swipe')
    .runOnJS(true)
    .hitSlop({ horizontal: -EDGE_WIDTH })
    .activeOffsetX([-24, 24])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }) => {
      const adjacentChapter = getAdjacentChapter(chapter, translationX < 0 ? 1 : -1);
      if (adjacentChapter && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) openChapter(adjacentChapter);
    });

  return (
    <>
      <ReaderBar
        chapter={chapter}
        translation={page.translation}
        isPushed={isPushed}
        onOpenChapter={openChapter}
      />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Column fill collapsable={false}>
          <ScriptureReader
            key={`${toChapterId(chapter)}:${page.verseId}`}
            translationId={page.translation.id}
            chapters={page.chapters}
            initialVerseId={page.verseId}
            footer={<ChapterFooter chapter={chapter} onOpenChapter={openChapter} />}
            onOpenChapter={openChapter}
            onReadVerse={
              tracksPosition ? (lastReadVerseId) => updatePreferences({ lastReadVerseId }) : undefined
            }
          />
        </Column>
      </GestureDetector>
    </>
  );
}
