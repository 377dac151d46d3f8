/**
 * fail: that one call throws. full: the disk is full from that call on.
 * short: that file is cut without an error. kill: that call is torn, and no later one happens.
 */
export const FAULTS = ['fail', 'full', 'short', 'kill'];

export const writesAFile = (call) => ['files.write', 'files.copy', 'filePicker.copyIntoFolder'].includes(call);

/** Wraps a phone's storage so that the Nth call after `arm` meets a fault. Ids repeat from run to run. */
export function faultyDevice(phone, die = () => {}) {
  const real = phone.device;
  const calls = [];
  let plan;
  let dead = false;
  let idCount = 0;

  async function cutShort(call, run, args) {
    const result = await run(...args);
    const uri = { 'files.write': args[0], 'files.copy': args[1] }[call] ?? result;
    const bytes = await real.files.read(uri);
    await real.files.write(uri, bytes.subarray(0, bytes.length >> 1));
    return result;
  }

  async function pass(call, run, args) {
    if (dead) throw new Error('The app was killed');
    if (!plan || calls.push(call) - 1 !== plan.at) return run(...args);
    if (plan.fault === 'fail') throw new Error('disk I/O error');
    if (plan.fault === 'short') return cutShort(call, run, args);
    if (plan.fault === 'full') {
      phone.controls.setStorageFull(true);
      return run(...args);
    }
    dead = true;
    if (writesAFile(call)) await cutShort(call, run, args);
    die();
    throw new Error('The app was killed');
  }

  const watched = (name, service, only?) =>
    Object.fromEntries(
      Object.entries(service).map(([method, member]) => [
        method,
        typeof member === 'function' && (!only || only === method)
          ? (...args) => pass(`${name}.${method}`, member, args)
          : member,
      ]),
    );

  const device = {
    ...real,
    files: watched('files', real.files),
    keystore: watched('keystore', real.keystore),
    filePicker: watched('filePicker', real.filePicker, 'copyIntoFolder'),
    sql: watched('sql', { open: async (...args) => watched('connection', await real.sql.open(...args)) }),
    cipher: { ...real.cipher, randomId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}` },
  };
  return { device, calls, arm: (fault?, at = -1) => void (plan = { fault, at }) };
}
