import { act, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { ExpoCameraPreview } from './ExpoCameraPreview';

function getCameraProps() {
  return screen.UNSAFE_getByType(CameraView).props;
}

async function listMountEvents(lenses) {
  const events = [];
  jest.spyOn(CameraView.prototype, 'getAvailableLensesAsync').mockResolvedValue(lenses);
  render(
    <ExpoCameraPreview
      onReady={() => events.push('ready')}
      onMountError={() => events.push('error')}
    />,
  );
  await act(getCameraProps().onCameraReady);
  return events;
}

it('becomes ready with a rear camera', async () => {
  expect(await listMountEvents(['Back Camera'])).toEqual(['ready']);
});

it('treats an empty lens list as a mount error on iOS only', async () => {
  expect(await listMountEvents([])).toEqual(
    Platform.select({ ios: ['error'], android: ['ready'] }),
  );
});

it('returns the URI of a photo', async () => {
  const ref = createRef();
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///a.jpg' });
  render(<ExpoCameraPreview ref={ref} />);

  expect(await ref.current.takePhoto()).toBe('file:///a.jpg');
});

it('reports the content of a QR code', () => {
  const handleQrCode = jest.fn();
  render(<ExpoCameraPreview onQrCode={handleQrCode} />);

  getCameraProps().onBarcodeScanned({ type: 'qr', data: 'sync-key' });

  expect(handleQrCode).toHaveBeenCalledWith('sync-key');
});

it('does not scan without onQrCode', () => {
  render(<ExpoCameraPreview />);

  expect(getCameraProps().onBarcodeScanned).toBeUndefined();
});
