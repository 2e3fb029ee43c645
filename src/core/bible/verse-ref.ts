import { countVerses, getChapterLabel } from './books';

/** A verse in the KJV's numbering, which every translation maps to. */
export interface VerseRef {
  book: number;
  chapter: number;
  verse: number;
}

/** A `VerseRef` as one integer that sorts in canonical order: John 3:16 is 43003016. */
export type VerseId = number;

export function toVerseId({ book, chapter, verse }: VerseRef): VerseId {
  return book * 1_000_000 + chapter * 1_000 + verse;
}

export function toVerseRef(verseId: VerseId): VerseRef {
  return {
    book: Math.floor(verseId / 1_000_000),
    chapter: Math.floor(verseId / 1_000) % 1_000,
    verse: verseId % 1_000,
  };
}

export function isExistingVerse({ book, chapter, verse }: VerseRef): boolean {
  return Number.isInteger(verse) && verse >= 1 && verse <= countVerses({ book, chapter });
}

/** Returns, for example, "John 3:16". */
export function formatVerseLabel(verseId: VerseId): string {
  const ref = toVerseRef(verseId);
  return `${getChapterLabel(ref)}:${ref.verse}`;
}

/** Returns, for example, "John 3:16–18, 21" for ascending `verseIds` of one chapter. */
export function formatPassageLabel(verseIds: readonly VerseId[]): string {
  return verseIds
    .map((verseId, index) => {
      if (index === 0) return formatVerseLabel(verseId);
      const { verse } = toVerseRef(verseId);
      if (verseIds[index - 1] !== verseId - 1) return `, ${verse}`;
      return verseIds[index + 1] === verseId + 1 ? '' : `–${verse}`;
    })
    .join('');
}

/** Returns, for example, "John 3:16 · WEB". */
export function formatCitation(verseId: VerseId, abbreviation: string | undefined): string {
  return abbreviation ? `${formatVerseLabel(verseId)} · ${abbreviation}` : formatVerseLabel(verseId);
}
