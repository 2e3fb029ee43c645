import fc from 'fast-check';
import { sql } from 'kysely';

import { listSearchableItems } from './item-search';
import { searchItemGroups, searchTextGroups } from './search-groups';
import { parseSearchQuery } from './search-query';
import { buildSnippet, markMatches } from './text-matching';
import { assetBibleSource } from '../../../test/asset-bible-source';
import { createTestApp } from '../../../test/create-test-app';
import { addChecklist, addDeadline, addJournalEntry } from '../../../test/test-records';
import { formatVerseLabel } from '../bible/verse-ref';
import { saveNote } from '../verses/note-repository';

async function runSearch(app, query, options = {}) {
  const request = { query, scope: 'all', bookRange: { firstBook: 1, lastBook: 66 }, limit: 50, ...options };
  return {
    ...(await app.read(searchTextGroups, request)),
    ...searchItemGroups(await app.read(listSearchableItems), request),
  };
}

const renderParts = (parts) => parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

describe('in the KJV', () => {
  let app;
  beforeAll(async () => {
    app = await createTestApp({ bibleSource: assetBibleSource, translationId: 'kjv' });
  });

  test.each([
    ["Lord's", /LORD’s/i],
    ['Caesar', /C(æ|ae)sar/],
    ['Bethel', /Beth-el/i],
    ['loving-kindness', /lovingkindness/],
    ['shephe', /shepherd/i],
  ])('every result for "%s" matches %s', async (query, pattern) => {
    const { verses } = await runSearch(app, query, { limit: 20 });

    expect(verses.rows.map(({ text }) => text)).toEqual(Array(20).fill(expect.stringMatching(pattern)));
  });

  test('finds the spelling with a ligature by Caesar', async () => {
    expect((await runSearch(app, 'Caesar Augustus')).verses.rows[0].text).toContain('Cæsar Augustus');
  });

  test('puts exact phrases before other matches', async () => {
    const { verses } = await runSearch(app, 'be still');

    expect(verses.rows.map(({ text }) => Number(/\bbe still\b/i.test(text))).join('')).toMatch(/^1+0+$/);
  });

  test('lists matches in canonical order', async () => {
    const { verses } = await runSearch(app, 'Gethsemane');

    expect(verses.rows.map(({ displayId }) => formatVerseLabel(displayId))).toEqual([
      'Matthew 26:36',
      'Mark 14:32',
    ]);
  });

  test('limits the results and their count to a book', async () => {
    const { verses } = await runSearch(app, 'Gethsemane', { bookRange: { firstBook: 41, lastBook: 41 } });

    expect(verses).toMatchObject({ totalCount: 1, rows: [{ verseId: 41_014_032 }] });
  });

  test('counts the matches beyond the limit', async () => {
    expect((await runSearch(app, 'Gethsemane', { limit: 1 })).verses).toMatchObject({
      totalCount: 2,
      rows: [{ verseId: 40_026_036 }],
    });
  });

  test.each(['"', '*', '(', '%', '-', "'"])('finds nothing for %s', async (query) => {
    expect(await runSearch(app, query)).toEqual({ terms: [] });
  });

  test('reads AND as a word', async () => {
    expect((await runSearch(app, 'a AND', { limit: 1 })).verses.rows[0].text).toMatch(/\band\b/i);
  });

  test('accepts any text as a query', async () => {
    const fragment = fc.oneof(
      fc.constantFrom('"', '*', '(', ')', ':', '^', '-', "'", ' NEAR', ' OR ', ' NOT ', '\0'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(fragment), async (fragments) => {
        await expect(runSearch(app, fragments.join(''))).resolves.toHaveProperty('terms');
      }),
      { seed: 6 },
    );
  });
});

describe.each([
  ['zoe', 'Zoë'],
  ['ZOË', 'zoe'],
  ['zoe', 'Zoe\u0308'],
  ['mum’s', "Mum's"],
  ['dont', 'don’t'],
  ['selfcontrol', 'self-control'],
  ['self control', 'self-control'],
  ['self-control', 'self control'],
  ['coeur', 'cœur'],
  ['молитвой', 'Молитвой'],
])('the query "%s"', (query, word) => {
  const text = `About ${word} today`;

  test(`finds "${word}" in a journal entry`, async () => {
    const app = await createTestApp();
    await addJournalEntry(app, { body: text });

    expect((await runSearch(app, query)).entries.rows).toMatchObject([{ text }]);
  });

  test(`finds "${word}" in a deadline`, async () => {
    const app = await createTestApp();
    await addDeadline(app, { title: text });

    expect((await runSearch(app, query)).planItems.rows).toMatchObject([{ text }]);
  });

  test(`marks "${word}"`, () => {
    expect(renderParts(markMatches(text, parseSearchQuery(query)))).toBe(`About [${word}] today`);
  });
});

test('matches only the last word as a prefix', async () => {
  const app = await createTestApp();
  await addJournalEntry(app, { date: '2027-01-01', body: 'pray always' });
  await addJournalEntry(app, { date: '2027-01-02', body: 'prayer always' });

  expect((await runSearch(app, 'pray alw')).entries.rows).toMatchObject([{ date: '2027-01-01' }]);
});

test('finds a checklist by one of its items', async () => {
  const app = await createTestApp();
  const id = await addChecklist(app, { openTexts: ['Buy candles'] });

  expect((await runSearch(app, 'candles')).planItems.rows).toMatchObject([{ id }]);
});

test.each(['other words', ''])('drops the old words of a note that is changed to "%s"', async (body) => {
  const app = await createTestApp();
  await app.write(saveNote, { verseId: 43_003_016, body: 'mustard' });

  await app.write(saveNote, { verseId: 43_003_016, body });

  expect((await runSearch(app, 'mustard')).notes.totalCount).toBe(0);
});

test('keeps the journal index consistent through edits', async () => {
  const app = await createTestApp();

  for (const body of ['Cæsar', 'self-control', '', 'Zoë']) await addJournalEntry(app, { body });

  expect((await app.read((connection) => sql`PRAGMA integrity_check`.execute(connection))).rows).toEqual([
    { integrityCheck: 'ok' },
  ]);
});

test('cuts a snippet at word boundaries around the longest match', () => {
  const text = `Still ${'before '.repeat(50)}be still ${'after '.repeat(50)}`;

  expect(renderParts(buildSnippet(text, parseSearchQuery('be still')))).toMatch(
    /^…(before )+\[be still\]( after)+…$/,
  );
});

test.each([
  ['Be still. I will be exalted.', '[Be still]. I will be exalted.'],
  ['He will still be wiser.', 'He will [still be] wiser.'],
  ['Be glad, and sit still.', '[Be] glad, and sit [still].'],
])('marks "be still" in "%s"', (text, expected) => {
  expect(renderParts(markMatches(text, parseSearchQuery('be still')))).toBe(expected);
});
