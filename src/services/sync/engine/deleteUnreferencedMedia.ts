import isDeepEqual from 'fast-deep-equal';
import type { Transaction } from '../../../infrastructure/database/Database';
import {
  readDeviceSetting,
  updateDeviceSetting,
  type DeviceSetting,
} from '../../../infrastructure/database/deviceSettings';
import { listReferencedPaths } from '../../../infrastructure/database/repositories/fileRepository';
import { listUploadedPaths } from '../../../infrastructure/database/repositories/syncRepository';
import { deleteUploadedFile } from './fileTransfer';
import type { SyncConnection } from './openSyncConnection';

/** A device that is offline can still push a later edit, which brings a deleted receipt back. */
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

const UNREFERENCED_MEDIA_SETTING: DeviceSetting<{ expiryTimesByPath: Record<string, number> }> = {
  key: 'unreferencedMedia',
  defaultValue: { expiryTimesByPath: {} },
};

/** Gives each uploaded file without a reference an expiry time, and returns the expired paths. */
async function updateExpiryTimes(transaction: Transaction): Promise<string[]> {
  const referencedPaths = new Set(await listReferencedPaths(transaction));
  const stored = await readDeviceSetting(transaction, UNREFERENCED_MEDIA_SETTING);
  const expiryTimesByPath: Record<string, number> = {};
  for (const path of await listUploadedPaths(transaction)) {
    if (!referencedPaths.has(path)) {
      expiryTimesByPath[path] =
        stored.expiryTimesByPath[path] ?? transaction.writeTime + RETENTION_MS;
    }
  }
  if (!isDeepEqual(expiryTimesByPath, stored.expiryTimesByPath)) {
    await updateDeviceSetting(transaction, UNREFERENCED_MEDIA_SETTING, { expiryTimesByPath });
  }
  return Object.entries(expiryTimesByPath)
    .filter(([, expiryTime]) => expiryTime <= transaction.writeTime)
    .map(([path]) => path);
}

export async function deleteUnreferencedMedia(connection: SyncConnection): Promise<void> {
  for (const path of await connection.database.write(updateExpiryTimes)) {
    await deleteUploadedFile(connection, path);
  }
}
