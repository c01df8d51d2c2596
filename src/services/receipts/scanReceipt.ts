import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { CameraHandle } from '../../infrastructure/device/camera/Camera';
import type { ServiceContext } from '../ServiceContext';
import { discardFile } from '../files/discardFile';
import { importReceipt } from './importReceipt';

/** Takes a photo, stores it as a `pending` receipt of `month`, and returns the receipt's id. */
export async function scanReceipt(
  context: ServiceContext,
  month: IsoMonth,
  camera: CameraHandle,
): Promise<string> {
  const photoUri = await camera.takePhoto();
  try {
    return await importReceipt(context, month, photoUri);
  } finally {
    await discardFile(context.adapters, photoUri);
  }
}
