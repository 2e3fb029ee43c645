import type { Page } from '@playwright/test';

import { pressButton } from './preview-page';

export async function chooseFile(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles(filePath);
}
