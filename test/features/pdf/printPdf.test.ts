import { PRINT_TIMEOUT_MS, printPdf } from '@/src/features/pdf/application/printPdf';
import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';
import { fileNames } from '@/test/faults/leaks';
import { freshPhone } from '@/test/support/testVault';

const DOCUMENT = { nameParts: ['Accident report'], title: 'Accident report', subtitle: 'Today', body: 'Private' };

const print = ({ device }, preview = new AbortController()) =>
  printPdf(device, createLocalizer(device.locale(), 'system'), DOCUMENT, preview.signal);

const nextTurn = () => new Promise(setImmediate);

/** Each print then waits until its entry in the list is called. */
function holdPrints({ device: { printer } }) {
  const held = [];
  const printNow = printer.print;
  printer.print = (...job) => new Promise((resolve) => held.push(() => resolve(printNow(...job))));
  return held;
}

function watchRemovals({ device }) {
  const remove = jest.spyOn(device.files, 'remove');
  return async () => {
    while (remove.mock.calls.length === 0) await nextTurn();
    await Promise.all(remove.mock.results.map((result) => result.value));
  };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['US', 612, 792],
  ['DE', 595, 842],
])('a phone in %s prints on %i by %i points', async (region, width, height) => {
  const phone = freshPhone({ locale: { region } });
  await print(phone);
  expect(phone.controls.printed()[0].page).toMatchObject({ width, height });
});

test('the file has its name and size, and goes when the preview closes', async () => {
  const phone = freshPhone();
  const removed = watchRemovals(phone);
  const preview = new AbortController();
  const file = await print(phone, preview);
  expect(fileNames(phone.folder)).toEqual([expect.stringMatching(/Scratch\/.+\/Accident-report\.pdf$/)]);
  expect(file.size).toBe((await phone.device.files.read(file.uri)).length);

  preview.abort();
  await removed();
  expect(fileNames(phone.folder)).toEqual([]);
});

test('one prints at a time; a late file goes at once, and a closed preview is never printed', async () => {
  const phone = freshPhone();
  const held = holdPrints(phone);
  const previews = [new AbortController(), new AbortController()];
  const files = previews.map((preview) => print(phone, preview));
  await nextTurn();
  expect(held).toHaveLength(1);

  previews.forEach((preview) => preview.abort());
  held[0]();
  expect(await Promise.all(files)).toEqual([null, null]);
  expect(held).toHaveLength(1);
  expect(fileNames(phone.folder)).toEqual([]);
});

test('a hung printer times out, its late file is removed, and the next print works', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const phone = freshPhone();
  const held = holdPrints(phone);
  const removed = watchRemovals(phone);
  const failure = print(phone).catch((error) => error);
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);
  expect(await failure).toMatchObject({ key: 'pdf.tookTooLong' });
  expect(await print(freshPhone())).toMatchObject({ name: 'Accident-report.pdf' });

  held[0]();
  await removed();
  expect(fileNames(phone.folder)).toEqual([]);
});

test.each(['makeFolder', 'move', 'info'])('when %s fails, no plaintext is left', async (call) => {
  const phone = freshPhone();
  phone.device.files[call] = () => Promise.reject(new Error('ENOSPC'));
  await expect(print(phone)).rejects.toThrow('ENOSPC');
  expect(fileNames(phone.folder)).toEqual([]);
});
