import { del, get, keys, set } from 'idb-keyval';
import type { FileStorage } from '../../../src/infrastructure/device/fileStorage/FileStorage';
import { createKeyValueFileStorage } from '../createKeyValueFileStorage';
import { createBlob } from './createBlob';

// In a browser, the pickers, the camera and the image manipulator return these URLs.
const TEMPORARY_FILE_URL = /^(blob|data):/;

async function loadBytes(uri: string): Promise<Uint8Array | undefined> {
  if (TEMPORARY_FILE_URL.test(uri)) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  }
  return get<Uint8Array>(uri);
}

export function createIndexedDbFileStorage(): FileStorage {
  const objectUrls = new Map<string, string>();

  const fileStorage = createKeyValueFileStorage({
    get: loadBytes,
    set(uri, bytes) {
      objectUrls.delete(uri);
      return set(uri, bytes);
    },
    delete(uri) {
      objectUrls.delete(uri);
      return del(uri);
    },
    keys: () => keys<string>(),
  });

  async function findImageSource(uri: string): Promise<string | null> {
    const bytes = objectUrls.has(uri) ? undefined : await loadBytes(uri);
    if (bytes) {
      objectUrls.set(uri, URL.createObjectURL(createBlob(bytes)));
    }
    return objectUrls.get(uri) ?? null;
  }

  return { ...fileStorage, findImageSource };
}
