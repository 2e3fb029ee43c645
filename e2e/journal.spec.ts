import { expect } from '@playwright/test';

import { getControl, launchApp, pressButton, test } from './preview-page';

test('an entry persists across a reload', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Skip');
  await pressButton(page, 'Write today’s prayer');
  await getControl(page, 'textbox', 'Entry').pressSequentially('Thank You for Zoë.');
  await page.getByText('Saved', { exact: true }).waitFor();

  await launchApp(page, '/journal/2027-01-12');

  await expect(getControl(page, 'textbox', 'Entry')).toHaveValue('Thank You for Zoë.');
});
