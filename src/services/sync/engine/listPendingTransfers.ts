import { listReferencedPaths } from '../../../infrastructure/database/repositories/fileRepository';
import { listUploadedPaths } from '../../../infrastructure/database/repositories/syncRepository';
import type { ServiceContext } from '../../ServiceContext';
import { listStoredPaths } from '../../files/listStoredPaths';

interface PendingTransfers {
  /** Files on this device that the server is not known to hold. */
  dirtyPaths: string[];
  missingPaths: string[];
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
