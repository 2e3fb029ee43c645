import { createTestApp } from '../../../test/create-test-app';
import { startApp } from '../startup/start-app';

async function createUnlockedApp() {
  const app = await createTestApp();
  await app.journalLock.setEnabled(true);
  return app;
}

test('is off by default', async () => {
  expect((await createTestApp()).journalLock.isLocked()).toBe(false);
});

test('is locked at the next launch', async () => {
  const { journalLock } = await startApp(await createUnlockedApp());

  expect(journalLock.isLocked()).toBe(true);
});

test('stays locked when authentication fails', async () => {
  const { journalLock, authentication } = await startApp(await createUnlockedApp());
  authentication.authenticate.mockResolvedValue(false);

  await journalLock.authorize('Unlock');

  expect(journalLock.isLocked()).toBe(true);
});

test('unlocks on a device whose passcode was removed', async () => {
  const { journalLock, authentication } = await startApp(await createUnlockedApp());
  authentication.hasPasscode.mockResolvedValue(false);
  authentication.authenticate.mockResolvedValue(false);

  await journalLock.authorize('Unlock');

  expect(journalLock.isLocked()).toBe(false);
});

test('cannot be enabled on a device without a passcode', async () => {
  const { journalLock, authentication } = await createTestApp();
  authentication.hasPasscode.mockResolvedValue(false);

  expect(await journalLock.setEnabled(true)).toBe('noPasscode');
});

test('stays enabled when the authentication to disable it fails', async () => {
  const { journalLock, authentication, preferenceStore } = await createUnlockedApp();
  authentication.authenticate.mockResolvedValue(false);

  await journalLock.setEnabled(false);

  expect(preferenceStore.getPreferences().isJournalLockEnabled).toBe(true);
});

test('unlocks when the passcode prompt itself sends the app to the background', async () => {
  const { journalLock, authentication } = await startApp(await createUnlockedApp());
  authentication.authenticate.mockImplementation(async () => {
    journalLock.relock();
    return true;
  });

  await journalLock.authorize('Unlock');

  expect(journalLock.isLocked()).toBe(false);
});
