import type { Page } from '@playwright/test';

import { captureScreen } from './capture';
import {
  enterText,
  getControl,
  launchApp,
  openTab,
  pressButton,
  scrollDown,
  test,
} from '../../e2e/preview-page';

/** On the day of the longest daily verse. */
const LONGEST_VERSE_INSTANT = '2027-03-14T12:00:00Z';
const WIDGET_LABELS = { DailyVerse: 'Daily verse', PinnedNote: 'Pinned note', TodayHabits: 'Today’s habits' };

async function captureBothSizes(page: Page, name: string): Promise<void> {
  await captureScreen(page, `${name}-medium`);
  await openTab(page, 'Small');
  await captureScreen(page, `${name}-small`);
}

test('typical widgets', async ({ page }) => {
  await launchApp(page, '/settings', { sampleData: 'typical' });
  await pressButton(page, 'Widget preview');
  await captureBothSizes(page, 'widgets');
  await scrollDown(page, 2000);
  await captureScreen(page, 'widgets-instructions');
  await pressButton(page, /^Note to show/);
  await captureScreen(page, 'widgets-note-picker');
});

test('empty widgets', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, /^Skip/);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Widget preview');
  await captureBothSizes(page, 'widgets-empty');
  await pressButton(page, /^Note to show/);
  await captureScreen(page, 'widgets-empty-note-picker');
});

test('overfull widgets', async ({ page }) => {
  await launchApp(page, '/habits/form', { sampleData: 'typical', now: LONGEST_VERSE_INSTANT });
  await pressButton(page, 'Cancel');
  await openTab(page, 'Plan');
  await openTab(page, 'Habits');
  for (const title of [
    'Pray by name for every family in our street and for their children',
    'Walk',
    'Sing a psalm',
  ]) {
    await pressButton(page, 'New habit');
    await enterText(page, 'Title', title);
    await pressButton(page, 'Save');
    await getControl(page, 'button', new RegExp(`^${title}`)).waitFor({ state: 'attached' });
  }
  await launchApp(page, '/verses/52005017/note', { now: LONGEST_VERSE_INSTANT });
  await page
    .getByRole('textbox')
    .fill('Prayer is less a task to finish than a conversation to stay in. '.repeat(20));
  await pressButton(page, 'Save');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Widget preview');
  await captureBothSizes(page, 'widgets-overfull');
});

test('images for the Android widget picker', async ({ page }) => {
  await launchApp(page, '/settings/widgets', { sampleData: 'typical' });
  for (const [name, label] of Object.entries(WIDGET_LABELS)) {
    await getControl(page, 'group', label).screenshot({
      path: `screenshots/android-widget-picker/${name}.png`,
      omitBackground: true,
      style: ':not([role=group], [role=group] *) { background: none !important }',
    });
  }
});

test('reminder banners', async ({ page }) => {
  await launchApp(page, '/plan?segment=habits', { sampleData: 'typical', notifications: 'denied' });
  await captureScreen(page, 'reminders-undetermined');
  await pressButton(page, 'New habit');
  await enterText(page, 'Title', 'Fast from lunch');
  await getControl(page, 'switch', 'Remind me').click();
  await captureScreen(page, 'reminders-habit-form');
  await pressButton(page, 'Save');
  await pressButton(page, /^Morning prayer/);
  await captureScreen(page, 'reminders-habit-detail');
  await pressButton(page, 'Back');
  await openTab(page, 'Deadlines');
  await captureScreen(page, 'reminders-deadline-list');
  await launchApp(page, '/settings', { notifications: 'denied' });
  await captureScreen(page, 'reminders-settings');
  await getControl(page, 'switch', 'Notifications').click();
  await pressButton(page, 'Back');
  await openTab(page, 'Plan');
  await openTab(page, 'Deadlines');
  await pressButton(page, 'New deadline');
  await getControl(page, 'radio', '1 day before').click();
  await captureScreen(page, 'reminders-turned-off');
});
