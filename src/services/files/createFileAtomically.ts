import type { DeviceAdapters } from '../../infrastructure/device/DeviceAdapters';
import { createTemporaryUri } from './createTemporaryUri';
import { discardFile } from './discardFile';

/** Moves the file that `writeFile` creates to `destinationUri` only once it is complete. */
export async function createFileAtomically(
  adapters: DeviceAdapters,
  destinationUri: string,
  writeFile: (temporaryUri: string) => Promise<void>,
): Promise<void> {
  const temporaryUri = createTemporaryUri(adapters);
  try {
    await writeFile(temporaryUri);
    await adapters.fileStorage.moveFile(temporaryUri, destinationUri);
  } catch (error) {
    await discardFile(adapters, temporaryUri);
    throw error;
  }
}
