import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../test/create-test-app';
import { enterText, flushUpdates, pressButton, renderApp, setAppState } from '../../test/render-app';
import { addJournalEntry, addPrayerRequest, addProject } from '../../test/test-records';

const PRIVATE_URLS = [
  '/journal',
  '/journal/2027-01-12',
  '/journal?segment=prayers',
  '/prayers/request',
  '/prayers/edit?id=request',
  '/prayers/answer?id=request',
  '/projects/project',
  '/search?q=secret',
  '/verses/43003016/entries',
  '/devotional-flow',
];

async function renderLocked(url) {
  const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
  await addJournalEntry(app, { date: '2027-01-12', body: 'Secret confession about John 3:16' });
  await addPrayerRequest(app, {
    id: 'request',
    title: 'Secret confession',
    projectId: await addProject(app, { id: 'project' }),
  });
  await app.write((connection) =>
    connection.updateTable('prayerRequest').set({ answerNote: 'Secret confession' }).execute(),
  );
  await app.journalLock.setEnabled(true);
  await renderApp(app, url);
  return app;
}

function countPrivateTexts() {
  const options = { includeHiddenElements: true };
  return (
    screen.queryAllByText(/confession/, options).length +
    screen.queryAllByDisplayValue(/confession/, options).length
  );
}

test.each(['/', ...PRIVATE_URLS])('renders no private text at %s while locked', async (url) => {
  await renderLocked(url);

  await screen.findByRole('button', { name: url === '/' ? 'Begin' : /^Unlock/ });
  expect(countPrivateTexts()).toBe(0);
});

test('shows the entry after unlocking', async () => {
  await renderLocked('/journal/2027-01-12');

  await pressButton('Unlock');

  expect(countPrivateTexts()).toBe(1);
});

test.each([
  ['background', 0],
  ['inactive', 2],
])('after the app becomes %s, search shows %d private results', async (status, expected) => {
  const app = await renderLocked('/search?q=secret&scope=journal');
  await pressButton('Unlock to search it');

  await setAppState(app, status);

  expect(countPrivateTexts()).toBe(expected);
});

test.each([
  ['/journal/2027-01-11', 'Entry'],
  ['/prayers/edit', 'Title'],
])('keeps text typed at %s through locking and unlocking', async (url, label) => {
  const app = await renderLocked(url);
  await pressButton('Unlock');
  await enterText(label, 'Half written');

  await setAppState(app, 'background');
  await pressButton('Unlock');

  expect(await screen.findByLabelText(label)).toHaveDisplayValue('Half written');
});

test('hides the app in the app switcher while the lock is enabled', async () => {
  const app = await renderLocked('/');

  expect(app.authentication.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
});

test('shows the app in the app switcher again when the lock is disabled', async () => {
  const app = await renderLocked('/settings');

  fireEvent(await screen.findByLabelText('Lock the journal'), 'valueChange', false);
  await flushUpdates();

  expect(app.authentication.setAppSwitcherProtection).toHaveBeenLastCalledWith(false);
});

test.each([
  ['inactive', true],
  ['active', false],
])('while the app is %s, the privacy cover is shown: %s', async (status, expected) => {
  const app = await renderLocked('/journal/2027-01-12');

  await setAppState(app, status);

  expect(screen.queryAllByLabelText('Hidden by the journal lock').length > 0).toBe(expected);
});
