import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

// The headless shell comes first because it opens a browser context faster.
const COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const MAC_CHROMIUM = '/Applications/Chromium.app/Contents/MacOS/Chromium';

/** Playwright's launch options for `CHROMIUM_PATH`, else a Chromium on `PATH`, else an installed Chrome. */
export function installedChromium(): LaunchOptions {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  const executablePath = process.env.CHROMIUM_PATH || [...onPath, MAC_CHROMIUM].find(existsSync);
  // Phones lay out text without hinting, which would change glyph advances.
  const args = ['--font-render-hinting=none'];
  return executablePath ? { executablePath, args } : { channel: 'chrome', args };
}
