import { captureScreen } from './capture';
import { enterText, getControl, launchApp, pressButton, test } from '../../e2e/preview-page';

test('search', async ({ page }) => {
  await launchApp(page, '/search', { sampleData: 'typical' });
  await captureScreen(page, 'search-empty');
  await enterText(page, 'Search', 'enough for');
  await captureScreen(page, 'search-results');
  await enterText(page, 'Search', 'phil 4:6-7');
  await captureScreen(page, 'search-reference');
  await enterText(page, 'Search', 'xylophone');
  await captureScreen(page, 'search-no-results');
  await enterText(page, 'Search', 'be still');
  await getControl(page, 'radio', 'Bible').click();
  await captureScreen(page, 'search-bible');
  await pressButton(page, 'Limit to: Whole Bible');
  await captureScreen(page, 'search-book-sheet');
  await launchApp(page, '/verses/41004039/entries');
  await captureScreen(page, 'verses-citing-entries');
});
