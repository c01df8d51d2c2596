import { RECORD_SCHEMA_VERSION } from '../../domain/records/VersionedRecord';
import type { DeviceAdapters } from '../../infrastructure/device/DeviceAdapters';
import { calculateChecksum } from '../files/calculateChecksum';
import { createFileAtomically } from '../files/createFileAtomically';
import {
  BACKUP_APPLICATION_ID,
  CREATE_BACKUP_TABLES,
  type BackupContent,
  type BackupManifest,
} from './backupFormat';

/** Stores `content` in the backup and returns its SHA-256. */
export type AddContent = (content: BackupContent) => Promise<string>;

// An interrupted file is discarded, so it needs neither a journal nor an fsync for each row.
const INITIALIZE_BACKUP = `
PRAGMA journal_mode = OFF;
PRAGMA synchronous = OFF;
PRAGMA application_id = ${BACKUP_APPLICATION_ID};
PRAGMA user_version = ${RECORD_SCHEMA_VERSION};
${CREATE_BACKUP_TABLES}`;

/** Creates the file at `uri` once `addContents` has finished and its manifest is stored. */
export function writeBackupFile(
  adapters: DeviceAdapters,
  uri: string,
  addContents: (addContent: AddContent) => Promise<BackupManifest>,
): Promise<void> {
  return createFileAtomically(adapters, uri, async (temporaryUri) => {
    const connection = await adapters.sqlite.openDatabaseFile(temporaryUri);

    async function addContent(content: BackupContent): Promise<string> {
      const sha256 = await calculateChecksum(adapters.cryptography, content);
      await connection.executeQuery('INSERT INTO contents VALUES (?, ?) ON CONFLICT DO NOTHING', [
        sha256,
        content,
      ]);
      return sha256;
    }

    try {
      await connection.executeScript(INITIALIZE_BACKUP);
      const manifest = await addContents(addContent);
      const manifestSha256 = await addContent(JSON.stringify(manifest));
      await connection.executeQuery('INSERT INTO manifest VALUES (?)', [manifestSha256]);
    } finally {
      await connection.close();
    }
  });
}
