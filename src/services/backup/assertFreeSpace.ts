import type { FileStorage } from '../../infrastructure/device/fileStorage/FileStorage';
import { LocalizedError } from '../LocalizedError';

const BYTES_PER_MEGABYTE = 1_000_000;

export async function assertFreeSpace(
  fileStorage: FileStorage,
  requiredByteCount: number,
): Promise<void> {
  const missingByteCount = requiredByteCount - (await fileStorage.getFreeByteCount());
  if (missingByteCount > 0) {
    const megabytes = Math.ceil(missingByteCount / BYTES_PER_MEGABYTE);
    throw new LocalizedError('backup.errors.notEnoughSpace', { megabytes });
  }
}
