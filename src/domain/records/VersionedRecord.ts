import type { RecordsByType, RecordType } from './RecordType';

/** The version of the record format in sync payloads and backup files. */
export const RECORD_SCHEMA_VERSION = 1;

/** A record with its write time: the unit that sync and backup exchange. */
export interface VersionedRecord<Type extends RecordType = RecordType> {
  type: Type;
  /** The record's primary key as a string. */
  key: string;
  /** For a deleted record, what `getRetainedData` keeps. */
  data: RecordsByType[Type];
  /** Milliseconds since the epoch; 0 for a default that the user never changed. */
  updatedAt: number;
  deletedAt: number | null;
}
