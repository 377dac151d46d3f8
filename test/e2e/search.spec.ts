import { expect, test } from '@/test/support/e2e';

import { button, field, fillFields, saveForm } from './steps/vehicles';

test('search finds and opens vehicles, documents, services and reports', async ({ page, phone }) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await button(page, 'Quick actions').click();
  await button(page, 'Report an accident').click();
  await fillFields(page, { Address: 'Cañada Road' });
  await button(page, 'Close').click();
  await button(page, 'Search').click();
  const search = field(page, 'Search');

  await search.pressSequentially('kt482');
  await button(page, /^Family wagon/).click();
  await expect(page.getByRole('heading', { name: 'Family wagon' })).toBeVisible();
  await button(page, 'Back').click();

  await search.fill('CIVIC insurance');
  await button(page, /^Insurance · Commuter/).click();
  await expect(field(page, 'Policy number')).toHaveValue('NM-318650');
  await fillFields(page, { 'Policy number': 'NM-999' });
  await saveForm(page);
  await expect(button(page, /^Insurance/)).toContainText('NM-999');

  await search.fill('óil');
  await expect(button(page, /^Oil change/)).toHaveCount(4);
  await button(page, 'More services').click();
  await expect(button(page, /^Oil change/)).toHaveCount(8);
  await search.fill('driveway');
  await expect(button(page, /^Oil change/)).toHaveCount(1);
  await button(page, /^Oil change/).click();
  await expect(field(page, 'Notes')).toHaveValue('Done in the driveway');
  await button(page, 'Back').click();

  await search.fill('zeppelin');
  await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  await search.fill('canada');
  await button(page, /^Cañada Road/).click();
  await expect(field(page, 'Address')).toHaveValue('Cañada Road');
});
