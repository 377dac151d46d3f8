import { sweepAtLaunch, takeRecoveredPhotos } from '@/src/features/images/application/recoveredPhotos';
import { makeScratchFolder, removeDecryptedCopies, shareCopy } from '@/src/infrastructure/vault/caches';
import { fileNames } from '@/test/faults/leaks';
import { makeTestImage } from '@/test/support/testImage';
import { freshPhone } from '@/test/support/testVault';

test('a shared file stays for a day, and the previewed one goes at once', async () => {
  const { device, controls, folder } = freshPhone();
  const uri = `${await makeScratchFolder(device)}/Report.pdf`;
  await device.files.write(uri, Uint8Array.of(1));
  await shareCopy(device, uri, { mimeType: 'application/pdf', title: 'Report' });

  controls.moveClock(23 * 3600);
  await removeDecryptedCopies(device);
  expect(fileNames(folder)).toEqual([expect.stringMatching(/^cache\/Outbox\/.*\/Report\.pdf$/)]);

  controls.moveClock(3600);
  await removeDecryptedCopies(device);
  expect(fileNames(folder)).toEqual([]);
});

test('launching removes picked files, but not the photo that Android still has to hand over', async () => {
  const { device, controls, folder } = freshPhone();
  await controls.pickedImage();
  await controls.leavePendingImages(makeTestImage());
  sweepAtLaunch(device);

  const recovered = await takeRecoveredPhotos(device);
  expect(recovered).toHaveLength(1);
  expect(fileNames(folder).map((name) => `file:///${name}`)).toEqual([recovered[0].uri]);
  expect(await takeRecoveredPhotos(device)).toEqual([]);
});
