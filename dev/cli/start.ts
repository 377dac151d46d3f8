import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

import { spawnExpo } from './expo';

const USUAL_PORT = 8081;

async function freePort(wanted: number): Promise<number> {
  const probe = createServer().listen(wanted, 'localhost');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The first bundling takes about a minute, which is better spent here than before a blank page. */
async function bundleAhead(address: string) {
  let page: Response | null;
  while (!(page = await fetch(address).catch(() => null))) await pause(250);
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (script) await fetch(new URL(script, address)).then((bundle) => bundle.arrayBuffer(), console.error);
}

async function start() {
  const port = process.env.PORT || String(await freePort(USUAL_PORT).catch(() => freePort(0)));
  const expo = spawnExpo(['start', '--web', '--localhost', '--port', port], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  expo.on('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  const address = `http://localhost:${port}/`;
  await bundleAhead(address);
  console.log(`\nGlovekeep's dev phone is ready.\n`);
  console.log(`  A new phone:             ${address}`);
  console.log(`  With the sample garage:  ${address}?sample\n`);
}

void start();
