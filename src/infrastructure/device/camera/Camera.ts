import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Returns the URI of a temporary image file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn?: boolean;
  /** `takePhoto` may be called only after this event. */
  onReady?: () => void;
  onMountError?: () => void;
  /** Called repeatedly while a QR code is in view. */
  onQrCode?: (text: string) => void;
}

export interface Camera {
  /** The rear camera's live image. It fills its parent and requires the camera permission. */
  Preview: ComponentType<CameraPreviewProps>;
}
