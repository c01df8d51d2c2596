import { scanFromURLAsync } from 'expo-camera';
import { extractText } from 'expo-pdf-text-extract';
import { extractTextFromImage } from 'expo-text-extractor';
import type { Recognizer } from './Recognizer';

// On Android, both text libraries remove the scheme of a URI without decoding its escapes.
function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

export function createExpoRecognizer(): Recognizer {
  return {
    readImageText: (imageUri) => extractTextFromImage(toFilePath(imageUri)),

    async readPdfText(pdfUri) {
      const text = await extractText(toFilePath(pdfUri));
      return text.split(/[\r\n]+/).filter((line) => line.trim() !== '');
    },

    async readQrCodes(imageUri) {
      const results = await scanFromURLAsync(imageUri, ['qr']);
      // On Android, data is ML Kit's display value, which can omit part of the content.
      return results.map(({ raw, data }) => raw ?? data).filter(Boolean);
    },
  };
}
