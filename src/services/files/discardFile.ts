import type { DeviceAdapters } from '../../infrastructure/device/DeviceAdapters';

/** Deletes a file that nothing references. A failure is reported and does not fail the caller. */
export async function discardFile(
  { fileStorage, crashReporter }: DeviceAdapters,
  uri: string,
): Promise<void> {
  try {
    await fileStorage.deleteFile(uri);
  } catch (error) {
    crashReporter.captureError(error);
  }
}
