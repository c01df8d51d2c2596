import { Buffer } from 'node:buffer';
import {
  createBackupBytes,
  createFilledDevice,
  storePickedBackup,
} from '../../../test/support/backupFixtures';
import { createReceiptFixture } from '../../../test/support/fixtures';
import { inspectBackup } from './inspectBackup';
import { writeBackupFile } from './writeBackupFile';

let phone, backupBytes, uri;

function replaceText(bytes, text, replacement) {
  const buffer = Buffer.from(bytes);
  buffer.write(replacement, buffer.lastIndexOf(text));
  return buffer;
}

beforeEach(async () => {
  phone = await createFilledDevice();
  phone.adapters.clock.setTime(1_900_000_000_000);
  backupBytes = await createBackupBytes(phone);
  uri = storePickedBackup(phone, backupBytes);
});

it('returns the time and the contents of the backup', async () => {
  expect(await inspectBackup(phone, uri)).toEqual({
    createdAt: 1_900_000_000_000,
    dayCount: 1,
    receiptCount: 1,
    archiveCount: 1,
    deletedSinceCount: 0,
    rateConflict: null,
  });
});

it('counts the records deleted since the backup', async () => {
  await phone.deleteRecord('dayEntry', '2027-03-18');
  await phone.deleteRecord('shortcut', 'lyon-trip');

  expect((await inspectBackup(phone, uri)).deletedSinceCount).toBe(2);
});

it.each([
  ['an empty file', 'foreign', () => new Uint8Array()],
  ['a PDF', 'foreign', () => Buffer.from('%PDF-1.7'.repeat(1000))],
  ['half a backup', 'damaged', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['a backup without its last 10 bytes', 'damaged', (bytes) => bytes.slice(0, -10)],
  ['a changed amount', 'damaged', (bytes) => replaceText(bytes, ':2000,', ':9000,')],
  ['a changed receipt file', 'damaged', (bytes) => replaceText(bytes, 'photo', 'Photo')],
  ['a changed manifest', 'damaged', (bytes) => replaceText(bytes, ':1900', ':1901')],
])('rejects %s as %s', async (_description, errorCode, transformBytes) => {
  const invalidUri = storePickedBackup(phone, transformBytes(backupBytes));

  await expect(inspectBackup(phone, invalidUri)).rejects.toThrow(`backup.errors.${errorCode}`);
});

it.each([
  ['PRAGMA application_id = 0', 'foreign'],
  ['PRAGMA user_version = 2', 'newer'],
  ['DELETE FROM manifest', 'damaged'],
  ["DELETE FROM contents WHERE typeof(content) = 'blob'", 'damaged'],
])('rejects a backup after "%s" as %s', async (statement, errorCode) => {
  const connection = await phone.adapters.sqlite.openDatabaseFile(uri);
  await connection.executeScript(statement);
  await connection.close();

  await expect(inspectBackup(phone, uri)).rejects.toThrow(`backup.errors.${errorCode}`);
});

it.each([
  ['a text as its amount', { claimedAmount: '20' }],
  ['a path outside the receipts directory', { imagePath: '../SQLite/mensio.db' }],
])('rejects a receipt with %s', async (_description, overrides) => {
  const data = createReceiptFixture(overrides);
  const record = { type: 'receipt', key: data.id, data, updatedAt: 1, deletedAt: null };
  await writeBackupFile(phone.adapters, uri, async (addContent) => ({
    createdAt: 1,
    recordPages: [{ type: 'receipt', sha256: await addContent(JSON.stringify([record])) }],
    files: [],
  }));

  await expect(inspectBackup(phone, uri)).rejects.toThrow('backup.errors.damaged');
});

it('rejects a file whose path is outside the receipts directory', async () => {
  await writeBackupFile(phone.adapters, uri, async (addContent) => ({
    createdAt: 1,
    recordPages: [],
    files: [{ path: 'SQLite/mensio.db', byteCount: 1, sha256: await addContent(Uint8Array.of(1)) }],
  }));

  await expect(inspectBackup(phone, uri)).rejects.toThrow('backup.errors.damaged');
});

it('rejects a backup that exceeds the free space', async () => {
  jest.spyOn(phone.adapters.fileStorage, 'getFreeByteCount').mockResolvedValue(100);

  await expect(inspectBackup(phone, uri)).rejects.toThrow('backup.errors.notEnoughSpace');
});
