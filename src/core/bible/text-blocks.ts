import {
  type BreakKind,
  type HeadingKind,
  TEXT_STYLES,
  type TextStyle,
  type VerseLayout,
} from './verse-record';
import { ABSENT_VERSE_TEXT, type ChapterVerse } from './verse-repository';

export interface TextRun {
  text: string;
  styles: TextStyle[];
}

/** The part of one verse that lies in one block. */
export interface VerseSegment {
  verse: ChapterVerse;
  isVerseStart: boolean;
  isVerseEnd: boolean;
  runs: TextRun[];
}

/** A paragraph or a line of poetry, with the headings above it. */
export interface TextBlock {
  kind: BreakKind;
  headings: { kind: HeadingKind; text: string }[];
  segments: VerseSegment[];
}

/** Splits and joins consecutive verses into the blocks of a printed page. */
export function buildTextBlocks(verses: readonly ChapterVerse[]): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const verse of verses) {
    const text = verse.text ?? ABSENT_VERSE_TEXT;
    const { breaks = [], headings = [] } = verse.layout;
    const startOffsets = sortOffsets([0, ...[...breaks, ...headings].map(([offset]) => offset)]);

    for (const [index, start] of startOffsets.entries()) {
      const nextStart = startOffsets[index + 1];
      // The space before a break belongs to neither block.
      const end = nextStart === undefined ? text.length : text.slice(0, nextStart).trimEnd().length;
      const segment = {
        verse,
        isVerseStart: start === 0,
        isVerseEnd: nextStart === undefined,
        runs: buildRuns(text, verse.layout, start, end),
      };
      const breakKind = breaks.find(([offset]) => offset === start)?.[1];
      const blockHeadings = headings
        .filter(([offset]) => offset === start)
        .map(([, kind, text]) => ({ kind, text }));
      const openBlock = breakKind || blockHeadings.length > 0 ? undefined : blocks.at(-1);

      if (openBlock) openBlock.segments.push(segment);
      else blocks.push({ kind: breakKind ?? 'paragraph', headings: blockHeadings, segments: [segment] });
    }
  }
  return blocks;
}

function buildRuns(text: string, layout: VerseLayout, start: number, end: number): TextRun[] {
  const styleOffsets = TEXT_STYLES.flatMap((style) => layout[style] ?? []).flat();
  const runOffsets = sortOffsets([start, ...styleOffsets.filter((offset) => offset > start && offset < end)]);
  return runOffsets.map((offset, index) => ({
    text: text.slice(offset, runOffsets[index + 1] ?? end),
    styles: TEXT_STYLES.filter((style) =>
      layout[style]?.some((range) => range[0] <= offset && offset < range[1]),
    ),
  }));
}

function sortOffsets(offsets: number[]): number[] {
  return [...new Set(offsets)].sort((first, second) => first - second);
}
