import { readOwnPapers, startReport } from '@/src/features/accidents/application/startReport';
import { copyVehicle, policyAfterRedating } from '@/src/features/accidents/domain/ownCopy';
import { saveDocument } from '@/src/features/documents/data/documentRepository';
import { changeSettings } from '@/src/features/settings/data/settingsRepository';
import { deleteVehicle, saveVehicle } from '@/src/features/vehicles/data/vehicleRepository';
import { openTestVault } from '@/test/support/testVault';

import { addPhotos, storedReport } from './openDraft';

const ME = { myName: 'Alex Sample', myPhone: '555 0142', myEmail: 'alex@example.com', myAddress: '1 Juniper Lane' };
const WAGON = { id: 'wagon', make: 'Subaru', model: 'Outback', year: 2019, plate: 'KT-482', vin: 'V1', unit: 'mi' };

/** Today is 2026-03-10, within the second of three policies. */
async function insuredDriver() {
  const app = await openTestVault();
  const now = app.device.clock.now();
  await app.vault.write(async (sql) => {
    await changeSettings(sql, ME);
    await saveVehicle(sql, WAGON, now);
    await saveDocument(sql, { id: 'license', vehicleId: null, type: 'license', number: 'D482' }, now);
    const policy = { vehicleId: 'wagon', type: 'insurance', issuer: 'Northwind', claimsPhone: '555 0119' };
    for (const [number, startsOn, expiresOn] of [
      ['PAST', null, '2026-02-28'],
      ['NOW', '2026-03-01', '2026-03-19'],
      ['EARLY', '2026-03-20', '2026-09-19'],
    ])
      await saveDocument(sql, { ...policy, id: number, number, startsOn, expiresOn }, now);
  });
  return app;
}

test('a new report fills in the time, me, my license, my only vehicle and its policy', async () => {
  const app = await insuredDriver();
  expect(await storedReport(app, await startReport(app))).toMatchObject({
    ...ME,
    status: 'draft',
    currentStep: 1,
    occurredAt: expect.stringMatching(/^2026-03-10T12:00:00[+-]\d\d:\d\d$/),
    myLicenseNo: 'D482',
    ownVehicleId: 'wagon',
    ownVehicle: '2019 Subaru Outback',
    ownPlate: 'KT-482',
    ownInsurer: 'Northwind',
    ownPolicyNo: 'NOW',
    ownClaimsPhone: '555 0119',
    anyoneHurt: null,
    includePhotos: true,
    includeWitnesses: true,
    includeGps: false,
    includeMyIdentity: false,
  });
});

test('among several vehicles none is guessed, and a rental gets no policy of mine', async () => {
  const app = await insuredDriver();
  await app.vault.write((sql) => saveVehicle(sql, { ...WAGON, id: 'truck' }, app.device.clock.now()));
  const blank = { ownVehicleId: null, ownPlate: '', ownPolicyNo: '' };
  expect(await storedReport(app, await startReport(app))).toMatchObject({ ...blank, myLicenseNo: 'D482' });
  expect(copyVehicle(await app.vault.read(readOwnPapers), null, '2026-03-10')).toMatchObject(blank);
});

test('a corrected date takes the policy of that day, but replaces nothing that was typed', async () => {
  const app = await insuredDriver();
  const report = await storedReport(app, await startReport(app));
  const papers = await app.vault.read(readOwnPapers);
  expect(policyAfterRedating(papers, report, '2026-02-28')).toMatchObject({ ownPolicyNo: 'PAST' });
  expect(policyAfterRedating(papers, report, '2026-03-01')).toMatchObject({ ownPolicyNo: 'NOW' });
  expect(policyAfterRedating(papers, { ...report, ownPolicyNo: 'TYPED' }, '2026-02-28')).toEqual({});
  expect(policyAfterRedating({ vehicles: [], documents: [] }, report, '2026-02-28')).toEqual({});
});

test('editing or deleting the vehicle, its policy or my details changes no report', async () => {
  const app = await insuredDriver();
  const id = await startReport(app);
  await addPhotos(app, id, 'dent');
  const before = await storedReport(app, id);

  await app.vault.write(async (sql) => {
    await saveVehicle(sql, { ...WAGON, plate: 'NEW-1' }, app.device.clock.now());
    await saveDocument(sql, { id: 'NOW', vehicleId: 'wagon', type: 'insurance', number: 'X' }, app.device.clock.now());
    await changeSettings(sql, { myName: 'Someone Else' });
  });
  expect(await storedReport(app, id)).toEqual(before);

  await app.vault.write((sql) => deleteVehicle(sql, 'wagon'));
  expect(await storedReport(app, id)).toEqual(before);
  expect(await app.vault.files.readAsBase64(before.photos[0].id, 'full')).not.toBe('');
});
