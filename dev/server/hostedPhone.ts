import { rmSync } from 'node:fs';

import { createPhoneStorage } from '@/dev/node/phoneStorage';
import type { Call } from '@/dev/system/wire';
import type { PageSetup } from '@/src/infrastructure/device/media';
import type { SqlConnection, SqlValue } from '@/src/infrastructure/device/storage';

import type { ChromiumPrinter, PrintJob } from './chromiumPrinter';

/** The Node side of one browser profile's phone. */
export function createHostedPhone(folder: string, printer: ChromiumPrinter, firstCall: Call) {
  let { launch, now, storageFull } = firstCall;
  let lastPrint: PrintJob | undefined;
  const endedLaunches = new Set<string>();
  const connections: SqlConnection[] = [];
  const storage = createPhoneStorage({ folder, isFull: () => storageFull, now: () => new Date(now) });
  const { read, write, info, list, makeFolder, remove, move, copy } = storage.files;

  function connection(handle: number): SqlConnection {
    if (!connections[handle]) throw new Error('The dev server was restarted. Reload the page.');
    return connections[handle];
  }

  const methods = {
    ...{ read, write, info, list, makeFolder, remove, move, copy },
    leaveInCache: storage.leaveInCache,
    copyIntoFolder: storage.copyIntoFolder,
    getKey: storage.keystore.get,
    setKey: storage.keystore.set,
    removeKey: storage.keystore.remove,
    loseKeys: storage.loseKeys,
    open: async (folderUri: string, name: string) => connections.push(await storage.sql.open(folderUri, name)) - 1,
    exec: (handle: number, sql: string) => connection(handle).exec(sql),
    query: (handle: number, sql: string, params: SqlValue[]) => connection(handle).query(sql, params),
    isInTransaction: (handle: number) => connection(handle).isInTransaction(),
    close: (handle: number) => connection(handle).close(),
    async print(html: string, page: PageSetup) {
      lastPrint = await printer.print(html, page);
      return storage.leaveInCache('Print', 'pdf', lastPrint.pdf);
    },
    erase() {
      storage.closeConnections();
      endedLaunches.add(launch);
      rmSync(folder, { recursive: true, force: true });
    },
  };

  async function answer(call: Call): Promise<unknown> {
    if (endedLaunches.has(call.launch)) throw new Error('This phone is now open in another tab');
    if (!Object.hasOwn(methods, call.method)) throw new Error(`The dev phone cannot ${call.method}`);
    if (call.launch !== launch) {
      endedLaunches.add(launch);
      storage.closeConnections();
    }
    ({ launch, now, storageFull } = call);
    return Reflect.apply(methods[call.method as keyof typeof methods], null, call.args);
  }

  return { methods, answer, lastPrint: () => lastPrint, close: storage.closeConnections };
}

export type HostedPhone = ReturnType<typeof createHostedPhone>;
export type HostMethods = HostedPhone['methods'];
