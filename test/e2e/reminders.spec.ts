import { saveDocument } from '@/src/features/documents/data/documentRepository';
import { vehicles } from '@/src/features/vehicles/data/tables';
import { plusDays } from '@/src/shared/day';
import { expect, test } from '@/test/support/e2e';
import { onVaultOnDisk } from '@/test/support/vaultOnDisk';
import { vehicleRow } from '@/test/support/vaultRows';

import { addDocument, chip, fillDocument } from './steps/documents';
import { pressButtons } from './steps/controls';
import { openTab } from './steps/maintenance';
import { alertId, expectAlerts } from './steps/reminders';
import { settingRow } from './steps/settings';
import { addVehicle, deleteVehicle, saveForm } from './steps/vehicles';

const now = '2027-01-07T12:00';
const remindMe = (page) => page.getByRole('switch', { name: 'Remind me' });

test('acceptance 3: insurance that expires in 20 days shows as expiring and alerts tomorrow at 09:00', async ({
  phone,
  page,
}) => {
  await phone.open({ now });
  await phone.unlock();
  await addVehicle(page);
  await addDocument(page, phone, 'Insurance', { 'Policy number': 'NM-204811' });

  await chip(page, 'Insurance', 'Valid').click();
  await fillDocument(page, phone, { Expires: '2027-01-27' });
  await expect(remindMe(page)).toBeChecked();
  await expect(page.getByRole('radio', { name: '30 days' })).toBeChecked();
  await expect(remindMe(page)).toContainText('Tomorrow and Jan 27, around 9:00 AM');
  await saveForm(page);
  await expect(chip(page, 'Insurance', 'Expiring')).toBeVisible();
  const onExpiry = '2027-01-27 09:00 Insurance expires today';
  await expectAlerts(phone).toEqual(['2027-01-08 09:00 Insurance expires in 19 days', onExpiry]);

  await test.step('the next day’s unlock does not repeat it', async () => {
    await phone.background(24 * 3600);
    await phone.clearNotifications();
    await phone.unlock();
    await expectAlerts(phone).toEqual([onExpiry]);
    expect(await phone.deliveredNotifications()).toHaveLength(1);
  });

  await test.step('the lead and the toggle reschedule, and deleting cancels', async () => {
    const both = ['2027-01-20 09:00 Insurance expires in 7 days', onExpiry];
    for (const [control, alerts] of [
      [page.getByRole('radio', { name: '7 days' }), both],
      [remindMe(page), []],
      [remindMe(page), both],
    ]) {
      await chip(page, 'Insurance', 'Expiring').click();
      await control.click();
      await saveForm(page);
      await expectAlerts(phone).toEqual(alerts);
    }
    await chip(page, 'Insurance', 'Expiring').click();
    await pressButtons(page, 'Delete document', 'Delete');
    await expectAlerts(phone).toEqual([]);
  });
});

test('acceptance 10: deleting a vehicle takes its records, images and notifications, and nothing else', async ({
  phone,
  page,
}) => {
  const OWNED = ['documents', 'readings', 'services', 'schedules'];
  const ofWagon = (table) =>
    `SELECT id FROM ${table} WHERE vehicle_id = (SELECT id FROM vehicles WHERE plate = 'KT-482')`;
  const select = (queries) =>
    onVaultOnDisk(phone, (_, connection) => Promise.all(queries.map((query) => connection.query(query))));
  const everyRow = async () =>
    (await select([...OWNED, 'images', 'parties', 'sketches'].map((table) => `SELECT * FROM ${table}`))).flat();
  const reportRows = () => select(['SELECT id, status, address, own_plate, own_policy_no, updated_at FROM reports']);
  const imageFiles = () => phone.files().flatMap(({ name }) => (name.includes('/files/') ? [name] : []));

  await phone.open({ sample: true });
  await phone.unlock();
  await alertId(phone, /Insurance expires in 19 days/);
  const groups = await select([
    ...OWNED.map(ofWagon),
    `SELECT id FROM images WHERE document_id IN (${ofWagon('documents')}) OR service_id IN (${ofWagon('services')})`,
  ]);
  expect(groups).not.toContainEqual([]);
  const stays = (text) => !groups.flat(2).some((id) => text.includes(id));
  const before = { rows: await everyRow(), reports: await reportRows(), files: imageFiles() };
  const otherAlerts = (await phone.notifications()).filter(({ id }) => stays(id));

  await phone.unlock();
  await deleteVehicle(page, 'Family wagon');

  await expect.poll(phone.notifications).toEqual(otherAlerts);
  await expectAlerts(phone).not.toContainEqual(expect.stringMatching(/Insurance expires in 19 days/));
  await alertId(phone, /License/);
  await expect(chip(page, 'License', 'Valid')).toHaveCount(2);
  expect(imageFiles()).toEqual(before.files.filter(stays));
  expect((await everyRow()).map(([id]) => id)).toEqual(before.rows.map(([id]) => id).filter(stays));
  expect(await reportRows()).toEqual(before.reports);
  expect(before.reports.flat(2)).toContain('KT-482');
});

test('with 70 reminders due, one unlock schedules the nearest 60, once each, even on a full disk', async ({
  phone,
  page,
}) => {
  const expiries = Array.from({ length: 35 }, (_, index) => plusDays('2027-03-01', index * 4));
  await phone.open({ now });
  await phone.unlock();
  await expect(page.getByRole('button', { name: 'Add your first vehicle' })).toBeVisible();
  await onVaultOnDisk(phone, async (sql) => {
    await sql.insert(vehicles).values(vehicleRow('wagon'));
    for (const expiresOn of expiries) {
      const permit = { id: `permit-${expiresOn}`, vehicleId: 'wagon', type: 'other', title: 'Permit', expiresOn };
      await saveDocument(sql, { ...permit, remindEnabled: true }, new Date(now));
    }
  });
  expect(await phone.notifications()).toEqual([]);

  await phone.fillStorage();
  await phone.unlock();
  const due = expiries.flatMap((day) => [
    `${plusDays(day, -30)} 09:00 A document expires in 30 days`,
    `${day} 09:00 A document expires today`,
  ]);
  await expectAlerts(phone).toEqual(due.sort().slice(0, 60));
});

test('the first reminder asks for permission; denied, it still saves and a banner leads to settings', async ({
  phone,
  page,
}) => {
  const banner = page.getByRole('alert').filter({ hasText: 'no alerts will appear' });
  await phone.open({ now, permissions: { notifications: 'undetermined' } });
  await phone.unlock();
  await addVehicle(page);
  await chip(page, 'Insurance', 'Missing').click();
  await expect(remindMe(page)).toContainText('Add an expiration date');
  await expect(phone.sheet).toBeHidden();

  await fillDocument(page, phone, { Expires: '2027-06-01' });
  await phone.answer('Deny');
  await expect(banner).toBeVisible();
  await saveForm(page);
  await openTab(page, 'Settings');
  await expect(settingRow(page, 'Notifications')).toContainText('Off');

  await openTab(page, 'Vault');
  await chip(page, 'Insurance', 'Valid').click();
  await expect(remindMe(page)).toBeChecked();
  await pressButtons(page, 'Open settings');
  await phone.answer('Allow everything');
  await expect(banner).toBeHidden();
  await phone.setClock('2027-05-02T09:01');
  expect(await phone.deliveredNotifications()).toMatchObject([{ title: 'Insurance expires in 30 days' }]);
});
