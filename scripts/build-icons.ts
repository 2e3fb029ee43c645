import path from 'node:path';

import { type Browser, chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';
import {
  WIDGET_HEIGHT,
  WIDGET_HILL_HEIGHTS,
  WIDGET_LANDSCAPE_PERIODS,
  WIDGET_WIDTHS,
} from '../src/core/widgets/widget-layout';
import { buildLandscapeSvg } from '../src/lib/landscape';

const CANVAS_SIZE = 1024;
const ARCH_ASPECT_RATIO = 1.19;

function drawArch(width: number): string {
  const height = Math.round(width * ARCH_ASPECT_RATIO);
  const radii = `${width / 2}px ${width / 2}px ${width / 8}px ${width / 8}px`;
  const landscape = buildLandscapeSvg({ period: 'morning', width, height, hillHeight: height * 0.46 });
  return `<div style="display: flex; overflow: hidden; border-radius: ${radii}">${landscape}</div>`;
}

/** Android tints the opaque pixels, so this version is an outline with a solid sun and hill. */
function drawMonochromeArch(width: number, color: string): string {
  return `<svg width="${width}" height="${Math.round(width * ARCH_ASPECT_RATIO)}" viewBox="0 0 100 119" fill="${color}">
  <path d="M4 50a46 46 0 0 1 92 0v55a10 10 0 0 1-10 10H14A10 10 0 0 1 4 105Z" fill="none" stroke="${color}" stroke-width="7"/>
  <circle cx="64" cy="60" r="12"/>
  <path d="M4 82C22 68 36 76 52 83S82 86 96 79v28l-8 8H12l-8-8Z"/>
</svg>`;
}

// The adaptive icons fit inside Android's safe circle, which is 66/108 of the canvas.
const ICONS = [
  { fileName: 'icon.png', background: '#F8F5EF', content: drawArch(620) },
  { fileName: 'adaptive-icon.png', content: drawArch(420) },
  { fileName: 'monochrome-icon.png', content: drawMonochromeArch(420, '#000') },
  { fileName: 'notification-icon.png', content: drawMonochromeArch(780, '#FFF') },
  { fileName: 'splash-icon.png', content: drawArch(660) },
];

/** An iOS widget cannot draw SVG, and WidgetKit refuses an image that is much larger than the widget. */
async function buildWidgetLandscapes(browser: Browser): Promise<void> {
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  for (const size of ['small', 'medium'] as const) {
    for (const [scheme, period] of Object.entries(WIDGET_LANDSCAPE_PERIODS)) {
      await page.setContent(
        buildLandscapeSvg({
          period,
          width: WIDGET_WIDTHS[size],
          height: WIDGET_HEIGHT,
          hillHeight: WIDGET_HILL_HEIGHTS[size],
        }),
      );
      const imageSet = `../assets/widgets/ios/Assets.xcassets/landscape-${size}-${scheme}.imageset`;
      await page.locator('svg').screenshot({ path: path.join(__dirname, imageSet, 'landscape.png') });
    }
  }
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
  for (const { fileName, background = 'transparent', content } of ICONS) {
    await page.setContent(
      `<body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}">${content}</body>`,
    );
    await page.screenshot({ path: path.join(__dirname, '../assets/images', fileName), omitBackground: true });
  }
  await buildWidgetLandscapes(browser);
  await browser.close();
}

void buildIcons();
