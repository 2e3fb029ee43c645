import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import JSZip from 'jszip';

import { chooseFile, confirmImport } from './backup-page';
import { enterText, getControl, launchApp, pressButton, test } from './preview-page';

/** Exports from the Dashboard, returns to Settings and resolves to the path of the downloaded file. */
async function downloadExport(page: Page): Promise<string> {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Export/);
  await pressButton(page, 'Export and share');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Download');
  await pressButton(page, 'Yes, I kept it');
  await pressButton(page, 'Back');
  return (await download).path();
}

async function readDataJson(zipPath: string): Promise<string | undefined> {
  return (await JSZip.loadAsync(await readFile(zipPath))).file('data.json')?.async('string');
}

test('restores a downloaded export after all data was deleted', async ({ page }) => {
  test.slow();
  await launchApp(page, '/', { sampleData: 'typical' });
  const exportPath = await downloadExport(page);
  const expectedJson = await readDataJson(exportPath);
  expect(expectedJson).toContain('"name":"Family"');

  await pressButton(page, 'Delete all data');
  await enterText(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete everything');
  await pressButton(page, 'Restore from a backup');
  await chooseFile(page, exportPath);
  await expect(getControl(page, 'group', 'Projects, Phone 0, Backup 4')).toBeVisible();
  await confirmImport(page);

  expect(await readDataJson(await downloadExport(page))).toBe(expectedJson);
  await launchApp(page, '/bible/1/1');
  await expect(page.getByText(/In the beginning, God/)).toBeVisible();
});
