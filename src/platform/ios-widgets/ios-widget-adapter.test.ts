import { existsSync } from 'node:fs';

import { createIosWidgetAdapter } from './ios-widget-adapter';
import { createTestApp } from '../../../test/create-test-app';
import { listHabitChecks } from '../../../test/list-habit-checks';
import { createIosWidgetRuntime, listSupportedViewTypes } from '../../../test/native/ios-widget-runtime';
import { EXPO_TIMEOUT_MS } from '../../../test/native/run-expo';
import { addHabit } from '../../../test/test-records';
import { toVerseId } from '../../core/bible/verse-ref';
import { syncDevice } from '../../core/sync/device-sync';
import { saveNote } from '../../core/verses/note-repository';

/** The app group's storage: a layout and a timeline by widget name. */
const mockStorage = {};

jest.mock('expo-widgets', () => ({
  createWidget(name, layout) {
    const widget = { layout, timeline: [] };
    mockStorage[name] = widget;
    return {
      getTimeline: async () => widget.timeline,
      updateTimeline: (entries) => (widget.timeline = entries),
      updateSnapshot: (props) => (widget.timeline = [{ date: new Date(0), props }]),
    };
  },
}));

let runtime;
beforeAll(() => {
  runtime = createIosWidgetRuntime();
}, EXPO_TIMEOUT_MS);

async function createSyncedApp({
  translationId = 'web',
  habitTitles = ['Pray', 'Read'],
  noteBody = 'Enough.',
} = {}) {
  const app = await createTestApp({
    now: '2027-01-12T09:00:00-05:00',
    translationId,
    widgets: createIosWidgetAdapter(),
  });
  for (const title of habitTitles) await addHabit(app, { id: title, title });
  await app.write(saveNote, { verseId: toVerseId({ book: 19, chapter: 23, verse: 1 }), body: noteBody });
  await syncDevice(app);
  return app;
}

function listNodes(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(listNodes)] : [];
}

/** Renders the timeline entry that WidgetKit shows at the app's current time. */
function renderWidget(app, name, widgetFamily, environmentOverrides = {}) {
  const { layout, timeline } = mockStorage[name];
  const entry = timeline.findLast(({ date }) => date <= app.clock.getNow());
  const environment = {
    widgetFamily,
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
    ...environmentOverrides,
  };
  const nodes = listNodes(runtime.renderLayout(layout, entry?.props ?? {}, environment));
  return {
    nodes,
    texts: nodes.flatMap(({ props }) => props.text ?? []),
    assetNames: nodes.flatMap(({ props }) => props.assetName ?? []),
    findRootModifier: (type) => nodes[0].props.modifiers.find(({ $type }) => $type === type),
    pressHabit(title) {
      const button = nodes.find(
        (node) => node.type === 'Button' && listNodes(node).some(({ props }) => props.text === title),
      );
      Object.assign(
        entry.props,
        runtime.handlePress(layout, entry.props, { ...environment, target: button.props.target }),
      );
    },
  };
}

const VERSE_TEXT = expect.stringMatching(/^Commit your deeds/);

describe.each([
  ['DailyVerse', 'systemSmall', ['VERSE OF THE DAY', 'Proverbs 16:3'], '/bible/20/16?verse=3'],
  ['DailyVerse', 'systemMedium', [VERSE_TEXT, 'Proverbs 16:3 · WEB'], '/bible/20/16?verse=3'],
  ['DailyVerse', 'accessoryRectangular', ['Proverbs 16:3', VERSE_TEXT], '/bible/20/16?verse=3'],
  ['PinnedNote', 'systemSmall', ['Psalm 23:1', 'Enough.'], '/verses/19023001/note'],
  ['PinnedNote', 'systemMedium', ['Psalm 23:1', 'Enough.'], '/verses/19023001/note'],
  ['TodayHabits', 'systemSmall', ['HABITS', '0 of 2', 'Pray'], '/plan?segment=habits'],
  ['TodayHabits', 'systemMedium', ['0/2', 'Pray', 'Read'], '/plan?segment=habits'],
])('%s as %s', (name, family, expectedTexts, expectedPath) => {
  test.each(['light', 'dark'])('shows its content in the %s scheme', async (colorScheme) => {
    expect(renderWidget(await createSyncedApp(), name, family, { colorScheme }).texts).toEqual(expectedTexts);
  });

  test('uses only views that the extension can draw', async () => {
    const { nodes } = renderWidget(await createSyncedApp(), name, family);

    expect(listSupportedViewTypes()).toEqual(expect.arrayContaining(nodes.map(({ type }) => type)));
  });

  test('links to its screen', async () => {
    const widget = renderWidget(await createSyncedApp(), name, family);

    expect(widget.findRootModifier('widgetURL').url).toBe(`christianlifeplanner://${expectedPath}`);
  });

  test('asks to open the app before the first sync', async () => {
    const app = await createTestApp({ widgets: createIosWidgetAdapter() });

    expect(renderWidget(app, name, family).texts).toEqual(['Open the app to refresh']);
  });
});

test.each([
  ['DailyVerse', 'systemMedium', ['VERSE OF THE DAY', 'Proverbs 16:3']],
  ['DailyVerse', 'accessoryRectangular', ['Proverbs 16:3']],
  ['PinnedNote', 'systemSmall', ['Pinned note', 'Write a note on a verse to see it here.']],
  ['TodayHabits', 'systemSmall', ['HABITS', 'Begin with one small daily habit.']],
])('shows the empty state of %s as %s', async (name, family, expectedTexts) => {
  const app = await createSyncedApp({ translationId: null, habitTitles: [], noteBody: '' });

  expect(renderWidget(app, name, family).texts).toEqual(expectedTexts);
});

test('stores no null, which a property list cannot hold', async () => {
  await createSyncedApp({ translationId: null, habitTitles: [], noteBody: '' });

  expect(JSON.stringify(Object.values(mockStorage).map(({ timeline }) => timeline))).not.toContain('null');
});

test.each([
  ['systemSmall', 'light', 'landscape-small-light'],
  ['systemSmall', 'dark', 'landscape-small-dark'],
  ['systemMedium', 'light', 'landscape-medium-light'],
  ['systemMedium', 'dark', 'landscape-medium-dark'],
])('draws a bundled landscape as %s in the %s scheme', async (family, colorScheme, expectedName) => {
  expect(renderWidget(await createSyncedApp(), 'DailyVerse', family, { colorScheme }).assetNames).toEqual([
    expectedName,
  ]);
  expect(existsSync(`assets/widgets/ios/Assets.xcassets/${expectedName}.imageset/landscape.png`)).toBe(true);
});

test('omits the landscape on a tinted Home Screen', async () => {
  const widget = renderWidget(await createSyncedApp(), 'DailyVerse', 'systemSmall', {
    widgetRenderingMode: 'accented',
  });

  expect(widget.assetNames).toEqual([]);
});

test('starts a later day with its verse and no checks while the app stays closed', async () => {
  const app = await createSyncedApp();
  renderWidget(app, 'TodayHabits', 'systemSmall').pressHabit('Pray');

  app.clock.setNow('2027-01-14T00:00:00-05:00');

  expect(renderWidget(app, 'DailyVerse', 'systemSmall').texts).toContain('Hebrews 11:1');
  expect(renderWidget(app, 'TodayHabits', 'systemSmall').texts).toContain('0 of 2');
});

test.each(['DailyVerse', 'TodayHabits'])('%s asks to open the app after 30 days', async (name) => {
  const app = await createSyncedApp();

  app.clock.setNow('2027-02-11T00:00:00-05:00');

  expect(renderWidget(app, name, 'systemSmall').texts).toEqual(['Open the app to refresh']);
});

describe('the habit button', () => {
  test('updates the widget without the app', async () => {
    const app = await createSyncedApp();

    renderWidget(app, 'TodayHabits', 'systemSmall').pressHabit('Pray');

    expect(renderWidget(app, 'TodayHabits', 'systemSmall').texts).toEqual(['HABITS', '1 of 2', 'Read']);
  });

  test('reaches the database with the date of each entry', async () => {
    const app = await createSyncedApp();
    renderWidget(app, 'TodayHabits', 'systemMedium').pressHabit('Pray');
    app.clock.setNow('2027-01-13T09:00:00-05:00');
    renderWidget(app, 'TodayHabits', 'systemMedium').pressHabit('Read');

    await syncDevice(app);

    expect(await listHabitChecks(app)).toEqual([
      { habitId: 'Pray', date: '2027-01-12' },
      { habitId: 'Read', date: '2027-01-13' },
    ]);
  });

  test('stays checked after a second press before the widget redraws', async () => {
    const app = await createSyncedApp();
    const widget = renderWidget(app, 'TodayHabits', 'systemMedium');

    widget.pressHabit('Pray');
    widget.pressHabit('Pray');

    expect(await app.widgets.listPendingActions()).toMatchObject([{ isChecked: true }]);
  });

  test('unchecks after the widget redraws', async () => {
    const app = await createSyncedApp();

    renderWidget(app, 'TodayHabits', 'systemMedium').pressHabit('Pray');
    renderWidget(app, 'TodayHabits', 'systemMedium').pressHabit('Pray');

    expect(renderWidget(app, 'TodayHabits', 'systemMedium').texts).toContain('0/2');
  });

  test('shows the next unchecked habit when not all fit', async () => {
    const app = await createSyncedApp({ habitTitles: ['A', 'B', 'C', 'D', 'E'] });

    renderWidget(app, 'TodayHabits', 'systemMedium').pressHabit('A');

    expect(renderWidget(app, 'TodayHabits', 'systemMedium').texts).toEqual(['1/5', '+2 more', 'B', 'C', 'D']);
  });
});
