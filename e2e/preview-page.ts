import { test as base, expect, type Locator, type Page } from '@playwright/test';

/** A Tuesday morning in the time zone of `playwright.config.ts`. */
const DEFAULT_NOW = '2027-01-12T07:30:00-05:00';
const START_TIMEOUT_MS = 100_000;

/** Fails the test on any console error, uncaught exception or request to another origin. */
export const test = base.extend<{ pageMonitor: void }>({
  pageMonitor: [
    async ({ page, baseURL }, runTest) => {
      const violations: string[] = [];
      page.on(
        'console',
        (message) => message.type() === 'error' && violations.push(`Console error: ${message.text()}`),
      );
      page.on('pageerror', (error) => violations.push(`Uncaught exception: ${error.stack}`));
      page.on(
        'request',
        (request) =>
          new URL(request.url()).origin !== baseURL && violations.push(`Request to ${request.url()}`),
      );
      await runTest();
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

/** Loads the preview with the given URL parameters and waits for its first screen. */
export async function launchApp(
  page: Page,
  path = '/',
  parameters: Record<string, string> = {},
): Promise<void> {
  await page.goto(
    `${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams({ now: DEFAULT_NOW, ...parameters })}`,
  );
  await page.getByRole('button').first().waitFor({ timeout: START_TIMEOUT_MS });
}

/** A string matches the whole accessible name. */
export function getControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
): Locator {
  return page.getByRole(role, { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getControl(page, 'button', name).last().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await getControl(page, 'tab', name).click();
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await getControl(page, 'textbox', label).fill(text);
}

export async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, distance);
}

export async function scrollUntilVisible(page: Page, locator: Locator): Promise<void> {
  await expect(async () => {
    await scrollDown(page, 400);
    await expect(locator).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await locator.scrollIntoViewIfNeeded();
}
