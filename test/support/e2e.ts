import { test as base, type BrowserContext, expect } from '@playwright/test';

import { type BrowserPhone, createBrowserPhone } from './browserPhone';
import { type PhoneServer, serveBuild } from './webServer';

export { expect };
export type { BrowserPhone };

interface Fixtures {
  phone: BrowserPhone;
  /** A second phone, in a browser profile of its own. */
  otherPhone: BrowserPhone;
  /** Console errors, uncaught errors and requests to other origins. Any still here at the end fails the test. */
  complaints: string[];
}

function watch(context: BrowserContext, server: PhoneServer, complaints: string[]) {
  context.on('console', (message) => {
    if (message.type() === 'error') complaints.push(`Console error: ${message.text()}`);
  });
  context.on('weberror', (thrown) => complaints.push(`Uncaught: ${thrown.error().stack || thrown.error().message}`));
  context.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (protocol !== 'data:' && origin !== server.url) complaints.push(`Request to ${request.url()}`);
  });
}

export const test = base.extend<Fixtures, { build: string; server: PhoneServer }>({
  build: [process.env.GLOVEKEEP_WEB_BUILD ?? '', { scope: 'worker' }],
  server: [
    async ({ build }, provide) => {
      const server = await serveBuild(build);
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  async complaints({ context, server }, provide) {
    const complaints: string[] = [];
    watch(context, server, complaints);
    await provide(complaints);
    expect(complaints).toEqual([]);
  },
  phone: ({ page, server, complaints: _complaints }, provide) => provide(createBrowserPhone(page, server)),
  async otherPhone({ browser, server, complaints }, provide) {
    const context = await browser.newContext();
    watch(context, server, complaints);
    await provide(createBrowserPhone(await context.newPage(), server));
    await context.close();
  },
});
