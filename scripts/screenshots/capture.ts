import type { Page } from '@playwright/test';

/** Lets reads, list measurement and sheet movement finish. */
const SETTLE_DELAY_MS = 350;

const VARIANTS = [
  { name: 'light', colorScheme: 'light', width: 390, height: 844, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844, fontScale: 1 },
  { name: 'dark-320', colorScheme: 'dark', width: 320, height: 640, fontScale: 1 },
  { name: 'light-double-text', colorScheme: 'light', width: 390, height: 844, fontScale: 2 },
] as const;

/** Writes `screenshots/<variant>/<name>.png` for each variant of the page's current state. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: `screenshots/${variant.name}/${name}.png`,
      style: '.__expo_fast_refresh { display: none !important }',
    });
  }
  await applyVariant(page, VARIANTS[0]);
}

async function applyVariant(
  page: Page,
  { colorScheme, width, height, fontScale }: (typeof VARIANTS)[number],
): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  if (fontScale !== 1) await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.evaluate(scaleText, fontScale);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. It scales text as a phone does, up to each element's `maxFontSizeMultiplier`. */
function scaleText(fontScale: number): void {
  document.getElementById('font-scale')?.remove();
  if (fontScale === 1) return;

  const rules = [...document.querySelectorAll<HTMLElement>('#root :is([dir], span, input, textarea)')].map(
    (element, index) => {
      // react-native-web keeps that prop out of the DOM, so it is read from React's tree.
      let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const scale = Math.min(fontScale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? fontScale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important }`;
    },
  );
  document.head.append(
    Object.assign(document.createElement('style'), { id: 'font-scale', textContent: rules.join('\n') }),
  );
}
