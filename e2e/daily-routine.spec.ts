import { expect } from '@playwright/test';

import { enterText, getControl, launchApp, pressButton, test } from './preview-page';

test('the verse, two chapters, a written prayer and three habits take six taps with the launch', async ({
  page,
}) => {
  await launchApp(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Choose a habit');
  for (const template of ['Morning prayer', 'Read Scripture', 'Write a prayer']) {
    await pressButton(page, template);
    await getControl(page, 'checkbox', `${template}, Tuesday, January 12`).waitFor();
  }
  await launchApp(page, '/reading-plans/custom-form');
  await enterText(page, 'Number of days', '2');
  await getControl(page, 'checkbox', 'Ruth').click();
  await pressButton(page, 'Start');
  await getControl(page, 'button', 'Read Ruth 1–2').waitFor();

  await launchApp(page, '/', { now: '2027-01-13T06:30:00-05:00' });
  await page.evaluate(() => {
    window.tapCount = 1;
    addEventListener('pointerdown', () => window.tapCount++, true);
  });
  await pressButton(page, 'Begin');
  await pressButton(page, 'Continue');
  await getControl(page, 'heading', 'Ruth 1').waitFor();
  await pressButton(page, 'Continue');
  await expect(getControl(page, 'textbox', 'Entry')).toBeFocused();
  await page.keyboard.type('Where You go, I will go.');
  await pressButton(page, 'Done');
  await getControl(page, 'checkbox', 'Morning prayer').click();

  await expect(page.getByText('3 of 3')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(6);
});
