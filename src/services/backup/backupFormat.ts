import type { RecordType } from '../../domain/records/RecordType';

/** "MNSO" in ASCII, stored in the SQLite header. */
export const BACKUP_APPLICATION_ID = 0x4d4e534f;

export const CREATE_BACKUP_TABLES = `
CREATE TABLE contents (sha256 TEXT PRIMARY KEY NOT NULL, content NOT NULL);
CREATE TABLE manifest (sha256 TEXT NOT NULL);
`;

/** JSON text, or the bytes of a file. */
export type BackupContent = string | Uint8Array;

/** Refers to a JSON array of `VersionedRecord`s of one type. */
export interface RecordPageEntry {
  type: RecordType;
  sha256: string;
}

export interface FileEntry {
  /** Relative to the document directory. */
  path: string;
  byteCount: number;
  sha256: string;
}

export interface BackupManifest {
  /** Milliseconds since the epoch. */
  createdAt: number;
  recordPages: RecordPageEntry[];
  files: FileEntry[];
}
