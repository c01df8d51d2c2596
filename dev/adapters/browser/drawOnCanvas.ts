export async function drawOnCanvas(image: Blob): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(image);
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  if (!context) {
    throw new Error('The canvas has no 2D context.');
  }
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return context;
}
