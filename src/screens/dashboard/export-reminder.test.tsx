import { act, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import {
  flushUpdates,
  pressButton,
  pressDialogButton,
  pressText,
  renderApp,
  setAppState,
} from '../../../test/render-app';
import { addProject } from '../../../test/test-records';
import { updateSettings } from '../../core/settings/settings-repository';
import { MS_PER_DAY } from '../../lib/local-date';

const REMINDER_TEXT = 'Export a copy of your data';

async function launchWithChange(writeChange = addProject) {
  const app = await createTestApp();
  await renderApp(app);
  await act(() => writeChange(app));
  await flushUpdates();
  return app;
}

async function reopenAfterDays(app, dayCount) {
  app.clock.advanceBy(dayCount * MS_PER_DAY);
  await setAppState(app, 'active');
}

test('appears 30 days after the first unexported change', async () => {
  const app = await launchWithChange();
  await reopenAfterDays(app, 29);
  await act(() => addProject(app));
  expect(screen.queryByText(REMINDER_TEXT)).toBeNull();

  await reopenAfterDays(app, 1);

  expect(await screen.findByText(REMINDER_TEXT)).toBeVisible();
});

test('does not appear while there are no records to lose', async () => {
  const app = await launchWithChange(({ write }) => write(updateSettings, { weekStart: 1 }));

  await reopenAfterDays(app, 30);

  expect(screen.queryByText(REMINDER_TEXT)).toBeNull();
});

test('is hidden for 30 days after its dismissal', async () => {
  const app = await launchWithChange();
  await reopenAfterDays(app, 30);

  await pressButton('Dismiss the export reminder');
  await reopenAfterDays(app, 29);
  expect(screen.queryByText(REMINDER_TEXT)).toBeNull();
  await reopenAfterDays(app, 1);

  expect(await screen.findByText(REMINDER_TEXT)).toBeVisible();
});

test('stays hidden after an export while nothing changes', async () => {
  const app = await launchWithChange();
  await reopenAfterDays(app, 30);
  await pressText(REMINDER_TEXT);
  await pressButton('Export and share');
  await pressDialogButton(app, 'Yes, I kept it');
  await pressButton('Back');

  await reopenAfterDays(app, 60);

  expect(screen.queryByText(REMINDER_TEXT)).toBeNull();
});
