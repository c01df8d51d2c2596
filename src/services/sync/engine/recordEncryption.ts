import { base64, utf8 } from '@scure/base';
import type { EncryptedRecord } from '../../../api/syncProtocol';
import {
  RECORD_SCHEMA_VERSION,
  type VersionedRecord,
} from '../../../domain/records/VersionedRecord';
import { SyncError } from '../../../domain/sync/SyncError';
import { deriveOpaqueId } from '../../../domain/sync/syncKeys';
import { isValidRecord } from '../../../infrastructure/database/isValidRecord';
import type { SyncConnection } from './openSyncConnection';

interface RecordPayload extends Omit<VersionedRecord, 'updatedAt'> {
  schemaVersion: number;
}

/** Prevents the server from passing a payload off as another record or as a later version. */
function createAdditionalData(id: string, updatedAt: number): Uint8Array {
  return utf8.decode(`${id}/${updatedAt}`);
}

export async function encryptRecord(
  { cipher, idKey }: SyncConnection,
  { updatedAt, ...content }: VersionedRecord,
): Promise<EncryptedRecord> {
  const id = deriveOpaqueId(idKey, `record/${content.type}/${content.key}`);
  const payload: RecordPayload = { schemaVersion: RECORD_SCHEMA_VERSION, ...content };
  const sealedMessage = await cipher.encryptBytes(
    utf8.decode(JSON.stringify(payload)),
    createAdditionalData(id, updatedAt),
  );
  return {
    id,
    updatedAt: new Date(updatedAt).toISOString(),
    payload: base64.encode(sealedMessage),
  };
}

/** Returns `null` for a record that fails authentication or validation. */
export async function decryptRecord(
  { cipher }: SyncConnection,
  encryptedRecord: EncryptedRecord,
): Promise<VersionedRecord | null> {
  const updatedAt = Date.parse(encryptedRecord.updatedAt);
  try {
    const plaintext = await cipher.decryptBytes(
      base64.decode(encryptedRecord.payload),
      createAdditionalData(encryptedRecord.id, updatedAt),
    );
    const { schemaVersion, ...content }: RecordPayload = JSON.parse(utf8.encode(plaintext));
    if (schemaVersion > RECORD_SCHEMA_VERSION) {
      throw new SyncError('updateRequired');
    }
    const record = { ...content, updatedAt };
    return isValidRecord(record) ? record : null;
  } catch (error) {
    if (error instanceof SyncError) {
      throw error;
    }
    return null;
  }
}
