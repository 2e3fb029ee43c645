import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import { pressButton, pressControl, pressText, renderApp } from '../../../test/render-app';
import { addJournalEntry } from '../../../test/test-records';
import { listHighlightedVerses, setHighlights } from '../../core/verses/highlight-repository';

async function openSheet(app, url, verseText) {
  await renderApp(app, url);
  await pressText(verseText);
}

test('copies the verse with its displayed reference and translation', async () => {
  const app = await createTestApp({ translationId: 'web' });
  await openSheet(app, '/bible/45/14', /^to the only wise God/);

  await pressButton('Copy');

  expect(app.copyText).toHaveBeenCalledWith(
    'to the only wise God, through Jesus Christ, to whom be the glory forever! Amen.\nRomans 14:26 (WEB)',
  );
});

test('shows the footnotes of the verse', async () => {
  await openSheet(await createTestApp({ translationId: 'web' }), '/bible/43/3', /^For God so loved/);

  expect(screen.getByText(/^The phrase “only born”/)).toBeVisible();
});

test('highlights several selected verses', async () => {
  const app = await createTestApp({ translationId: 'web' });
  await openSheet(app, '/bible/19/23', 'I shall lack nothing.');
  await pressButton('Select more verses');
  await pressText('He restores my soul.');

  await pressControl('checkbox', 'Highlight in blue');

  expect(await app.read(listHighlightedVerses, 10)).toMatchObject([
    { verseId: 19_023_001, colour: 'blue' },
    { verseId: 19_023_003, colour: 'blue' },
  ]);
});

test('shares several selected verses in their order', async () => {
  const app = await createTestApp({ translationId: 'web' });
  await openSheet(app, '/bible/19/23', 'He leads me beside still waters.');
  await pressButton('Select more verses');
  await pressText('I shall lack nothing.');

  await pressButton('Share');

  expect(app.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Yahweh is my shepherd.* still waters\.\nPsalm 23:1–2 \(WEB\)$/),
  );
});

test('removes a highlight when its colour is pressed again', async () => {
  const app = await createTestApp({ translationId: 'web' });
  await app.write(setHighlights, { verseIds: [19_023_003], colour: 'yellow' });
  await openSheet(app, '/bible/19/23', 'He restores my soul.');

  await pressControl('checkbox', 'Highlight in yellow');

  expect(await app.read(listHighlightedVerses, 10)).toEqual([]);
});

test('compares the verse in all three translations', async () => {
  await openSheet(await createTestApp({ translationId: 'web' }), '/bible/19/23', 'I shall lack nothing.');

  await pressButton('Compare translations');

  expect(await screen.findAllByText(/(Yahweh|The LORD|Jehovah) is my shepherd/)).toHaveLength(3);
});

test('adds the verse to the end of today’s entry and opens it', async () => {
  const app = await createTestApp({ translationId: 'web', now: '2027-01-12T09:00:00-05:00' });
  await addJournalEntry(app, { date: '2027-01-12', body: 'Good morning.' });
  await openSheet(app, '/bible/43/3', /^For God so loved/);

  await pressButton('Write in today’s journal');

  expect((await screen.findByLabelText('Entry')).props.value).toBe('Good morning.\n\nJohn 3:16\n');
});

test('lists the entries that cite the verse', async () => {
  const app = await createTestApp({ translationId: 'web' });
  await addJournalEntry(app, { date: '2026-05-01', body: 'John 3:14-17 at the funeral.' });
  await addJournalEntry(app, { date: '2026-05-02', body: 'John 3:17 at the wedding.' });
  await openSheet(app, '/bible/43/3', /^For God so loved/);

  await pressButton('In your journal');

  expect(await screen.findByText(/ at the /)).toHaveTextContent('John 3:14-17 at the funeral.');
});
