import jsQR from 'jsqr';

export async function decodeQrCode(image: Blob): Promise<string | null> {
  const bitmap = await createImageBitmap(image);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context?.drawImage(bitmap, 0, 0);
  bitmap.close();
  const qrCode =
    context &&
    jsQR(context.getImageData(0, 0, width, height).data, width, height, {
      inversionAttempts: 'dontInvert',
    });
  return qrCode?.data || null;
}
