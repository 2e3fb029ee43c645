import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { findVersePosition, listVersePositions, type ReaderItem } from '../../core/bible/reader-items';
import type { VerseId } from '../../core/bible/verse-ref';
import { useExitListener } from '../../hooks/use-exit-listener';

/** The distance from the top of the list at which the current verse starts. */
const READING_LINE_OFFSET = 64;
const SCROLL_DEBOUNCE_MS = 250;

interface ReaderScrollProps extends Pick<FlashListProps<ReaderItem>, 'onLoad' | 'onScroll'> {
  ref: RefObject<FlashListRef<ReaderItem> | null>;
}

/** Returns the list props that open the reader at `initialVerseId` and report the verse being read. */
export function useReaderScroll(
  items: ReaderItem[],
  initialVerseId: VerseId | undefined,
  onReadVerse?: (verseId: VerseId) => void,
): ReaderScrollProps {
  const ref = useRef<FlashListRef<ReaderItem>>(null);
  const currentVerseIdRef = useRef(initialVerseId);
  const isPositioningRef = useRef(false);

  // `initialScrollIndex` of FlashList 2.0.2 can leave the rows after that index undrawn.
  async function scrollToCurrentVerse(): Promise<void> {
    const { index, fraction } = findVersePosition(items, currentVerseIdRef.current);
    // The first verse is shown with the chapter heading above it.
    if (index + fraction <= 1 || !ref.current) return;
    isPositioningRef.current = true;
    // `viewPosition` aligns the same fraction of the row and of the list; the offset cancels the list's part.
    const viewOffset = ref.current.getWindowSize().height * fraction - READING_LINE_OFFSET;
    await ref.current.scrollToIndex({ index, viewPosition: fraction, viewOffset, animated: false });
    isPositioningRef.current = false;
  }

  const reportVerse = useDebouncedCallback((scrollOffset: number) => {
    const verses = items.flatMap((item, itemIndex) => {
      const layout = ref.current?.getLayout(itemIndex);
      return layout
        ? listVersePositions(item).map((position) => ({
            ...position,
            y: layout.y + layout.height * position.fraction,
          }))
        : [];
    });
    const currentVerse = verses.findLast(({ y }) => y <= scrollOffset + READING_LINE_OFFSET + 1) ?? verses[0];
    currentVerseIdRef.current = currentVerse?.verseId;
    if (currentVerse) onReadVerse?.(currentVerse.verseId);
  }, SCROLL_DEBOUNCE_MS);
  useExitListener(reportVerse.flush);

  return {
    ref,

    onLoad: scrollToCurrentVerse,
    onScroll({ nativeEvent }) {
      if (!isPositioningRef.current) reportVerse(nativeEvent.contentOffset.y);
    },
  };
}
