import { extractText } from 'unpdf';

export async function readPdfText(pdf: Uint8Array): Promise<string> {
  // PDF.js rejects a Buffer and detaches the array that it receives.
  const { text: pageTexts } = await extractText(new Uint8Array(pdf));
  return pageTexts.join('\n');
}
