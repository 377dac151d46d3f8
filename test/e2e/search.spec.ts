import { expect, test } from '@/test/support/e2e';

import { fillFields, getButton, getField } from './steps/controls';
import { saveForm } from './steps/vehicles';

test('search finds and opens vehicles, documents, services and reports', async ({ page, phone }) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await getButton(page, 'Quick actions').click();
  await getButton(page, 'Report an accident').click();
  await fillFields(page, { Address: 'Cañada Road' });
  await getButton(page, 'Close').click();
  await getButton(page, 'Search').click();
  const search = getField(page, 'Search');

  await search.pressSequentially('kt482');
  await getButton(page, /^Family wagon/).click();
  await expect(page.getByRole('heading', { name: 'Family wagon' })).toBeVisible();
  await getButton(page, 'Back').click();

  await search.fill('CIVIC insurance');
  await getButton(page, /^Insurance · Commuter/).click();
  await expect(getField(page, 'Policy number')).toHaveValue('NM-318650');
  await fillFields(page, { 'Policy number': 'NM-999' });
  await saveForm(page);
  await expect(getButton(page, /^Insurance/)).toContainText('NM-999');

  await search.fill('óil');
  await expect(getButton(page, /^Oil change/)).toHaveCount(4);
  await getButton(page, 'More services').click();
  await expect(getButton(page, /^Oil change/)).toHaveCount(8);
  await search.fill('driveway');
  await expect(getButton(page, /^Oil change/)).toHaveCount(1);
  await getButton(page, /^Oil change/).click();
  await expect(getField(page, 'Notes')).toHaveValue('Done in the driveway');
  await getButton(page, 'Back').click();

  await search.fill('zeppelin');
  await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  await search.fill('canada');
  await getButton(page, /^Cañada Road/).click();
  await expect(getField(page, 'Address')).toHaveValue('Cañada Road');
});
