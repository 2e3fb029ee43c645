import { expect } from '@playwright/test';

import { getControl, launchApp, pressButton, scrollUntilVisible, test } from './preview-page';

test('an entry persists across a reload', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Skip');
  await pressButton(page, 'Write today’s prayer');
  await getControl(page, 'textbox', 'Entry').pressSequentially('Thank You for Zoë.');
  await page.getByText('Saved', { exact: true }).waitFor();

  await launchApp(page, '/journal/2027-01-12');

  await expect(getControl(page, 'textbox', 'Entry')).toHaveValue('Thank You for Zoë.');
});

test('Back from an entry returns to its position in a long list', async ({ page }) => {
  await launchApp(page, '/journal', { sampleData: 'ten-years' });
  const entry = getControl(page, 'button', /Tired tonight/);
  await scrollUntilVisible(page, entry);
  await entry.click();
  await page.getByText('Saved', { exact: true }).waitFor();

  await pressButton(page, 'Back');

  await expect(entry).toBeInViewport();
});
