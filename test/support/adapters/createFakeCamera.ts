import { randomUUID } from 'node:crypto';
import { createElement, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { ReactElement } from 'react';
import { createEventSource } from '../../../dev/adapters/createEventSource';
import type { Camera, CameraPreviewProps } from '../../../src/infrastructure/device/camera/Camera';
import type { MemoryFileStorage } from './createMemoryFileStorage';
import { createImageBytes } from './fakeDocuments';

interface FakeCamera extends Camera {
  /** When false, the preview reports a mount error instead of becoming ready. */
  isAvailable: boolean;
  /** Sets the next photo. With nothing queued, the photo is blank. */
  queuePhoto(bytes: Uint8Array): void;
  /** Reports a QR code to the mounted preview. */
  showQrCode(text: string): void;
}

/** The preview has the test ID `camera-preview`. */
export function createFakeCamera(fileStorage: MemoryFileStorage): FakeCamera {
  const photos: Uint8Array[] = [];
  const qrCodes = createEventSource<string>();

  async function takePhoto(): Promise<string> {
    const uri = fileStorage.getCacheUri(`Camera/${randomUUID()}.jpg`);
    fileStorage.files.set(uri, photos.shift() ?? createImageBytes());
    return uri;
  }

  function Preview({
    ref,
    onReady,
    onMountError,
    onQrCode,
    ...props
  }: CameraPreviewProps): ReactElement {
    const reportMount = useEffectEvent(() => (camera.isAvailable ? onReady : onMountError)?.());
    useImperativeHandle(ref, () => ({ takePhoto }), []);
    useEffect(() => void reportMount(), []);
    useEffect(() => onQrCode && qrCodes.addListener(onQrCode), [onQrCode]);
    return createElement('CameraPreview', { testID: 'camera-preview', ...props });
  }

  const camera: FakeCamera = {
    Preview,
    isAvailable: true,
    queuePhoto(bytes) {
      photos.push(bytes);
    },
    showQrCode: qrCodes.emitEvent,
  };
  return camera;
}
