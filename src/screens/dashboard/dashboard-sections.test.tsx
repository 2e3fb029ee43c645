import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import { advanceTime, pressButton, pressControl, renderApp, setAppState } from '../../../test/render-app';
import { addChecklist, addDeadline, addHabit } from '../../../test/test-records';

test('shows a new user the welcome card and no section', async () => {
  await renderApp(await createTestApp());

  expect((await screen.findAllByRole('heading')).map(({ props }) => props.children)).toEqual([
    'Good morning',
    'Welcome',
  ]);
});

test('checks a habit in place', async () => {
  const app = await createTestApp();
  await addHabit(app, { title: 'Pray' });
  await renderApp(app);

  await pressControl('checkbox', 'Pray');

  expect(screen.getByRole('checkbox', { name: 'Pray' })).toBeChecked();
});

test('opens the detail of a habit from its title', async () => {
  const app = await createTestApp();
  await addHabit(app, { title: 'Pray' });
  await renderApp(app);

  await pressButton('Pray');

  expect(await screen.findByLabelText('Best streak: 0')).toBeVisible();
});

test('opens one screen on a double tap', async () => {
  await renderApp(await createTestApp());
  const settingsButton = await screen.findByRole('button', { name: 'Settings' });

  fireEvent.press(settingsButton);
  fireEvent.press(settingsButton);
  await pressButton('Back');

  expect(screen.getByText('Verse of the day')).toBeVisible();
});

test('reopens a deadline that was marked as done with Undo', async () => {
  const app = await createTestApp();
  await addDeadline(app, { title: 'Send the rota' });
  await renderApp(app);
  await pressControl('checkbox', 'Send the rota');

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Send the rota' })).not.toBeChecked();
});

describe('open from 23:58 to 00:01', () => {
  const now = '2027-01-12T23:58:00-05:00';

  test('changes the daily verse', async () => {
    const app = await createTestApp({ now, translationId: 'web' });
    await renderApp(app);
    await screen.findByText('Proverbs 16:3 · WEB');

    await advanceTime(app, 180_000);

    expect(screen.getByText('Psalm 119:165 · WEB')).toBeVisible();
  });

  test('shows the habits unchecked', async () => {
    const app = await createTestApp({ now });
    await addHabit(app, { title: 'Pray', checkDates: ['2027-01-12'] });
    await renderApp(app);
    await screen.findByRole('checkbox', { name: 'Pray', checked: true });

    await advanceTime(app, 180_000);

    expect(screen.getByRole('checkbox', { name: 'Pray' })).not.toBeChecked();
  });

  test('resets the daily checklists', async () => {
    const app = await createTestApp({ now });
    await addChecklist(app, { recurrence: 'daily', doneTexts: ['Tidy'] });
    await renderApp(app);
    await screen.findByRole('checkbox', { name: 'Tidy', checked: true });

    await advanceTime(app, 180_000);

    expect(screen.getByRole('checkbox', { name: 'Tidy' })).not.toBeChecked();
  });
});

test('resets the daily checklists when the app returns to the foreground on a later day', async () => {
  const app = await createTestApp({ now: '2027-01-12T21:00:00-05:00' });
  await addChecklist(app, { recurrence: 'daily', doneTexts: ['Tidy'] });
  await renderApp(app);
  await setAppState(app, 'background');

  app.clock.setNow('2027-01-14T07:00:00-05:00');
  await setAppState(app, 'active');

  expect(screen.getByRole('checkbox', { name: 'Tidy' })).not.toBeChecked();
});
