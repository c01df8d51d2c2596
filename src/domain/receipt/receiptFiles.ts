import { RECEIPTS_DIRECTORY } from '../records/storedFilePaths';

/** A bound on the area, unlike one on the longer side, keeps a long till receipt legible. */
export const MAX_RECEIPT_PIXEL_COUNT = 4_000_000;

// Web shops produce PDFs with extra bytes before the header or after the end marker.
const PDF_HEADER_SEARCH_BYTES = 1024;
const PDF_TRAILER_SEARCH_BYTES = 32 * 1024;

export function createReceiptPath(fileId: string, extension: 'jpg' | 'pdf'): string {
  return `${RECEIPTS_DIRECTORY}/${fileId}.${extension}`;
}

export function isPdfPath(imagePath: string): boolean {
  return imagePath.endsWith('.pdf');
}

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return new TextDecoder().decode(bytes.slice(0, PDF_HEADER_SEARCH_BYTES)).includes('%PDF-');
}

/** A PDF whose download was interrupted has no end marker. */
export function hasPdfEndMarker(bytes: Uint8Array): boolean {
  return new TextDecoder().decode(bytes.slice(-PDF_TRAILER_SEARCH_BYTES)).includes('%%EOF');
}
