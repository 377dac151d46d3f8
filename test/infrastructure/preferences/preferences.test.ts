import { FOLLOW_THE_PHONE, readPreferences, writePreferences } from '@/src/infrastructure/preferences/preferences';
import { FAULTS, faultyDevice, writesAFile } from '@/test/faults/faultyDevice';
import { freshPhone } from '@/test/support/testVault';

const OLD = { scheme: 'dark', language: 'de' };

async function phoneWithPreferences() {
  const phone = freshPhone();
  await phone.device.files.makeFolder(phone.device.files.privateRoot);
  await writePreferences(phone.device, OLD);
  return phone;
}

test.each([{ scheme: 'light', language: 'tr' }, FOLLOW_THE_PHONE])(
  'a fault at any call on the way to %j leaves the old preferences or the new',
  async (wanted) => {
    async function attempt(fault?, at?) {
      const phone = await phoneWithPreferences();
      const { device, calls, arm } = faultyDevice(phone);
      arm(fault, at);
      const [{ status }] = await Promise.allSettled([writePreferences(device, wanted)]);
      expect(status === 'fulfilled' ? [wanted] : [OLD, wanted]).toContainEqual(await readPreferences(phone.device));
      return calls;
    }

    for (const [at, call] of (await attempt()).entries()) {
      for (const fault of FAULTS) if (fault !== 'short' || writesAFile(call)) await attempt(fault, at);
    }
  },
);

test.each(['{"scheme":"da', 'null', '{"scheme":"sepia","language":"fr"}'])('%s follows the phone', async (text) => {
  const { device } = await phoneWithPreferences();
  await device.files.write(`${device.files.privateRoot}/preferences.json`, new TextEncoder().encode(text));
  expect(await readPreferences(device)).toEqual(FOLLOW_THE_PHONE);
});
