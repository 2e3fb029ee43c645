import { within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { toVerseId } from '../../src/core/bible/verse-ref';
import { syncDevice } from '../../src/core/sync/device-sync';
import { saveNote } from '../../src/core/verses/note-repository';
import { createTestApp } from '../create-test-app';
import { listHabitChecks } from '../list-habit-checks';
import { advanceTime, pressButton, pressControl, pressText, renderApp, setAppState } from '../render-app';
import { addHabit } from '../test-records';

async function createAppWithContent(now = '2027-01-12T09:00:00-05:00') {
  const app = await createTestApp({ now, translationId: 'web' });
  await addHabit(app, { id: 'pray', title: 'Pray' });
  await app.write(saveNote, { verseId: toVerseId({ book: 19, chapter: 23, verse: 1 }), body: 'Older note' });
  app.clock.advanceBy(1000);
  await app.write(saveNote, { verseId: toVerseId({ book: 43, chapter: 3, verse: 16 }), body: 'Newer note' });
  await syncDevice(app);
  return app;
}

async function findWidget(name) {
  return within(await screen.findByLabelText(name));
}

describe('Settings › Widget preview', () => {
  test('shows all three widgets with live content', async () => {
    await renderApp(await createAppWithContent(), '/settings');

    await pressButton('Widget preview');

    expect((await findWidget('Daily verse')).getByText(/^Commit your deeds/)).toBeVisible();
    expect((await findWidget('Today’s habits')).getByText('0/1')).toBeVisible();
    expect((await findWidget('Pinned note')).getByText('Newer note')).toBeVisible();
  });

  test('shows the small size', async () => {
    await renderApp(await createAppWithContent(), '/settings/widgets');

    await pressControl('tab', 'Small');

    expect((await findWidget('Today’s habits')).getByText('0 of 1')).toBeVisible();
  });

  test('shows the empty states', async () => {
    await renderApp(await createTestApp({ now: '2027-01-12T09:00:00-05:00' }), '/settings/widgets');

    expect((await findWidget('Daily verse')).getByText('Proverbs 16:3')).toBeVisible();
    expect((await findWidget('Today’s habits')).getByText(/^Begin with one/)).toBeVisible();
    expect((await findWidget('Pinned note')).getByText(/^Write a note/)).toBeVisible();
  });

  test('publishes the note that the user chooses', async () => {
    const app = await createAppWithContent();
    await renderApp(app, '/settings/widgets');

    await pressButton(/^Note to show/);
    await pressControl('radio', /^Psalm 23:1/);
    await advanceTime(app, 1000);

    expect(app.widgets.snapshot.note.text).toBe('Older note');
  });
});

describe.each([
  ['verse', ({ days }) => days[0].verse.path, '/bible/20/16'],
  ['note', ({ note }) => note.path, '/verses/43003016/note'],
  ['habits', ({ days }) => days[0].habits.path, '/plan'],
])('a tap on the %s widget', (_name, getPath, expectedPathname) => {
  test('opens its screen from a cold start, with a way back', async () => {
    const app = await createAppWithContent();

    await renderApp(app, getPath(app.widgets.snapshot));

    expect(screen).toHavePathname(expectedPathname);
    expect(router.canGoBack()).toBe(true);
  });

  test('opens onboarding before onboarding is complete', async () => {
    const app = await createAppWithContent();

    await renderApp(app, getPath(app.widgets.snapshot), { isOnboarded: false });

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeVisible();
  });
});

describe('sync', () => {
  test('stores a widget check after any write in the app', async () => {
    const app = await createAppWithContent();
    await renderApp(app, '/settings/week-start');
    app.widgets.pressHabit('pray');

    await pressControl('radio', 'Monday');
    await advanceTime(app, 1000);

    expect(await listHabitChecks(app)).toEqual([{ habitId: 'pray', date: '2027-01-12' }]);
  });

  test('keeps a habit unchecked that was checked on the widget and unchecked in the app', async () => {
    const app = await createAppWithContent();
    await renderApp(app, '/habits/pray');
    await setAppState(app, 'background');
    app.widgets.pressHabit('pray');
    await setAppState(app, 'active');

    await pressText('Done today');
    await setAppState(app, 'background');
    await setAppState(app, 'active');

    expect(await listHabitChecks(app)).toEqual([]);
  });

  test('publishes a change without delay when the app leaves the foreground', async () => {
    const app = await createAppWithContent();
    await renderApp(app, '/habits/pray');

    await pressText('Mark today as done');
    await setAppState(app, 'background');

    expect(app.widgets.getDisplayedDay().habits.dueHabits).toMatchObject([{ isChecked: true }]);
  });

  test('extends the snapshot at local midnight', async () => {
    const app = await createAppWithContent('2027-01-12T23:59:00-05:00');
    await renderApp(app);

    await advanceTime(app, 60_000);

    expect(app.widgets.snapshot.days[0].habits.date).toBe('2027-01-13');
  });

  test('tells the user when a sync fails', async () => {
    const app = await createTestApp();
    app.widgets.publishSnapshot.mockRejectedValue(new Error('publication failed'));

    await renderApp(app);

    expect(await screen.findByText('Your widgets or reminders couldn’t be updated.')).toBeOnTheScreen();
  });
});
