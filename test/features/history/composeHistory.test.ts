import { composeHistory } from '@/src/features/history/application/composeHistory';
import { DEFAULT_PARTS, MOST_RECEIPT_BYTES, MOST_SERVICES } from '@/src/features/history/domain/History';
import { saveService } from '@/src/features/maintenance/data/serviceRepository';
import { pageHtml } from '@/src/features/pdf/application/pageHtml';
import { createLocalizer } from '@/src/infrastructure/localization/createLocalizer';
import { plusDays } from '@/src/shared/day';
import { holdsAny } from '@/test/faults/leaks';
import { storePaperedVehicle } from '@/test/support/vaultRows';

import { openLog, reading, sealReceipt, service } from '../maintenance/log';

const WAGON = {
  nickname: 'Maria’s car',
  year: 2019,
  make: 'Subaru',
  model: 'Outback',
  plate: 'KT-482',
  vin: 'VIN204811',
};
const AMERICAN = { languages: ['en'], region: 'US', currency: 'USD', uses24HourClock: false };

async function compose(log, { vehicleId = 'wagon', language = 'en', ...parts } = {}) {
  const document = await composeHistory(log, createLocalizer(AMERICAN, language), {
    vehicleId,
    parts: { ...DEFAULT_PARTS, ...parts },
  });
  const html = pageHtml(document, language, null);
  const text = html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
  return { ...document, html, text, imageCount: html.split('<img').length - 1 };
}

async function servicedWagon() {
  const log = await openLog({
    wagon: WAGON,
    readings: [reading('2026-03-01', 52_000)],
    services: [
      service('2025-09-18', 48_905, 'Brakes', { costMinor: 46_200, notes: 'Paid by Maria' }),
      service('2025-06-01', null, 'Zahnriemen', { costMinor: 8990, currency: 'EUR' }),
      service('2026-02-01', null, 'Speeding fine', { costMinor: 9000, otherExpense: true }),
      service('2026-01-01', 10, 'Truck work', { vehicleId: 'truck' }),
    ],
  });
  const receipt = await sealReceipt(log, 'PIXELS OF THE RECEIPT');
  const oil = service('2025-12-12', 51_420, 'Oil change', { costMinor: 8450, shop: 'Mill Road Garage' });
  await log.call(saveService, { ...oil, receipts: [receipt] });
  return { ...log, receipt };
}

test('by default it has the vehicle, its services newest first and their receipts, but no cost, note, nickname or other expense', async () => {
  const { text, html } = await compose(await servicedWagon());
  expect(text).toContain('2019 Subaru Outback');
  expect(text).toContain('Plate KT-482 VIN VIN204811 Current mileage 52,000 mi Services on record 3');
  expect(text).toContain(
    'Dec 12, 2025 51,420 mi Oil change Receipt 1 Mill Road Garage Sep 18, 2025 48,905 mi Brakes Jun 1, 2025 Zahnriemen',
  );
  expect(holdsAny(html, ['PIXELS OF THE RECEIPT'])).toBe(true);
  expect(html).not.toMatch(/Maria|\$84|\$462|Total|Cost|Truck work|Speeding/);
});

test('costs are totaled for each currency, and receipts that are turned off are absent', async () => {
  const { text, imageCount } = await compose(await servicedWagon(), { costs: true, notes: true, receipts: false });
  expect(text).toContain('Brakes Paid by Maria $462.00');
  expect(text).toContain('Total: $546.50 Total: €89.90');
  expect(text).not.toContain('Receipt');
  expect(imageCount).toBe(0);
});

test('it is written in the app’s language', async () => {
  expect((await compose(await servicedWagon(), { language: 'de' })).text).toMatch(
    /Servicehistorie.*Kennzeichen.*Beleg 1/,
  );
});

test('the image of a vehicle’s insurance is not in it', async () => {
  const log = await openLog();
  await storePaperedVehicle(log, 'van');
  await log.call(saveService, { ...service('2026-01-01', 1, 'Wax', { vehicleId: 'van' }), receipts: [] });
  expect(await compose(log, { vehicleId: 'van' })).toMatchObject({
    imageCount: 0,
    text: expect.stringContaining('Wax'),
  });
});

test('markup typed into any field stays text', async () => {
  const typed = '<b>&"<script>';
  const log = await openLog({ wagon: { make: typed, plate: typed, vin: typed } });
  await log.call(saveService, {
    ...service('2026-01-01', 1, typed, { shop: typed, notes: typed }),
    receipts: [await sealReceipt(log, 'a')],
  });
  const { html, text } = await compose(log, { notes: true });
  expect(html).not.toMatch(/<b>|<script>/);
  expect(text.match(/&#60;b&#62;&#38;&#34;/g)).toHaveLength(7);
});

test('a damaged receipt is pointed out, and the rest is printed', async () => {
  const log = await servicedWagon();
  await log.vault.files.remove([log.receipt.id]);
  const { text, leftOut } = await compose(log);
  expect(leftOut).toEqual({ services: 0, receipts: 0, damaged: 1 });
  expect(text).toMatch(/Brakes.*This photo is damaged.*Receipt 1/);
});

test('past the size limit the oldest receipts are left out, and it says so', async () => {
  const log = await openLog();
  for (const month of [1, 2, 3, 4]) {
    const receipt = await sealReceipt(log, Buffer.alloc(0.4 * MOST_RECEIPT_BYTES));
    await log.call(saveService, { ...service(`2025-0${month}-01`, month), receipts: [receipt] });
  }
  const { text, imageCount, leftOut } = await compose(log);
  expect([imageCount, leftOut.receipts]).toEqual([2, 2]);
  expect(text).toMatch(/Receipt 1 · Apr 1, 2025.*Receipt 2 · Mar 1, 2025.*2 older receipts are left out/);
});

test('too many services, or too many long notes, leave out the oldest, and it says so', async () => {
  const notes = 'n'.repeat(1000);
  const log = await openLog({
    services: Array.from({ length: MOST_SERVICES + 1 }, (_, index) =>
      service(plusDays('2020-01-01', index), index, `Job ${index}.`, { notes }),
    ),
  });
  const { text } = await compose(log);
  expect(text).toMatch(/Job 1000\..*Job 1\. 1 older service is left out/);
  expect((await compose(log, { notes: true })).leftOut.services).toBe(801);
});
