import { expect, test } from '@/test/support/e2e';
import { onVaultOnDisk } from '@/test/support/vaultOnDisk';

import { fillFields, getButton, getField, pressButtons } from './steps/controls';
import { addImages } from './steps/images';
import { addEntry, choose, fillEntry, openTab, startMaintenance } from './steps/maintenance';
import { openVehicle, saveForm } from './steps/vehicles';

const readings = (page) => getButton(page, /^[\d,]+ mi, /);

test('acceptance 5: a lower odometer warns, and nothing saves without confirmation', async ({ page, phone }) => {
  await startMaintenance(phone);
  await addEntry(phone, 'Mileage reading', { Odometer: '52,000' });

  await fillEntry(phone, 'Mileage reading', { Odometer: '51,000' });
  await pressButtons(page, 'Save');
  await expect(page.getByText('Lower than previous reading')).toBeVisible();
  await pressButtons(page, 'Correct it');
  await expect(getField(page, 'Odometer')).toHaveValue('51,000');
  await pressButtons(page, 'Save');
  await expect(getButton(page, 'Save anyway')).toBeVisible();
  await phone.kill();
  await phone.unlock();
  await openTab(page, 'Maintenance');
  await choose(page, 'Mileage');
  await expect(readings(page)).toContainText(['52,000 mi']);
  await expect(readings(page)).toHaveCount(1);

  await fillEntry(phone, 'Mileage reading', { Odometer: '51,000' });
  await pressButtons(page, 'Save', 'Save anyway');
  await expect(readings(page)).toContainText(['52,000 mi', '51,000 mi']);
});

test('a mistyped odometer warns, and correcting or deleting it puts the current mileage right', async ({
  page,
  phone,
}) => {
  const currentMileage = page.getByText('Current mileage').locator('..');
  await startMaintenance(phone);
  await addEntry(phone, 'Mileage reading', { Odometer: '198 600', Date: '2026-06-10' });
  await openTab(page, 'Vault');
  await openVehicle(page, 'Wagon');
  await pressButtons(page, 'Update mileage');
  await fillFields(page, { Odometer: '1999105' });
  await pressButtons(page, 'Save');
  await expect(page.getByText('That’s a big jump')).toBeVisible();
  await pressButtons(page, 'Save anyway');
  await expect(currentMileage).toContainText('1,999,105 mi');

  await pressButtons(page, 'See full history');
  await choose(page, 'Mileage');
  await pressButtons(page, /^1,999,105/);
  await fillFields(page, { Odometer: '199.105' });
  await saveForm(page);
  await expect(getButton(page, /^Driven in 12 months/)).toContainText('505 mi');

  await pressButtons(page, /^199,105/, 'Delete reading', 'Delete');
  await expect(readings(page)).toHaveCount(1);
  await openTab(page, 'Vault');
  await openVehicle(page, 'Wagon');
  await expect(currentMileage).toContainText('198,600 mi');
});

test('a service with a receipt survives bad input, a lock and full storage, and is listed, edited and deleted', async ({
  page,
  phone,
}) => {
  await startMaintenance(phone);
  await expect(page.getByText('Log your first service')).toBeVisible();
  await pressButtons(page, 'Log a service', 'Oil change');
  await fillFields(page, { Cost: '1.234', Shop: 'Mill Road Garage', Notes: '0W-20' });
  await addImages(phone, 'Add image');
  await pressButtons(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(['Enter what the odometer shows', 'This can be read two ways']);
  await fillFields(page, { Odometer: '51,420', Cost: '1.234,56' });

  await phone.background(60);
  await phone.unlock();
  await pressButtons(page, /^Continue/);
  await phone.fillStorage();
  await pressButtons(page, 'Save');
  await expect(page.getByText(/storage is full/)).toBeVisible();
  await expect(getField(page, 'Cost')).toHaveValue('1.234,56');
  await phone.freeStorage();
  await getButton(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await openTab(page, 'Maintenance');

  await addEntry(phone, 'Service entry', {
    'Service type': 'Brakes',
    Odometer: '40000',
    Cost: '9,99',
    Currency: 'eur',
    Date: '2025-12-12',
  });
  const services = getButton(page, /^(Oil change|Brakes), /);
  await expect(services).toHaveText([/Oil change.*\$1,234\.56/, /Brakes.*€9\.99/]);
  await expect(services.first()).toHaveAccessibleName(/with receipt$/);
  await expect(getButton(page, /^Spent on service/)).toHaveAccessibleName(/\$1,234\.56, Also €9\.99/);

  await services.first().click();
  await expect(getField(page, 'Shop')).toHaveValue('Mill Road Garage');
  await expect(getField(page, 'Notes')).toHaveValue('0W-20');
  await fillFields(page, { Cost: '84.5', Odometer: '39000' });
  await pressButtons(page, 'Save', 'Save anyway');
  await expect(services.first()).toHaveAccessibleName(/39,000 mi, \$84\.50, with receipt/);

  await pressButtons(page, /^Oil change, /, 'Delete service', 'Delete');
  await expect(services).toHaveText([/Brakes/]);
  await openTab(page, 'Vault');
  await openVehicle(page, 'Wagon');
  await expect(services).toHaveText([/Brakes.*Dec 12, 2025/]);
});

test('fill-ups give the economy, and the statistics say in words what they chart', async ({ page, phone }) => {
  const line = (label) => page.getByText(label, { exact: true }).filter({ visible: true }).locator('..');
  await startMaintenance(phone);
  await addEntry(phone, 'Fill-up', { Odometer: '1000', Quantity: '12', 'Total paid': '40', Date: '2026-05-20' });
  await fillEntry(phone, 'Fill-up', { Odometer: '1300', Quantity: '5', 'Total paid': '20', Date: '2026-06-01' });
  await page.getByRole('switch', { name: 'Full tank' }).click();
  await saveForm(page);
  await addEntry(phone, 'Fill-up', { Odometer: '1500', Quantity: '15.000', 'Total paid': '65', Date: '2026-06-15' });
  await expect(getButton(page, /mpg/)).toHaveText([/1,500 mi.*15\.00 gal · 25\.0 mpg.*\$65\.00/]);
  await addEntry(phone, 'Service entry', { 'Service type': 'Bulb', Odometer: '1500', Cost: '10 €' });

  await pressButtons(page, 'More options', 'Statistics');
  await expect(line('Spent in 12 months')).toContainText('$125.00');
  await expect(line('Cost per mile').locator('..')).toContainText('$0.25');
  await expect(line('Average economy').locator('..')).toContainText('25.0 mpg');
  await pressButtons(page, 'Spending by month', 'Odometer by month');
  await expect(line('June 2026')).toContainText('$85.00');
  await expect(line('Jun 15, 2026')).toContainText('1,500 mi');

  await choose(page, 'EUR');
  await choose(page, 'All time');
  await expect(line('Spent in total')).toContainText('€10.00');
  await expect(line('Bulb')).toContainText('€10.00');
});

test('a schedule comes due, shows in Vault and on the vehicle, reminds, and is reset by its service', async ({
  page,
  phone,
}) => {
  const reminders = async () => (await phone.notifications()).map(({ at }) => at);
  await startMaintenance(phone);
  await addEntry(phone, 'Service entry', { 'Service type': 'OIL CHANGE', Odometer: '29,711', Date: '2026-04-02' });
  await fillEntry(phone, 'Service schedule', { Distance: '5,000', Months: '6' });
  await pressButtons(page, 'Oil change');
  await expect(page.getByText('Apr 2, 2026 · 29,711 mi')).toBeVisible();
  await saveForm(page);
  await expect(page.getByText('At 34,711 mi or on Oct 2, 2026')).toBeVisible();
  await expect.poll(reminders).toEqual([new Date('2026-10-02T09:00-07:00')]);

  await addEntry(phone, 'Mileage reading', { Odometer: '34,231' });
  await expect.poll(reminders).toEqual([new Date('2026-07-11T09:00-07:00')]);
  await openTab(page, 'Vault');
  await expect(getButton(page, /^Oil change, Wagon · Due in 480 mi/)).toContainText('Due soon');
  await openVehicle(page, 'Wagon');
  await pressButtons(page, 'Update mileage');
  await fillFields(page, { Odometer: '34,800' });
  await saveForm(page);
  await expect(getButton(page, /^Oil change, 89 mi overdue/)).toContainText('Overdue');

  await pressButtons(page, /^Oil change, 89/, 'Log it: Oil change');
  await fillFields(page, { Odometer: '34,800' });
  await saveForm(page);
  await expect(page.getByText('At 39,800 mi or on Jan 1, 2027')).toBeVisible();
  await openTab(page, 'Vault');
  await expect(getButton(page, /^Oil change/)).toBeHidden();

  await openTab(page, 'Maintenance');
  await pressButtons(page, /^Oil change, Every/, 'Delete schedule', 'Delete');
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await expect.poll(reminders).toEqual([]);
});

test('the vehicle page shows an error when the due services query fails', async ({ page, phone }) => {
  await phone.open({ sample: true });
  await onVaultOnDisk(phone, (_, connection) => connection.exec('DROP TABLE schedules'));
  await phone.unlock();
  await openVehicle(page, 'Family wagon');
  await expect(page.getByRole('alert')).toContainText('That didn’t work');
});
