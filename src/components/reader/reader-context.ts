import { createContext } from 'react';

import type { ChapterRef } from '../../core/bible/books';
import type { VerseId } from '../../core/bible/verse-ref';
import type { ChapterVerse } from '../../core/bible/verse-repository';
import type { VerseAnnotations } from '../../core/verses/verse-annotations';
import { useRequiredContext } from '../../hooks/use-required-context';

export interface ReaderState {
  fontSize: number;
  lineHeight: number;
  showsWordsOfJesusInRed: boolean;
  annotations: VerseAnnotations;
  selectedVerseIds: readonly VerseId[];
  /** The verse that a link has just opened. */
  linkedVerseId: VerseId | undefined;
  onPressVerse: (verse: ChapterVerse) => void;
  /** Enables the buttons beside a chapter's number. */
  onOpenChapter?: (chapter: ChapterRef) => void;
}

export const ReaderContext = createContext<ReaderState | null>(null);

export function useReaderState(): ReaderState {
  return useRequiredContext(ReaderContext, 'ReaderContext');
}
