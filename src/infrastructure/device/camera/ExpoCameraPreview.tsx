import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CameraPreviewProps } from './Camera';

const QR_SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function ExpoCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onMountError,
  onQrCode,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) {
        throw new Error('takePhoto was called after the camera preview was unmounted');
      }
      return picture.uri;
    },
  }));

  async function handleCameraReady(): Promise<void> {
    // Android reports a missing rear camera as a mount error, but iOS reports it as ready.
    const lenses =
      Platform.OS === 'ios' ? await cameraRef.current?.getAvailableLensesAsync() : null;
    if (lenses?.length === 0) {
      onMountError?.();
    } else {
      onReady?.();
    }
  }

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_SCANNER_SETTINGS}
      onBarcodeScanned={onQrCode && (({ raw, data }) => onQrCode(raw ?? data))}
      onCameraReady={handleCameraReady}
      onMountError={onMountError}
    />
  );
}
