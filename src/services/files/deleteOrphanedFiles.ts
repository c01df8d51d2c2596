import { listReferencedPaths } from '../../infrastructure/database/repositories/fileRepository';
import type { ServiceContext } from '../ServiceContext';
import { listStoredPaths } from './listStoredPaths';

/** Deletes the files that no record uses, which an interrupted import, archive or restore leaves. */
export function deleteOrphanedFiles({
  database,
  adapters: { fileStorage },
}: ServiceContext): Promise<void> {
  return database.storedFilesMutex.runExclusive(async () => {
    // Files are listed before rows, because sync downloads a file only after storing its row.
    const storedPaths = await listStoredPaths(fileStorage);
    const referencedPaths = new Set(await database.read(listReferencedPaths));
    for (const path of storedPaths.filter((storedPath) => !referencedPaths.has(storedPath))) {
      await fileStorage.deleteFile(fileStorage.getDocumentUri(path));
    }
  });
}
