import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { arrayBuffer } from 'node:stream/consumers';

import { type Answer, type Call, HOST_PATH, pack, unpack } from '@/dev/system/wire';

import { createChromiumPrinter } from './chromiumPrinter';
import { createHostedPhone, type HostedPhone } from './hostedPhone';
import { sendFile } from './sendFile';

const SERVED_PACKAGES = ['pdfjs-dist', 'zxing-wasm'];
const NODE_MODULES = path.resolve(__dirname, '../../node_modules');

function isFromOwnPage({ headers, socket, method }: IncomingMessage): boolean {
  const isLoopback = /^(::1|(::ffff:)?127\.0\.0\.1)$/.test(socket.remoteAddress ?? '');
  const isLocalName = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/.test(headers.host ?? '');
  return isLoopback && isLocalName && (method === 'GET' || headers.origin === `http://${headers.host}`);
}

/** The storage and printer of every dev phone, each in a folder of its own under `phonesFolder`. */
export function createPhoneHost(phonesFolder: string) {
  const phones = new Map<string, HostedPhone>();
  const printer = createChromiumPrinter();

  async function answer(request: IncomingMessage): Promise<Answer> {
    try {
      const call = unpack<Call>(await arrayBuffer(request));
      if (!/^[\w-]+$/.test(call.phone)) throw new Error('That is no phone id');
      const phone = phones.get(call.phone) ?? createHostedPhone(path.join(phonesFolder, call.phone), printer, call);
      phones.set(call.phone, phone);
      return { result: await phone.answer(call) };
    } catch (error) {
      return { error: (error as Error).message };
    }
  }

  function handle(request: IncomingMessage, response: ServerResponse, next: () => void): void {
    if (!request.url?.startsWith(`${HOST_PATH}/`)) return next();
    const [name = '', ...rest] = request.url.split('/').slice(2);
    if (!isFromOwnPage(request)) response.writeHead(403).end();
    else if (request.method === 'POST') void answer(request).then((message) => response.end(pack(message)));
    else if (SERVED_PACKAGES.includes(name)) sendFile(response, path.join(NODE_MODULES, name), rest.join('/'));
    else response.writeHead(404).end();
  }

  return {
    handle,
    lastPrint: (phoneId: string) => phones.get(phoneId)?.lastPrint(),
    async close() {
      for (const phone of phones.values()) phone.close();
      await printer.close();
    },
  };
}
