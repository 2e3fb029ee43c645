import { readFileSync } from 'node:fs';

import { formatLabel, getRecord, getRecords, loadRecords, TRANSLATION_IDS } from './asset-records';
import {
  BOOKS,
  countVerses,
  countWords,
  listChapters,
  MATTHEW,
  PSALMS,
  toChapterId,
} from '../../src/core/bible/books';
import {
  type HeadingKind,
  TEXT_STYLES,
  type TextStyle,
  type VerseRecord,
} from '../../src/core/bible/verse-record';
import { isExistingVerse, toVerseId } from '../../src/core/bible/verse-ref';
import { groupBy } from '../../src/lib/group-by';

const CHAPTERS = BOOKS.flatMap(({ number }) => listChapters(number));

beforeAll(loadRecords);

function findLabels(translationId: string, predicate: (record: VerseRecord) => unknown): string[] {
  return getRecords(translationId).filter(predicate).map(formatLabel);
}

function listStyledTexts({ text, layout }: VerseRecord, style: TextStyle): string[] {
  return (layout?.[style] ?? []).map(([start, end]) => text.slice(start, end));
}

function listHeadings({ layout }: VerseRecord, headingKind: HeadingKind): string[] {
  return (layout?.headings ?? []).filter(([, kind]) => kind === headingKind).map(([, , text]) => text);
}

/** Returns the verse text, headings and colophon, without the footnotes. */
function listBodyTexts({ text, layout = {} }: VerseRecord): string[] {
  const { headings = [], colophon } = layout;
  return [text, ...headings.map(([, , heading]) => heading), ...(colophon ? [colophon] : [])];
}

function listAllTexts(record: VerseRecord): string[] {
  return [...listBodyTexts(record), ...(record.layout?.footnotes ?? [])];
}

function isWordStart(text: string, offset: number): boolean {
  return offset === 0 || /^[ —][\w“‘(]/.test(text.slice(offset - 1));
}

describe.each(TRANSLATION_IDS)('%s records', (translationId) => {
  test('have the translationId of their archive', () => {
    expect(findLabels(translationId, (record) => record.translationId !== translationId)).toEqual([]);
  });

  test('use only references of the KJV numbering', () => {
    expect(findLabels(translationId, (record) => !isExistingVerse(record))).toEqual([]);
  });

  test('have unique references', () => {
    const records = getRecords(translationId);

    expect(new Set(records.map(toVerseId)).size).toBe(records.length);
  });

  test.each([
    ['source markup', /[<>\\¶{}*_`\uFFFD]|&#?\w+;|--|\b[GH]\d{3}/],
    ['empty string', /^$/],
    ['leading, trailing or repeated whitespace', /^\s|\s$|\s\s/],
    ['space before closing punctuation', / [,.;:?!)]/],
  ])('contain no %s', (_description, pattern) => {
    expect(
      findLabels(translationId, (record) => listAllTexts(record).some((text) => pattern.test(text))),
    ).toEqual([]);
  });

  test('contain no words joined at a capital letter or punctuation', () => {
    const pattern = /[a-z][A-Z“‘(]|[,.;:?!)”][A-Za-z]/;

    expect(
      findLabels(translationId, (record) => listBodyTexts(record).some((text) => pattern.test(text))),
    ).toEqual([]);
  });

  test.each(['breaks', 'headings'] as const)('have %s only at word starts', (key) => {
    expect(
      findLabels(translationId, ({ text, layout }) =>
        layout?.[key]?.some(([offset]) => !isWordStart(text, offset)),
      ),
    ).toEqual([]);
  });

  test.each(TEXT_STYLES)('have ascending, disjoint %s ranges inside the text', (style) => {
    const violations = findLabels(translationId, ({ text, layout }) =>
      layout?.[style]?.some(([start, end], index, ranges) => {
        const previousEnd = ranges[index - 1]?.[1] ?? 0;
        return start < previousEnd || end <= start || end > text.length;
      }),
    );

    expect(violations).toEqual([]);
  });
});

describe('verse numbering', () => {
  test.each([
    ['web', ['Luke 17:36', 'Acts 8:37', 'Acts 15:34', 'Acts 24:7']],
    ['ylt', []],
  ])('%s has every KJV verse except %j', (translationId, expectedLabels) => {
    const verseIds = new Set(getRecords(translationId).map(toVerseId));

    expect(findLabels('kjv', (record) => !verseIds.has(toVerseId(record)))).toEqual(expectedLabels);
  });

  test('the KJV has 31,102 verses', () => {
    expect(getRecords('kjv').length).toBe(31_102);
  });

  test('the WEB displays Romans 16:25-27 as 14:24-26', () => {
    expect([25, 26, 27].map((verse) => getRecord('web', 45, 16, verse))).toMatchObject([
      { displayChapter: 14, displayVerse: 24, text: expect.stringMatching(/^Now to him.*long ages,$/) },
      { displayChapter: 14, displayVerse: 25, text: expect.stringMatching(/^but now.*the nations;$/) },
      { displayChapter: 14, displayVerse: 26, text: expect.stringMatching(/^to the only wise.*Amen\.$/) },
    ]);
  });

  test('the WEB transposes Matthew 23:13 and 23:14', () => {
    expect([13, 14].map((verse) => getRecord('web', MATTHEW, 23, verse))).toMatchObject([
      { displayVerse: 14, text: expect.stringContaining('shut up') },
      { displayVerse: 13, text: expect.stringContaining('devour widows') },
    ]);
  });
});

test('chapter-sizes.json has the verse and word counts of the KJV', () => {
  const expectedSizes = [...groupBy(getRecords('kjv'), toChapterId).values()].map((records) => [
    records.length,
    records.flatMap(({ text }) => text.split(' ')).length,
  ]);

  expect(CHAPTERS.map((chapter) => [countVerses(chapter), countWords(chapter)])).toEqual(expectedSizes);
});

describe('verse text', () => {
  test('includes every correction of errata.tsv', () => {
    const [, ...rows] = readFileSync('scripts/bible/errata.tsv', 'utf8').trimEnd().split('\n');

    const unappliedRows = rows.filter((row) => {
      const [translationId = '', book, chapter, verse, originalText, correctedText = ''] = row.split('\t');
      const { text } = getRecord(translationId, Number(book), Number(chapter), Number(verse));
      return new RegExp(`\\b${originalText}\\b`).test(text) || !text.includes(correctedText);
    });

    expect(unappliedRows).toEqual([]);
  });

  test('has no split compound word in the KJV', () => {
    // "can not celebrate" (Isaiah 38:18) and "every where in" (1 Corinthians 4:17) are the KJV's own text.
    const pattern = /\b(can not(?! celebrate)|(who|whom|what) soever|(?<!every )where (in|of|unto|with))\b/i;

    expect(findLabels('kjv', ({ text }) => pattern.test(text))).toEqual([]);
  });

  test('has no square brackets in the YLT', () => {
    expect(findLabels('ylt', ({ text }) => /[[\]]/.test(text))).toEqual([]);
  });

  test('has a space at the footnote of John 3:16 in the WEB', () => {
    expect(getRecord('web', 43, 3, 16).text).toContain('his only born Son,');
  });

  test('excludes the glossary after Revelation 22:21 in the WEB', () => {
    expect(getRecord('web', 66, 22, 21).text).toBe(
      'The grace of the Lord Jesus Christ be with all the saints. Amen.',
    );
  });
});

describe('layout', () => {
  test.each(['web', 'kjv'])('%s has 116 Psalm titles, each on verse 1', (translationId) => {
    const titledRecords = getRecords(translationId).filter(
      (record) => listHeadings(record, 'title').length > 0,
    );

    expect(titledRecords).toMatchObject(Array(116).fill({ book: PSALMS, verse: 1 }));
  });

  test.each(['web', 'kjv'])('%s labels every eighth verse of Psalm 119', (translationId) => {
    const labels = findLabels(
      translationId,
      (record) =>
        record.book === PSALMS && record.chapter === 119 && listHeadings(record, 'label').length > 0,
    );

    expect(labels).toEqual(Array.from({ length: 22 }, (_, index) => `Psalm 119:${index * 8 + 1}`));
  });

  test('the WEB labels the speakers inside Song of Solomon 1:4', () => {
    expect(listHeadings(getRecord('web', 22, 1, 4), 'label')).toEqual(['Friends', 'Beloved']);
  });

  test('the WEB starts a line at each list item of Ezra 8:2', () => {
    const { text, layout } = getRecord('web', 15, 8, 2);

    expect(layout?.breaks).toEqual([
      [text.indexOf('Of the sons of Phinehas'), 'line'],
      [text.indexOf('Of the sons of Ithamar'), 'line'],
      [text.indexOf('Of the sons of David'), 'line'],
    ]);
  });

  test('the KJV has a colophon on the last verse of each book from Romans to Hebrews', () => {
    expect(findLabels('kjv', ({ layout }) => layout?.colophon)).toEqual([
      'Romans 16:27',
      '1 Corinthians 16:24',
      '2 Corinthians 13:14',
      'Galatians 6:18',
      'Ephesians 6:24',
      'Philippians 4:23',
      'Colossians 4:18',
      '1 Thessalonians 5:28',
      '2 Thessalonians 3:18',
      '1 Timothy 6:21',
      '2 Timothy 4:22',
      'Titus 3:15',
      'Philemon 1:25',
      'Hebrews 13:25',
    ]);
  });

  test('the KJV writes every divine name in upper case', () => {
    const violations = findLabels('kjv', (record) =>
      listStyledTexts(record, 'divineNames').some((name) => !/^[A-Z ]+(’s)?$/.test(name)),
    );

    expect(violations).toEqual([]);
  });

  test.each([
    ['web', '“Come after me, and I will make you fishers for men.”'],
    ['kjv', 'Follow me, and I will make you fishers of men.'],
  ])('%s marks the words of Jesus in Matthew 4:19', (translationId, expectedText) => {
    expect(listStyledTexts(getRecord(translationId, MATTHEW, 4, 19), 'wordsOfJesus')).toEqual([expectedText]);
  });

  test.each(['kjv', 'ylt'])('%s marks the supplied word of Psalm 23:1', (translationId) => {
    expect(listStyledTexts(getRecord(translationId, PSALMS, 23, 1), 'suppliedWords')).toEqual(['is']);
  });
});
