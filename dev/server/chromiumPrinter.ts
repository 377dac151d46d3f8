import type { Browser } from '@playwright/test';

import type { PageSetup } from '@/src/infrastructure/device/media';

import { installedChromium } from './chromium';

export interface PrintJob {
  html: string;
  page: PageSetup;
  pdf: Uint8Array;
}

const inches = (points: number) => `${points / 72}in`;

/** Prints as Android does: Chromium's engine, no scripts, and margins from the HTML's own `@page` rule. */
export function createChromiumPrinter() {
  let browser: Promise<Browser> | undefined;

  async function launch() {
    const { chromium } = await import('@playwright/test');
    try {
      const launched = await chromium.launch({ ...installedChromium(), handleSIGINT: false, handleSIGTERM: false });
      return launched.on('disconnected', () => (browser = undefined));
    } catch (error) {
      browser = undefined;
      console.error('Printing needs Chromium or Chrome. Install one, or set CHROMIUM_PATH.');
      throw error;
    }
  }

  async function print(html: string, page: PageSetup): Promise<PrintJob> {
    const tab = await (await (browser ??= launch())).newPage({ javaScriptEnabled: false, offline: true });
    try {
      await tab.setContent(html);
      const pdf = await tab.pdf({ width: inches(page.width), height: inches(page.height), printBackground: true });
      return { html, page, pdf };
    } finally {
      await tab.close();
    }
  }

  return { print, close: async () => (await browser)?.close() };
}

export type ChromiumPrinter = ReturnType<typeof createChromiumPrinter>;
