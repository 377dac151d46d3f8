import { discardRecoveredPhotos, sweepAtLaunch } from '@/src/features/images/application/recoveredPhotos';
import { leakingFiles, MARK } from '@/test/faults/leaks';
import { makeTestImage } from '@/test/support/testImage';
import { freshPhone } from '@/test/support/testVault';

test('a recovered photo that nothing waits for does not stay in the clear', async () => {
  const { device, controls, folder } = freshPhone();
  await controls.leavePendingImages(makeTestImage({ payload: MARK }));
  expect(leakingFiles(folder)).toHaveLength(1);

  sweepAtLaunch(device);
  await discardRecoveredPhotos(device);
  expect(leakingFiles(folder)).toEqual([]);
});
