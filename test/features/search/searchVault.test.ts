import fc from 'fast-check';

import { parties, reports } from '@/src/features/accidents/data/tables';
import { addServices } from '@/src/features/maintenance/data/serviceRepository';
import { searchVault } from '@/src/features/search/data/searchRepository';
import { MAX_QUERY_LENGTH } from '@/src/features/search/domain/searchPatterns';
import { plusDays } from '@/src/shared/day';
import { openTestVault } from '@/test/support/testVault';

import { service, storeDocument, storeVehicle } from '../vehicles/garageSteps';

const typeNames = { license: 'Führerschein', insurance: 'Versicherung' };
const limits = { vehicles: 3, documents: 3, services: 3, reports: 3 };
let app;

async function find(query) {
  const results = await app.vault.read((sql) => searchVault(sql, { query, typeNames, limits }));
  return Object.values(results).flatMap((rows) => rows.map((row) => row.id));
}

async function expectFound(expected) {
  for (const [query, ids] of Object.entries(expected)) expect([query, await find(query)]).toEqual([query, ids]);
}

beforeEach(async () => {
  app = await openTestVault();
  await storeVehicle(app, 'wagon', { plate: 'KT-482', make: 'Škoda', model: 'Octavia', year: 2019 });
  await storeVehicle(app, 'van', { plate: '34 ABC 567', make: 'Citroën', nickname: 'Işık' });
  await storeDocument(app, 'policy', { number: 'NM-20.48', issuer: 'Северный ветер' });
  await storeDocument(app, 'license', { type: 'license', issuer: 'İstanbul' });
  await app.vault.write(async (sql) => {
    await addServices(sql, [
      service('wagon oil', { serviceType: 'Ölwechsel', shop: 'Joe’s', notes: '100% 机油' }),
      service('van oil', { vehicleId: 'van', date: '2026-06-01', serviceType: 'O\u0308LWECHSEL', shop: 'Søren' }),
    ]);
    await sql
      .insert(reports)
      .values({ id: 'crash', address: 'Hauptstraße', ownVehicleId: 'van', createdAt: '', updatedAt: '' });
    await sql
      .insert(parties)
      .values({ id: 'driver', reportId: 'crash', kind: 'driver', position: 0, name: 'José Nguyễn', plate: 'B XY-99' });
  });
});

test('plates and numbers are found with or without their dashes and spaces', () =>
  expectFound({
    kt482: ['wagon'],
    'KT 482': ['wagon'],
    'kt–482': ['wagon'],
    '34-abc567': ['van'],
    nm2048: ['policy'],
    bxy99: ['crash'],
  }));

test('case and accents are ignored on both sides', () =>
  expectFound({
    skoda: ['wagon'],
    ÓCTAVIA: ['wagon'],
    CITROEN: ['van'],
    isik: ['van'],
    istanbul: ['license'],
    северный: ['policy'],
    olwechsel: ['van oil', 'wagon oil'],
    soren: ['van oil'],
    joes: ['wagon oil'],
    机油: ['wagon oil'],
    hauptstrasse: ['crash'],
    Straße: ['crash'],
    'nguyen jose': ['crash'],
  }));

test('a document is found by its kind in the driver’s language', () =>
  expectFound({ fuhrerschein: ['license'], versich: ['policy'], insurance: [] }));

test('a vehicle’s name narrows its records, but alone finds only the vehicle', () =>
  expectFound({
    'skoda ölwechsel': ['wagon oil'],
    'versicherung kt-482': ['policy'],
    'citroen jose': ['crash'],
    'skoda 2019': ['wagon'],
  }));

test('wildcards and quotes are never syntax', async () => {
  await expectFound({ '*': [], '?': [], '[a-z]zz': [], "' or 1=1 -- zz": [], '100%': ['wagon oil'] });
  const anyText = fc.string({ unit: 'binary', maxLength: MAX_QUERY_LENGTH / 2, size: 'max' });
  const manyWords = [...'abcdefghijklmnopqrstuvwxyz0123456789абвгдежзиклмно'].join(' ');
  await fc.assert(
    fc.asyncProperty(anyText, async (query) => expect(await find(query)).toBeInstanceOf(Array)),
    { seed: 5, numRuns: 40, examples: [[manyWords], ['o'.repeat(MAX_QUERY_LENGTH)]] },
  );
});

test('of ten years of services, only the newest matches are read', async () => {
  const log = Array.from({ length: 3650 }, (_, day) => service(`day ${day}`, { date: plusDays('2016-01-01', day) }));
  await app.vault.write((sql) => addServices(sql, log));
  expect(await find('oil')).toEqual(['day 3649', 'day 3648', 'day 3647']);
});
