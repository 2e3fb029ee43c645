import { requestWidgetUpdate } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { androidWidgetAdapter } from './android-widget-adapter';
import { runAndroidWidgetTask } from './android-widget-task';
import { createTestApp } from '../../../test/create-test-app';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { listHabitChecks } from '../../../test/list-habit-checks';
import { addChecklist, addHabit } from '../../../test/test-records';
import { toVerseId } from '../../core/bible/verse-ref';
import { countDoneItems, findChecklist } from '../../core/checklists/checklist-repository';
import { syncDevice } from '../../core/sync/device-sync';
import { saveNote } from '../../core/verses/note-repository';
import { palettes } from '../../ui/tokens';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  requestWidgetUpdate: jest.fn(async () => {}),
}));

const SIZES = {
  compact: { width: 150, height: 110 },
  small: { width: 150, height: 160 },
  medium: { width: 330, height: 160 },
  tall: { width: 330, height: 260 },
};

async function createAppWithContent(habitTitles = ['Pray', 'Read']) {
  const app = await createTestApp({
    now: '2027-01-12T09:00:00-05:00',
    translationId: 'web',
    widgets: androidWidgetAdapter,
  });
  for (const title of habitTitles) await addHabit(app, { id: title, title, reminderTime: '20:00' });
  await app.write(saveNote, { verseId: toVerseId({ book: 19, chapter: 23, verse: 1 }), body: 'Enough.' });
  return app;
}

const listNodes = (node) => [node, ...node.children.flatMap(listNodes)];
const listTexts = (tree) => listNodes(tree).flatMap(({ props }) => props.text ?? []);

/** Returns the trees that the library would hand to its native renderer. */
async function runTask(services, widgetName, size, event = { widgetAction: 'WIDGET_UPDATE' }) {
  let trees;
  await runAndroidWidgetTask(services, {
    ...event,
    widgetInfo: { widgetName, ...SIZES[size] },
    renderWidget: ({ light, dark }) =>
      (trees = { light: buildWidgetTree(light), dark: buildWidgetTree(dark) }),
  });
  return trees;
}

function pressHabit(app, { light }, label) {
  const { clickAction, clickActionData } = listNodes(light).find(
    ({ props }) => props.accessibilityLabel === label,
  ).props;
  return runTask(app, 'TodayHabits', 'medium', {
    widgetAction: 'WIDGET_CLICK',
    clickAction,
    clickActionData,
  });
}

describe.each([
  ['DailyVerse', 'small', ['VERSE OF THE DAY', 'Proverbs 16:3'], '/bible/20/16?verse=3'],
  [
    'DailyVerse',
    'medium',
    [expect.stringMatching(/^Commit your deeds/), 'Proverbs 16:3 · WEB'],
    '/bible/20/16?verse=3',
  ],
  ['PinnedNote', 'small', ['Psalm 23:1', 'Enough.'], '/verses/19023001/note'],
  ['PinnedNote', 'medium', ['Psalm 23:1', 'Enough.'], '/verses/19023001/note'],
  ['TodayHabits', 'small', ['HABITS', '0 of 2', 'Pray'], '/plan?segment=habits'],
  ['TodayHabits', 'medium', ['0/2', 'Pray', 'Read'], '/plan?segment=habits'],
])('%s at size %s', (name, size, expectedTexts, expectedPath) => {
  test.each(['light', 'dark'])('shows its content in the %s scheme', async (scheme) => {
    const trees = await runTask(await createAppWithContent(), name, size);

    expect(listTexts(trees[scheme])).toEqual(expectedTexts);
  });

  test('links to its screen', async () => {
    const { light } = await runTask(await createAppWithContent(), name, size);

    expect(light.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: `christianlifeplanner://${expectedPath}` },
    });
  });
});

test('takes its background from the palette of each scheme', async () => {
  const { light, dark } = await runTask(await createAppWithContent(), 'TodayHabits', 'small');

  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual([
    palettes.light.surface,
    palettes.dark.surface,
  ]);
});

test.each([
  ['DailyVerse', ['VERSE OF THE DAY', 'Proverbs 16:3']],
  ['PinnedNote', ['Pinned note', 'Write a note on a verse to see it here.']],
  ['TodayHabits', ['HABITS', 'Begin with one small daily habit.']],
])('shows the empty state of %s before the first launch', async (name, expectedTexts) => {
  const { light } = await runTask(createFakeServices({ now: '2027-01-12T09:00:00-05:00' }), name, 'medium');

  expect(listTexts(light)).toEqual(expectedTexts);
});

test.each([
  ['compact', ['0 of 5', 'A']],
  ['medium', ['0/5', '+2 more', 'A', 'B', 'C']],
  ['tall', ['0/5', 'A', 'B', 'C', 'D', 'E']],
])('shows the habits that fit at size %s', async (size, expectedTexts) => {
  const { light } = await runTask(await createAppWithContent(['A', 'B', 'C', 'D', 'E']), 'TodayHabits', size);

  expect(listTexts(light)).toEqual(expectedTexts);
});

test.each([
  ['small', 5],
  ['tall', 10],
])('cuts a note at size %s after %i lines', async (size, maxLines) => {
  const { light } = await runTask(await createAppWithContent(), 'PinnedNote', size);

  expect(listNodes(light).at(-1).props).toMatchObject({ text: 'Enough.', maxLines, truncate: 'END' });
});

describe('the habit button', () => {
  test('redraws the widget with the check', async () => {
    const app = await createAppWithContent();

    const { light } = await pressHabit(app, await runTask(app, 'TodayHabits', 'medium'), 'Pray, not done');

    expect(listTexts(light)).toContain('1/2');
  });

  test('writes the date shown when it is pressed after midnight', async () => {
    const app = await createAppWithContent();
    const trees = await runTask(app, 'TodayHabits', 'medium');
    app.clock.setNow('2027-01-13T00:10:00-05:00');

    await pressHabit(app, trees, 'Pray, not done');

    expect(await listHabitChecks(app)).toEqual([{ habitId: 'Pray', date: '2027-01-12' }]);
  });

  test('is idempotent', async () => {
    const app = await createAppWithContent();
    const trees = await runTask(app, 'TodayHabits', 'medium');

    await Promise.all([pressHabit(app, trees, 'Pray, not done'), pressHabit(app, trees, 'Pray, not done')]);

    expect(await listHabitChecks(app)).toHaveLength(1);
  });

  test('unchecks a checked habit', async () => {
    const app = await createAppWithContent([]);
    await addHabit(app, { title: 'Pray', checkDates: ['2027-01-12'] });

    await pressHabit(app, await runTask(app, 'TodayHabits', 'medium'), 'Pray, done');

    expect(await listHabitChecks(app)).toEqual([]);
  });

  test('cancels the reminder of that day while the app is closed', async () => {
    const app = await createAppWithContent(['Pray']);
    const trees = await runTask(app, 'TodayHabits', 'medium');
    expect(app.notifications.getPendingReminders()[0].fireAt).toBe(Date.parse('2027-01-12T20:00:00-05:00'));

    await pressHabit(app, trees, 'Pray, not done');

    expect(app.notifications.getPendingReminders()[0].fireAt).toBe(Date.parse('2027-01-13T20:00:00-05:00'));
  });
});

test('resets due checklists on a periodic update', async () => {
  const app = await createAppWithContent();
  const checklistId = await addChecklist(app, { recurrence: 'daily', doneTexts: ['Tidy'] });
  app.clock.setNow('2027-01-13T00:20:00-05:00');

  await runTask(app, 'DailyVerse', 'small');

  expect(countDoneItems(await app.read(findChecklist, checklistId))).toBe(0);
});

test('redraws every kind of widget on a sync in the app', async () => {
  requestWidgetUpdate.mockClear();

  await syncDevice(await createAppWithContent());

  const lastTexts = requestWidgetUpdate.mock.calls.map(([{ widgetName, renderWidget }]) =>
    listTexts(buildWidgetTree(renderWidget({ widgetName, ...SIZES.small }).light)).at(-1),
  );
  expect(lastTexts).toEqual(['Proverbs 16:3', 'Enough.', 'Pray']);
});
