import { captureScreen } from './capture';
import { chooseFile, confirmImport } from '../../e2e/backup-page';
import { enterText, getControl, launchApp, pressButton, scrollDown, test } from '../../e2e/preview-page';

const BACKUP_PATH = 'test/fixtures/backup-v1.zip';

test('settings, export and deletion', async ({ page }) => {
  await launchApp(page, '/settings', { sampleData: 'typical' });
  await captureScreen(page, 'settings');
  await pressButton(page, 'About');
  await captureScreen(page, 'settings-about');
  await pressButton(page, 'Back');

  await pressButton(page, /^Export/);
  await captureScreen(page, 'backup-export');
  await pressButton(page, 'Export and share');
  await pressButton(page, 'Download');
  await captureScreen(page, 'backup-export-question');
  await pressButton(page, 'Yes, I kept it');
  await captureScreen(page, 'backup-export-done');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete all data');
  await captureScreen(page, 'backup-delete');
  await enterText(page, 'Type DELETE to confirm', 'DELETE');
  await scrollDown(page, 1000);
  await captureScreen(page, 'backup-delete-confirmed');
  await pressButton(page, 'Delete everything');
  await getControl(page, 'button', 'Restore from a backup').waitFor();
  await captureScreen(page, 'backup-onboarding');
});

test('import and undo', async ({ page }) => {
  await launchApp(page, '/settings/undo-import', { sampleData: 'typical' });
  await captureScreen(page, 'backup-undo-empty');
  await launchApp(page, '/settings/import');
  await captureScreen(page, 'backup-import');
  await chooseFile(page, 'assets/images/icon.png');
  await captureScreen(page, 'backup-import-refused');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await chooseFile(page, BACKUP_PATH);
  await getControl(page, 'button', 'Replace all').waitFor();
  await captureScreen(page, 'backup-import-confirmation');

  await page.route(/kjv\.zip/, async (route) => {
    await captureScreen(page, 'backup-import-progress');
    await route.continue();
  });
  await confirmImport(page);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await pressButton(page, 'Settings');
  await scrollDown(page, 1000);
  await captureScreen(page, 'backup-settings-after-import');
  await pressButton(page, 'Undo an import');
  await captureScreen(page, 'backup-undo');
  await pressButton(page, /Go back to before this import/);
  await getControl(page, 'button', 'Replace all').waitFor();
  await captureScreen(page, 'backup-undo-confirmation');
});

test('export reminder', async ({ page }) => {
  await launchApp(page, '/', { sampleData: 'typical' });
  await page.getByRole('checkbox').first().click();
  await page.waitForFunction(() => /"exportReminderAt":\d/.test(localStorage.getItem('preferences') ?? ''));
  await launchApp(page, '/', { now: '2027-02-12T07:30:00-05:00' });
  await captureScreen(page, 'backup-dashboard-reminder');
});
