import { Buffer } from 'node:buffer';

export const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const CONTENT_MARKER = '\nfake-content:';

/** What the fake recognizer reads from a file. */
export interface DocumentContent {
  lines?: string[];
  qrCodes?: string[];
}

function encodeDocument(signature: Uint8Array, content: DocumentContent, trailer = ''): Uint8Array {
  const body = Buffer.from(`${CONTENT_MARKER}${JSON.stringify(content)}\n${trailer}`);
  return new Uint8Array(Buffer.concat([signature, body]));
}

/** Returns bytes that the fake adapters treat as a JPEG photo. Equal content gives equal bytes. */
export function createImageBytes(content: DocumentContent = {}): Uint8Array {
  return encodeDocument(JPEG_SIGNATURE, content);
}

/** Returns bytes that the fake adapters treat as a PDF whose text layer is `content.lines`. */
export function createPdfBytes(content: DocumentContent = {}): Uint8Array {
  return encodeDocument(Buffer.from('%PDF-1.7'), content, '%%EOF\n');
}

export function decodeDocumentContent(bytes: Uint8Array): DocumentContent {
  const buffer = Buffer.from(bytes);
  const markerIndex = buffer.indexOf(CONTENT_MARKER);
  if (markerIndex === -1) {
    return {};
  }
  const startIndex = markerIndex + CONTENT_MARKER.length;
  return JSON.parse(buffer.toString('utf8', startIndex, buffer.indexOf('\n', startIndex)));
}
