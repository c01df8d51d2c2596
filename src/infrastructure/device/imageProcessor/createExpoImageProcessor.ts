import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import type { ImageProcessor } from './ImageProcessor';

const JPEG_QUALITY = 0.8;

async function limitPixelCount(
  context: ImageManipulatorContext,
  maxPixelCount: number,
): Promise<void> {
  // Only a rendered image has dimensions that account for the EXIF orientation.
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();

  const scale = Math.sqrt(maxPixelCount / (width * height));
  if (scale < 1) {
    context.resize({ width: Math.floor(width * scale), height: Math.floor(height * scale) });
  }
}

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    image.release();
  }
}

export function createExpoImageProcessor(): ImageProcessor {
  return {
    async convertToJpeg(sourceUri, { maxPixelCount, rotationDegrees }) {
      const context = ImageManipulator.manipulate(sourceUri);
      try {
        await limitPixelCount(context, maxPixelCount);
        if (rotationDegrees) {
          context.rotate(rotationDegrees);
        }
        return await saveJpeg(context);
      } finally {
        // A decoded 12-megapixel photo occupies 48 MB until its shared objects are released.
        context.release();
      }
    },
  };
}
