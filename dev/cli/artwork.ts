// Draws the icons and the splash image from assets/mark.svg, and copies its path into the app.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { brand } from '@/src/infrastructure/theme/tokens';

import { installedChromium } from '../server/chromium';

const ROOT = join(__dirname, '../..');

interface Picture {
  side: number;
  /** The mark's share of the side, in percent. */
  markSize: number;
  color: string;
  background?: string;
  radius?: string;
}

const PICTURES: Record<string, Picture> = {
  icon: { side: 1024, markSize: 68, color: brand.sky, background: brand.navy },
  // Launchers show the middle two thirds of these two.
  'adaptive-icon': { side: 432, markSize: 46, color: brand.sky },
  'monochrome-icon': { side: 432, markSize: 46, color: brand.white },
  'notification-icon': { side: 96, markSize: 100, color: brand.white },
  // The lock screen's tile, which takes over from the splash.
  'splash-icon': { side: 384, markSize: 62.5, color: brand.navy, background: brand.sky, radius: '29%' },
};

async function draw(page: Page, svg: string, name: string, picture: Picture) {
  const { side, markSize, color, background = 'none', radius = '0' } = picture;
  await page.setViewportSize({ width: side, height: side });
  await page.setContent(`<!doctype html>
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh; background: ${background}; border-radius: ${radius} }
      svg { width: ${markSize}%; color: ${color} }
    </style>
    <div>${svg}</div>`);
  await page.screenshot({ path: join(ROOT, `assets/${name}.png`), omitBackground: true });
}

async function writeBrandMark(page: Page) {
  const source = `// Written by dev/cli/artwork.ts from assets/mark.svg.

/** One path, to be filled with the even-odd rule. */
export const BRAND_MARK = {
  viewBox: '${await page.getAttribute('svg', 'viewBox')}',
  path: '${await page.getAttribute('path', 'd')}',
};
`;
  await writeFile(join(ROOT, 'src/shared/brandMark.ts'), source);
}

async function main() {
  const svg = await readFile(join(ROOT, 'assets/mark.svg'), 'utf8');
  const browser = await chromium.launch(installedChromium());
  try {
    const page = await browser.newPage();
    for (const [name, picture] of Object.entries(PICTURES)) await draw(page, svg, name, picture);
    await writeBrandMark(page);
  } finally {
    await browser.close();
  }
}

void main();
