import { captureScreen } from './capture';
import { launchApp, pressButton, test } from '../../e2e/preview-page';

test('journal', async ({ page }) => {
  await launchApp(page, '/journal', { sampleData: 'typical' });
  await captureScreen(page, 'journal');
  await pressButton(page, 'Go to a date');
  await captureScreen(page, 'journal-date-sheet');
  await pressButton(page, 'Sunday, January 10');
  await captureScreen(page, 'journal-editor-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /Asleep in the boat/);
  await captureScreen(page, 'journal-editor');
  await pressButton(page, 'Add a verse');
  await captureScreen(page, 'journal-verse-picker');
});
