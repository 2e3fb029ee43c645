import { captureScreen } from './capture';
import { enterText, getControl, launchApp, pressButton, test } from '../../e2e/preview-page';

test('devotional flow', async ({ page }) => {
  await launchApp(page, '/', { sampleData: 'typical' });
  await pressButton(page, 'Begin');
  for (const step of ['verse', 'reading', 'prayer']) {
    await captureScreen(page, `devotional-${step}`);
    await pressButton(page, 'Continue');
  }
  await captureScreen(page, 'devotional-journal');
  await pressButton(page, 'Done');
  await page.getByText('Finished for today').waitFor();
  await captureScreen(page, 'dashboard-devotional-finished');
});

test('prayer list', async ({ page }) => {
  await launchApp(page, '/journal?segment=prayers', { sampleData: 'typical' });
  await getControl(page, 'checkbox', /Dad’s scan/).click();
  await captureScreen(page, 'prayers');
  await pressButton(page, /^Youth weekend/);
  await captureScreen(page, 'prayer-detail');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'prayer-form');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Mark as answered');
  await enterText(page, 'How was it answered?', 'Peter offered his minibus before we had asked anyone.');
  await captureScreen(page, 'prayer-answer-form');
  await pressButton(page, 'Save');
  await captureScreen(page, 'prayer-detail-answered');
  await pressButton(page, 'Back');
  await getControl(page, 'radio', 'Answered').click();
  await captureScreen(page, 'prayers-answered');
});

test('reading plans', async ({ page }) => {
  await launchApp(page, '/reading-plans', { sampleData: 'typical' });
  await captureScreen(page, 'reading-plans');
  await pressButton(page, /^Old and New together/);
  await enterText(page, 'Start at day', '120');
  await captureScreen(page, 'reading-plan-form');
  await pressButton(page, 'Start');
  await captureScreen(page, 'reading-plan-detail');
  await pressButton(page, 'More');
  await captureScreen(page, 'reading-plan-menu');
  await pressButton(page, 'Change your place');
  await captureScreen(page, 'reading-plan-position-form');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Read /);
  await captureScreen(page, 'reading-plan-day');
  await launchApp(page, '/reading-plans/custom-form');
  await enterText(page, 'Number of days', '10');
  await getControl(page, 'checkbox', 'Ruth').click();
  await pressButton(page, 'Start');
  await captureScreen(page, 'reading-plan-custom-error');
});
