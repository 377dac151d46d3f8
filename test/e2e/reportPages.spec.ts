import { writeFileSync } from 'node:fs';

import { expect, test } from '@/test/support/e2e';
import { EXIF_MARK, withExif } from '@/test/support/exif';

import { addParty, captionPhoto, goToStep, option, photoCount, startReport } from './steps/accidents';
import { fillFields } from './steps/controls';
import { flip, previewReport } from './steps/report';

/** Painting 12 MP is slow, so each picture serves in all eight orientations. */
async function saveDetailedPhotos(phone, count) {
  const paths = [];
  let picture;
  for (let index = 0; index < count; index++) {
    if (index % 8 === 0) picture = await phone.makePhoto({ width: 4000, height: 3000, noise: 0.3 });
    const exif = { orientation: (index % 8) + 1, gps: { latitude: 48.1, longitude: 11.6 } };
    paths.push(test.info().outputPath(`${index}.jpg`));
    writeFileSync(paths[index], withExif(picture.buffer, exif));
  }
  return paths;
}

test.beforeEach(async ({ page, phone }) => {
  await phone.open({ now: '2027-01-07T18:00' });
  await phone.unlock();
  await startReport(page);
});

test('a report with only a time is one Letter page without an empty label', async ({ phone }) => {
  await phone.setDate('Date', '2026-07-04');
  await phone.setTime('Time', '08:42');
  const pdf = await previewReport(phone);
  expect(pdf.pages).toMatchObject([{ width: 612, height: 792, imageCount: 0 }]);
  expect(pdf.text.replace(/Accident report · July 4, 2026|1 \/ 1/g, '').trim()).toBe(
    'Accident report July 4, 2026 Glovekeep When July 4, 2026 8:42 AM (UTC-07:00) This is a personal summary, ' +
      'not an insurance claim or a police report. It assigns no fault. Prepared on January 7, 2027.',
  );
});

test.describe('in Britain', () => {
  test.use({ locale: 'en-GB', timezoneId: 'Europe/London' });

  test('a hit-and-run in a rental prints on A4, with a long account running over the pages', async ({
    page,
    phone,
  }) => {
    await option(page, 'Is anyone hurt?', 'No').click();
    await option(page, 'My vehicle', 'Rental or borrowed').click();
    await fillFields(page, {
      'Make and model': 'Kia Soul',
      Plate: 'RN24 TAL',
      'Rental company or owner': 'Fairway Hire',
    });
    await goToStep(page, 'People');
    const driver = await addParty(page, 'Driver');
    await flip(page, 'Unknown, left the scene');
    await fillFields(driver, { Plate: 'Ends in KX', Color: 'Red' });
    await addParty(page, 'Witness');
    await goToStep(page, 'Notes');
    const account = `${'The red car clipped my mirror and drove on without slowing down. '.repeat(140)}${'W'.repeat(400)} The end.`;
    await fillFields(page, { 'What happened': account, 'Report number': 'CAD 4471' });

    const pdf = await previewReport(phone);
    const [first] = pdf.pages;
    expect(first.height / first.width).toBeCloseTo(Math.SQRT2, 2);
    expect(first.text).toContain('Was anyone hurt? No');
    expect(first.text).toContain('My vehicle Kia Soul Plate RN24 TAL Owner Fairway Hire');
    expect(first.text).toContain('Unknown, left the scene Other vehicle Plate Ends in KX Color Red');
    expect(first.text).toContain('Police report number CAD 4471 What happened The red car');
    expect(pdf.text).not.toMatch(/Police attended|Witnesses|Their insurance/);
    expect(pdf.text.match(/clipped/g)).toHaveLength(140);
    expect(pdf.text.match(/\bW+\b/g).join('')).toHaveLength(400);
    expect(pdf.pages.at(-1).text).toContain('The end.');
  });
});

test('30 photos of 12 MP make at most 7 MB, each on a page with its caption and without metadata', async ({
  page,
  phone,
}) => {
  test.setTimeout(420_000);
  await goToStep(page, 'Photos');
  await phone.chooseFiles('Gallery', await saveDetailedPhotos(phone, 30));
  await expect(photoCount(page, 30)).toBeVisible({ timeout: 360_000 });
  await captionPhoto(page, 5, 'A long caption that takes several lines. '.repeat(4).trim());

  const pdf = await previewReport(phone);
  process.stdout.write(`30 photos: ${pdf.size} bytes\n`);
  expect(pdf.size).toBeLessThanOrEqual(7_000_000);
  await expect(page.getByText(`${(pdf.size / 1e6).toFixed(1)} MB`)).toBeVisible();
  expect(pdf.bytes.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(30);
  expect(pdf.bytes.includes(EXIF_MARK)).toBe(false);
  expect(pdf.text.match(/Photo \d+/g)).toEqual(Array.from({ length: 30 }, (_, index) => `Photo ${index + 1}`));
  for (const { text, imageCount } of pdf.pages) expect(text.match(/Photo \d+/g)).toHaveLength(imageCount);
  expect(pdf.pages.find(({ text }) => text.includes('Photo 5 ')).text.match(/several lines/g)).toHaveLength(4);
});
