export type ReaderLayout = 'paragraph' | 'verse';

export interface TranslationInfo {
  id: string;
  name: string;
  abbreviation: string;
  description: string;
  /** The path of the bundled asset. */
  sourceRef: string;
  defaultLayout: ReaderLayout;
  /** What the translation prints where others have "the LORD". */
  divineName?: string;
  /** An import with fewer verses fails. */
  minVerseCount: number;
}

export interface TranslationArchive {
  /** Returns the UTF-8 JSON array of the verse records of `book` (1 to 66). */
  readBook: (book: number) => Promise<Uint8Array>;
}

export interface BibleSource {
  /** The first translation is the default. */
  listTranslations: () => [TranslationInfo, ...TranslationInfo[]];
  open: (translationId: string) => Promise<TranslationArchive>;
}
