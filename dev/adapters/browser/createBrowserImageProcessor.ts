import type { FileStorage } from '../../../src/infrastructure/device/fileStorage/FileStorage';
import type { ImageProcessor } from '../../../src/infrastructure/device/imageProcessor/ImageProcessor';
import { createExpoImageProcessor } from '../../../src/infrastructure/device/imageProcessor/createExpoImageProcessor';

/** Gives the production adapter an object URL, since a page cannot load a `fileStorage` URI. */
export function createBrowserImageProcessor(fileStorage: FileStorage): ImageProcessor {
  const imageProcessor = createExpoImageProcessor();
  return {
    async convertToJpeg(sourceUri, options) {
      const objectUrl = await fileStorage.findImageSource(sourceUri);
      if (!objectUrl) {
        throw new Error(`No file exists at ${sourceUri}.`);
      }
      return imageProcessor.convertToJpeg(objectUrl, options);
    },
  };
}
