import isDeepEqual from 'fast-deep-equal';
import type { RecordsByType, RecordType } from '../../domain/records/RecordType';
import type { VersionedRecord } from '../../domain/records/VersionedRecord';
import { getRetainedData } from '../../domain/records/getRetainedData';
import type { Transaction } from './Database';
import { findVersionedRecord } from './readRecords';
import { getRecordKey, RECORD_TABLES } from './recordTables';

/** The `updatedAt` of a default record, which therefore loses to every user edit. */
export const DEFAULT_RECORD_TIME = 0;

async function upsertRow(
  transaction: Transaction,
  record: VersionedRecord,
  isDirty: boolean,
): Promise<void> {
  const { type, updatedAt, deletedAt } = record;
  const { table, keyColumn } = RECORD_TABLES[type];
  const row = { ...getRetainedData(record), updatedAt, deletedAt, isDirty };
  await transaction.orm
    .insert(table)
    .values(row)
    .onConflictDoUpdate({ target: keyColumn, set: row });
  transaction.changedTopics.add(type);
}

/** The result exceeds the stored `updatedAt` even when the clock has moved backwards. */
function getNextUpdatedAt(transaction: Transaction, storedRecord?: VersionedRecord): number {
  return Math.max(transaction.writeTime, (storedRecord?.updatedAt ?? 0) + 1);
}

/**
 * Returns `transaction` for a write that the app derives by itself. It only just supersedes the
 * stored record, and so loses to a user's edit that another device has not delivered yet.
 */
export function toAutomaticWrite(transaction: Transaction): Transaction {
  return { ...transaction, writeTime: DEFAULT_RECORD_TIME };
}

/** Inserts or replaces a record as a local edit. Saving unchanged data writes nothing. */
export async function saveRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  data: RecordsByType[Type],
): Promise<void> {
  const key = getRecordKey(type, data);
  const storedRecord = await findVersionedRecord(transaction, type, key);
  if (storedRecord?.deletedAt === null && isDeepEqual(storedRecord.data, data)) {
    return;
  }
  const updatedAt = getNextUpdatedAt(transaction, storedRecord);
  await upsertRow(transaction, { type, key, data, updatedAt, deletedAt: null }, true);
}

/** Marks a record as deleted. The row remains, so that the deletion reaches other devices. */
export async function deleteRecord(
  transaction: Transaction,
  type: RecordType,
  key: string,
): Promise<void> {
  const storedRecord = await findVersionedRecord(transaction, type, key);
  if (!storedRecord || storedRecord.deletedAt !== null) {
    return;
  }
  const updatedAt = getNextUpdatedAt(transaction, storedRecord);
  await upsertRow(transaction, { ...storedRecord, updatedAt, deletedAt: updatedAt }, true);
}

/**
 * Applies a record from sync or from a backup unless the stored one is later, and returns whether
 * it was applied. A tie goes to `record`, so that devices converge on the server's copy.
 */
export async function mergeRecord(
  transaction: Transaction,
  record: VersionedRecord,
  { isDirty }: { isDirty: boolean },
): Promise<boolean> {
  const storedRecord = await findVersionedRecord(transaction, record.type, record.key);
  if (storedRecord && storedRecord.updatedAt > record.updatedAt) {
    return false;
  }
  await upsertRow(transaction, record, isDirty);
  return true;
}

/** Stores a default, unless the user has edited or deleted that record. */
export async function saveDefaultRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  data: RecordsByType[Type],
): Promise<void> {
  const key = getRecordKey(type, data);
  const record = { type, key, data, updatedAt: DEFAULT_RECORD_TIME, deletedAt: null };
  await mergeRecord(transaction, record, { isDirty: true });
}
