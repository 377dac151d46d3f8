import { device, isAndroid, nativeError, nativeModule, testOn } from './support/nativeSide';

describe('image source', () => {
  const picker = nativeModule('ExponentImagePicker', {
    requestCameraPermissionsAsync: async () => ({ status: 'denied', granted: false, canAskAgain: true }),
    launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
    launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
    getPendingResultAsync: isAndroid ? jest.fn(async () => null) : undefined,
  });
  const photo = { uri: 'file:///a.jpg', width: 4000, height: 3000 };

  test('passes on a denial, and gives nothing after a cancel', async () => {
    expect(await device.imageSource.requestCameraPermission()).toEqual({ granted: false, canAskAgain: true });
    expect(await device.imageSource.takePhoto()).toEqual([]);
    expect(await device.imageSource.pickFromGallery(1)).toEqual([]);
    expect(await device.imageSource.collectPending()).toEqual([]);
  });

  test('picks untouched files up to the limit, and measures an unreadable one as 0', async () => {
    const assets = [photo, { uri: 'file:///b.jpg', width: -1, height: -1 }];
    picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
    expect(await device.imageSource.pickFromGallery(3)).toEqual([photo, { uri: 'file:///b.jpg', width: 0, height: 0 }]);
    expect(picker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      quality: 1,
      allowsMultipleSelection: true,
      selectionLimit: 3,
    });
  });

  testOn('android')('recovers a photo taken while the activity was gone, and skips a failed one', async () => {
    picker.getPendingResultAsync
      .mockResolvedValueOnce({ canceled: false, assets: [photo] })
      .mockResolvedValueOnce({ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' });
    expect(await device.imageSource.collectPending()).toEqual([photo]);
    expect(await device.imageSource.collectPending()).toEqual([]);
  });
});

describe('image editor', () => {
  const unreleased = new Set();
  const held = (object) => {
    unreleased.add(object);
    return Object.assign(object, { release: () => unreleased.delete(object) });
  };
  const steps = jest.fn();
  const saveAsync = jest.fn(async () => ({ uri: 'file:///saved' }));
  const manipulator = nativeModule('ExpoImageManipulator', {
    manipulate: jest.fn((source) =>
      held({
        resize: (size) => steps({ resize: size }),
        rotate: (degrees) => steps({ rotate: degrees }),
        crop: (area) => steps({ crop: area }),
        async renderAsync() {
          if (source === 'file:///text.jpg') throw nativeError('ERR_IMAGE_LOADING_FAILED');
          if (typeof source !== 'string' && !unreleased.has(source)) throw new Error('Used after its release');
          return held({ width: 40, height: 30, saveAsync });
        },
      }),
    ),
  });
  const images = nativeModule('ExpoImage', {
    loadAsync: jest.fn(async () => held({})),
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  });

  afterEach(() => expect(unreleased.size).toBe(0));

  test.each([{ resize: { width: 16 } }, { rotate: 90 }, { crop: { originX: 1, originY: 2, width: 3, height: 4 } }])(
    'applies %j to the decoded pixels',
    async (edit) => {
      const decoded = await device.imageEditor.decode('file:///a.jpg');
      const edited = await decoded.edit(edit);
      expect(decoded).toMatchObject({ width: 40, height: 30 });
      expect(steps.mock.calls).toEqual([[edit]]);
      expect(await edited.save('jpeg', 0.8)).toBe('file:///saved');
      expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
      [decoded, edited].forEach((bitmap) => bitmap.release());
    },
  );

  test('rejects a file that is no image', async () => {
    await expect(device.imageEditor.decode('file:///text.jpg')).rejects.toThrow('ERR_IMAGE_LOADING_FAILED');
  });

  test('never hands a huge file to the full-size decoder', async () => {
    (await device.imageEditor.decodeReduced('file:///huge.jpg', 3200)).release();
    expect(images.loadAsync).toHaveBeenCalledWith({ uri: 'file:///huge.jpg' }, { maxWidth: 3200, maxHeight: 3200 });
    expect(manipulator.manipulate).not.toHaveBeenCalledWith('file:///huge.jpg');
  });

  test('clears both image caches', async () => {
    await device.imageEditor.clearCaches();
    expect(images.clearMemoryCache).toHaveBeenCalled();
    expect(images.clearDiskCache).toHaveBeenCalled();
  });
});

test('prints on the given page, with margins from CSS on Android, and passes on a failure', async () => {
  const { printToFileAsync } = nativeModule('ExpoPrint', { printToFileAsync: jest.fn() });
  printToFileAsync.mockResolvedValueOnce({ uri: 'file:///a.pdf' }).mockRejectedValueOnce(nativeError('ERR_PDF'));
  const print = () => device.printer.print('<p>Report</p>', { width: 595, height: 842, margin: 40 });
  expect(await print()).toBe('file:///a.pdf');
  const margins = { top: 40, right: 40, bottom: 40, left: 40 };
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Report</p>', width: 595, height: 842, margins });
  expect(device.printer.needsCssMargins).toBe(isAndroid);
  await expect(print()).rejects.toThrow('ERR_PDF');
});

test('shares a file with its type, and passes on a refused overlap', async () => {
  const { shareAsync } = nativeModule('ExpoSharing', { shareAsync: jest.fn() });
  const share = () => device.shareSheet.share('file:///a.pdf', { mimeType: 'application/pdf', title: 'Report' });
  await share();
  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', { mimeType: 'application/pdf', dialogTitle: 'Report' });
  shareAsync.mockRejectedValueOnce(nativeError('ERR_SHARING_IN_PROGRESS'));
  await expect(share()).rejects.toThrow('ERR_SHARING_IN_PROGRESS');
});
