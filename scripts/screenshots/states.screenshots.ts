import { captureScreen } from './capture';
import { enterText, getControl, launchApp, openTab, pressButton, test } from '../../e2e/preview-page';

test('settings and the journal lock', async ({ page }) => {
  await launchApp(page, '/settings', { sampleData: 'typical' });
  await pressButton(page, /^Appearance/);
  await captureScreen(page, 'settings-appearance');
  await pressButton(page, 'Back');
  await pressButton(page, /^Week starts on/);
  await captureScreen(page, 'settings-week-start');
  await pressButton(page, 'Back');
  await getControl(page, 'switch', 'Lock the journal').click();
  await pressButton(page, 'Authenticate');
  await launchApp(page, '/journal');
  await captureScreen(page, 'journal-locked');
  await launchApp(page, '/search?q=the&scope=journal');
  await captureScreen(page, 'search-locked');
  for (const scope of ['Notes', 'Plan']) {
    await getControl(page, 'radio', scope).click();
    await captureScreen(page, `search-${scope.toLowerCase()}`);
  }
});

test('deadline states and dialogs', async ({ page }) => {
  await launchApp(page, '/plan?segment=deadlines', { sampleData: 'typical' });
  await pressButton(page, /^Send the volunteer rota/);
  await captureScreen(page, 'deadline-overdue');
  await getControl(page, 'checkbox', 'Mark as done').click();
  await captureScreen(page, 'deadline-done');
  await pressButton(page, 'Edit');
  await enterText(page, 'Notes', 'Ask Peter first.');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'form-discard-dialog');
  await pressButton(page, 'Discard');
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'item-delete-dialog');
});

test('screens without data or a translation', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Restore from a backup');
  await captureScreen(page, 'backup-restore');
  await pressButton(page, 'Back');
  await pressButton(page, 'Skip');
  await openTab(page, 'Plan');
  await openTab(page, 'Projects');
  await pressButton(page, 'New project');
  await enterText(page, 'Name', 'Home');
  await pressButton(page, 'Save');
  await pressButton(page, /^Home/);
  await captureScreen(page, 'project-empty');
  await pressButton(page, 'Add to this project');
  await captureScreen(page, 'project-add-menu');

  await launchApp(page, '/reading-plans/form?template=holy-week');
  await enterText(page, 'Start at day', '8');
  await pressButton(page, 'Start');
  await pressButton(page, /^Read /);
  await captureScreen(page, 'reading-plan-day-no-translation');
  await getControl(page, 'checkbox', 'Mark as read').click();
  await captureScreen(page, 'reading-plan-finished');

  await launchApp(page, '/prayers/edit');
  await openTab(page, 'Chosen days');
  await pressButton(page, 'Save');
  await captureScreen(page, 'prayer-form-errors');
  await launchApp(page, '/verses/43003016/entries');
  await captureScreen(page, 'verses-citing-entries-empty');
});

test('failed writes', async ({ page }) => {
  await launchApp(page, '/verses/43003016/note', { sampleData: 'typical' });
  await captureScreen(page, 'verses-note-empty');
  await page.workers()[0]?.evaluate(() => {
    const data = { sql: 'PRAGMA query_only = ON', parameters: [] };
    dispatchEvent(new MessageEvent('message', { data, ports: [new MessageChannel().port1] }));
  });

  await pressButton(page, 'Back');
  await pressButton(page, 'Continue today’s prayer');
  await getControl(page, 'textbox', 'Entry').pressSequentially(' Amen.');
  await getControl(page, 'button', 'Not saved').waitFor();
  await captureScreen(page, 'journal-editor-error');
});
