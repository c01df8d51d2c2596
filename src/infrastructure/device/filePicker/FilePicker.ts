export interface PickedFile {
  /** The URI of a temporary copy, readable through `FileStorage`. */
  uri: string;
  name: string;
}

/** Every method resolves with an empty array when the user cancels. */
export interface FilePicker {
  pickPhotos(selectionLimit: number): Promise<PickedFile[]>;
  pickDocuments(options: { mimeTypes: string[]; allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Returns, once, the photos picked while Android had destroyed the app's activity. */
  getPendingPhotos(): Promise<PickedFile[]>;
}
