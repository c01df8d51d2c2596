import { drawOnCanvas } from './drawOnCanvas';

/** Divides `image` by a blurred copy. Tesseract's global threshold would turn shadows into ink. */
export async function normalizeIllumination(image: Blob): Promise<Blob> {
  const context = await drawOnCanvas(image);
  const { canvas } = context;

  // color-dodge computes destination / (1 - source).
  context.globalCompositeOperation = 'color-dodge';
  context.filter = 'invert(1) blur(20px)';
  context.drawImage(canvas, 0, 0);

  // A slight blur joins the dots of thermal print.
  context.globalCompositeOperation = 'source-over';
  context.filter = 'grayscale(1) blur(0.8px)';
  context.drawImage(canvas, 0, 0);

  return canvas.convertToBlob({ type: 'image/jpeg' });
}
