import type { Page } from '@playwright/test';

import { getControl, pressButton } from './preview-page';

/** An import can include building a whole translation. */
const IMPORT_TIMEOUT_MS = 80_000;

export async function chooseFile(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles(filePath);
}

export async function confirmImport(page: Page): Promise<void> {
  await pressButton(page, 'Replace all');
  await getControl(page, 'heading', 'Good morning').waitFor({ timeout: IMPORT_TIMEOUT_MS });
}
