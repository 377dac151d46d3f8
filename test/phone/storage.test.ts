import { toProblem } from '@/src/shared/problem';

import './support/nativeCrypto';
import { device, nativeError, nativeModule } from './support/nativeSide';

describe('sql', () => {
  const opened = jest.fn();
  const connection = {
    initAsync: jest.fn(),
    prepareAsync: jest.fn(),
    execAsync: jest.fn(),
    isInTransactionAsync: jest.fn(async () => true),
    closeAsync: jest.fn(),
  };
  const statement = {
    runAsync: jest.fn(),
    getAllAsync: jest.fn(),
    getColumnNamesAsync: async () => ['id', 'id'],
    finalizeAsync: jest.fn(),
  };
  nativeModule('ExpoSQLite', {
    ensureDatabasePathExistsAsync: jest.fn(),
    NativeDatabase: opened.mockImplementation(() => connection),
    NativeStatement: jest.fn(() => statement),
  });
  const open = () => device.sql.open('file:///My%20App/private', 'vault #1.db');

  test('opens a connection of its own at an encoded URI', async () => {
    const database = await open();
    expect(opened).toHaveBeenCalledWith(
      'file:///My%20App/private/vault%20%231.db',
      expect.objectContaining({ useNewConnection: true }),
    );
    await database.exec('BEGIN');
    expect(connection.execAsync.mock.calls).toEqual([['BEGIN']]);
    expect(await database.isInTransaction()).toBe(true);
    await database.close();
    expect(connection.closeAsync).toHaveBeenCalled();
  });

  test('keeps columns of the same name apart, and passes blobs as bytes', async () => {
    const blob = new Uint8Array([1, 2]);
    statement.runAsync.mockResolvedValueOnce({ firstRowValues: ['vehicle', 'document'] });
    statement.getAllAsync.mockResolvedValueOnce([[null, blob.buffer]]);
    const rows = await (await open()).query('SELECT', ['a', null, blob]);
    expect(rows).toEqual([
      ['vehicle', 'document'],
      [null, blob],
    ]);
    expect(statement.runAsync).toHaveBeenCalledWith(connection, { 0: 'a', 1: null }, { 2: blob }, true);
  });

  test('steps a write once', async () => {
    statement.runAsync.mockResolvedValueOnce({ changes: 1, firstRowValues: [] });
    expect(await (await open()).query('INSERT')).toEqual([]);
    expect(statement.getAllAsync).not.toHaveBeenCalled();
  });

  test('reports a full disk, although finalizing then fails too', async () => {
    statement.runAsync.mockRejectedValueOnce(
      nativeError('ERR_INTERNAL_SQLITE_ERROR', 'Error code \r: database or disk is full'),
    );
    statement.finalizeAsync.mockRejectedValueOnce(nativeError('ERR_INTERNAL_SQLITE_ERROR'));
    expect(await (await open()).query('INSERT').catch(toProblem)).toEqual({ key: 'problems.storageFull' });
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('keystore', () => {
  const store = nativeModule('ExpoSecureStore', {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
    getValueWithKeyAsync: jest.fn(),
    setValueWithKeyAsync: jest.fn(),
    deleteValueWithKeyAsync: jest.fn(),
  });

  test('keeps a key on this phone only, not tied to biometrics', async () => {
    await device.keystore.set('vault-key-1', 'secret');
    await device.keystore.remove('vault-key-1');
    expect(store.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'vault-key-1', { keychainAccessible: 6 });
    expect(store.deleteValueWithKeyAsync).toHaveBeenCalledWith('vault-key-1', { keychainAccessible: 6 });
  });

  test('tells an absent key from an unreadable one', async () => {
    store.getValueWithKeyAsync.mockResolvedValueOnce(null).mockRejectedValueOnce(nativeError('ERR_KEY_CHAIN'));
    expect(await device.keystore.get('vault-key-1')).toBeNull();
    await expect(device.keystore.get('vault-key-1')).rejects.toThrow('ERR_KEY_CHAIN');
  });
});

describe('cipher', () => {
  const [plain, imageId] = [new Uint8Array([1, 2, 3]), new Uint8Array([200, 7])];

  test('opens what it sealed, and rejects a swapped or cut file', async () => {
    const hex = await device.cipher.generateKey();
    expect(hex).toMatch(/^[0-9a-f]{64}$/);
    const key = await device.cipher.importKey(hex);
    const sealed = await key.seal(plain, imageId);
    expect(await key.open(sealed, imageId)).toEqual(plain);
    expect(await key.openAsBase64(sealed, imageId)).toBe('AQID');
    await expect(key.open(sealed, new Uint8Array([200, 8]))).rejects.toThrow();
    await expect(key.openAsBase64(sealed.subarray(0, 5), imageId)).rejects.toThrow();
  });

  test('gives native randomness and lower-case ids', async () => {
    const weakRandom = jest.spyOn(Math, 'random');
    expect(await device.cipher.randomBytes(16)).toHaveLength(16);
    expect(weakRandom).not.toHaveBeenCalled();
    expect(device.cipher.randomId()).toMatch(/^[0-9a-f-]{36}$/);
  });
});
