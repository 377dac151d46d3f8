import { createTestPhone, makeTestImage, readTestImage, type TestPhone } from '@/test/support/testPhone';

let phone: TestPhone;
beforeEach(() => void (phone = createTestPhone()));
afterEach(() => phone.dispose());

async function openKeyed(digit = 'a') {
  const connection = await phone.device.sql.open(phone.device.files.privateRoot, 'test.db');
  await connection.exec(`PRAGMA key = "x'${digit.repeat(64)}'"`);
  return connection;
}

async function openWithTable() {
  const connection = await openKeyed();
  await connection.exec('CREATE TABLE item (id INTEGER, data BLOB)');
  await connection.query('INSERT INTO item VALUES (?, ?), (?, ?)', [1, new Uint8Array([7]), 2, null]);
  return connection;
}

test('the database is SQLCipher with foreign keys off, and a wrong key fails on first read', async () => {
  const connection = await openWithTable();
  expect(await connection.query('PRAGMA cipher_version')).toEqual([[expect.stringMatching(/^4\./)]]);
  expect(await connection.query('PRAGMA foreign_keys')).toEqual([[0]]);
  await expect((await openKeyed('b')).query('SELECT * FROM item')).rejects.toThrow('file is not a database');
});

test('rows keep their order and their repeated column names', async () => {
  const connection = await openWithTable();
  const join = 'SELECT a.id, b.id, b.data FROM item a JOIN item b ON a.id != b.id ORDER BY a.id DESC';
  expect(await connection.query(join)).toEqual([
    [2, 1, new Uint8Array([7])],
    [1, 2, null],
  ]);
});

test('full storage refuses writes, still reads, and recovers', async () => {
  const connection = await openWithTable();
  phone.controls.setStorageFull(true);
  await connection.exec('BEGIN IMMEDIATE');
  await expect(connection.query('DELETE FROM item')).rejects.toThrow('database or disk is full');
  expect(await connection.isInTransaction()).toBe(true);
  await connection.exec('ROLLBACK');
  expect(await connection.isInTransaction()).toBe(false);
  expect(await connection.query('SELECT count(*) FROM item')).toEqual([[2]]);
  await expect(phone.device.files.write('file:///cache/a', new Uint8Array(1))).rejects.toThrow('ENOSPC');
  phone.controls.setStorageFull(false);
  expect(await connection.query('DELETE FROM item RETURNING id')).toHaveLength(2);
});

test('a relaunch loses the open transaction', async () => {
  await (await openWithTable()).exec('BEGIN; DELETE FROM item');
  phone.relaunch();
  expect(await (await openKeyed()).query('SELECT count(*) FROM item')).toEqual([[2]]);
});

test.each(['file:///../neighbor', 'file:///cache/%2e%2e/%2e%2e/neighbor', 'cache/a'])('%s is refused', async (uri) => {
  await expect(phone.device.files.info(uri)).rejects.toThrow('outside the phone');
});

test.each(['jpeg', 'png'] as const)('an edited %s keeps its payload', async (format) => {
  phone.controls.queueImages(
    makeTestImage({ width: 4000, height: 3000, format, payload: 'MARK' }),
    Buffer.from('text'),
  );
  const [photo, text] = await phone.device.imageSource.pickFromGallery(2);
  const resized = await (await phone.device.imageEditor.decode(photo.uri)).edit({ resize: { width: 1600 } });
  const saved = readTestImage(await phone.device.files.read(await resized.save(format, 0.8)));
  expect(saved).toEqual({ width: 1600, height: 1200, format, payload: Buffer.from('MARK') });
  await expect(phone.device.imageEditor.decode(text.uri)).rejects.toThrow('Could not load');
});

test('a notification is delivered when its time comes, and a tap before launch is reported once', async () => {
  const { notifier, clock } = phone.device;
  await notifier.requestPermission();
  await notifier.schedule({ id: 'a', at: new Date(+clock.now() + 1000), title: 'T', body: 'B', target: 'paper' });
  phone.controls.moveClock(1);
  expect(await notifier.scheduledIds()).toEqual([]);
  phone.controls.tapNotification('a');
  const onOpened = jest.fn();
  notifier.onOpened(onOpened)();
  notifier.onOpened(onOpened);
  expect(onOpened.mock.calls).toEqual([['paper']]);
});
