import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { concatBytes } from '@noble/hashes/utils.js';
import type {
  ImageProcessor,
  JpegOptions,
} from '../../../src/infrastructure/device/imageProcessor/ImageProcessor';
import type { MemoryFileStorage } from './createMemoryFileStorage';
import { JPEG_SIGNATURE } from './fakeDocuments';

const HEADER_BYTE_COUNT = 12;
const OTHER_IMAGE_HEADER = /^(\x89PNG|GIF8|RIFF....WEBP|....ftyp)/s;

interface FakeImageProcessor extends ImageProcessor {
  conversions: { sourceUri: string; options: JpegOptions }[];
}

/** Copies an unrotated JPEG unchanged. Any other image gets a JPEG header in front of its bytes. */
export function createFakeImageProcessor(fileStorage: MemoryFileStorage): FakeImageProcessor {
  const conversions: FakeImageProcessor['conversions'] = [];
  return {
    conversions,
    async convertToJpeg(sourceUri, options) {
      const bytes = await fileStorage.readBytes(sourceUri);
      const header = Buffer.from(bytes.subarray(0, HEADER_BYTE_COUNT));
      const isJpeg = header.indexOf(JPEG_SIGNATURE) === 0;
      if (!isJpeg && !OTHER_IMAGE_HEADER.test(header.toString('latin1'))) {
        throw new Error(`${sourceUri} is not a decodable image.`);
      }
      conversions.push({ sourceUri, options });

      const { rotationDegrees = 0 } = options;
      const jpegBytes =
        isJpeg && rotationDegrees === 0
          ? bytes
          : concatBytes(JPEG_SIGNATURE, Buffer.from(`rotation:${rotationDegrees}`), bytes);
      const jpegUri = fileStorage.getCacheUri(`ImageManipulator/${randomUUID()}.jpg`);
      fileStorage.files.set(jpegUri, jpegBytes);
      return jpegUri;
    },
  };
}
