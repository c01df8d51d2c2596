import { concatBytes } from '@noble/hashes/utils.js';
import type { FileStorage } from '../../src/infrastructure/device/fileStorage/FileStorage';

const DOCUMENT_DIRECTORY_URI = 'file:///documents';
const CACHE_DIRECTORY_URI = 'file:///cache';
const FREE_BYTE_COUNT = 10_000_000_000;

/** File contents by URI. A `Map` is a valid store. */
interface FileStore {
  get(uri: string): Uint8Array | undefined | Promise<Uint8Array | undefined>;
  set(uri: string, bytes: Uint8Array): unknown;
  delete(uri: string): unknown;
  keys(): Iterable<string> | Promise<string[]>;
}

/** Implements `FileStorage` on a flat store, in which a directory is a URI prefix. */
export function createKeyValueFileStorage(store: FileStore): FileStorage {
  async function readBytes(uri: string): Promise<Uint8Array> {
    const bytes = await store.get(uri);
    if (!bytes) {
      throw new Error(`No file exists at ${uri}.`);
    }
    return bytes;
  }

  async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    await store.set(uri, bytes);
  }

  async function deleteFile(uri: string): Promise<void> {
    await store.delete(uri);
  }

  async function listDescendants(directoryUri: string): Promise<{ uri: string; path: string }[]> {
    const prefix = directoryUri.replace(/\/?$/, '/');
    return [...(await store.keys())]
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => ({ uri, path: uri.slice(prefix.length) }));
  }

  async function deleteDirectory(directoryUri: string): Promise<void> {
    const descendants = await listDescendants(directoryUri);
    await Promise.all(descendants.map(({ uri }) => deleteFile(uri)));
  }

  return {
    getDocumentUri: (relativePath) => `${DOCUMENT_DIRECTORY_URI}/${relativePath}`,
    getCacheUri: (relativePath) => `${CACHE_DIRECTORY_URI}/${relativePath}`,
    findImageSource: async (uri) => ((await store.get(uri)) ? uri : null),
    getFileSize: async (uri) => (await store.get(uri))?.length ?? null,
    getFreeByteCount: async () => FREE_BYTE_COUNT,
    async listFileNames(directoryUri) {
      const descendants = await listDescendants(directoryUri);
      return descendants.map(({ path }) => path).filter((path) => !path.includes('/'));
    },
    readBytes,
    writeBytes,
    async openWriter(uri) {
      const chunks: Uint8Array[] = [];
      await writeBytes(uri, new Uint8Array());
      return {
        writeChunk: async (chunk) => void chunks.push(chunk),
        close: () => writeBytes(uri, concatBytes(...chunks)),
      };
    },
    copyFile: async (sourceUri, destinationUri) =>
      writeBytes(destinationUri, await readBytes(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      await writeBytes(destinationUri, await readBytes(sourceUri));
      await deleteFile(sourceUri);
    },
    deleteFile,
    deleteDirectory,
    clearCache: () => deleteDirectory(CACHE_DIRECTORY_URI),
  };
}
