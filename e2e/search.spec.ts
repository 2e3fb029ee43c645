import { expect } from '@playwright/test';

import { getControl, launchApp, pressButton, scrollUntilVisible, test } from './preview-page';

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
