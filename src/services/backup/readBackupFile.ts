import { RECORD_SCHEMA_VERSION, type VersionedRecord } from '../../domain/records/VersionedRecord';
import { STORED_FILE_PATH } from '../../domain/records/storedFilePaths';
import { isValidRecord } from '../../infrastructure/database/isValidRecord';
import { RECORD_TYPES } from '../../infrastructure/database/recordTables';
import type { DeviceAdapters } from '../../infrastructure/device/DeviceAdapters';
import type { Cryptography } from '../../infrastructure/device/cryptography/Cryptography';
import type { SqliteConnection } from '../../infrastructure/device/sqlite/Sqlite';
import { LocalizedError } from '../LocalizedError';
import { calculateChecksum } from '../files/calculateChecksum';
import {
  BACKUP_APPLICATION_ID,
  type BackupContent,
  type BackupManifest,
  type FileEntry,
  type RecordPageEntry,
} from './backupFormat';

/** Both methods verify what they return, and reject with a `LocalizedError` otherwise. */
export interface BackupReader {
  manifest: BackupManifest;
  readRecords(page: RecordPageEntry): Promise<VersionedRecord[]>;
  readFile(file: FileEntry): Promise<Uint8Array>;
}

/** SQLite's message for SQLITE_NOTADB. */
const NOT_A_DATABASE = /not a database/;

function throwReadError(error: unknown): never {
  if (error instanceof LocalizedError) {
    throw error;
  }
  const isForeign = NOT_A_DATABASE.test(String(error));
  throw new LocalizedError(isForeign ? 'backup.errors.foreign' : 'backup.errors.damaged');
}

function assertIntact(isIntact: boolean): asserts isIntact {
  if (!isIntact) {
    throw new LocalizedError('backup.errors.damaged');
  }
}

async function assertSupportedFormat(connection: SqliteConnection): Promise<void> {
  const [[applicationId, version] = []] = await connection.executeQuery(
    'SELECT application_id, user_version FROM pragma_application_id, pragma_user_version',
    [],
  );
  if (applicationId !== BACKUP_APPLICATION_ID) {
    throw new LocalizedError('backup.errors.foreign');
  }
  if (Number(version) > RECORD_SCHEMA_VERSION) {
    throw new LocalizedError('backup.errors.newer');
  }
}

function isValidManifest({ createdAt, recordPages, files }: BackupManifest): boolean {
  return (
    new Date(createdAt).getTime() === createdAt &&
    recordPages.every((page) => RECORD_TYPES.includes(page.type)) &&
    files.every((file) => STORED_FILE_PATH.test(file.path))
  );
}

async function createReader(
  connection: SqliteConnection,
  cryptography: Cryptography,
): Promise<BackupReader> {
  async function readContent(sha256: string): Promise<BackupContent> {
    const [row] = await connection.executeQuery('SELECT content FROM contents WHERE sha256 = ?', [
      sha256,
    ]);
    assertIntact(row !== undefined);
    const content = row[0] as BackupContent;
    assertIntact((await calculateChecksum(cryptography, content)) === sha256);
    return content;
  }

  async function readJson<Value>(sha256: string): Promise<Value> {
    return JSON.parse((await readContent(sha256)) as string) as Value;
  }

  async function readRecords({ type, sha256 }: RecordPageEntry): Promise<VersionedRecord[]> {
    const records = await readJson<VersionedRecord[]>(sha256);
    assertIntact(records.every((record) => record.type === type && isValidRecord(record)));
    return records;
  }

  await assertSupportedFormat(connection);
  const [manifestRow] = await connection.executeQuery('SELECT sha256 FROM manifest', []);
  assertIntact(manifestRow !== undefined);
  const manifest = await readJson<BackupManifest>(String(manifestRow[0]));
  assertIntact(isValidManifest(manifest));
  return {
    manifest,
    readRecords: (page) => readRecords(page).catch(throwReadError),
    readFile: (file) => readContent(file.sha256).catch(throwReadError) as Promise<Uint8Array>,
  };
}

/** Keeps the backup at `uri` open while `operation` runs. */
export async function readBackupFile<Result>(
  { sqlite, cryptography, crashReporter }: DeviceAdapters,
  uri: string,
  operation: (reader: BackupReader) => Promise<Result>,
): Promise<Result> {
  const connection = await sqlite.openDatabaseFile(uri);
  try {
    return await operation(await createReader(connection, cryptography).catch(throwReadError));
  } finally {
    // `operation` may have committed a restore, which a failure to close must not fail.
    await connection.close().catch(crashReporter.captureError);
  }
}
