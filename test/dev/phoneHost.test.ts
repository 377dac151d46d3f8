import { once } from 'node:events';
import { request } from 'node:http';
import { arrayBuffer } from 'node:stream/consumers';

import { type Answer, type Call, HOST_PATH, pack, unpack } from '@/dev/system/wire';
import { type PhoneServer, serveBuild } from '@/test/support/webServer';

let server: PhoneServer;
beforeEach(async () => void (server = await serveBuild(__dirname)));
afterEach(() => server.close());

async function post(call: Partial<Call>, headers = {}) {
  const body = pack({ phone: 'a', launch: 'first', now: 0, storageFull: false, method: 'list', args: [], ...call });
  const sent = request(`${server.url}${HOST_PATH}/call`, {
    method: 'POST',
    headers: { origin: server.url, ...headers },
  });
  return (await once(sent.end(body), 'response'))[0];
}

const ask = async (method: string, args: unknown[], call: Partial<Call> = {}) =>
  unpack<Answer>(await arrayBuffer(await post({ method, args, ...call })));

test('bytes come back as they were sent, and only on the same phone', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  await ask('write', ['file:///cache/a', bytes]);
  expect(await ask('read', ['file:///cache/a'])).toEqual({ result: bytes });
  expect(await ask('info', ['file:///cache/a'], { phone: 'b' })).toEqual({ result: null });
});

test.each([{ origin: 'http://other.invalid' }, { origin: 'http://other.invalid', host: 'other.invalid' }])(
  'a call with the headers %j is refused',
  async (headers) => expect((await post({}, headers)).statusCode).toBe(403),
);

test("nothing reaches outside the phone's folder", async () => {
  expect(await ask('list', ['file:///cache'], { phone: '..' })).toEqual({ error: 'That is no phone id' });
  const { result: handle } = await ask('open', ['file:///cache', 'a.db']);
  const outside = `${server.phonesFolder}/outside.db`;
  for (const sql of [`ATTACH '${outside}' AS other`, `SELECT 1; VACUUM INTO '${outside}'`]) {
    expect((await ask('exec', [handle, sql])).error).toContain('outside the phone');
  }
  expect(await ask('query', [handle, "SELECT 'attach it'", []])).toEqual({ result: [['attach it']] });
});

test('a new launch ends the one before it, and its transaction', async () => {
  const { result: first } = await ask('open', ['file:///cache', 'a.db']);
  await ask('exec', [first, 'CREATE TABLE item (id); BEGIN; INSERT INTO item VALUES (1)']);
  const relaunched = { launch: 'second' };
  const { result: second } = await ask('open', ['file:///cache', 'a.db'], relaunched);
  expect((await ask('exec', [first, 'COMMIT'])).error).toContain('another tab');
  expect(await ask('query', [second, 'SELECT count(*) FROM item', []], relaunched)).toEqual({ result: [[0]] });
});
