import type { TextFragment } from '../../../src/domain/recognition/layout/TextFragment';
import type { FileStorage } from '../../../src/infrastructure/device/fileStorage/FileStorage';
import type { Recognizer } from '../../../src/infrastructure/device/recognizer/Recognizer';
import { decodeDocumentContent } from './fakeDocuments';
import type { DocumentContent } from './fakeDocuments';

const CELL_WIDTH_PX = 200;
const CELL_HEIGHT_PX = 20;

function createFragment(text: string, rowIndex: number, columnIndex: number): TextFragment {
  const x = columnIndex * CELL_WIDTH_PX;
  const y = rowIndex * CELL_HEIGHT_PX;
  return {
    text,
    cornerPoints: [
      { x, y },
      { x: x + CELL_WIDTH_PX, y },
      { x: x + CELL_WIDTH_PX, y: y + CELL_HEIGHT_PX },
      { x, y: y + CELL_HEIGHT_PX },
    ],
  };
}

/** Text after a tab is in the right column, which is returned after the left one, as on a phone. */
export function createTextFragments(lines: string[]): TextFragment[] {
  return [0, 1].flatMap((columnIndex) =>
    lines.flatMap((line, rowIndex) => {
      const text = line.split('\t')[columnIndex];
      return text ? createFragment(text, rowIndex, columnIndex) : [];
    }),
  );
}

/** Returns the content given to `createImageBytes` or `createPdfBytes`; other files are blank. */
export function createFakeRecognizer(fileStorage: FileStorage): Recognizer {
  async function readContent(uri: string, field: keyof DocumentContent): Promise<string[]> {
    return decodeDocumentContent(await fileStorage.readBytes(uri))[field] ?? [];
  }

  return {
    readImageText: async (imageUri) => createTextFragments(await readContent(imageUri, 'lines')),
    readPdfText: (pdfUri) => readContent(pdfUri, 'lines'),
    readQrCodes: (imageUri) => readContent(imageUri, 'qrCodes'),
  };
}
