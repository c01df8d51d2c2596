export interface Recognizer {
  /** Returns lines on iOS and multi-line blocks on Android, in no guaranteed order. */
  readImageText(imageUri: string): Promise<string[]>;
  /** Returns the lines of the PDF's text layer; empty for a scanned PDF. */
  readPdfText(pdfUri: string): Promise<string[]>;
  readQrCodes(imageUri: string): Promise<string[]>;
}
