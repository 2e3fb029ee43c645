import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { listHabits } from '../../src/core/habits/habit-repository';
import { updateSettings } from '../../src/core/settings/settings-repository';
import { createTestApp } from '../create-test-app';
import { createFakeNotifications } from '../fakes/fake-notifications';
import {
  advanceTime,
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  setAppState,
} from '../render-app';
import { addDeadline, addHabit } from '../test-records';

const DENIED_MESSAGE = /^Notifications are off for this app/;

async function setSwitch(label, isOn) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
  await flushUpdates();
}

function createAppWithoutPermission({ grantsRequest }) {
  return createTestApp({ notifications: createFakeNotifications({ isGranted: false, grantsRequest }) });
}

async function saveFirstReminder({ grantsRequest }) {
  const app = await createAppWithoutPermission({ grantsRequest });
  await renderApp(app, '/plan?segment=habits');
  await pressButton('New habit');
  await enterText('Title', 'Pray');
  await setSwitch('Remind me', true);
  await pressButton('Save');
  await advanceTime(app, 1000);
  return app;
}

describe('12. Reminder permission denied', () => {
  test('saves the reminder and shows the banner', async () => {
    const app = await saveFirstReminder({ grantsRequest: false });

    expect(await app.read(listHabits)).toMatchObject([{ title: 'Pray', reminderTime: '07:00' }]);
    expect(await screen.findByText(DENIED_MESSAGE)).toBeVisible();
  });

  test('opens the system settings from the banner', async () => {
    const app = await saveFirstReminder({ grantsRequest: false });

    await pressButton('Open settings');

    expect(app.notifications.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('removes the banner and schedules the reminder once permission is granted', async () => {
    const app = await saveFirstReminder({ grantsRequest: false });

    await setAppState(app, 'background');
    app.notifications.isGranted = true;
    await setAppState(app, 'active');

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    expect(app.notifications.getPendingReminders()[0].title).toBe('Pray');
  });

  test('shows the banner in the form of a second reminder without another prompt', async () => {
    const app = await saveFirstReminder({ grantsRequest: false });

    await pressButton('New habit');
    await setSwitch('Remind me', true);

    expect(await screen.findByText(DENIED_MESSAGE)).toBeVisible();
    expect(app.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('permission request', () => {
  test('schedules the first reminder when the user allows notifications', async () => {
    const app = await saveFirstReminder({ grantsRequest: true });

    expect(app.notifications.getPendingReminders()[0].title).toBe('Pray');
  });

  test('prompts when a deadline gets a reminder, and not before', async () => {
    const app = await createAppWithoutPermission({ grantsRequest: true });
    await renderApp(app, '/deadlines/form');
    expect(app.notifications.requestPermission).not.toHaveBeenCalled();

    await pressControl('radio', '1 day before');

    expect(app.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('offers the prompt for reminders on a phone that has never shown it', async () => {
    const app = await createAppWithoutPermission({ grantsRequest: true });
    await addDeadline(app, { reminderMinutes: 0 });
    await renderApp(app, '/plan?segment=deadlines');

    await pressButton('Allow notifications');

    expect(app.notifications.getPendingReminders()).toHaveLength(1);
  });
});

describe('Settings', () => {
  test('cancels all reminders when Notifications is turned off', async () => {
    const app = await createTestApp();
    await addDeadline(app, { reminderMinutes: 0 });
    await renderApp(app, '/settings');
    expect(app.notifications.getPendingReminders()).toHaveLength(1);

    await setSwitch('Notifications', false);
    await advanceTime(app, 1000);

    expect(app.notifications.getPendingReminders()).toEqual([]);
  });

  test('turns Notifications on from the banner of a deadline', async () => {
    const app = await createTestApp();
    await app.write(updateSettings, { notificationsOn: false });
    await renderApp(app, `/deadlines/${await addDeadline(app, { reminderMinutes: 0 })}`);

    await pressButton('Turn on notifications');
    await advanceTime(app, 1000);

    expect(app.notifications.getPendingReminders()).toHaveLength(1);
  });

  test('offers the exact alarm setting where the system has one', async () => {
    const app = await createTestApp();
    app.notifications.openExactAlarmSettings = jest.fn(async () => {});
    await renderApp(app, '/settings');

    await pressButton(/^Exact reminder times/);

    expect(app.notifications.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a tap on a reminder', () => {
  test('opens its habit while the app runs', async () => {
    const app = await createTestApp();
    const habitId = await addHabit(app, { reminderTime: '20:00' });
    await renderApp(app);

    await act(async () => app.notifications.tapReminder(app.notifications.deliverNextReminder()));
    await flushUpdates();

    expect(screen).toHavePathname(`/habits/${habitId}`);
  });

  test('opens its deadline from a cold start, with Back to the Dashboard', async () => {
    const app = await createTestApp({
      notifications: createFakeNotifications({ launchPath: '/deadlines/rota' }),
    });
    await addDeadline(app, { id: 'rota', title: 'Send the rota' });

    await renderApp(app);
    expect(await screen.findByRole('heading', { name: 'Send the rota' })).toBeVisible();
    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });
});

test('moves reminders to the new time zone when the app returns to the foreground', async () => {
  const app = await createTestApp({ now: '2027-01-12T20:00:00-05:00', timeZone: 'America/New_York' });
  await addHabit(app, { reminderTime: '07:00' });
  await renderApp(app);

  await setAppState(app, 'background');
  app.clock.setNow('2027-01-13T06:30:00Z', 'Europe/London');
  await setAppState(app, 'active');

  expect(app.notifications.getPendingReminders()[0].fireAt).toBe(Date.parse('2027-01-13T07:00:00Z'));
});
