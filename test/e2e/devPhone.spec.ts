import { type BrowserPhone, expect, test } from '@/test/support/e2e';

const storedImages = (phone: BrowserPhone) =>
  phone
    .files()
    .map(({ name }) => name)
    .filter((name) => name.endsWith('.full'));

test('the sample garage is loaded once, encrypted, and only into its own phone', async ({
  phone,
  otherPhone,
  server,
}) => {
  await phone.open({ sample: true });
  const images = storedImages(phone);
  expect(images.length).toBeGreaterThanOrEqual(7);
  expect(phone.files().filter(({ bytes }) => bytes.includes('Northwind') || bytes.includes('JFIF\0'))).toEqual([]);

  await phone.page.goto(`${server.url}/?sample`);
  await phone.unlock();
  await expect(phone.page.getByText('KT-482', { exact: true })).toHaveCount(1);
  expect(storedImages(phone)).toEqual(images);

  await otherPhone.open();
  await otherPhone.unlock();
  await expect(otherPhone.page.getByRole('button', { name: 'Add your first vehicle' })).toBeVisible();
});

test('the control panel sends the app away and resets the phone', async ({ phone, page }) => {
  await phone.open({ sample: true });
  await phone.unlock();
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: 'Away 2 min' }).click();
  await phone.unlock();

  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: 'Reset' }).click();
  await Promise.all([page.waitForEvent('load'), phone.answer('Erase')]);
  expect(phone.files()).toEqual([]);
  await phone.unlock();
  await expect(page.getByRole('button', { name: 'Add your first vehicle' })).toBeVisible();
});

test('a request to another origin is refused and reported', async ({ phone, page, server, complaints }) => {
  await phone.open();
  const sameServerByAnotherName = server.url.replace('127.0.0.1', 'localhost');
  await expect(page.evaluate((url) => fetch(url, { mode: 'no-cors' }), sameServerByAnotherName)).rejects.toThrow();
  await expect.poll(() => complaints.join()).toContain(sameServerByAnotherName);
  await page.close();
  complaints.length = 0;
});
