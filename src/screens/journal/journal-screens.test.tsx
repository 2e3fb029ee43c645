import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import {
  advanceTime,
  enterText,
  pressButton,
  pressDialogButton,
  pressText,
  renderApp,
  setAppState,
} from '../../../test/render-app';
import { addJournalEntry } from '../../../test/test-records';

function listEntries(app) {
  return app.read((connection) => connection.selectFrom('journalEntry').select(['date', 'body']).execute());
}

async function renderEditor(options) {
  const app = await createTestApp(options);
  await renderApp(app, '/journal/2027-01-12');
  return app;
}

describe('autosave', () => {
  test('saves after one second of idle', async () => {
    const app = await renderEditor();
    await enterText('Entry', 'L');
    await screen.findByText('Saving…');

    await advanceTime(app, 1000);

    expect(screen.getByText('Saved')).toBeVisible();
    expect(await listEntries(app)).toEqual([{ date: '2027-01-12', body: 'L' }]);
  });

  test('saves within five seconds of continuous typing', async () => {
    const app = await renderEditor();

    for (let length = 1; length <= 10; length++) {
      await enterText('Entry', 'a'.repeat(length));
      await advanceTime(app, 500);
    }

    expect(await listEntries(app)).toHaveLength(1);
  });

  test('keeps all text of 60 seconds of typing when the app goes to the background', async () => {
    const app = await renderEditor();
    for (let length = 1; length <= 70; length++) {
      await advanceTime(app, 870);
      await enterText('Entry', 'a'.repeat(length));
    }

    await setAppState(app, 'background');

    expect(await listEntries(app)).toEqual([{ date: '2027-01-12', body: 'a'.repeat(70) }]);
  });

  test('saves text typed after midnight under the date on which the editor opened', async () => {
    const app = await renderEditor({ now: '2027-01-12T23:59:00-05:00' });
    await advanceTime(app, 120_000);

    await enterText('Entry', 'Late prayer');
    await pressButton('Back');

    expect(await listEntries(app)).toEqual([{ date: '2027-01-12', body: 'Late prayer' }]);
  });

  test('creates no entry for a date that is left blank', async () => {
    const app = await renderEditor();

    await pressButton('Back');

    expect(await listEntries(app)).toEqual([]);
  });

  test('retries a failed write from the status button', async () => {
    const app = await renderEditor();
    const restoreStatements = app.failStatements(/insert into "journal_entry"/);
    await enterText('Entry', 'Keep this');
    await advanceTime(app, 1000);
    restoreStatements();

    await pressButton('Not saved');

    expect(await listEntries(app)).toEqual([{ date: '2027-01-12', body: 'Keep this' }]);
  });

  test('offers text again whose write failed on leaving', async () => {
    const app = await renderEditor();
    app.failStatements(/insert into "journal_entry"/);
    await enterText('Entry', 'Keep this');
    await pressButton('Back');

    await pressButton('Write today’s prayer');

    expect(await screen.findByLabelText('Entry')).toHaveDisplayValue('Keep this');
  });

  test('shows what a screen above it added to the same entry', async () => {
    const app = await renderEditor({ translationId: 'web' });
    await enterText('Entry', 'Psalm 23:1');
    await advanceTime(app, 1000);
    await pressButton('Psalm 23:1');
    await pressText('He restores my soul.');
    await pressButton('Write in today’s journal');
    await enterText('Entry', 'Psalm 23:1 and more');

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Psalm 23:1 and more');
  });
});

test('deletes an entry after confirmation', async () => {
  const app = await createTestApp();
  await addJournalEntry(app, { date: '2027-01-12' });
  await renderApp(app, '/journal/2027-01-12');
  await pressButton('More');
  await pressButton('Delete');

  await pressDialogButton(app, 'Delete');

  expect(await listEntries(app)).toEqual([]);
});

test('shows the not-found state for 30 February', async () => {
  await renderApp(await createTestApp(), '/journal/2027-02-30');

  expect(await screen.findByText('That date doesn’t exist.')).toBeVisible();
});

test('shows a typed reference as a verse card', async () => {
  const app = await renderEditor({ translationId: 'web' });

  await enterText('Entry', 'I read Mark 4:39 twice.');
  await advanceTime(app, 1000);

  expect(await screen.findByRole('button', { name: 'Mark 4:39' })).toHaveTextContent(/Peace! Be still!/);
});

describe('list', () => {
  async function renderList(entries) {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
    for (const entry of entries) await addJournalEntry(app, entry);
    await renderApp(app, '/journal');
  }

  test('groups entries by month, newest first', async () => {
    await renderList([{ date: '2026-12-25' }, { date: '2027-01-03' }]);

    expect(
      (await screen.findAllByRole('heading', { name: /20\d\d/ })).map(({ props }) => props.children),
    ).toEqual(['January 2027', 'December 2026']);
  });

  test('shows a cited passage as a chip', async () => {
    await renderList([{ body: 'Praying phil 4:6-7 today.' }]);

    expect(await screen.findByText('Philippians 4:6–7')).toBeVisible();
  });

  test('shows the entry of one year ago above the list', async () => {
    await renderList([{ date: '2026-01-12', body: 'Where will we live?' }]);

    expect(await screen.findByRole('button', { name: 'One year ago today' })).toHaveTextContent(
      /Where will we live\?/,
    );
  });

  test('opens a marked day from the date picker', async () => {
    await renderList([{ date: '2027-01-03', body: 'First Sunday' }]);
    await pressButton('Go to a date');

    await pressButton('Sunday, January 3, has an entry');

    expect(await screen.findByLabelText('Entry')).toHaveDisplayValue('First Sunday');
  });
});
