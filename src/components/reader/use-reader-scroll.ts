import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { listVersePositions, type ReaderItem } from '../../core/bible/reader-items';
import type { VerseId } from '../../core/bible/verse-ref';
import { useExitListener } from '../../hooks/use-exit-listener';

/** The distance from the top of the list at which the current verse stands. */
const READING_LINE_OFFSET = 56;
const SCROLL_DEBOUNCE_MS = 250;

interface ReaderScrollProps extends Pick<
  FlashListProps<ReaderItem>,
  'initialScrollIndex' | 'onLoad' | 'onScroll'
> {
  ref: RefObject<FlashListRef<ReaderItem> | null>;
}

/** Returns the list props that open the reader at `initialVerseId` and report the verse being read. */
export function useReaderScroll(
  items: ReaderItem[],
  initialVerseId: VerseId | undefined,
  onReadVerse?: (verseId: VerseId) => void,
): ReaderScrollProps {
  const ref = useRef<FlashListRef<ReaderItem>>(null);
  const findInitialVerse = (item: ReaderItem) =>
    listVersePositions(item).find(({ verseId }) => verseId === initialVerseId);
  const index = initialVerseId === undefined ? -1 : items.findIndex(findInitialVerse);
  const fraction = (items[index] && findInitialVerse(items[index])?.fraction) ?? 0;
  // The first verse is shown with the chapter heading above it.
  const needsScroll = index + fraction > 1;

  function scrollToInitialVerse(): void {
    if (!needsScroll) return;
    const height = ref.current?.getLayout(index)?.height ?? 0;
    void ref.current?.scrollToIndex({
      index,
      viewOffset: Math.ceil(height * fraction) - READING_LINE_OFFSET + 1,
      animated: false,
    });
  }

  const reportVerse = useDebouncedCallback((scrollOffset: number) => {
    const readingLine = scrollOffset + READING_LINE_OFFSET;
    const verses = items.flatMap((item, itemIndex) => {
      const layout = ref.current?.getLayout(itemIndex);
      return layout
        ? listVersePositions(item).map(({ verseId, fraction }) => ({
            verseId,
            y: layout.y + layout.height * fraction,
          }))
        : [];
    });
    const currentVerse = verses.findLast(({ y }) => y <= readingLine) ?? verses[0];
    if (currentVerse) onReadVerse?.(currentVerse.verseId);
  }, SCROLL_DEBOUNCE_MS);
  useExitListener(reportVerse.flush);

  return {
    ref,
    initialScrollIndex: needsScroll ? index : undefined,
    onLoad: scrollToInitialVerse,
    onScroll: (event) => reportVerse(event.nativeEvent.contentOffset.y),
  };
}
