import { fireEvent, screen } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { createTestApp } from '../../../test/create-test-app';
import { flushUpdates, pressButton, renderApp } from '../../../test/render-app';

const getLockSwitch = () => screen.getByLabelText('Lock the journal');
// `toBeChecked` does not support Android's native switch, whose state is its `on` prop.
const isLockSwitchOn = () => getLockSwitch().props.on ?? getLockSwitch().props.value;

async function setLockSwitch(isOn) {
  fireEvent(getLockSwitch(), 'valueChange', isOn);
  await flushUpdates();
}

test('turns the journal lock on', async () => {
  await renderApp(await createTestApp(), '/settings');
  expect(isLockSwitchOn()).toBe(false);

  await setLockSwitch(true);

  expect(isLockSwitchOn()).toBe(true);
});

test('keeps the journal lock on when authentication fails', async () => {
  const app = await createTestApp();
  await app.preferenceStore.updatePreferences({ isJournalLockEnabled: true });
  app.authentication.authenticate.mockResolvedValue(false);
  await renderApp(app, '/settings');

  await setLockSwitch(false);

  expect(isLockSwitchOn()).toBe(true);
});

test('explains that the journal lock needs a passcode', async () => {
  const app = await createTestApp();
  app.authentication.hasPasscode.mockResolvedValue(false);
  await renderApp(app, '/settings');

  await setLockSwitch(true);

  expect(screen.getByRole('alert')).toHaveTextContent(/Set a passcode/);
  expect(isLockSwitchOn()).toBe(false);
});

test('shows the app’s version under About', async () => {
  await renderApp(await createTestApp(), '/settings');

  await pressButton('About');

  expect(screen.getByText(`Christian Life Planner, version ${version}`)).toBeVisible();
});
