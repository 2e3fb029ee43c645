import { screen } from '@testing-library/react-native';

import { createTestApp } from './create-test-app';
import { advanceTime, enterText, pressButton, pressControl, renderApp } from './render-app';
import { addHabit, addJournalEntry } from './test-records';

/** React gives an element a new props object each time that it renders. */
function getTextProps(text) {
  return screen.getByText(text, { includeHiddenElements: true }).props;
}

test.each([
  ['/', 'Pray'],
  ['/plan?segment=habits', 'Pray, Tuesday, January 12'],
])('checking a habit at %s does not render another habit again', async (url, checkboxName) => {
  const app = await createTestApp();
  await addHabit(app, { title: 'Pray' });
  await addHabit(app, { title: 'Walk' });
  await renderApp(app, url);
  await screen.findByText('Walk');
  await advanceTime(app, 1000);
  const initialProps = getTextProps('Walk');

  await pressControl('checkbox', checkboxName);

  expect(getTextProps('Walk')).toBe(initialProps);
});

test('typing and saving an entry does not render the journal list again', async () => {
  const app = await createTestApp();
  await addJournalEntry(app, { date: '2027-01-11', body: 'Yesterday’s prayer' });
  await renderApp(app, '/journal');
  await pressButton('Write today’s entry');
  const initialProps = getTextProps('Yesterday’s prayer');

  await enterText('Entry', 'L');
  await advanceTime(app, 1000);

  expect(getTextProps('Yesterday’s prayer')).toBe(initialProps);
});

test('a character typed in the search field does not render the results again', async () => {
  await renderApp(await createTestApp({ translationId: 'web' }), '/search?q=shep');
  await screen.findByText('Psalm 23:1');
  const initialProps = getTextProps('Psalm 23:1');

  await enterText('Search', 'sheph');

  expect(getTextProps('Psalm 23:1')).toBe(initialProps);
});
