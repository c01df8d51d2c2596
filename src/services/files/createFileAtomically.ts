import type { DeviceAdapters } from '../../infrastructure/device/DeviceAdapters';
import { discardFile } from '../export/discardFile';

/** The subdirectory of the cache that holds exported ZIPs and files being written. */
export const EXPORTS_DIRECTORY = 'exports';

/** Moves the file that `writeFile` creates to `destinationUri` only once it is complete. */
export async function createFileAtomically(
  adapters: DeviceAdapters,
  destinationUri: string,
  writeFile: (temporaryUri: string) => Promise<void>,
): Promise<void> {
  const { fileStorage, cryptography } = adapters;
  const temporaryPath = `${EXPORTS_DIRECTORY}/${cryptography.createUuid()}.partial`;
  const temporaryUri = fileStorage.getCacheUri(temporaryPath);
  try {
    await writeFile(temporaryUri);
    await fileStorage.moveFile(temporaryUri, destinationUri);
  } catch (error) {
    await discardFile(adapters, temporaryUri);
    throw error;
  }
}
