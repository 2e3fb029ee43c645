import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { chooseFile, confirmDeletion, confirmImport } from '../../../test/backup-actions';
import {
  createZip,
  dumpUserData,
  importBytes,
  modifyBackup,
  unzipBackup,
  VERSION_1_BACKUP,
} from '../../../test/backup-helpers';
import { createTestApp } from '../../../test/create-test-app';
import { createFakeFiles } from '../../../test/fakes/fake-files';
import {
  advanceTime,
  enterText,
  flushUpdates,
  pressButton,
  pressDialogButton,
  pressText,
  renderApp,
} from '../../../test/render-app';
import { addJournalEntry } from '../../../test/test-records';
import { MS_PER_DAY } from '../../lib/local-date';

describe('export', () => {
  test('shows its date in Settings once the user has kept the file', async () => {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
    await renderApp(app, '/settings');
    await pressText('Export');

    await pressButton('Export and share');
    await pressDialogButton(app, 'Yes, I kept it');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Export/ })).toHaveTextContent(/January 12/);
  });

  test('does not count when the user has not kept the file', async () => {
    const app = await createTestApp();
    await renderApp(app, '/settings/export');

    await pressButton('Export and share');
    await pressDialogButton(app, 'Not yet');

    expect(screen.getByText('You haven’t exported yet.')).toBeVisible();
  });

  test.each([
    ['counts after a save to a directory', true, /Last export: Today/],
    ['does not count when the directory picker is cancelled', false, /You haven’t exported yet/],
  ])('%s', async (_, isSaved, expectedText) => {
    const app = await createTestApp({ files: createFakeFiles({ canSaveToDirectory: true }) });
    app.files.saveZipToDirectory.mockResolvedValue(isSaved);
    await renderApp(app, '/settings/export');

    await pressButton('Save to a folder');
    await waitFor(() => expect(app.files.saveZipToDirectory).toHaveBeenCalled());
    await flushUpdates();

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('reports a file that could not be written', async () => {
    const app = await createTestApp();
    jest.spyOn(app.files, 'shareZip').mockRejectedValue(new Error('No space left'));
    await renderApp(app, '/settings/export');

    await pressButton('Export and share');

    expect(await screen.findByRole('alert')).toHaveTextContent(/The export didn’t finish/);
  });
});

describe('import', () => {
  async function openConfirmation(app, bytes = VERSION_1_BACKUP) {
    await renderApp(app, '/settings/import');
    await chooseFile(app, bytes);
    await screen.findByLabelText(/^Journal entries/);
  }

  test('shows the export’s date and its counts beside those on the phone', async () => {
    const app = await createTestApp();
    await addJournalEntry(app);

    await openConfirmation(app);

    expect(screen.getByText(/Exported on January 10, 2027 at 8:30/)).toBeVisible();
    expect(screen.getByLabelText('Journal entries, Phone 1, Backup 2')).toBeVisible();
  });

  test('accepts JSON with a BOM under the phone’s TextDecoder', async () => {
    const { manifest, data } = await unzipBackup(VERSION_1_BACKUP);
    const bytes = await createZip({ 'manifest.json': `\uFEFF${manifest}`, 'data.json': `\uFEFF${data}` });

    await openConfirmation(await createTestApp(), bytes);

    expect(screen.getByRole('button', { name: 'Replace all' })).toBeVisible();
  });

  test('changes nothing when the confirmation is cancelled', async () => {
    const app = await createTestApp();
    await openConfirmation(app);

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeVisible();
    expect(await dumpUserData(app)).toMatchObject({ journal_entry: [] });
  });

  test.each([
    [/This file is empty/, () => new Uint8Array()],
    [/This isn’t a zip file/, () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    [/This file is incomplete/, () => VERSION_1_BACKUP.slice(0, 2000)],
    [/isn’t a Christian Life Planner backup/, () => createZip({ 'Journal.json': '{}' })],
    [
      /^Update the app to import this file$/,
      () => modifyBackup((_, manifest) => (manifest.schemaVersion = 2)),
    ],
    [/error at HabitCheck\[0].date/, () => modifyBackup((data) => (data.HabitCheck[0].date = '2027-02-30'))],
  ])('names the cause of a refusal: %s', async (expectedMessage, createBytes) => {
    const app = await createTestApp();
    const bytes = await createBytes();
    await renderApp(app, '/settings/import');

    await chooseFile(app, bytes);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('runs once after a double tap', async () => {
    const app = await createTestApp();
    await openConfirmation(app);
    const button = screen.getByRole('button', { name: 'Replace all' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(app, 1000);

    expect(await app.files.snapshotDirectory.listFileNames()).toHaveLength(1);
  });

  test('cannot be left while it is running', async () => {
    const app = await createTestApp();
    await openConfirmation(app);
    jest.spyOn(app.files.snapshotDirectory, 'writeFile').mockReturnValue(new Promise(() => {}));
    await pressButton('Replace all');

    await pressButton('Back');

    expect(screen.getByText('Restoring your data…')).toBeVisible();
  });

  test('reports a full disk', async () => {
    const app = await createTestApp();
    await openConfirmation(app);
    app.failStatements(/INSERT INTO "journal_entry"/);

    await pressButton('Replace all');

    expect(await screen.findByRole('alert')).toHaveTextContent(/nothing was changed/);
  });

  test('reports the data as restored when only the Bible could not be built', async () => {
    const app = await createTestApp();
    jest.spyOn(app.bibleSource, 'open').mockRejectedValue(new Error('No space left'));
    await openConfirmation(app);

    await confirmImport();

    expect(screen.getByRole('alert')).toHaveTextContent(/Your data is restored, but the Bible/);
  });

  test('keeps the date of an export that is newer than the file', async () => {
    const app = await createTestApp({ translationId: 'kjv' });
    await app.preferenceStore.updatePreferences({ lastExportedAt: Date.parse('2027-01-11T15:00:00Z') });
    await openConfirmation(app);

    await confirmImport();
    await pressButton('Settings');

    expect(screen.getByRole('button', { name: /^Export/ })).toHaveTextContent(/January 11/);
  });

  test('can be undone from Settings', async () => {
    const app = await createTestApp({ translationId: 'kjv' });
    await addJournalEntry(app, { body: 'Keep this prayer.' });
    const expectedData = await dumpUserData(app);
    await openConfirmation(app);
    await confirmImport();

    await pressButton('Settings');
    await pressButton('Undo an import');
    await pressText('Go back to before this import');
    await confirmImport();

    expect(await dumpUserData(app)).toEqual(expectedData);
  });

  test('deletes its snapshot at a launch 8 days later', async () => {
    const app = await createTestApp();
    await importBytes(app, VERSION_1_BACKUP);
    app.clock.advanceBy(8 * MS_PER_DAY);

    await renderApp(app, '/settings');

    expect(screen.queryByText('Undo an import')).toBeNull();
    expect(await app.files.snapshotDirectory.listFileNames()).toEqual([]);
  });
});

test.each(['', 'DELET', 'delete'])('disables deletion while the field holds %j', async (text) => {
  await renderApp(await createTestApp(), '/settings/delete-data');

  await enterText('Type DELETE to confirm', text);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

describe('with the journal lock', () => {
  async function createLockedApp() {
    const app = await createTestApp({ files: createFakeFiles({ canSaveToDirectory: true }) });
    await importBytes(app, VERSION_1_BACKUP);
    await addJournalEntry(app, { body: 'A private prayer.' });
    await app.preferenceStore.updatePreferences({ isJournalLockEnabled: true });
    return app;
  }

  test.each(['Export and share', 'Save to a folder'])('"%s" needs authentication', async (label) => {
    const app = await createLockedApp();
    app.authentication.authenticate.mockResolvedValue(false);
    await renderApp(app, '/settings/export');

    await pressButton(label);
    await advanceTime(app, 1000);

    expect(app.authentication.authenticate).toHaveBeenCalledTimes(1);
    expect(app.files.sharedFiles).toEqual([]);
    expect(app.files.saveZipToDirectory).not.toHaveBeenCalled();
  });

  test.each([
    [
      '/settings/import',
      async (app) => {
        await chooseFile(app, VERSION_1_BACKUP);
        await pressButton('Replace all');
      },
    ],
    [
      '/settings/undo-import',
      async () => {
        await pressText('Go back to before this import');
        await pressButton('Replace all');
      },
    ],
    ['/settings/delete-data', confirmDeletion],
  ])('%s changes nothing without authentication', async (url, confirmAction) => {
    const app = await createLockedApp();
    const expectedData = await dumpUserData(app);
    app.authentication.authenticate.mockResolvedValue(false);
    await renderApp(app, url);

    await confirmAction(app);
    await advanceTime(app, 1000);

    expect(app.authentication.authenticate).toHaveBeenCalledTimes(1);
    expect(await dumpUserData(app)).toEqual(expectedData);
  });

  test.each([
    ['shareZip', '/settings/export', 'Export and share'],
    ['saveZipToDirectory', '/settings/export', 'Save to a folder'],
    ['pickFile', '/settings/import', 'Choose a file'],
  ])('the journal locks when %s sends the app to the background', async (method, url, label) => {
    const app = await createLockedApp();
    jest.spyOn(app.files, method).mockImplementation(async () => {
      app.appState.emitChange('background');
      app.appState.emitChange('active');
    });
    await renderApp(app, '/journal');
    await pressButton(/^Unlock/);
    act(() => router.push(url));

    await pressButton(label);
    await waitFor(() => expect(app.files[method]).toHaveBeenCalled());
    await pressButton('Back');

    expect(await screen.findByText('Your journal is locked.')).toBeVisible();
  });
});
