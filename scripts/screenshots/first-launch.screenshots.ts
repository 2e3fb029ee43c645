import type { Route } from '@playwright/test';

import { captureScreen } from './capture';
import { getControl, launchApp, openTab, pressButton, test } from '../../e2e/preview-page';

test('onboarding', async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, 'onboarding');

  const assetRoute = new Promise<Route>((resolve) => void page.route(/web\.zip/, resolve, { times: 1 }));
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-importing');
  await (await assetRoute).fulfill({ body: 'not a zip file' });
  await captureScreen(page, 'onboarding-error');

  await pressButton(page, 'Try again');
  await getControl(page, 'heading', 'Good morning').waitFor();
  await captureScreen(page, 'dashboard-new-user');
});

test('empty states', async ({ page }) => {
  await launchApp(page, '/', { now: '2027-01-12T13:00:00-05:00' });
  await pressButton(page, 'Skip');
  await captureScreen(page, 'dashboard-no-translation');
  await openTab(page, 'Journal');
  await captureScreen(page, 'journal-empty');
  await openTab(page, 'Prayer list');
  await captureScreen(page, 'prayers-empty');
  await getControl(page, 'radio', 'Answered').click();
  await captureScreen(page, 'prayers-answered-empty');
  await openTab(page, 'Plan');
  for (const segment of ['Goals', 'Habits', 'Checklists', 'Deadlines', 'Projects']) {
    await openTab(page, segment);
    await captureScreen(page, `plan-${segment.toLowerCase()}-empty`);
  }
  await openTab(page, 'Bible');
  await captureScreen(page, 'bible-no-translation');
  await pressButton(page, 'Notes, highlights and pins');
  for (const segment of ['Notes', 'Highlights', 'Pins']) {
    await openTab(page, segment);
    await captureScreen(page, `verses-${segment.toLowerCase()}-empty`);
  }
});

test('error screens', async ({ page, context }) => {
  await launchApp(page);
  await pressButton(page, 'Skip');
  await launchApp(page, '/no-such-page');
  await captureScreen(page, 'error-unknown-link');
  await launchApp(page, '/habits/deleted');
  await captureScreen(page, 'error-deleted-item');

  const secondPage = await context.newPage();
  await launchApp(secondPage);
  await captureScreen(secondPage, 'error-failed-start');
});
