import { useState } from 'react';

import { toChapterId } from '../../core/bible/books';
import { toVerseRef } from '../../core/bible/verse-ref';
import type { ChapterVerse } from '../../core/bible/verse-repository';

interface VerseSelection {
  /** Verses of one chapter, in order. */
  selectedVerses: ChapterVerse[];
  /** While true, pressing a verse adds or removes it. Otherwise it becomes the only selected verse. */
  isMultiple: boolean;
  pressVerse: (verse: ChapterVerse) => void;
  startMultipleSelection: () => void;
  clearSelection: () => void;
}

const EMPTY_SELECTION = { selectedVerses: [], isMultiple: false };

export function useVerseSelection(): VerseSelection {
  const [selection, setSelection] =
    useState<Pick<VerseSelection, 'selectedVerses' | 'isMultiple'>>(EMPTY_SELECTION);
  return {
    ...selection,
    pressVerse(verse) {
      const selectedVerses = selection.isMultiple ? toggleVerse(selection.selectedVerses, verse) : [verse];
      setSelection(selectedVerses.length > 0 ? { ...selection, selectedVerses } : EMPTY_SELECTION);
    },
    startMultipleSelection: () => setSelection({ ...selection, isMultiple: true }),
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}

function toggleVerse(verses: ChapterVerse[], verse: ChapterVerse): ChapterVerse[] {
  const getChapterId = ({ displayId }: ChapterVerse): number => toChapterId(toVerseRef(displayId));
  const otherVerses = verses.filter(({ verseId }) => verseId !== verse.verseId);
  if (otherVerses.length < verses.length) return otherVerses;
  return [...verses.filter((other) => getChapterId(other) === getChapterId(verse)), verse].sort(
    (first, second) => first.displayId - second.displayId,
  );
}
