import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import { enterText, pressButton, pressControl, renderApp } from '../../../test/render-app';
import { addGoal, addJournalEntry, addPrayerRequest } from '../../../test/test-records';
import { saveNote } from '../../core/verses/note-repository';

async function renderSearch(url) {
  const app = await createTestApp({ translationId: 'web' });
  await addJournalEntry(app, { date: '2026-10-03', body: 'You are my shepherd tonight.' });
  await addPrayerRequest(app, { title: 'A shepherd for our church' });
  await app.write(saveNote, { verseId: 43_003_016, body: 'The shepherd gives himself.' });
  await addGoal(app, { title: 'Learn the shepherd psalm' });
  await renderApp(app, url);
}

test('groups the results as the user types', async () => {
  await renderSearch('/');
  await pressButton('Search');

  await enterText('Search', 'sheph');

  await screen.findByText('Psalm 23:1');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Bible',
    'Prayer list',
    'Journal',
    'Notes',
    'Plan',
  ]);
});

test.each([
  ['Psalm 23:1', 'Psalm 23'],
  ['October 3, 2026', 'Saturday, October 3, 2026'],
  ['Prayer request', 'A shepherd for our church'],
  ['Goal', 'Learn the shepherd psalm'],
])('opens the result "%s" in its context', async (label, heading) => {
  await renderSearch('/search?q=shepherd');

  await pressButton(label);

  expect(await screen.findByRole('heading', { name: heading })).toBeVisible();
});

test('shows one group after See all', async () => {
  await renderSearch('/search?q=God');

  await pressButton(/^See all \d+ in Bible/);

  expect(screen.getByRole('radio', { name: 'Bible' })).toBeChecked();
});

test('limits Bible results to a book', async () => {
  await renderSearch('/search?q=Yahweh&scope=bible');
  await pressButton('Limit to: Whole Bible');

  await pressControl('radio', 'Malachi');

  expect(screen.getByText(/ \d+:\d+$/)).toHaveTextContent('Malachi 4:5');
});

test('jumps to a typed reference', async () => {
  await renderSearch('/search?q=jn%203:16');

  await pressButton('Go to John 3:16');

  expect(await screen.findByRole('heading', { name: 'John 3' })).toBeVisible();
});

test.each(['John 3:99', '"', '*', '('])('shows the empty state for %s', async (query) => {
  await renderSearch('/search');

  await enterText('Search', query);

  expect(await screen.findByText('Nothing found.')).toBeVisible();
});

test('offers the wording of the WEB for a phrase with "the Lord"', async () => {
  await renderSearch('/search?q=the%20lord%20is%20my%20shepherd');

  await pressButton('Search “Yahweh is my shepherd”');

  expect(await screen.findByText('Psalm 23:1')).toBeVisible();
});
