import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createPhoneHost } from '@/dev/server/phoneHost';
import { sendFile } from '@/dev/server/sendFile';

/** The browser refuses, and logs as an error, whatever a page tries to load from another origin. */
const OWN_ORIGIN_ONLY = "default-src 'self' data: blob: 'unsafe-inline' 'unsafe-eval'; form-action 'none'";

/** Serves a web build on a free port, with the dev phone's Node side keeping its phones in a temporary folder. */
export async function serveBuild(build: string) {
  const phonesFolder = mkdtempSync(path.join(tmpdir(), 'glovekeep-phones-'));
  const host = createPhoneHost(phonesFolder);
  const server = createServer((request, response) => {
    const [pathname] = request.url!.split('?');
    response.setHeader('Content-Security-Policy', OWN_ORIGIN_ONLY);
    host.handle(request, response, () => sendFile(response, build, pathname === '/' ? 'index.html' : pathname));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    build,
    phonesFolder,
    lastPrint: host.lastPrint,
    async close() {
      server.close().closeAllConnections();
      await host.close();
      rmSync(phonesFolder, { recursive: true, force: true });
    },
  };
}

export type PhoneServer = Awaited<ReturnType<typeof serveBuild>>;
