import { STORED_FILE_DIRECTORIES } from '../../../domain/records/storedFilePaths';
import { listReferencedPaths } from '../../../infrastructure/database/repositories/fileRepository';
import { listUploadedPaths } from '../../../infrastructure/database/repositories/syncRepository';
import type { FileStorage } from '../../../infrastructure/device/fileStorage/FileStorage';
import type { ServiceContext } from '../../ServiceContext';

interface PendingTransfers {
  /** Files on this device that the server is not known to hold. */
  dirtyPaths: string[];
  missingPaths: string[];
}

async function listStoredPaths(fileStorage: FileStorage): Promise<string[]> {
  const pathLists = await Promise.all(
    STORED_FILE_DIRECTORIES.map(async (directory) => {
      const fileNames = await fileStorage.listFileNames(fileStorage.getDocumentUri(directory));
      return fileNames.map((fileName) => `${directory}/${fileName}`);
    }),
  );
  return pathLists.flat();
}

/** Returns the referenced files that need an upload or a download, newest first. */
export async function listPendingTransfers({
  adapters,
  database,
}: ServiceContext): Promise<PendingTransfers> {
  const referencedPaths = await database.read(listReferencedPaths);
  const uploadedPaths = new Set(await database.read(listUploadedPaths));
  const storedPaths = new Set(await listStoredPaths(adapters.fileStorage));
  return {
    dirtyPaths: referencedPaths.filter((path) => storedPaths.has(path) && !uploadedPaths.has(path)),
    missingPaths: referencedPaths.filter((path) => !storedPaths.has(path)),
  };
}
