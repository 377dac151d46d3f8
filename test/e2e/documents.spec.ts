import { expect, test } from '@/test/support/e2e';

import { addDocument, chip, fillDocument } from './steps/documents';
import { getButton, getField } from './steps/controls';
import { addVehicle, openVehicle, saveForm } from './steps/vehicles';

const POLICY = { 'Policy number': 'NM-1', Insurer: 'Northwind', 'Claims phone': '555-0119', Expires: '2027-03-14' };

test.beforeEach(async ({ page, phone }) => {
  await phone.open({ now: '2027-03-01T10:00' });
  await phone.unlock();
  await addVehicle(page);
});

async function photograph(page, phone, slot) {
  await getButton(page, slot).click();
  await getButton(page, 'Camera').click();
  await phone.answer('Take picture');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function duringStop(page, phone, look) {
  await getButton(page, 'Traffic Stop').click();
  await look();
  await getButton(page, 'Exit').click();
  await phone.approve();
}

test('the document form keeps its input through bad input, a lock and full storage', async ({ page, phone }) => {
  await chip(page, 'License', 'Missing').click();
  await fillDocument(page, phone, { 'Issued by': 'California', Issued: '2027-02-02', Expires: '2027-02-01' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText([
    'Enter the number, or add an image of the front.',
    'It can’t expire before it was issued.',
  ]);
  await fillDocument(page, phone, { Issued: '2022-02-02' });
  await photograph(page, phone, 'Add front');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await phone.background(60);
  await phone.unlock();
  await getButton(page, /^Continue/).click();
  await expect(getField(page, 'Issued by')).toHaveValue('California');
  await phone.fillStorage();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await phone.freeStorage();
  await saveForm(page);

  await getButton(page, 'License has expired, Feb 1, 2027').click();
  await expect(getButton(page, 'Add back')).toBeVisible();
  await expect(getButton(page, 'Add front')).toHaveCount(0);
  await getButton(page, 'Delete document').click();
  await getButton(page, 'Delete').click();
  await expect(chip(page, 'License', 'Missing')).toBeVisible();
});

test('a document expires at local midnight, with the app left open', async ({ page, phone }) => {
  async function returnAt(time) {
    await phone.setClock(time);
    await phone.background(1);
  }
  await addDocument(page, phone, 'Registration', { Expires: '2027-04-01' });
  await expect(chip(page, 'Registration', 'Valid')).toBeVisible();
  await returnAt('2027-03-02T00:01');
  await expect(getButton(page, /^Registration expires in 30 days/)).toBeVisible();

  await returnAt('2027-04-01T23:30');
  await expect(getButton(page, /^Registration expires today/)).toBeVisible();
  await openVehicle(page, 'KT-482');
  await expect(getButton(page, 'Registration, Expires today, Expiring')).toBeVisible();
  await returnAt('2027-04-01T23:59:56');
  await expect(getButton(page, 'Registration, Ended Apr 1, 2027, Expired')).toBeVisible();
});

test('renewed early, the old card is shown until the new one takes over, and stays viewable', async ({
  page,
  phone,
}) => {
  await chip(page, 'Insurance', 'Missing').click();
  await fillDocument(page, phone, POLICY);
  await photograph(page, phone, 'Add image');
  await saveForm(page);

  await getButton(page, /^Insurance expires in 13 days/).click();
  await getButton(page, 'Renew').click();
  await expect(getButton(page, /^Starts/)).toContainText('Mar 15, 2027');
  for (const label of ['Policy number', 'Insurer', 'Claims phone'])
    await expect(getField(page, label)).toHaveValue(POLICY[label]);
  await expect(page.getByText('Images · 0 of 4')).toBeVisible();
  await fillDocument(page, phone, { Expires: '2027-09-14' });
  await saveForm(page);
  await expect(chip(page, 'Insurance', 'Valid')).toBeVisible();
  await duringStop(page, phone, () => expect(page.getByText('March 14, 2027')).toBeVisible());

  await phone.setClock('2027-03-15T00:01');
  await duringStop(page, phone, () => expect(page.getByText('September 14, 2027')).toBeVisible());
  await openVehicle(page, 'KT-482');
  await getButton(page, '1 past document').click();
  await getButton(page, 'Insurance, Until Mar 14, 2027').click();
  await expect(page.getByText('Images · 1 of 4')).toBeVisible();
  await getButton(page, 'View renewal').click();
  await expect(getButton(page, /^Expires/)).toContainText('Sep 14, 2027');
});

test('a gap before a renewal is pointed out, and the old expiry keeps warning', async ({ page, phone }) => {
  await addDocument(page, phone, 'Insurance', POLICY);
  await chip(page, 'Insurance', 'Expiring').click();
  await getButton(page, 'Renew').click();
  await fillDocument(page, phone, { Starts: '2027-03-18', Expires: '2027-09-17' });
  await expect(page.getByRole('alert')).toContainText('Insurance: a gap of 3 days');
  await saveForm(page);

  await openVehicle(page, 'KT-482');
  await expect(page.getByRole('alert')).toContainText('Mar 15, 2027 to Mar 17, 2027');
  await expect(getButton(page, 'Insurance, 13 days left, Expiring')).toBeVisible();
  await getButton(page, 'Insurance, Starts Mar 18, 2027').click();
  await fillDocument(page, phone, { Starts: '2027-03-15' });
  await saveForm(page);
  await expect(getButton(page, 'Insurance, Renewed, Valid')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('further kinds warn like the rest, add no chip, and join a traffic stop only when told to', async ({
  page,
  phone,
}) => {
  await openVehicle(page, 'KT-482');
  await getButton(page, 'Add a document').click();
  await getButton(page, 'Inspection').click();
  await fillDocument(page, phone, { 'Certificate number': 'SMOG-77', Expires: '2027-03-02' });
  await saveForm(page);

  await getButton(page, 'Add a document').click();
  await getButton(page, 'Roadside assistance').click();
  await getButton(page, 'Type: Roadside assistance').click();
  await page.getByRole('radio', { name: 'Other document' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Give this document a title.');
  await fillDocument(page, phone, { Title: 'Parking permit', Number: 'ZONE-F' });
  await page.getByRole('switch', { name: 'Show at a traffic stop' }).click();
  await saveForm(page);
  await expect(getButton(page, 'Parking permit, No expiry date, Valid')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Inspection expires tomorrow/)).toBeVisible();
  await expect(getButton(page, /, (Valid|Expiring|Expired|Missing)$/)).toHaveCount(3);
  await expect.poll(async () => (await phone.notifications()).length).toBe(1);
  await duringStop(page, phone, async () => {
    await expect(page.getByText('ZONE-F')).toBeVisible();
    await expect(page.getByText('SMOG-77')).toHaveCount(0);
  });
});

test.describe('after travel', () => {
  // Playwright's own time zone cannot be changed once it is set.
  test.use({ timezoneId: '' });

  test('1 March picked in Los Angeles is 1 March in Auckland', async ({ page, phone, context }) => {
    const browser = await context.newCDPSession(page);
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
    await addDocument(page, phone, 'Registration', { Expires: '2028-03-01' });
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
    await phone.kill();
    await phone.unlock();
    expect(await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe('Pacific/Auckland');
    await getButton(page, 'Registration expires next, KT-482 · Mar 1, 2028').click();
    await getButton(page, /^Expires/).click();
    await expect(phone.sheet.locator('input')).toHaveValue('2028-03-01');
  });
});
