import { listReferencedPaths } from '../../infrastructure/database/repositories/fileRepository';
import type { ServiceContext } from '../ServiceContext';

/**
 * Deletes the file at `imagePath` unless a receipt or the snapshot of an archive uses it. It never
 * rejects: the next launch removes a file that could not be deleted.
 */
export async function deleteFileIfUnreferenced(
  { adapters, database }: ServiceContext,
  imagePath: string,
): Promise<void> {
  const { fileStorage, crashReporter } = adapters;
  try {
    const referencedPaths = await database.read(listReferencedPaths);
    if (!referencedPaths.includes(imagePath)) {
      await fileStorage.deleteFile(fileStorage.getDocumentUri(imagePath));
    }
  } catch (error) {
    crashReporter.captureError(error);
  }
}
