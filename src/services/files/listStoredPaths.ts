import { STORED_FILE_DIRECTORIES } from '../../domain/records/storedFilePaths';
import type { FileStorage } from '../../infrastructure/device/fileStorage/FileStorage';

/** Returns the relative path of every receipt file and archive ZIP on this device. */
export async function listStoredPaths(fileStorage: FileStorage): Promise<string[]> {
  const pathLists = await Promise.all(
    STORED_FILE_DIRECTORIES.map(async (directory) => {
      const fileNames = await fileStorage.listFileNames(fileStorage.getDocumentUri(directory));
      return fileNames.map((fileName) => `${directory}/${fileName}`);
    }),
  );
  return pathLists.flat();
}
