import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import type { Camera, CameraPreviewProps } from '../../../src/infrastructure/device/camera/Camera';
import { createEventSource } from '../createEventSource';
import { decodeQrCode } from './decodeQrCode';

export interface SimulatedCamera extends Camera {
  /** Points the camera at the image of a `blob:` or `data:` URL. */
  setImage(imageUrl: string): void;
}

/** Shows a still image, so scanning needs no webcam and gives repeatable results. */
export function createSimulatedCamera(createDefaultImage: () => string): SimulatedCamera {
  const imageChanges = createEventSource();
  let currentImageUrl: string | undefined;

  function getImageUrl(): string {
    currentImageUrl ??= createDefaultImage();
    return currentImageUrl;
  }

  function Preview({
    ref,
    isTorchOn,
    onReady,
    onMountError,
    onQrCode,
  }: CameraPreviewProps): ReactElement {
    const imageUrl = useSyncExternalStore(imageChanges.addListener, getImageUrl);
    const isScanning = onQrCode !== undefined;
    const reportQrCode = useEffectEvent((text: string | null) => text && onQrCode?.(text));

    useImperativeHandle(ref, () => ({ takePhoto: async () => imageUrl }), [imageUrl]);
    useEffect(() => {
      if (isScanning) {
        void fetch(imageUrl)
          .then(async (response) => decodeQrCode(await response.blob()))
          .then((text) => reportQrCode(text));
      }
    }, [imageUrl, isScanning]);

    return (
      <img
        className="camera-image"
        data-torch={isTorchOn}
        src={imageUrl}
        alt=""
        onLoad={() => onReady?.()}
        onError={() => onMountError?.()}
      />
    );
  }

  return {
    Preview,
    setImage(imageUrl) {
      currentImageUrl = imageUrl;
      imageChanges.emitEvent();
    },
  };
}
