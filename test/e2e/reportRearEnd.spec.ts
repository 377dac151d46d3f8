import { DRIVER, LICENSE } from '@/dev/sample/garage';
import { expect, test } from '@/test/support/e2e';

import { addParty, addPhotos, captionPhoto, goToStep, option, startReport } from './steps/accidents';
import { fillFields, pressButtons } from './steps/controls';
import { dragOnSketch } from './steps/diagrams';
import { flip, leavePreview, previewReport } from './steps/report';

const SCENE = { Address: 'Mill Road at 4th Avenue', 'Other vehicle': 'Ladder rack on the roof' };
const OTHER_DRIVER = {
  Name: 'Işıl Çağlayan',
  Phone: '555-0177',
  Email: 'isil@example.com',
  'License number': 'C7781203',
  Plate: '7XYZ190',
  Insurer: 'Harbor Casualty',
  'Policy number': 'HC-55021',
};
const OTHER_VEHICLE = {
  'Make and model': 'Ford Transit',
  Color: 'Gray',
  'Home address': '88 Quarry Street',
  'Owner, if not the driver': 'Riverton Plumbing',
};
const WITNESS = { Name: '张伟', Phone: '555-0163', Statement: 'The wagon was standing still.' };
const PASSENGER = { Name: 'Theo Whitfield', Phone: '555-0128', 'Injuries and care given': 'Stiff neck' };
const PROPERTY = { 'What was damaged, and whose is it?': 'A city bollard' };
const NOTES = {
  'What happened': 'I had stopped for a pedestrian when the van slid into my bumper.',
  Weather: 'Light rain',
  Officer: 'R. Okafor',
  Agency: 'Springfield Police',
  'Report number': '27-00418',
  'Claim number': 'CL-88231',
};

async function describeVehicle(page, name, condition, ticks) {
  const vehicle = page.getByRole('group', { name });
  await vehicle.getByRole('button', { name }).click();
  await option(vehicle, 'After the crash', condition).click();
  for (const tick of ticks) await vehicle.getByRole('checkbox', { name: tick, exact: true }).click();
}

const absentFrom = (text, parts) => parts.filter((part) => !text.includes(part));

test('a rear-end crash with every field gives an adjuster the essentials on page one', async ({ page, phone }) => {
  test.slow();
  await phone.open({ sample: true });
  await phone.unlock();
  await startReport(page);
  await option(page, 'Is anyone hurt?', 'Yes').click();
  await phone.setTime('Time', '00:05');
  await option(page, 'My vehicle', 'Family wagon').click();
  await pressButtons(page, 'Use my location');
  await fillFields(page, SCENE);
  await expect(page.getByText('37.80437')).toBeVisible();

  await goToStep(page, 'People');
  const driver = await addParty(page, 'Driver', OTHER_DRIVER);
  await pressButtons(driver, 'More about this driver');
  await fillFields(driver, OTHER_VEHICLE);
  await addParty(page, 'Witness', WITNESS);
  const passenger = await addParty(page, 'Person', PASSENGER);
  await option(passenger, 'Where were they?', 'In my vehicle').click();
  await option(passenger, 'Were they hurt?', 'Yes').click();
  await pressButtons(page, 'Other property damaged');
  await fillFields(page, PROPERTY);

  await goToStep(page, 'Photos');
  await addPhotos(phone, [await phone.makePhoto(), await phone.makePhoto({ orientation: 6 })]);
  await captionPhoto(page, 2, 'Cracked bumper');

  await goToStep(page, 'Notes');
  await pressButtons(page, 'Later, from your insurer');
  await fillFields(page, NOTES);
  await option(page, 'Road conditions', 'Wet').click();
  await option(page, 'Police attended', 'Yes').click();
  await describeVehicle(page, 'Vehicle A', 'Drivable', ['Rear', 'Rear left', 'Hit from behind']);
  await describeVehicle(page, 'Vehicle B', 'Towed', ['Front', 'Ran into the vehicle ahead']);
  await page.getByRole('button', { name: 'Draw a sketch' }).click();
  await option(page, 'Road layout', 'Junction').click();
  await option(page, 'Cars', 'My car (A)').click();
  await option(page, 'Cars', 'Car B').click();
  await dragOnSketch(page, [92, 82], [134, 40], [180, 82]);
  await dragOnSketch(page, [134, 82], [186, 291]);
  await pressButtons(page, 'Done');

  const identity = [DRIVER.myAddress, LICENSE.number];
  expect(absentFrom((await previewReport(phone)).text, identity)).toEqual(identity);
  await leavePreview(page);
  await flip(page, 'GPS coordinates');
  await flip(page, 'My address and license number');
  const pdf = await previewReport(phone);

  const essentials = [
    ...[DRIVER, SCENE, OTHER_DRIVER, OTHER_VEHICLE, PASSENGER].flatMap(Object.values),
    ...['12:05 AM (UTC-0', 'GPS 37.80437', 'Was anyone hurt? Yes', 'In my vehicle Hurt', 'Written by Alex Sample'],
    ...[LICENSE.number, '2019 Subaru Outback', 'KT-482', 'Northwind Mutual', 'NM-204811', '(800) 555-0119'],
    'personal summary, not an insurance claim or a police report',
  ];
  expect(absentFrom(pdf.pages[0].text, essentials)).toEqual([]);
  // Chinese text can be extracted from the PDF only on a machine with a CJK font.
  const { Name: witnessName, ...witnessDetails } = WITNESS;
  expect(pdf.html).toContain(witnessName);
  expect(absentFrom(pdf.text, [witnessDetails, PROPERTY, NOTES].flatMap(Object.values))).toEqual([]);
  expect(pdf.text).toMatch(
    /Police attended Yes.*Hit from behind.*Rear left · Rear.*Drivable.*vehicle ahead.*Front.*Towed/,
  );
  expect(pdf.text).toMatch(/Sketch.*Junction.*What happened.*Wet.*Witnesses.*Photo 1.*Photo 2.*Cracked bumper/);
  expect(pdf.html).toContain('translate(186 291) rotate(0)');
  expect(pdf.pages.at(-1).imageCount).toBe(2);
  await expect(page.getByText(/^Accident-report-\d{4}-\d\d-\d\d-KT-482\.pdf$/)).toBeVisible();
});
