import type { RecordsByType, RecordType } from '../../../src/domain/records/RecordType';
import type { DeviceAdapters } from '../../../src/infrastructure/device/DeviceAdapters';
import { createSyncScheduler } from '../../../src/services/sync/createSyncScheduler';
import { createTestContext } from '../createTestContext';
import { createReceiptFixture } from '../fixtures';
import { deleteStoredRecord, findStoredRecord, seedRecords } from '../seedRecords';

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** A simulated phone. Its scheduler is stopped, so that it syncs only when the test says so. */
export async function createSyncDevice(overrides: Partial<DeviceAdapters> = {}) {
  const context = await createTestContext(overrides);
  const { fileStorage } = context.adapters;
  const syncScheduler = createSyncScheduler(context);

  const device = {
    ...context,
    syncScheduler,
    /** Returns the status after one run. */
    async syncOnce() {
      syncScheduler.start();
      await syncScheduler.requestSync();
      const status = syncScheduler.getStatus();
      await syncScheduler.stop();
      return status;
    },
    saveRecord: <Type extends RecordType>(type: Type, data: RecordsByType[Type]) =>
      seedRecords(context, { [type]: [data] }),
    deleteRecord: (type: RecordType, key: string) => deleteStoredRecord(context, type, key),
    findRecord: <Type extends RecordType>(type: Type, key: string) =>
      findStoredRecord(context, type, key),
    writeFile: (path: string, text: string) =>
      fileStorage.writeBytes(fileStorage.getDocumentUri(path), new TextEncoder().encode(text)),
    readFile(path: string) {
      const bytes = fileStorage.files.get(fileStorage.getDocumentUri(path));
      return bytes && new TextDecoder().decode(bytes);
    },
    async saveReceiptWithFile(receipt = createReceiptFixture(), text = 'photo') {
      await device.writeFile(receipt.imagePath!, text);
      await device.saveRecord('receipt', receipt);
    },
  };
  return device;
}
