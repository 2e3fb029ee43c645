import { captureScreen } from './capture';
import {
  enterText,
  getControl,
  launchApp,
  openTab,
  pressButton,
  scrollDown,
  test,
} from '../../e2e/preview-page';

test('books and verse actions', async ({ page }) => {
  await launchApp(page, '/bible', { sampleData: 'typical' });
  await captureScreen(page, 'bible-books');
  await enterText(page, 'Find a book, reference or words', 'ps');
  await captureScreen(page, 'bible-books-filtered');
  await pressButton(page, /^Psalms/);
  await captureScreen(page, 'bible-chapters');
  await pressButton(page, /^Chapter 23/);
  await captureScreen(page, 'reader-poetry');
  await page.getByText('He makes me lie down').click();
  await captureScreen(page, 'reader-verse-sheet');
  await pressButton(page, 'Select more verses');
  await page.getByText('He restores my soul').click();
  await captureScreen(page, 'reader-selection');
  await pressButton(page, 'Stop selecting');
  await page.getByText('Yahweh is my shepherd;', { exact: true }).click();
  await pressButton(page, 'Compare translations');
  await captureScreen(page, 'verses-compare');
  await pressButton(page, 'Back');
  await page.getByText('Yahweh is my shepherd;', { exact: true }).click();
  await pressButton(page, 'Edit note');
  await captureScreen(page, 'verses-note-editor');
  await enterText(page, 'Note', 'Enough for today. '.repeat(560));
  await captureScreen(page, 'verses-note-too-long');
  await pressButton(page, 'Back');
  await captureScreen(page, 'verses-note-discard-dialog');
});

test('reader layouts', async ({ page }) => {
  await launchApp(page, '/bible/41/4?verse=38', { sampleData: 'typical' });
  await captureScreen(page, 'reader-paragraphs');
  await pressButton(page, 'Reader options');
  await captureScreen(page, 'reader-options');
  await pressButton(page, 'Close');
  await pressButton(page, 'Mark 4');
  await captureScreen(page, 'reader-chapter-sheet');
  await launchApp(page, '/passage/44/8?verse=37');
  await captureScreen(page, 'reader-absent-verse');
  await pressButton(page, 'Translation: WEB');
  await getControl(page, 'radio', /King James/).click();
  await page.getByText('Your Bible is ready').waitFor();
  await captureScreen(page, 'settings-translation');
  await launchApp(page, '/bible/19/119?verse=105');
  await captureScreen(page, 'reader-verse-layout');
  await launchApp(page, '/bible/53/3');
  await scrollDown(page, 5000);
  await captureScreen(page, 'reader-chapter-end');
});

test('saved verses', async ({ page }) => {
  await launchApp(page, '/verses', { sampleData: 'typical' });
  for (const segment of ['Notes', 'Highlights', 'Pins']) {
    await openTab(page, segment);
    await captureScreen(page, `verses-${segment.toLowerCase()}`);
  }
});
