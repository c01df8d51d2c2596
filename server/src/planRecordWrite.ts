import { ROW_OVERHEAD_BYTES, type StoredRecord } from './SyncStore';

export interface StoredVersion {
  updatedAt: number;
  payloadBytes: number;
}

interface RecordWritePlan {
  acceptedRecords: StoredRecord[];
  /** The change in the account's usage, which is negative when payloads shrink. */
  addedBytes: number;
}

/** Applies the conflict rule: a pushed record replaces a stored one only if it is later. */
export function planRecordWrite(
  records: StoredRecord[],
  findStoredVersion: (id: string) => StoredVersion | undefined,
): RecordWritePlan {
  const plan: RecordWritePlan = { acceptedRecords: [], addedBytes: 0 };
  for (const record of records) {
    const storedVersion = findStoredVersion(record.id);
    if (!storedVersion) {
      plan.acceptedRecords.push(record);
      plan.addedBytes += record.payload.length + ROW_OVERHEAD_BYTES;
    } else if (record.updatedAt > storedVersion.updatedAt) {
      plan.acceptedRecords.push(record);
      plan.addedBytes += record.payload.length - storedVersion.payloadBytes;
    }
  }
  return plan;
}
