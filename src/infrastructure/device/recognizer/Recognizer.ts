import type { TextFragment } from '../../../domain/recognition/layout/TextFragment';

export interface Recognizer {
  /** Returns fragments in no guaranteed order. A label and its amount are usually separate. */
  readImageText(imageUri: string): Promise<TextFragment[]>;
  /** Returns the lines of the PDF's text layer; empty for a scanned PDF. */
  readPdfText(pdfUri: string): Promise<string[]>;
  readQrCodes(imageUri: string): Promise<string[]>;
}
