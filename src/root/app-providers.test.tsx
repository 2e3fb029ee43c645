import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../test/create-test-app';
import { pressButton, renderApp } from '../../test/render-app';
import { addHabit, addJournalEntry } from '../../test/test-records';
import { createDatabase } from '../db/database';

test('opens the stored data when a failed start is retried', async () => {
  const app = await createTestApp();
  await addHabit(app, { title: 'Pray' });
  jest.spyOn(app, 'openDatabase').mockRejectedValueOnce(new Error('unable to open database file'));
  await renderApp(app);
  await screen.findByText('The app couldn’t start.');

  await pressButton('Try again');

  expect(await screen.findByRole('checkbox', { name: 'Pray' })).toBeVisible();
});

test('asks for an update when the database is of a newer version', async () => {
  const app = await createTestApp();
  await app.sqlDriver.executeScript('PRAGMA user_version = 99');

  await renderApp({ ...app, openDatabase: () => createDatabase(app.sqlDriver) });

  expect(await screen.findByText('Update the app to continue.')).toBeVisible();
});

test('shows the stored data when a screen that threw is retried', async () => {
  const app = await createTestApp();
  await addJournalEntry(app, { body: 'Still here.' });
  const restoreStatements = app.failStatements(/from "journal_entry"/);
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(app, '/journal');
  await screen.findByText('Something went wrong.');
  consoleError.mockRestore();
  restoreStatements();

  await pressButton('Try again');

  expect(await screen.findByText('Still here.')).toBeVisible();
});

test('leads from an unknown link to the Dashboard', async () => {
  await renderApp(await createTestApp(), '/no/such/page');
  await screen.findByText('This page doesn’t exist.');

  await pressButton('Go back');

  expect(await screen.findByText('Verse of the day')).toBeVisible();
});
