import { claimRecoveredPhotos } from '@/src/features/accidents/application/addPhotos';
import { startReport } from '@/src/features/accidents/application/startReport';
import { sweepAtLaunch } from '@/src/features/images/application/recoveredPhotos';
import { leakingFiles, MARK } from '@/test/faults/leaks';
import { makeTestImage, readTestImage } from '@/test/support/testPhone';
import { openTestVault } from '@/test/support/testVault';

import { addPhotos, intakeOf, newReport, openDraft, storedReport } from './openDraft';

async function picturesOf(app, id, variant = 'full') {
  const { files } = await app.session.vault();
  const { photos } = await storedReport(app, id);
  const read = async (photo) => readTestImage(Buffer.from(await files.readAsBase64(photo.id, variant), 'base64'));
  return Promise.all(photos.map(read));
}

const payloadsOf = async (app, id) => (await picturesOf(app, id)).map(({ payload }) => String(payload));

const problemOf = (app) => intakeOf(app).state.get().problem?.key;

test('a photo from the shot list is stored at 1600 px with a print copy, its shot and its category', async () => {
  const { app, id, stored } = await newReport();
  app.controls.queueImages(makeTestImage({ width: 4000, height: 3000, payload: MARK }));
  await intakeOf(app).pick({ reportId: id, shot: 'myDamage' }, 'camera');
  expect((await stored()).photos).toMatchObject([{ shot: 'myDamage', category: 'damage', hasPrintCopy: true }]);
  expect(await picturesOf(app, id)).toMatchObject([{ width: 1600, height: 1200 }]);
  expect(await picturesOf(app, id, 'print')).toHaveLength(1);
  expect(leakingFiles(app.phone.folder)).toEqual([]);
});

test('several photos arrive one by one with progress, and a file that is no image stops none of them', async () => {
  const { app, id } = await newReport();
  const { state, pick } = intakeOf(app);
  const progress = new Set();
  state.subscribe(() => progress.add(`${state.get().done}/${state.get().total}`));
  app.controls.queueImages(makeTestImage({ payload: 'one' }), Buffer.from(MARK), makeTestImage({ payload: 'two' }));
  await pick({ reportId: id, shot: null }, 'gallery');
  expect([...progress]).toEqual(['0/3', '1/3', '2/3', '0/0']);
  expect(await payloadsOf(app, id)).toEqual(['one', 'two']);
  expect(state.get()).toMatchObject({ problem: { key: 'problems.notAnImage' }, held: [] });
  expect(leakingFiles(app.phone.folder)).toEqual([]);
});

test('a 31st photo is refused, and a full report opens no picker', async () => {
  const { app, id, stored } = await newReport();
  const gallery = jest.spyOn(app.device.imageSource, 'pickFromGallery');
  await addPhotos(app, id, ...Array(28).fill('early'));
  await addPhotos(app, id, '29', '30', MARK);
  expect((await stored()).photos).toHaveLength(30);
  expect(problemOf(app)).toBe('accidents.photos.full');
  expect(leakingFiles(app.phone.folder)).toEqual([]);

  await intakeOf(app).discard();
  await addPhotos(app, id, '31');
  expect(gallery.mock.calls).toEqual([[30], [2]]);
  expect(problemOf(app)).toBe('accidents.photos.full');
});

test('with the camera denied, the gallery still works', async () => {
  const { app, id } = await newReport();
  app.controls.refuseWhenAsked('camera');
  await intakeOf(app).pick({ reportId: id, shot: null }, 'camera');
  expect(problemOf(app)).toBe('problems.cameraDenied');
  await addPhotos(app, id, 'from the gallery');
  expect(await payloadsOf(app, id)).toEqual(['from the gallery']);
  expect(problemOf(app)).toBeUndefined();
});

describe('a photo that meets a full disk', () => {
  async function heldPhoto() {
    const { app, id } = await newReport();
    await addPhotos(app, id, 'earlier');
    const picked = await app.controls.pickedImage(makeTestImage({ payload: MARK }));
    app.controls.setStorageFull(true);
    await intakeOf(app).store([{ reportId: id, shot: null, picked }]);
    expect(problemOf(app)).toBe('problems.storageFull');
    app.controls.setStorageFull(false);
    return { app, id };
  }

  test('waits, also across a lock, and is added on retry', async () => {
    const { app, id } = await heldPhoto();
    await app.session.close();
    await app.session.open();
    await intakeOf(app).retry();
    expect(await payloadsOf(app, id)).toEqual(['earlier', MARK]);
    expect(problemOf(app)).toBeUndefined();
    expect(leakingFiles(app.phone.folder)).toEqual([]);
  });

  test('leaves nothing behind once it is given up', async () => {
    const { app, id } = await heldPhoto();
    await intakeOf(app).discard();
    expect(await payloadsOf(app, id)).toEqual(['earlier']);
    expect(leakingFiles(app.phone.folder)).toEqual([]);
  });
});

test('photos keep their order through moves, removals and late arrivals', async () => {
  const { app, id, stored } = await newReport();
  await addPhotos(app, id, 'a', 'b', 'c');
  const draft = await openDraft(app, id);
  await addPhotos(app, id, 'd');
  const readBeforeRemoval = (await stored()).photos;
  draft.removePhoto(draft.photos.get()[0].id);
  await draft.autosave.save();
  expect(await payloadsOf(app, id)).toEqual(['b', 'c', 'd']);

  draft.adoptPhotos(readBeforeRemoval);
  draft.movePhoto(2, 0);
  await draft.autosave.save();
  await addPhotos(app, id, 'e');
  expect(await payloadsOf(app, id)).toEqual(['d', 'b', 'c', 'e']);
});

test('a photo taken while the app locked reaches its draft after the unlock', async () => {
  const { app, id } = await newReport();
  const returned = new Promise((resolve) => {
    app.device.imageSource.takePhoto = async () => {
      await app.session.close();
      const picked = await app.controls.pickedImage(makeTestImage({ payload: MARK }));
      setImmediate(resolve);
      return [picked];
    };
  });
  const adding = intakeOf(app).pick({ reportId: id, shot: null }, 'camera');
  await returned;
  await app.session.open();
  await Promise.all([adding, app.session.tidy()]);
  expect(await payloadsOf(app, id)).toEqual([MARK]);
  expect(leakingFiles(app.phone.folder)).toEqual([]);
});

describe('after Android destroyed the app', () => {
  async function relaunchWithPendingPhoto({ phone, controls }) {
    await controls.leavePendingImages(makeTestImage({ payload: MARK }));
    sweepAtLaunch(phone.relaunch());
    return openTestVault(phone);
  }

  test('the photo reaches the report that asked for it', async () => {
    const { app, id } = await newReport();
    const laterId = await startReport(app);
    await new Promise((cameraOpened) => {
      app.device.imageSource.takePhoto = () => new Promise(() => cameraOpened());
      void intakeOf(app).pick({ reportId: id, shot: 'theirPlate' }, 'camera');
    });

    const next = await relaunchWithPendingPhoto(app);
    await intakeOf(next).store(await claimRecoveredPhotos(next));
    expect((await storedReport(next, id)).photos).toMatchObject([{ shot: 'theirPlate' }]);
    expect(await payloadsOf(next, id)).toEqual([MARK]);
    expect(await payloadsOf(next, laterId)).toEqual([]);
    expect(leakingFiles(app.phone.folder)).toEqual([]);
  });

  test('a photo taken for something else goes into no report, and is removed', async () => {
    const { app, id } = await newReport();
    await addPhotos(app, id, 'finished picking');
    expect(await claimRecoveredPhotos(await relaunchWithPendingPhoto(app))).toEqual([]);
    expect(leakingFiles(app.phone.folder)).toEqual([]);
  });
});
