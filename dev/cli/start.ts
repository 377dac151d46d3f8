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

async function start() {
  const port = process.env.PORT || String(await freePort(USUAL_PORT).catch(() => freePort(0)));
  const expo = spawnExpo(['start', '--web', '--localhost', '--port', port], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  expo.on('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  const address = `http://localhost:${port}/`;
  while (!(await fetch(address).catch(() => null))) await pause(250);
  console.log(`\nGlovekeep's dev phone is ready. The first load takes a minute to bundle.\n`);
  console.log(`  A new phone:             ${address}`);
  console.log(`  With the sample garage:  ${address}?sample\n`);
}

void start();
