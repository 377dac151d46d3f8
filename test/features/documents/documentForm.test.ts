import { documentInput, documentSchema, renewalInput } from '@/src/features/documents/domain/documentForm';

const blank = (type) => documentInput({ type, remindLeadDays: 30 });

const problems = (values, previous?) =>
  documentSchema(previous)
    .safeParse(values)
    .error?.issues.map(({ path, message }) => `${path[0]}: ${message.split('.').at(-1)}`) ?? [];

const policy = {
  ...blank('insurance'),
  number: 'NM-1',
  issuer: 'Northwind',
  claimsPhone: '555-0100',
  issuedOn: '2026-09-15',
  expiresOn: '2027-03-14',
  remindLeadDays: 14,
};

test('a license needs a number or its front', () => {
  expect(problems({ ...blank('license'), number: ' ' })).toEqual(['number: licenseNeeds']);
  expect(problems({ ...blank('license'), images: [{ side: 'back' }] })).toEqual(['number: licenseNeeds']);
  expect(problems({ ...blank('license'), images: [{ side: 'front' }] })).toEqual([]);
  expect(problems({ ...blank('license'), number: 'D1' })).toEqual([]);
});

test('any one detail makes a registration, but none does not', () => {
  expect(problems(blank('registration'))).toEqual(['number: blank']);
  expect(problems({ ...blank('registration'), expiresOn: '2027-03-01' })).toEqual([]);
  expect(problems({ ...blank('registration'), images: [{}] })).toEqual([]);
});

test('a document of the driver’s own kind needs a title', () => {
  expect(problems(blank('other'))).toEqual(['title: titleRequired']);
  expect(problems({ ...blank('other'), title: 'Permit' })).toEqual([]);
});

test('a document may expire on its issue day, but not before', () => {
  expect(problems({ ...policy, expiresOn: '2026-09-15' })).toEqual([]);
  expect(problems({ ...policy, expiresOn: '2026-09-14' })).toEqual(['expiresOn: expiresBeforeIssue']);
});

test('a renewal keeps insurer, number, phone and reminder, and starts when the old one ends', () => {
  expect(renewalInput({ ...policy, images: [{}] }, '2027-03-01')).toEqual({
    ...policy,
    issuedOn: null,
    startsOn: '2027-03-15',
    expiresOn: null,
  });
  expect(renewalInput(policy, '2027-04-02').startsOn).toBe('2027-04-02');
  expect(renewalInput({ ...policy, type: 'license' }, '2027-03-01').startsOn).toBe('2027-03-01');
});

test('a renewal’s dates must follow the old one’s and each other', () => {
  const renewal = { ...renewalInput(policy, '2027-03-01'), expiresOn: '2027-09-14' };
  expect(problems(renewal, policy)).toEqual([]);
  expect(problems({ ...blank('insurance'), startsOn: '2027-03-15' }, policy)).toEqual([
    'expiresOn: renewalNeedsExpiry',
  ]);
  expect(problems({ ...renewal, expiresOn: null }, policy)).toEqual(['expiresOn: renewalNeedsExpiry']);
  expect(problems({ ...renewal, expiresOn: '2027-03-14' }, policy)).toEqual(['expiresOn: expiresBeforeStart']);
  expect(problems({ ...renewal, startsOn: '2026-03-15' }, policy)).toEqual(['startsOn: startsTooEarly']);
});
