import fc from 'fast-check';

import { mostUrgent, neededPapers, papersOf } from '@/src/features/documents/domain/papers';
import {
  documentInForce,
  documentsEndingCover,
  documentsInForce,
  standingsOn,
} from '@/src/features/documents/domain/renewals';
import { documentStatus } from '@/src/features/documents/domain/status';
import { plusDays } from '@/src/shared/day';

const paper = (id, details = {}) => ({
  id,
  type: 'insurance',
  vehicleId: 'wagon',
  seriesId: 'policy',
  startsOn: null,
  expiresOn: null,
  createdAt: '2026-01-01T00:00:00.000Z',
  ...details,
});

const alone = (id, details) => paper(id, { seriesId: id, ...details });
const ids = (documents) => documents.map((document) => document.id);
const old = paper('old', { expiresOn: '2027-03-14' });
const renewal = paper('new', { startsOn: '2027-03-15', expiresOn: '2027-09-14' });

test.each([
  ['2027-02-11', 'valid'],
  ['2027-02-12', 'expiring'],
  ['2027-03-14', 'expiring'],
  ['2027-03-15', 'expired'],
])('on %s a document that ends on 14 March is %s', (today, status) => {
  expect(documentStatus(old, today)).toBe(status);
});

test('a document without an expiry is valid, and no document is missing', () => {
  expect([documentStatus(paper('forever'), '2027-03-01'), documentStatus(undefined, '2027-03-01')]).toEqual([
    'valid',
    'missing',
  ]);
});

test('the status depends only on the number of days left', () => {
  fc.assert(
    fc.property(fc.nat(3650), fc.integer({ min: -40, max: 70 }), (offset, left) => {
      const today = plusDays('2025-01-01', offset);
      const expected = left < 0 ? 'expired' : left <= 30 ? 'expiring' : 'valid';
      expect(documentStatus({ expiresOn: plusDays(today, left) }, today)).toBe(expected);
    }),
    { seed: 31 },
  );
});

test('renewed two weeks early, the old card is shown until the new one starts, and nothing warns', () => {
  const documents = [renewal, old];
  expect(standingsOn(documents, '2027-03-01')).toEqual([
    { current: old, lastCovering: renewal, status: 'valid', gap: null, past: [], upcoming: [renewal] },
  ]);
  expect(documentInForce(documents, 'insurance', 'wagon', '2027-03-14')).toBe(old);
  expect(standingsOn(documents, '2027-03-15')).toMatchObject([{ current: renewal, past: [old], upcoming: [] }]);
  expect(ids(documentsEndingCover(documents))).toEqual(['new']);
});

test('with a gap, the old expiry still warns until the renewal starts', () => {
  const documents = [old, { ...renewal, startsOn: '2027-03-18' }];
  const gap = { from: '2027-03-15', to: '2027-03-17' };
  expect(standingsOn(documents, '2027-03-01')).toMatchObject([{ status: 'expiring', gap }]);
  expect(standingsOn(documents, '2027-03-17')).toMatchObject([{ current: old, status: 'expired', gap }]);
  expect(standingsOn(documents, '2027-03-18')).toMatchObject([{ status: 'valid', gap: null }]);
  expect(ids(documentsEndingCover(documents))).toEqual(['old', 'new']);
});

test('in any run of renewals, a paper is expired on exactly the days that none of them covers', () => {
  const terms = fc.array(fc.record({ lapse: fc.nat(3), length: fc.nat(40) }), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(terms, fc.nat(150), (run, offset) => {
      const documents = [old];
      for (const [index, { lapse, length }] of run.entries()) {
        const startsOn = plusDays(documents[0].expiresOn, 1 + lapse);
        documents.unshift(paper(`term ${index}`, { startsOn, expiresOn: plusDays(startsOn, length) }));
      }
      const coverOn = (day) => documents.find(({ startsOn, expiresOn }) => (startsOn ?? '') <= day && day <= expiresOn);
      const day = plusDays('2027-03-01', offset);
      const [{ current, status, lastCovering }] = standingsOn(documents, day);
      expect(status === 'expired' ? undefined : current).toBe(coverOn(day));
      expect(coverOn(plusDays(lastCovering.expiresOn, 1))).toBeUndefined();
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('a vehicle has the license and its own papers, and further kinds are never missing', () => {
  const documents = [
    alone('permit', { type: 'other' }),
    old,
    alone('other policy', { vehicleId: 'truck' }),
    alone('license', { type: 'license', vehicleId: null }),
  ];
  expect(ids(documentsInForce(documents, 'wagon', '2027-03-01'))).toEqual(['license', 'old', 'permit']);
  expect(papersOf(standingsOn(documents, '2027-03-01'), 'wagon').map(({ target }) => target)).toEqual([
    { documentId: 'license' },
    { type: 'registration', vehicleId: 'wagon' },
    { documentId: 'old' },
    { documentId: 'permit' },
  ]);
  expect(neededPapers([], 'wagon').map(({ type }) => type)).toEqual(['license', 'registration', 'insurance']);
});

test('what has expired comes first, then the nearest expiry', () => {
  const urgentOf = (...documents) => mostUrgent(standingsOn(documents, '2027-03-01'))?.lastCovering.id;
  const later = alone('later', { expiresOn: '2027-06-01' });
  expect(urgentOf(later, old, alone('lapsed', { expiresOn: '2027-02-01' }))).toBe('lapsed');
  expect(urgentOf(later, old)).toBe('old');
  expect(urgentOf(later, old, renewal)).toBe('later');
  expect(urgentOf(paper('forever'))).toBeUndefined();
});
