import {
  type BreakKind,
  type HeadingKind,
  TEXT_STYLES,
  type TextRange,
  type TextStyle,
  type VerseLayout,
  type VerseRecord,
} from '../../src/core/bible/verse-record';
import type { VerseRef } from '../../src/core/bible/verse-ref';

/** Markup stays on its character while the text is corrected, and becomes offsets only at the end. */
export interface Character {
  value: string;
  styles: readonly TextStyle[];
  breakBefore?: BreakKind;
  headingsBefore?: { kind: HeadingKind; text: string }[];
}

export interface VerseDraft extends VerseRef, Pick<VerseRecord, 'displayChapter' | 'displayVerse'> {
  characters: Character[];
  footnotes: string[];
  colophon?: string;
}

export function getPlainText({ characters }: VerseDraft): string {
  return characters.map(({ value }) => value).join('');
}

/** Replaces each match of the global `pattern`. The replacement takes the markup of the match's start. */
export function replaceText(draft: VerseDraft, pattern: RegExp, replacement: string): number {
  const matches = [...getPlainText(draft).matchAll(pattern)];
  for (const { index, 0: matchedText } of matches.toReversed()) {
    const [first] = draft.characters.splice(index, matchedText.length);
    const styles = first?.styles ?? [];
    draft.characters.splice(
      index,
      0,
      ...[...replacement].map((value, offset) => ({ ...(offset === 0 && first), value, styles })),
    );
  }
  return matches.length;
}

export function normalizeSpacing(draft: VerseDraft): void {
  replaceText(draft, /\s+/g, ' ');
  replaceText(draft, /^ | $| (?=[,.;:?!)”’])|(?<=[“‘(—]) | (?=—)/g, '');
  // The WEB drops the space after some words of Jesus.
  replaceText(draft, /(?<=”)(?=[A-Za-z])/g, ' ');
}

export function toVerseRecord(draft: VerseDraft, translationId: string): VerseRecord {
  const { book, chapter, verse, displayChapter, displayVerse, characters, footnotes, colophon } = draft;
  const layout: VerseLayout = {
    breaks: characters.flatMap(({ breakBefore }, offset) => (breakBefore ? [[offset, breakBefore]] : [])),
    headings: characters.flatMap(({ headingsBefore = [] }, offset) =>
      headingsBefore.map(({ kind, text }): [number, HeadingKind, string] => [offset, kind, text]),
    ),
    ...Object.fromEntries(TEXT_STYLES.map((style) => [style, findStyleRanges(characters, style)])),
    colophon,
    footnotes,
  };
  const layoutEntries = Object.entries(layout).filter(([, value]) => value?.length > 0);

  return {
    translationId,
    book,
    chapter,
    verse,
    text: getPlainText(draft),
    displayChapter,
    displayVerse,
    layout: layoutEntries.length > 0 ? Object.fromEntries(layoutEntries) : undefined,
  };
}

/** A range starts and ends on a visible character, and spans the spaces between styled words. */
function findStyleRanges(characters: Character[], style: TextStyle): TextRange[] {
  const ranges: TextRange[] = [];
  let openRange: TextRange | null = null;
  for (const [offset, { value, styles }] of characters.entries()) {
    if (value === ' ') continue;
    if (!styles.includes(style)) {
      openRange = null;
    } else if (openRange) {
      openRange[1] = offset + 1;
    } else {
      openRange = [offset, offset + 1];
      ranges.push(openRange);
    }
  }
  return ranges;
}
