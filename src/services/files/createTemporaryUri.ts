import type { DeviceAdapters } from '../../infrastructure/device/DeviceAdapters';

/** The subdirectory of the cache that holds exported ZIPs and files being written. */
export const EXPORTS_DIRECTORY = 'exports';

/** Returns the URI for a file being written. The next launch deletes whatever remains there. */
export function createTemporaryUri({ fileStorage, cryptography }: DeviceAdapters): string {
  return fileStorage.getCacheUri(`${EXPORTS_DIRECTORY}/${cryptography.createUuid()}.partial`);
}
