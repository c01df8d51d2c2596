export interface FileWriter {
  writeChunk(chunk: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Methods that write create the parent directories and replace an existing file. */
export interface FileStorage {
  /** iOS changes the container path on update, so records store only `relativePath`. */
  getDocumentUri(relativePath: string): string;
  getCacheUri(relativePath: string): string;
  /** Returns a source for an image view, or `null` when the file does not exist. */
  findImageSource(uri: string): Promise<string | null>;
  /** Returns the size in bytes, or `null` when the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** Returns an empty array when the directory does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  readBytes(uri: string): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  openWriter(uri: string): Promise<FileWriter>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. Does nothing when the directory does not exist. */
  deleteDirectory(directoryUri: string): Promise<void>;
  /** Empties the cache directory, including the files that pickers and the camera left. */
  clearCache(): Promise<void>;
}
