export interface JpegOptions {
  /** The image is scaled down until width × height is at most this value. */
  maxPixelCount: number;
  /** Clockwise, applied after the EXIF orientation. */
  rotationDegrees?: number;
}

export interface ImageProcessor {
  /**
   * Returns the URI of a temporary upright JPEG without metadata.
   * Rejects when `sourceUri` is not a decodable image.
   */
  convertToJpeg(sourceUri: string, options: JpegOptions): Promise<string>;
}
