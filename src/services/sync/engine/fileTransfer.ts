import { concatBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';
import { deriveOpaqueId } from '../../../domain/sync/syncKeys';
import {
  addUploadedPath,
  removeUploadedPath,
} from '../../../infrastructure/database/repositories/syncRepository';
import { createTemporaryUri } from '../../files/createTemporaryUri';
import type { SyncConnection } from './openSyncConnection';

/** Well below the server's limit, so that a slow connection sends a part within the timeout. */
const PART_BYTE_COUNT = 2 * 1024 * 1024;

// The first plaintext byte of a part, which makes a truncated file detectable.
const MORE_PARTS_FLAG = 0;
const LAST_PART_FLAG = 1;

function getPartId({ idKey }: SyncConnection, path: string, partIndex: number): string {
  return `${deriveOpaqueId(idKey, `media/${path}`)}-${partIndex}`;
}

/** Sends part 0 last, so that its presence on the server means that the file is complete. */
async function uploadParts(
  connection: SyncConnection,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const lastPartIndex = Math.floor(bytes.length / PART_BYTE_COUNT);
  for (let partIndex = lastPartIndex; partIndex >= 0; partIndex -= 1) {
    const partId = getPartId(connection, path, partIndex);
    const plaintext = concatBytes(
      Uint8Array.of(partIndex === lastPartIndex ? LAST_PART_FLAG : MORE_PARTS_FLAG),
      bytes.subarray(partIndex * PART_BYTE_COUNT, (partIndex + 1) * PART_BYTE_COUNT),
    );
    const sealedPart = await connection.cipher.encryptBytes(plaintext, utf8.decode(partId));
    await connection.client.putMedia(partId, sealedPart);
  }
}

/** Uploads a file that this device has and the server lacks. */
export async function uploadFile(connection: SyncConnection, path: string): Promise<void> {
  const { fileStorage } = connection.adapters;
  const uri = fileStorage.getDocumentUri(path);
  if ((await fileStorage.getFileSize(uri)) === null) {
    return;
  }
  if (!(await connection.client.hasMedia(getPartId(connection, path, 0)))) {
    await uploadParts(connection, path, await fileStorage.readBytes(uri));
  }
  await connection.database.write((transaction) => addUploadedPath(transaction, path));
}

/** Returns `null` for a part that is missing or fails authentication. */
async function downloadPart(
  { client, cipher }: SyncConnection,
  partId: string,
): Promise<Uint8Array | null> {
  const sealedPart = await client.getMedia(partId);
  return sealedPart && cipher.decryptBytes(sealedPart, utf8.decode(partId)).catch(() => null);
}

/** Returns whether every part was written to `uri`. */
async function downloadParts(
  connection: SyncConnection,
  path: string,
  uri: string,
): Promise<boolean> {
  const writer = await connection.adapters.fileStorage.openWriter(uri);
  try {
    for (let partIndex = 0; ; partIndex += 1) {
      const part = await downloadPart(connection, getPartId(connection, path, partIndex));
      if (!part) {
        return false;
      }
      await writer.writeChunk(part.slice(1));
      if (part[0] === LAST_PART_FLAG) {
        return true;
      }
    }
  } finally {
    await writer.close();
  }
}

/** Leaves the file missing unless the server has an intact copy. */
export async function downloadFile(connection: SyncConnection, path: string): Promise<void> {
  const { fileStorage } = connection.adapters;
  const temporaryUri = createTemporaryUri(connection.adapters);
  try {
    if (await downloadParts(connection, path, temporaryUri)) {
      await fileStorage.moveFile(temporaryUri, fileStorage.getDocumentUri(path));
      await connection.database.write(async (transaction) => {
        await addUploadedPath(transaction, path);
        transaction.changedTopics.add('file');
      });
    }
  } finally {
    await fileStorage.deleteFile(temporaryUri);
  }
}

/** Deletes part 0 first and the rest backwards, so that an interrupted deletion can resume. */
export async function deleteUploadedFile(connection: SyncConnection, path: string): Promise<void> {
  const { client, database } = connection;
  await client.deleteMedia(getPartId(connection, path, 0));
  let lastPartIndex = 0;
  while (await client.hasMedia(getPartId(connection, path, lastPartIndex + 1))) {
    lastPartIndex += 1;
  }
  for (let partIndex = lastPartIndex; partIndex > 0; partIndex -= 1) {
    await client.deleteMedia(getPartId(connection, path, partIndex));
  }
  await database.write((transaction) => removeUploadedPath(transaction, path));
}
