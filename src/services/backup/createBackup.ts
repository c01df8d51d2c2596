import { toIsoDate } from '../../domain/calendar/IsoDate';
import { RECEIPTS_DIRECTORY } from '../../domain/records/storedFilePaths';
import { sumNumbers } from '../../domain/sumNumbers';
import type { Session } from '../../infrastructure/database/Database';
import { listReferencedPaths } from '../../infrastructure/database/repositories/fileRepository';
import type { FileStorage } from '../../infrastructure/device/fileStorage/FileStorage';
import type { ProgressOptions } from '../Progress';
import type { ServiceContext } from '../ServiceContext';
import { EXPORTS_DIRECTORY } from '../files/createTemporaryUri';
import { readStoredFileSizes } from '../files/readStoredFileSizes';
import { downloadMissingFiles } from '../sync/downloadMissingFiles';
import { addRecordPages } from './addRecordPages';
import { assertFreeSpace } from './assertFreeSpace';
import type { FileEntry } from './backupFormat';
import { createStepReporter } from './createStepReporter';
import { writeBackupFile, type AddContent } from './writeBackupFile';

/** The subdirectory of the cache that holds the latest backup until the next launch. */
const BACKUPS_DIRECTORY = `${EXPORTS_DIRECTORY}/backups`;

export interface CreatedBackup {
  uri: string;
  /** Milliseconds since the epoch. */
  createdAt: number;
  /** The receipt files that were on neither this device nor the sync server. */
  missingFileCount: number;
}

async function listReceiptFilePaths(session: Session): Promise<string[]> {
  const paths = await listReferencedPaths(session);
  return paths.filter((path) => path.startsWith(`${RECEIPTS_DIRECTORY}/`));
}

async function addStoredFiles(
  fileStorage: FileStorage,
  paths: string[],
  addContent: AddContent,
  options: ProgressOptions,
): Promise<FileEntry[]> {
  const sizesByPath = await readStoredFileSizes(fileStorage, paths);
  await assertFreeSpace(fileStorage, sumNumbers([...sizesByPath.values()]));
  const reportStep = createStepReporter(sizesByPath.size, options);
  const files: FileEntry[] = [];
  for (const [path, byteCount] of sizesByPath) {
    const bytes = await fileStorage.readBytes(fileStorage.getDocumentUri(path));
    files.push({ path, byteCount, sha256: await addContent(bytes) });
    reportStep();
  }
  return files;
}

/** Writes every record and receipt file to one file in the cache, which replaces the last one. */
export async function createBackup(
  context: ServiceContext,
  options: ProgressOptions = {},
): Promise<CreatedBackup> {
  const { database, adapters } = context;
  const { fileStorage, clock } = adapters;
  await fileStorage.deleteDirectory(fileStorage.getCacheUri(BACKUPS_DIRECTORY));
  await downloadMissingFiles(context, await database.read(listReceiptFilePaths), options);

  const createdAt = clock.getCurrentTime();
  const fileName = `Mensio-backup-${toIsoDate(createdAt)}.mensio`;
  const uri = fileStorage.getCacheUri(`${BACKUPS_DIRECTORY}/${fileName}`);
  let missingFileCount = 0;
  await writeBackupFile(adapters, uri, async (addContent) => {
    // One session, so that no write falls between two pages.
    const { recordPages, paths } = await database.read(async (session) => ({
      recordPages: await addRecordPages(session, addContent, options.signal),
      paths: await listReceiptFilePaths(session),
    }));
    const files = await addStoredFiles(fileStorage, paths, addContent, options);
    missingFileCount = paths.length - files.length;
    return { createdAt, recordPages, files };
  });
  return { uri, createdAt, missingFileCount };
}
