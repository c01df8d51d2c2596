import { MAX_PAGE_PAYLOAD_BYTES } from '../../src/api/syncProtocol';

/** The page limit before base64 encoding. The margin in that limit covers the padding. */
export const MAX_PAGE_DECODED_BYTES = (MAX_PAGE_PAYLOAD_BYTES / 4) * 3;

/** Charged against the quota for each record and media part, so that empty ones count too. */
export const ROW_OVERHEAD_BYTES = 256;

export interface StoredRecord {
  id: string;
  /** Milliseconds since the epoch, by the device's clock. */
  updatedAt: number;
  payload: Buffer;
}

export interface ChangedRecord extends StoredRecord {
  /** Milliseconds since the epoch, by the server's clock; strictly increasing per account. */
  changedAt: number;
}

export interface RecordPage {
  accountId: string | null;
  records: ChangedRecord[];
  hasNextPage: boolean;
}

/**
 * A method that takes `tokenHash` rejects with `AccountErasedError` after `eraseAccount`. One that
 * saves creates the account on first use, and stores nothing when it rejects with
 * `QuotaExceededError`.
 */
export interface SyncStore {
  /** Stores the records that are later than the stored ones. Their ids must be distinct. */
  saveRecords(tokenHash: string, records: StoredRecord[]): Promise<{ accountId: string }>;
  /** Returns the first page of records whose `changedAt` exceeds `since`, in that order. */
  listChangedRecords(tokenHash: string, since: number): Promise<RecordPage>;
  saveMedia(tokenHash: string, mediaId: string, content: Buffer): Promise<void>;
  findMedia(tokenHash: string, mediaId: string): Promise<Buffer | undefined>;
  hasMedia(tokenHash: string, mediaId: string): Promise<boolean>;
  deleteMedia(tokenHash: string, mediaId: string): Promise<void>;
  eraseAccount(tokenHash: string): Promise<void>;
  isAvailable(): Promise<boolean>;
  close(): Promise<void>;
}
