import jsQR from 'jsqr';
import { drawOnCanvas } from './drawOnCanvas';

export async function decodeQrCode(image: Blob): Promise<string | null> {
  const context = await drawOnCanvas(image);
  const { width, height } = context.canvas;
  const pixels = context.getImageData(0, 0, width, height).data;
  return jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' })?.data || null;
}
