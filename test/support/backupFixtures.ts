import { RECORD_TYPES } from '../../src/infrastructure/database/recordTables';
import type { DeviceAdapters } from '../../src/infrastructure/device/DeviceAdapters';
import { createBackup } from '../../src/services/backup/createBackup';
import type { TestContext } from './createTestContext';
import { RECEIPT_PATH } from './fixtures';
import { seedRecordFixtures } from './seedRecords';
import { createSyncDevice } from './sync/createSyncDevice';

/** A simulated phone with one record of each type, and the text "photo" at `RECEIPT_PATH`. */
export async function createFilledDevice(overrides: Partial<DeviceAdapters> = {}) {
  const device = await createSyncDevice(overrides);
  await seedRecordFixtures(device, RECORD_TYPES);
  await device.writeFile(RECEIPT_PATH, 'photo');
  return device;
}

export async function createBackupBytes(context: TestContext) {
  const { uri } = await createBackup(context);
  return context.adapters.fileStorage.readBytes(uri);
}

/** Stores `bytes` as the file picker would, and returns the URI. */
export function storePickedBackup({ adapters }: TestContext, bytes: Uint8Array) {
  return adapters.filePicker.createPickedFile({ name: 'backup.mensio', bytes }).uri;
}

/** Backs up `source`, and returns the URI of the copy that `destination` picked. */
export async function transferBackup(source: TestContext, destination: TestContext) {
  return storePickedBackup(destination, await createBackupBytes(source));
}
