import { scanFromURLAsync } from 'expo-camera';
import { extractText } from 'expo-pdf-text-extract';
import { extractTextFromImage } from 'expo-text-extractor';
import { createExpoRecognizer } from './createExpoRecognizer';

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-pdf-text-extract', () => ({ extractText: jest.fn(async () => '') }));
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn() }));

const recognizer = createExpoRecognizer();

it.each([
  ['readImageText', extractTextFromImage],
  ['readPdfText', extractText],
])('passes a decoded path to the library in %s', async (methodName, libraryFunction) => {
  await recognizer[methodName]('file:///cache/Caf%C3%A9%201');

  expect(libraryFunction).toHaveBeenLastCalledWith('/cache/Café 1');
});

it.each([
  ['Invoice\r\n \r\nTotal 12.40\n', ['Invoice', 'Total 12.40']],
  ['\n\n', []],
])('returns the non-blank lines of the PDF text %j', async (text, expected) => {
  extractText.mockResolvedValueOnce(text);

  expect(await recognizer.readPdfText('file:///a.pdf')).toEqual(expected);
});

it.each([
  ['iOS', { data: 's=41.00' }],
  ['Android', { data: 'display value', raw: 's=41.00' }],
])('returns the full content of a QR code from an %s result', async (_platform, result) => {
  scanFromURLAsync.mockResolvedValue([result]);

  expect(await recognizer.readQrCodes('file:///a.jpg')).toEqual(['s=41.00']);
});
