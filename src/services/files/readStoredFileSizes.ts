import type { FileStorage } from '../../infrastructure/device/fileStorage/FileStorage';
import { yieldToEventLoop } from '../yieldToEventLoop';

/** `getFileSize` blocks the JavaScript thread on a phone. */
const FILES_PER_YIELD = 100;

/** Returns the size in bytes by path, for those of `paths` whose file exists and is not empty. */
export async function readStoredFileSizes(
  fileStorage: FileStorage,
  paths: string[],
): Promise<Map<string, number>> {
  const sizesByPath = new Map<string, number>();
  for (const [index, path] of paths.entries()) {
    const byteCount = await fileStorage.getFileSize(fileStorage.getDocumentUri(path));
    if (byteCount) {
      sizesByPath.set(path, byteCount);
    }
    if ((index + 1) % FILES_PER_YIELD === 0) {
      await yieldToEventLoop();
    }
  }
  return sizesByPath;
}
