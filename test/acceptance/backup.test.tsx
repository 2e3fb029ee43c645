import { screen } from '@testing-library/react-native';

import { chooseFile, confirmDeletion, confirmImport } from '../backup-actions';
import { corruptText, dumpUserData, importBytes, VERSION_1_BACKUP } from '../backup-helpers';
import { createTestApp } from '../create-test-app';
import { closeApp, pressButton, pressDialogButton, pressText, renderApp } from '../render-app';
import { addJournalEntry } from '../test-records';

describe('10. Export and import', () => {
  test('restores every record and the Bible after all data was deleted', async () => {
    const app = await createTestApp({ translationId: 'kjv' });
    await importBytes(app, VERSION_1_BACKUP);
    const expectedData = await dumpUserData(app);
    await renderApp(app, '/settings');

    await pressText('Export');
    await pressButton('Export and share');
    await pressDialogButton(app, 'Yes, I kept it');
    await pressButton('Back');
    await pressButton('Delete all data');
    await confirmDeletion();
    await pressButton('Restore from a backup');
    expect(await dumpUserData(app)).toMatchObject({ journal_entry: [], habit: [] });
    await chooseFile(app, app.files.sharedFiles[0].bytes);
    await confirmImport();

    expect(await dumpUserData(app)).toEqual(expectedData);
    await closeApp();
    await renderApp(app, '/bible/43/3');
    expect(await screen.findByText(/only begotten Son/)).toBeVisible();
  });
});

describe('11. Corrupt import', () => {
  test('shows an error toast and leaves the existing data unchanged', async () => {
    const app = await createTestApp();
    await addJournalEntry(app, { body: 'Keep this prayer.' });
    const expectedData = await dumpUserData(app);
    await renderApp(app, '/settings');

    await pressButton('Import');
    await chooseFile(app, corruptText(VERSION_1_BACKUP, 'Mercy'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/This file is damaged/);
    expect(await dumpUserData(app)).toEqual(expectedData);
  });
});
