import { createKeyValueFileStorage } from '../../../dev/adapters/createKeyValueFileStorage';
import type { FileStorage } from '../../../src/infrastructure/device/fileStorage/FileStorage';

export interface MemoryFileStorage extends FileStorage {
  /** The contents of every file, by URI. */
  files: Map<string, Uint8Array>;
}

export function createMemoryFileStorage(): MemoryFileStorage {
  const files = new Map<string, Uint8Array>();
  return { ...createKeyValueFileStorage(files), files };
}
