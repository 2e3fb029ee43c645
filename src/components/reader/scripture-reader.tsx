import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ReaderContext, type ReaderState } from './reader-context';
import { ReaderItemView } from './reader-item-view';
import { SelectionBar } from './selection-bar';
import { useReaderLayout } from './use-reader-layout';
import { useReaderScroll } from './use-reader-scroll';
import { useVerseSelection } from './use-verse-selection';
import { VerseSheet } from './verse-sheet';
import { type ChapterRef, toChapterId } from '../../core/bible/books';
import { buildReaderItems, type ReaderItem } from '../../core/bible/reader-items';
import type { VerseId } from '../../core/bible/verse-ref';
import type { Chapter } from '../../core/bible/verse-repository';
import { getVerseAnnotations } from '../../core/verses/verse-annotations';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { usePreference } from '../../hooks/use-preference';
import { sizes, spacing, typography } from '../../ui/tokens';

const LINE_HEIGHT_RATIO = typography.scripture.lineHeight / typography.scripture.fontSize;
const LINK_EMPHASIS_MS = 2500;

interface ScriptureReaderProps {
  translationId: string;
  /** Shown one after another in one scroll. */
  chapters: Chapter[];
  initialVerseId?: VerseId;
  footer?: ReactElement;
  onOpenChapter?: (chapter: ChapterRef) => void;
  /** Receives the verse at the top of the list after each scroll. */
  onReadVerse?: (verseId: VerseId) => void;
}

const renderItem: ListRenderItem<ReaderItem> = ({ item }) => <ReaderItemView item={item} />;

export function ScriptureReader({
  translationId,
  chapters,
  initialVerseId,
  footer,
  onOpenChapter,
  onReadVerse,
}: ScriptureReaderProps): ReactNode {
  const layout = useReaderLayout(translationId);
  const fontSize = usePreference('readerFontSize');
  const showsWordsOfJesusInRed = usePreference('showsWordsOfJesusInRed');
  const items = useMemo(
    () => chapters.flatMap((chapter) => buildReaderItems(chapter, layout)),
    [chapters, layout],
  );
  const scrollProps = useReaderScroll(items, initialVerseId, onReadVerse);
  const { selectedVerses, isMultiple, pressVerse, startMultipleSelection, clearSelection } =
    useVerseSelection();
  const annotations =
    useDatabaseQuery(['verseAnnotations', translationId, chapters.map(toChapterId)], (connection) =>
      getVerseAnnotations(
        connection,
        chapters.flatMap(({ verses }) => verses.map(({ verseId }) => verseId)),
      ),
    ) ?? {};

  const [linkedVerseId, setLinkedVerseId] = useState(initialVerseId);
  useEffect(() => {
    const timeout = setTimeout(() => setLinkedVerseId(undefined), LINK_EMPHASIS_MS);
    return () => clearTimeout(timeout);
  }, []);

  const readerState: ReaderState = {
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    showsWordsOfJesusInRed,
    annotations,
    selectedVerseIds: selectedVerses.map(({ verseId }) => verseId),
    linkedVerseId,
    onPressVerse: pressVerse,
    onOpenChapter,
  };

  return (
    <ReaderContext value={readerState}>
      <FlashList
        // A list with new row heights loads again, which returns it to the current verse.
        key={`${translationId}:${layout}:${fontSize}`}
        {...scrollProps}
        data={items}
        renderItem={renderItem}
        getItemType={(item) => item.type}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
      {isMultiple && (
        <SelectionBar verses={selectedVerses} annotations={annotations} onClose={clearSelection} />
      )}
      {!isMultiple && selectedVerses[0] && (
        <VerseSheet
          verse={selectedVerses[0]}
          annotations={annotations}
          onSelectMore={startMultipleSelection}
          onClose={clearSelection}
        />
      )}
    </ReaderContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.readerMargin, paddingBottom: spacing.xxl },
});
