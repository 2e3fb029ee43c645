import type { TranslationInfo } from '../../services/bible-source';

export interface BundledTranslation extends TranslationInfo {
  id: 'web' | 'kjv' | 'ylt';
}

const MIN_VERSE_COUNT = 31_000;

export const TRANSLATION_CATALOGUE: [BundledTranslation, ...BundledTranslation[]] = [
  {
    id: 'web',
    name: 'World English Bible',
    abbreviation: 'WEB',
    divineName: 'Yahweh',
    description: 'Clear, modern English',
    sourceRef: 'assets/bible/web.zip',
    defaultLayout: 'paragraph',
    minVerseCount: MIN_VERSE_COUNT,
  },
  {
    id: 'kjv',
    name: 'King James Version',
    abbreviation: 'KJV',
    description: 'The classic text of 1769',
    sourceRef: 'assets/bible/kjv.zip',
    defaultLayout: 'verse',
    minVerseCount: MIN_VERSE_COUNT,
  },
  {
    id: 'ylt',
    name: 'Young’s Literal Translation',
    abbreviation: 'YLT',
    divineName: 'Jehovah',
    description: 'Word for word, for study',
    sourceRef: 'assets/bible/ylt.zip',
    defaultLayout: 'verse',
    minVerseCount: MIN_VERSE_COUNT,
  },
];
