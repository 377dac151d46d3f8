import { parties, reports, sketches } from '@/src/features/accidents/data/tables';
import { sealImage } from '@/src/features/images/application/sealImage';
import { sealPdf } from '@/src/features/images/application/sealPdf';
import { setImages } from '@/src/features/images/data/imageRepository';
import { readings, schedules, services } from '@/src/features/maintenance/data/tables';
import { changeSettings } from '@/src/features/settings/data/settingsRepository';

import { MARK } from '../../faults/leaks';
import { makeTestImage } from '../../support/testImage';
import { openTestVault } from '../../support/testVault';
import { storePaperedVehicle } from '../../support/vaultRows';

const stamps = { createdAt: '2026-03-02T10:00:00.000Z', updatedAt: '2026-03-02T10:00:00.000Z' };

/** A vault with a row in every table and a file of every kind. */
export async function openFullVault() {
  const app = await openTestVault();
  const card = await storePaperedVehicle(app, 'wagon');
  const photo = makeTestImage({ width: 4000, height: 3000, payload: MARK.repeat(15_000) });
  const scene = await sealImage(app, await app.controls.pickedImage(photo), { printCopy: true });
  app.controls.queueFile('receipt.pdf', `%PDF-1.7\n${MARK}`);
  const receipt = await sealPdf(app, (await app.device.filePicker.pickFile([])).uri);

  await app.vault.write(async (sql) => {
    const logged = {
      vehicleId: 'wagon',
      date: '2026-02-28',
      odometer: 52_000,
      costMinor: 9_999_999_999,
      currency: 'TRY',
    };
    await sql.insert(readings).values({ ...logged, id: 'fill-up', fuelQuantity: 12.345, note: `Ünal's "🚗"\r\n0012` });
    await sql.insert(services).values({ ...logged, id: 'oil', serviceType: 'Oil change', jobs: '|oil|', shop: '007' });
    await sql.insert(schedules).values({ id: 'due', vehicleId: 'wagon', serviceType: 'Oil', startedOn: '2026-01-01' });
    await sql.insert(reports).values({
      ...stamps,
      id: 'crash',
      occurredAt: '2026-03-02T08:42:00-08:00',
      lat: 45.512345678901234,
      lng: -122,
      ownImpacts: ['rear'],
      description: "'); DROP TABLE reports; --",
    });
    await sql
      .insert(parties)
      .values({ id: 'other', reportId: 'crash', kind: 'driver', position: 0, maneuvers: ['reversing'] });
    await sql
      .insert(sketches)
      .values({ reportId: 'crash', drawing: { road: 'junction', cars: [], strokes: [[[1, 2]]] } });
    await setImages(sql, 'reportId', 'crash', [scene]);
    await setImages(sql, 'serviceId', 'oil', [receipt]);
    await changeSettings(sql, { myName: MARK, defaultLeadDays: 14 });
  });
  return { ...app, card };
}
