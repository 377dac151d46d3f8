import { DOCUMENT_TYPES } from '@/src/features/documents/domain/VaultDocument';
import { readTarget } from '@/src/features/reminders/domain/AlertTarget';
import { deriveAlerts } from '@/src/features/reminders/domain/deriveAlerts';
import { reasonForSilence, whenAlertsCome } from '@/src/features/reminders/presentation/reminderWords';
import { LANGUAGES } from '@/src/infrastructure/localization/languages';
import { dayOf } from '@/src/shared/day';
import { holdsAny } from '@/test/faults/leaks';

import { dueService, english, paper, records, speaking, wagon } from './records';

const derive = (parts, localizer = english) => deriveAlerts(records(parts), localizer, new Date('2027-01-07T12:00'));
const lines = (parts) => derive(parts).map(({ at, title }) => `${dayOf(at)} ${title}`);
const recordsAlerted = (parts) => [...new Set(derive(parts).map(({ target }) => readTarget(target).id))];

const policy = paper('policy', { expiresOn: '2027-03-01' });

test('a document says its kind and when it expires', () => {
  expect(lines({ documents: [policy] })).toEqual([
    '2027-01-30 Insurance expires in 30 days',
    '2027-03-01 Insurance expires today',
  ]);
  expect(derive({ documents: [policy] })[0].body).toBe('Valid through March 1, 2027.');
});

test.each([
  ['2027-01-27', ['2027-01-08 Insurance expires in 19 days', '2027-01-27 Insurance expires today']],
  ['2027-01-09', ['2027-01-08 Insurance expires tomorrow', '2027-01-09 Insurance expires today']],
  ['2027-01-08', ['2027-01-08 Insurance expires today']],
  ['2027-01-07', []],
  ['2026-12-31', []],
])('saved at noon on 7 January with its lead past and expiry on %s', (expiresOn, expected) => {
  expect(lines({ documents: [paper('late', { expiresOn, remindSetOn: '2027-01-07' })] })).toEqual(expected);
});

test('a reminder that is off, or has no date, gives no alert', () => {
  const documents = [{ ...policy, remindEnabled: false }, paper('undated', { expiresOn: null })];
  const services = [
    dueService('off', { day: '2027-02-01' }, { remindEnabled: false }),
    dueService('open', { day: null }),
  ];
  expect(derive({ documents, services })).toEqual([]);
});

test.each([
  ['2027-02-15', ['renewal']],
  ['2027-03-02', ['renewal']],
  ['2027-03-03', ['policy', 'renewal']],
])('a renewal from %s silences the old expiry unless cover has a gap', (startsOn, expected) => {
  const renewal = paper('renewal', { seriesId: 'policy', startsOn, expiresOn: '2027-09-01' });
  expect(recordsAlerted({ documents: [renewal, policy] })).toEqual(expected);
});

test('an archived vehicle is silent, while the license still warns', () => {
  const vehicle = { ...wagon, archivedAt: '2027-01-01T00:00:00.000Z' };
  const license = paper('license', { type: 'license', vehicleId: null, expiresOn: '2027-06-01' });
  const services = [{ ...dueService('oil', { day: '2027-02-01' }), vehicle }];
  expect(recordsAlerted({ vehicles: [vehicle], documents: [policy, license], services })).toEqual(['license']);
});

test('services and reports alert once, and lead to their records', () => {
  const parts = {
    services: [
      dueService('oil', { day: '2027-02-01' }),
      dueService('tires', { day: '2027-02-02', estimated: true }),
      dueService('overdue', { day: '2027-01-01' }),
    ],
    reports: [{ reportId: 'crash', day: '2027-01-08' }],
  };
  expect(lines(parts)).toEqual([
    '2027-01-08 Contact your insurer',
    '2027-02-01 A service is due today',
    '2027-02-02 A service may be due',
  ]);
  expect(derive(parts).map(({ target }) => readTarget(target))).toEqual([
    { kind: 'report', id: 'crash' },
    { kind: 'vehicleSchedule', id: 'wagon' },
    { kind: 'vehicleSchedule', id: 'wagon' },
  ]);
  expect(readTarget('something/else')).toBeNull();
});

test.each(LANGUAGES)('no alert in %s holds anything that the driver typed', (language) => {
  const parts = {
    documents: DOCUMENT_TYPES.map((type) => paper(type, { type, expiresOn: '2027-03-01' })),
    services: [true, false].map((estimated) => dueService(`${estimated}`, { day: '2027-02-01', estimated })),
    reports: [{ reportId: 'crash', day: '2027-01-08' }],
  };
  const alerts = derive(parts, speaking(language));

  expect(alerts).toHaveLength(15);
  expect(holdsAny(JSON.stringify(alerts))).toBe(false);
  expect(JSON.stringify(alerts)).not.toMatch(/missing|%\{/);
});

test.each([
  [['2027-01-08', '2027-01-27'], 'Tomorrow and Jan 27, around 9:00 AM'],
  [['2027-01-07'], 'Today, around 9:00 AM'],
  [['2027-12-20', '2028-01-19'], 'Dec 20 and Jan 19, 2028, around 9:00 AM'],
  [[], 'No alerts are left for this date'],
])('the form says when %j will alert', (days, words) => {
  expect(whenAlertsCome(days, '2027-01-07', english).replace(/\s/g, ' ')).toBe(words);
});

test('the form says why a document will not alert', () => {
  expect([
    reasonForSilence({ ...policy, remindEnabled: false }),
    reasonForSilence(policy, undefined, { archivedAt: '2027-01-01T00:00:00.000Z' }),
    reasonForSilence(policy, { startsOn: '2027-03-02' }, wagon),
    reasonForSilence(policy, { startsOn: '2027-03-03' }, wagon),
  ]).toEqual(['reminders.when.off', 'reminders.when.archived', 'reminders.when.renewed', null]);
});
