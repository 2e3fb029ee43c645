import { expect } from '@playwright/test';

import { getControl, launchApp, openTab, pressButton, scrollDown, test } from './preview-page';

test('a verse pinned in the imported WEB shows its KJV text after a switch', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Continue');
  await openTab(page, 'Bible');
  await openTab(page, 'New Testament');
  await pressButton(page, /^John/);
  await pressButton(page, 'Chapter 3');
  await page.getByText('Now there was a man of the Pharisees').waitFor();
  await scrollDown(page, 1500);
  await page.getByText('For God so loved the world').click();
  await pressButton(page, 'Pin');

  await pressButton(page, 'Translation: WEB');
  await getControl(page, 'radio', /^King James Version/).click();
  await page.getByText('Your Bible is ready').waitFor();
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');

  await expect(getControl(page, 'button', /John 3:16$/)).toContainText('his only begotten Son');
});

test('the reader opens with the linked verse in view', async ({ page }) => {
  const links = [
    ['/bible/41/4?verse=39', 'He awoke and rebuked the wind'],
    ['/bible/19/119?verse=176', 'I have gone astray like a lost sheep'],
    ['/bible/42/3?verse=37', 'the son of Methuselah'],
    ['/bible/43/17?verse=24', 'Father, I desire that they also'],
  ];

  for (const [path, text] of links) {
    await launchApp(page, path, { sampleData: 'typical' });

    await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
  }
});

test('the reader draws the paragraphs after the linked verse', async ({ page }) => {
  await launchApp(page, '/bible/41/4?verse=38', { sampleData: 'typical' });

  await expect(page.getByText('He awoke and rebuked the wind')).toBeInViewport();
});

test('Continue reading returns to the scroll position after a reload', async ({ page }) => {
  await launchApp(page, '/bible/19/23', { sampleData: 'typical' });
  await page.getByText('He restores my soul').waitFor();
  await scrollDown(page, 300);
  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage.preferences).lastReadVerseId))
    .toBeGreaterThan(19_023_001);

  await launchApp(page, '/bible');

  await expect(getControl(page, 'button', /^Continue reading/)).toContainText(/Psalm 23:[23]/);
});

test('pins reorder by drag', async ({ page }) => {
  await launchApp(page, '/verses?segment=pins', { sampleData: 'typical' });
  const handle = getControl(page, 'button', 'Reorder Psalm 23:1');
  await handle.hover();
  const { x, y, width } = await handle.boundingBox();

  await page.mouse.down();
  // The drag has started once the held card grows.
  await expect.poll(async () => (await handle.boundingBox()).width).toBeGreaterThan(width);
  await page.mouse.move(x + 20, y + 180, { steps: 20 });
  await page.mouse.up();
  await pressButton(page, 'Back');
  await page.getByText('Verse of the day').waitFor();
  await scrollDown(page, 3000);

  await expect(getControl(page, 'button', /(Psalm 23:1|1 John 4:19)$/)).toHaveText([
    /1 John 4:19/,
    /Psalm 23:1/,
  ]);
});

test('the reader keeps its verse in view when the text size and the layout change', async ({ page }) => {
  await launchApp(page, '/bible/42/1?verse=26', { sampleData: 'typical' });
  await pressButton(page, 'Reader options');

  await pressButton(page, 'Larger text');
  await pressButton(page, 'Larger text');
  await openTab(page, 'Verse by verse');
  await pressButton(page, 'Close');

  await expect(page.getByText('Now in the sixth month')).toBeInViewport();
});
