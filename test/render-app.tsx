import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '../src/root/app-providers';

// This is fake time. It advances 50 ms a step, and a translation import needs one step for each book.
configure({ asyncUtilTimeout: 5000 });

/** Launches the real router on the device of `createTestApp`. A second call is a restart. */
export async function renderApp(app, url = '/', { isOnboarded = true } = {}) {
  if (isOnboarded && !app.preferenceStore.getPreferences().isOnboarded) {
    await app.preferenceStore.updatePreferences({ isOnboarded });
  }
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={app}>{children}</AppProviders>,
  });
  await flushUpdates();
}

/** Runs the pending reads and writes, and the renders and further reads that they cause. */
export async function flushUpdates() {
  for (let round = 0; round < 5; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function closeApp() {
  screen.unmount();
  await flushUpdates();
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
  await flushUpdates();
}

/** Presses an item of the tab bar, which comes last in the tree. */
export async function openTab(title) {
  fireEvent.press(screen.getAllByText(title).at(-1));
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function pickDateTime(label, value) {
  fireEvent(
    screen.UNSAFE_getAllByType('DateTimePicker').find((picker) => picker.props.label === label),
    'change',
    value,
  );
  await flushUpdates();
}

export async function pressDialogButton(app, label) {
  await waitFor(() => expect(app.dialogs.openDialog).not.toBeNull());
  await act(async () => app.dialogs.pressButton(label));
  await flushUpdates();
}

/** Moves the device clock and the timers forward together. */
export async function advanceTime(app, durationMs) {
  app.clock.advanceBy(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

export async function setAppState(app, status) {
  await act(async () => app.appState.emitChange(status));
  await flushUpdates();
}
