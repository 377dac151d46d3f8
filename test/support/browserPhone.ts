import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { ALL_GRANTED, type PhoneState, PROFILE_KEY } from '@/dev/system/phoneState';

import { filesUnder } from './filesUnder';
import { phoneLevers } from './phoneLevers';
import { type ChosenFile, makePhoto, type PhotoOptions } from './photos';
import { readPdf } from './readPdf';
import { sampleSnapshot } from './sampleSnapshot';
import type { PhoneServer } from './webServer';

/** Fixed, so that no test depends on the date or time at which it runs. */
export const DEFAULT_START_TIME = '2027-01-08T20:30';

interface OpenOptions extends Partial<Pick<PhoneState, 'hasScreenLock' | 'gps'>> {
  sample?: boolean;
  /** Where the clock starts. Text is read in the phone's time zone. */
  now?: Date | string;
  /** Granted unless named here. `undetermined` brings up the system's prompt. */
  permissions?: Partial<PhoneState['permissions']>;
}

/** Drives one dev phone in a page, as its owner and its system would. */
export function createBrowserPhone(page: Page, server: PhoneServer) {
  const id = randomUUID();
  const folder = path.join(server.phonesFolder, id);
  const levers = phoneLevers(page);
  const sheet = page.locator('.system-sheet');
  const button = (name: string | Locator) =>
    typeof name === 'string' ? page.getByRole('button', { name, exact: true }) : name;
  const answer = (action: string) => sheet.locator(button(action)).click();
  const firstButton = page.locator('#root').getByRole('button').first();
  let photoCount = 0;

  const launch = (load: Promise<unknown>) =>
    new Promise<void>((resolve, reject) => {
      page.once('pageerror', reject);
      load.then(() => firstButton.waitFor({ timeout: 60_000 })).then(resolve, reject);
    });

  async function install({ now, ...state }: Omit<OpenOptions, 'sample'> = {}) {
    const permissions = { ...ALL_GRANTED, ...state.permissions };
    await page.addInitScript(
      ([key, profile, start]) => {
        if (location.protocol !== 'http:' || localStorage.getItem(key)) return;
        const clockOffset = start ? new Date(start).getTime() - Date.now() : 0;
        localStorage.setItem(key, JSON.stringify({ clockOffset, ...profile }));
      },
      [PROFILE_KEY, { ...state, id, permissions }, now] as const,
    );
  }

  async function fillPicker(field: string | Locator, value: string) {
    await (typeof field === 'string' ? page.getByRole('button', { name: new RegExp(`^${field}`) }) : field).click();
    await sheet.locator('input').fill(value);
    await answer('OK');
  }

  return {
    ...levers,
    page,
    folder,
    url: server.url,
    install,
    files: () => filesUnder(folder),
    /** The system's sheet or prompt that is up; `answer` presses one of its buttons. */
    sheet,
    answer,
    approve: () => answer('Approve'),
    refuse: () => answer('Refuse'),

    /** Installs and launches the app, which then waits at its lock screen. */
    async open({ sample, now = DEFAULT_START_TIME, ...state }: OpenOptions = {}) {
      await install({ now, ...state });
      if (!sample) return launch(page.goto(server.url));

      const today = await page.evaluate((start) => new Date(start).toDateString(), now);
      const snapshot = sampleSnapshot(server.build, today);
      if (snapshot.restoreTo(folder)) return launch(page.goto(server.url));
      await launch(page.goto(`${server.url}/?sample`));
      snapshot.takeFrom(folder);
      await levers.setPermission('notifications', state.permissions?.notifications ?? 'granted');
    },

    async unlock() {
      await button('Approve').or(button('Unlock')).first().waitFor();
      if (!(await button('Approve').isVisible())) await button('Unlock').click();
      // Found by place, not by name, so that this works in every language.
      const lockScreenButton = (await firstButton.elementHandle())!;
      await answer('Approve');
      await lockScreenButton.waitForElementState('hidden');
    },

    /** Kills the app and launches it again. */
    kill: () => launch(page.reload()),

    /** Takes a field's label, or the field, and a day as YYYY-MM-DD. */
    setDate: fillPicker,
    /** Likewise, with a time as HH:MM. */
    setTime: fillPicker,
    makePhoto: (options?: PhotoOptions) => makePhoto(page, { seed: ++photoCount, ...options }),

    /** Presses a button that opens a picker, and picks these files or paths. */
    async chooseFiles(opener: string | Locator, files: ChosenFile | ChosenFile[] | string | string[]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(opener).click()]);
      await chooser.setFiles(files);
    },

    /** Presses the share sheet's "Save file", or another button that downloads, and gives the file. */
    async saveFile(opener: string | Locator = 'Save file'): Promise<ChosenFile> {
      const [download] = await Promise.all([page.waitForEvent('download'), button(opener).click()]);
      const buffer = await readFile(await download.path());
      return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
    },

    /** The PDF printed last, even if the app has removed its file. Waits for the first one only. */
    async lastPdf() {
      await expect
        .poll(() => Boolean(server.lastPrint(id)), { message: 'A PDF is printed', timeout: 45_000 })
        .toBe(true);
      const { pdf, html } = server.lastPrint(id)!;
      return { ...(await readPdf(pdf)), html };
    },
  };
}

export type BrowserPhone = ReturnType<typeof createBrowserPhone>;
