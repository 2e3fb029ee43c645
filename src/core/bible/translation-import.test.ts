import { sql } from 'kysely';

import { importTranslation } from './translation-import';
import { getActiveTranslation, listStoredTranslations } from './translation-repository';
import { getVerse } from './verse-repository';
import { assetBibleSource } from '../../../test/asset-bible-source';
import { createTestApp } from '../../../test/create-test-app';
import { createFakeBibleSource } from '../../../test/fakes/fake-bible-source';
import { getSettings } from '../settings/settings-repository';
import { startApp } from '../startup/start-app';

const listVerseRows = (connection) => connection.selectFrom('verseText').selectAll().execute();
const listStagingTables = async (connection) =>
  (
    await sql`SELECT name FROM sqlite_schema WHERE type = 'table' AND name LIKE '%staging%'`.execute(
      connection,
    )
  ).rows;

function importAndCancelAtBook(app, translationId, bookNumber) {
  const controller = new AbortController();
  return importTranslation(app, translationId, {
    signal: controller.signal,
    onProgress: ({ number }) => number === bookNumber && controller.abort(),
  });
}

/** Starts an import that never continues past `bookNumber`, as when the process is killed. */
async function importUntilBook(app, translationId, bookNumber) {
  const archive = await app.bibleSource.open(translationId);
  await new Promise((resolve) => {
    const readBook = (book) => (book === bookNumber ? new Promise(() => resolve()) : archive.readBook(book));
    void importTranslation(
      { ...app, bibleSource: { ...app.bibleSource, open: async () => ({ readBook }) } },
      translationId,
    );
  });
}

test('replaces the text of the previous translation', async () => {
  const app = await createTestApp({ translationId: 'web' });

  await importTranslation(app, 'kjv');

  expect((await app.read(getVerse, 19_023_001)).text).toBe('The LORD is my shepherd; I shall not want.');
});

test('stores the imported translation in the settings', async () => {
  const app = await createTestApp({ translationId: 'ylt' });

  expect((await app.read(getSettings)).translationId).toBe('ylt');
});

test('imports all verses of the bundled WEB', async () => {
  const app = await createTestApp({ bibleSource: assetBibleSource, translationId: 'web' });

  expect(await app.read(listVerseRows)).toHaveLength(31_098);
});

test('uses at most 300 SQL statements', async () => {
  const app = await createTestApp({ bibleSource: assetBibleSource });
  const spies = [jest.spyOn(app.sqlDriver, 'executeStatement'), jest.spyOn(app.sqlDriver, 'executeScript')];

  await importTranslation(app, 'kjv');

  expect(spies.flatMap(({ mock }) => mock.calls).length).toBeLessThanOrEqual(300);
});

test('yields to timers between books', async () => {
  const app = await createTestApp();
  const events = [];

  await importTranslation(app, 'web', {
    onProgress({ name }) {
      events.push(name);
      setTimeout(() => events.push('timer'), 0);
    },
  });

  expect(events.slice(0, 4)).toEqual(['Genesis', 'timer', 'Exodus', 'timer']);
});

test.each([1, 43, 66])('keeps the old text after a cancellation at book %d', async (bookNumber) => {
  const app = await createTestApp({ translationId: 'web' });
  const expected = await app.read(listVerseRows);

  await importAndCancelAtBook(app, 'kjv', bookNumber);

  expect(await app.read(listVerseRows)).toEqual(expected);
});

test('fails below the minimum verse count', async () => {
  const app = await createTestApp({ bibleSource: createFakeBibleSource({ minVerseCount: 31_000 }) });

  await expect(importTranslation(app, 'kjv')).rejects.toThrow(
    /"kjv" has \d+ verses; expected at least 31000/,
  );
  expect(await app.read(listStoredTranslations)).toMatchObject([{ id: 'kjv', status: 'failed' }]);
});

test.each([
  /INSERT INTO verse_text_staging/,
  /INSERT INTO verse_search_staging/,
  /RENAME TO verse_search/,
  /update "settings"/,
])('keeps the old text when the statement %s fails', async (pattern) => {
  const app = await createTestApp({ translationId: 'web' });
  const expected = await app.read(listVerseRows);
  app.failStatements(pattern);

  await expect(importTranslation(app, 'kjv')).rejects.toThrow('disk is full');
  expect(await app.read(listVerseRows)).toEqual(expected);
});

describe('after a killed process', () => {
  test('the next launch has the old text', async () => {
    const app = await createTestApp({ translationId: 'web' });
    const expected = await app.read(listVerseRows);
    await importUntilBook(app, 'kjv', 44);

    await startApp(app);

    expect(await app.read(listVerseRows)).toEqual(expected);
  });

  test('the next launch drops the staging tables', async () => {
    const app = await createTestApp();
    await importUntilBook(app, 'kjv', 44);

    await startApp(app);

    expect(await app.read(listStagingTables)).toEqual([]);
  });

  test('the next launch marks the import as failed', async () => {
    const app = await createTestApp();
    await importUntilBook(app, 'kjv', 44);

    await startApp(app);

    expect(await app.read(listStoredTranslations)).toMatchObject([{ id: 'kjv', status: 'failed' }]);
  });
});

test('cancels a running import when another starts', async () => {
  const app = await createTestApp();

  const outcomes = await Promise.all([
    app.translationImporter.startImport('kjv'),
    app.translationImporter.startImport('ylt'),
  ]);

  expect(outcomes).toEqual(['cancelled', 'ready']);
  expect((await app.read(getActiveTranslation)).id).toBe('ylt');
});
