import type { VerseRef } from './verse-ref';

/** UTF-16 offsets into a verse's `text`; `end` is exclusive. */
export type TextRange = [start: number, end: number];

export const TEXT_STYLES = ['wordsOfJesus', 'suppliedWords', 'divineNames'] as const;
export type TextStyle = (typeof TEXT_STYLES)[number];

/** A `stanza` is a `line` with space above it. */
export type BreakKind = 'paragraph' | 'stanza' | 'line' | 'indentedLine' | 'selah';

/** A `title` is a Psalm's superscription. A `label` names a speaker, a Hebrew letter or a book of Psalms. */
export type HeadingKind = 'title' | 'label';

export interface VerseLayout extends Partial<Record<TextStyle, TextRange[]>> {
  /** A verse without a break at offset 0 continues the block of the previous verse. */
  breaks?: [offset: number, kind: BreakKind][];
  headings?: [offset: number, kind: HeadingKind, text: string][];
  /** Printed after the last verse of a book. */
  colophon?: string;
  footnotes?: string[];
}

/** One element of a book's JSON array in a Bible asset. */
export interface VerseRecord extends VerseRef {
  translationId: string;
  text: string;
  displayChapter?: number;
  displayVerse?: number;
  layout?: VerseLayout;
}
