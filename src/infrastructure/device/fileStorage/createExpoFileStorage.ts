import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStorage, FileWriter } from './FileStorage';

function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

async function clearCache(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    try {
      deleteEntry(entry);
    } catch {
      // iOS keeps entries of its own here, such as Snapshots, and refuses to delete them.
    }
  }
}

async function openWriter(uri: string): Promise<FileWriter> {
  const file = prepareDestination(uri);
  // iOS opens only a file that exists, and FileMode.WriteOnly does not truncate it.
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    writeChunk: async (chunk) => handle.writeBytes(chunk),
    close: async () => handle.close(),
  };
}

export function createExpoFileStorage(): FileStorage {
  return {
    // Paths.join percent-encodes relativePath.
    getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
    getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
    findImageSource: async (uri) => (new File(uri).exists ? uri : null),
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
    async listFileNames(directoryUri) {
      const directory = new Directory(directoryUri);
      const entries = directory.exists ? directory.list() : [];
      return entries.filter((entry) => entry instanceof File).map((file) => file.name);
    },
    readBytes: async (uri) => new File(uri).bytes(),
    writeBytes: async (uri, bytes) => prepareDestination(uri).write(bytes),
    openWriter,
    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true }),
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true }),
    deleteFile: async (uri) => deleteEntry(new File(uri)),
    deleteDirectory: async (directoryUri) => deleteEntry(new Directory(directoryUri)),
    clearCache,
  };
}
