import { expect } from '@playwright/test';

import { getControl, launchApp, pressButton, scrollDown, test } from './preview-page';

async function scrollUntilVisible(page, locator) {
  await expect(async () => {
    await scrollDown(page, 600);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('results continue beyond the first page', async ({ page }) => {
  await launchApp(page, '/search?q=shepherd&scope=bible', { sampleData: 'typical' });

  await scrollUntilVisible(page, getControl(page, 'button', /^Luke 2:8/));

  await expect(getControl(page, 'button', /^Luke 2:8/)).toContainText('There were shepherds');
});

test('Back from a result keeps the scroll position', async ({ page }) => {
  await launchApp(page, '/search?q=shepherd&scope=bible', { sampleData: 'typical' });
  const result = getControl(page, 'button', /^Isaiah 40:11/);
  await scrollUntilVisible(page, result);
  await result.click();

  await pressButton(page, 'Back');

  await expect(result).toBeInViewport();
});
