import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { readLicenseBarcode } from '@/src/features/scanning/domain/licenseBarcode';

import { ELEMENTS, licensePayload } from './specimen';

const ROBIN = {
  number: 'W5550172',
  issuer: 'OR',
  issuedOn: '2024-04-15',
  expiresOn: '2032-02-28',
  name: 'ROBIN LEE SPECIMEN',
};

const read = (changes) => readLicenseBarcode(licensePayload({ ...ELEMENTS, ...changes }));

test.each([
  ['a license', licensePayload()],
  ['an ID card', licensePayload(ELEMENTS, 'ANSI 636029090001ID00310200ID')],
  ['the oldest header', licensePayload(ELEMENTS, 'AAMVA6360290101DL00290150')],
  ['letters for an offset', licensePayload(ELEMENTS, 'ANSI 636029030001DLwxyzDL')],
  ['a header on its own line', licensePayload(ELEMENTS, 'ANSI 636029090001DL00310200DL\n')],
  ['no header', licensePayload(ELEMENTS, '')],
  ['padding and Windows line ends', licensePayload().replaceAll('\n', '   \r\n')],
])('reads %s, and takes neither address nor birthday', (_, payload) => {
  expect(readLicenseBarcode(payload)).toEqual(ROBIN);
});

test.each([
  [{ DAA: 'SPECIMEN,ROBIN,LEE,JR' }, 'ROBIN LEE SPECIMEN'],
  [{ DAA: 'SPECIMEN,ROBIN, ,' }, 'ROBIN SPECIMEN'],
  [{ DAA: 'ROBIN LEE SPECIMEN' }, 'ROBIN LEE SPECIMEN'],
  [{ DCS: 'SPECIMEN, ', DCT: 'ROBIN,LEE' }, 'ROBIN LEE SPECIMEN'],
  [{ DCS: 'SPECIMEN', DCT: 'ROBIN LEE', DAC: 'ROBIN', DAD: 'LEE' }, 'ROBIN LEE SPECIMEN'],
  [{ DCS: 'DE LA SPÉCIMEN', DAC: 'ROBIN', DAD: 'NONE' }, 'ROBIN DE LA SPÉCIMEN'],
  [{}, null],
])('the name in %j is %s', (elements, name) => {
  expect(readLicenseBarcode(licensePayload({ DAQ: '1', ...elements })).name).toBe(name);
});

test.each([
  ['USA', '20311201', '2031-12-01'],
  ['CAN', '12012031', '2031-12-01'],
  ['USA', '02302031', null],
  ['USA', '99991231', null],
  ['USA', '1201203', null],
])('a card from %s that expires %s expires on %s', (DCG, DBA, day) => {
  expect(read({ DCG, DBA }).expiresOn).toBe(day);
});

test('NONE means blank', () => {
  expect(read({ DAQ: 'NONE  ' })).toEqual({ ...ROBIN, number: null });
});

test.each(['', 'M1SPECIMEN/ROBIN EABC123 PDXSFO', 'DAQUIRI\nDADDY', '@\n\x1e\rANSI 636029090002'])(
  '%j is no license',
  (payload) => expect(readLicenseBarcode(payload)).toBeNull(),
);

test('no payload crashes the parser or yields an impossible date', () => {
  const junk = fc.string({ unit: 'binary' });
  const date = fc.oneof(
    fc.stringMatching(/^((19|20)\d\d[01]\d[0-3]\d|[01]\d[0-3]\d(19|20)\d\d)$/),
    fc.stringMatching(/^\d{6,9}$/),
    junk,
  );
  const card = fc.record({ DBA: date, DBD: date, DAA: junk }).map((some) => licensePayload({ ...ELEMENTS, ...some }));
  const torn = fc
    .tuple(card, fc.nat(200), fc.nat(20), junk)
    .map(([whole, at, lost, noise]) => whole.slice(0, at) + noise + whole.slice(at + lost));
  let daysSeen = 0;

  fc.assert(
    fc.property(fc.oneof(card, torn, junk), (payload) => {
      const license = readLicenseBarcode(payload);
      for (const day of [license?.issuedOn, license?.expiresOn].filter(Boolean)) {
        daysSeen += 1;
        expect(new Date(day).toISOString().slice(0, 10)).toBe(day);
        expect(day).toMatch(/^(19|20|21)/);
      }
    }),
    { seed: 417, numRuns: 3000 },
  );
  expect(daysSeen).toBeGreaterThan(300);
});

test('the inspector prints JSON, or exits 1 with the message', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'glovekeep-'));
  const inspect = (payload) => {
    const file = path.join(folder, 'barcode.txt');
    writeFileSync(file, payload);
    return spawnSync(process.execPath, ['--import', 'tsx', 'dev/cli/inspect.ts', 'license', file], {
      encoding: 'utf8',
    });
  };
  const [good, bad] = [licensePayload(), 'Boarding pass'].map(inspect);
  rmSync(folder, { recursive: true });

  expect(JSON.parse(good.stdout)).toEqual(ROBIN);
  expect(bad).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining('isn’t the barcode') });
});
