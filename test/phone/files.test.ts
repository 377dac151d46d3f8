import { toProblem } from '@/src/shared/problem';

import { fileSystem, nativeFile } from './support/fileSystem';
import { device, isAndroid, nativeError, nativeModule, testOn } from './support/nativeSide';

const documentPicker = nativeModule('ExpoDocumentPicker', { getDocumentAsync: jest.fn() });
nativeModule('ExpoCrypto', { randomUUID: () => 'random' });

const { files, filePicker } = device;
const cache = files.cacheRoot;
const bytes = new Uint8Array([1, 2, 3]);
const namesIn = async (folder) => (await files.list(folder)).map(({ name }) => name).sort();

describe('files', () => {
  test('names its roots without a trailing slash', () => {
    expect([files.privateRoot, cache]).toEqual(['file:///mock/document/private', 'file:///mock/cache']);
  });

  test('answers calmly for what is missing, except when reading it', async () => {
    expect(await files.info(`${cache}/none`)).toBeNull();
    expect(await files.list(`${cache}/none`)).toEqual([]);
    await expect(files.remove(`${cache}/none`)).resolves.toBeUndefined();
    await expect(files.read(`${cache}/none`)).rejects.toThrow();
  });

  test('writes, copies, lists decoded names and removes whole folders', async () => {
    await files.makeFolder(`${cache}/a/b`);
    await files.makeFolder(`${cache}/a/b`);
    await files.write(`${cache}/a/b/one`, bytes);
    await files.copy(`${cache}/a/b/one`, `${cache}/a/my%20card`);
    expect(await files.read(`${cache}/a/my%20card`)).toEqual(bytes);
    expect(await files.info(`${cache}/a/b/one`)).toEqual({ size: 3, modifiedAt: expect.any(Number) });
    expect(await files.list(`${cache}/a`)).toEqual([
      { name: 'b', isFolder: true },
      { name: 'my card', isFolder: false },
    ]);
    await files.remove(`${cache}/a`);
    expect(await files.list(cache)).toEqual([]);
  });

  test('moves an empty file, but never over another', async () => {
    await files.write(`${cache}/old`, new Uint8Array());
    await files.write(`${cache}/taken`, bytes);
    await expect(files.move(`${cache}/old`, `${cache}/taken`)).rejects.toThrow();
    await files.move(`${cache}/old`, `${cache}/new`);
    expect(await namesIn(cache)).toEqual(['new', 'taken']);
  });

  test.each([
    [4096, 'problems.storageFull'],
    [1e9, 'problems.unexpected'],
  ])('with %d bytes free, a write that fails in German is %s', async (free, key) => {
    fileSystem.availableDiskSpace = free;
    jest.spyOn(nativeFile, 'write').mockImplementationOnce(() => {
      throw nativeError('ERR_UNEXPECTED', 'Die Datei konnte nicht gesichert werden.');
    });
    expect(await files.write(`${cache}/one`, bytes).catch(toProblem)).toEqual({ key });
  });
});

describe('picking', () => {
  test('canceling gives null', async () => {
    documentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    fileSystem.pickDirectoryAsync.mockRejectedValueOnce(
      nativeError(isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED'),
    );
    expect(await filePicker.pickFile(['application/pdf'])).toBeNull();
    expect(await filePicker.pickFolder()).toBeNull();
  });

  test('a folder picker that fails is not taken for a cancel', async () => {
    fileSystem.pickDirectoryAsync.mockRejectedValueOnce(nativeError('ERR_PICKING_IN_PROGRESS'));
    await expect(filePicker.pickFolder()).rejects.toThrow();
  });

  testOn('android')("a picked folder's URI keeps its encoding", async () => {
    const uri = 'content://com.android.externalstorage.documents/tree/primary%3AMy%20Car%2FBackups';
    fileSystem.pickDirectoryAsync.mockResolvedValueOnce({ uri: `${uri}/` });
    expect(await filePicker.pickFolder()).toBe(uri);
  });

  test('the only copy of a picked file lies where the sweep looks', async () => {
    const inbox = 'file:///mock/document/tmp-Inbox';
    documentPicker.getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
      const folders = [!isAndroid && inbox, copyToCacheDirectory && `${cache}/DocumentPicker`].filter(Boolean);
      for (const folder of folders) {
        await files.makeFolder(folder);
        await files.write(`${folder}/random.pdf`, bytes);
      }
      return { canceled: false, assets: [{ uri: `${folders.at(-1)}/random.pdf`, name: 'My card.pdf' }] };
    });
    const picked = await filePicker.pickFile(['application/pdf']);
    expect(picked).toEqual({ uri: `${cache}/DocumentPicker/random.pdf`, name: 'My card.pdf' });
    expect(await files.read(picked.uri)).toEqual(bytes);
    expect(await files.list(inbox)).toEqual([]);
  });
});

describe('copying into a picked folder', () => {
  const source = `${cache}/Backup.glovekeep`;
  const folder = 'file:///mock/document/picked';
  const earlier = new Uint8Array([9]);

  beforeEach(async () => {
    await files.write(source, bytes);
    await files.makeFolder(folder);
    await files.write(`${folder}/Backup.glovekeep`, earlier);
  });

  test('takes a free name, and leaves the source and earlier backups as they were', async () => {
    expect(await filePicker.copyIntoFolder(source, folder)).toBe(`${folder}/Backup-2.glovekeep`);
    expect(await filePicker.copyIntoFolder(source, folder)).toBe(`${folder}/Backup-3.glovekeep`);
    expect(await files.read(`${folder}/Backup-3.glovekeep`)).toEqual(bytes);
    expect(await files.read(`${folder}/Backup.glovekeep`)).toEqual(earlier);
    expect(await namesIn(cache)).toEqual(['Backup.glovekeep']);
  });

  testOn('android')('finds the copy where a provider lists ids for names', async () => {
    await files.move(`${folder}/Backup.glovekeep`, `${folder}/doc%3D1`);
    jest
      .spyOn(nativeFile, 'copy')
      .mockRejectedValueOnce(nativeError('ERR_DESTINATION_ALREADY_EXISTS'))
      .mockImplementationOnce(() => files.write(`${folder}/doc%3D2`, bytes));
    expect(await filePicker.copyIntoFolder(source, folder)).toBe(`${folder}/doc%3D2`);
  });

  test("a failed copy removes its half-written file, and nobody else's", async () => {
    jest.spyOn(nativeFile, 'copy').mockImplementationOnce(async () => {
      await files.write(`${folder}/A download.zip`, bytes);
      await files.write(`${folder}/Backup-2.glovekeep`, bytes.subarray(1));
      throw nativeError('ERR_UNEXPECTED', 'write failed: ENOSPC');
    });
    expect(await filePicker.copyIntoFolder(source, folder).catch(toProblem)).toEqual({ key: 'problems.storageFull' });
    expect(await namesIn(folder)).toEqual(['A download.zip', 'Backup.glovekeep']);
    expect(await namesIn(cache)).toEqual(['Backup.glovekeep']);
  });
});
