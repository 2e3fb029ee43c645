import path from 'node:path';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';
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
const MONOCHROME_ARCH = `<svg width="420" height="500" viewBox="0 0 100 119">
  <path d="M4 50a46 46 0 0 1 92 0v55a10 10 0 0 1-10 10H14A10 10 0 0 1 4 105Z" fill="none" stroke="#000" stroke-width="7"/>
  <circle cx="64" cy="60" r="12"/>
  <path d="M4 82C22 68 36 76 52 83S82 86 96 79v28l-8 8H12l-8-8Z"/>
</svg>`;

// The adaptive icons fit inside Android's safe circle, which is 66/108 of the canvas.
const ICONS = [
  { fileName: 'icon.png', background: '#F8F5EF', content: drawArch(620) },
  { fileName: 'adaptive-icon.png', content: drawArch(420) },
  { fileName: 'monochrome-icon.png', content: MONOCHROME_ARCH },
  { fileName: 'splash-icon.png', content: drawArch(660) },
];

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
  for (const { fileName, background = 'transparent', content } of ICONS) {
    await page.setContent(
      `<body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}">${content}</body>`,
    );
    await page.screenshot({ path: path.join(__dirname, '../assets/images', fileName), omitBackground: true });
  }
  await browser.close();
}

void buildIcons();
