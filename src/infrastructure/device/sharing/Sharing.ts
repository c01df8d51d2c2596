export type SharedFileType = 'zip' | 'pdf' | 'backup';

export interface Sharing {
  /** Opens the share sheet. Resolves identically whether the user shares or cancels. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
}
