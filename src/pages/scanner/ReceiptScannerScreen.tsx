import CameraSlash from 'iconsax-react-nativejs/dist/cjs/CameraSlash';
import Flash from 'iconsax-react-nativejs/dist/cjs/Flash';
import FlashSlash from 'iconsax-react-nativejs/dist/cjs/FlashSlash';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { BackHeader } from '../../components/screen/BackHeader';
import { DarkScreen } from '../../components/screen/DarkScreen';
import { useAdapters } from '../../hooks/useAdapters';
import { useLifecycleEvent } from '../../hooks/useLifecycleEvent';
import { useLocalization } from '../../hooks/useLocalization';
import type { CameraHandle } from '../../infrastructure/device/camera/Camera';
import type { ScreenProps } from '../../navigation/RootParamList';
import { FramingGuide } from './FramingGuide';
import { ScannerControls } from './ScannerControls';

export function ReceiptScannerScreen({ route }: ScreenProps<'ReceiptScanner'>): ReactNode {
  const { t } = useLocalization();
  const { Preview } = useAdapters().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  // The system turns the torch off when it stops the camera.
  useLifecycleEvent('background', () => setIsTorchOn(false));

  if (cameraStatus === 'failed') {
    return (
      <DarkScreen
        header={<BackHeader title={t('receipts.actions.scan')} />}
        footer={
          <Button
            label={t('common.actions.retry')}
            variant="primary"
            onPress={() => setCameraStatus('starting')}
          />
        }
      >
        <EmptyState
          icon={CameraSlash}
          title={t('receipts.scanner.unavailableTitle')}
          message={t('receipts.scanner.unavailableMessage')}
        />
      </DarkScreen>
    );
  }
  return (
    <DarkScreen
      background={
        <Preview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setCameraStatus('ready')}
          onMountError={() => setCameraStatus('failed')}
        />
      }
      header={
        <BackHeader title={t('receipts.actions.scan')}>
          <IconButton
            icon={isTorchOn ? Flash : FlashSlash}
            tone={isTorchOn ? 'warning' : undefined}
            label={t(isTorchOn ? 'receipts.scanner.torchOff' : 'receipts.scanner.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </BackHeader>
      }
      footer={
        <ScannerControls
          month={route.params.month}
          cameraRef={cameraRef}
          isCameraReady={cameraStatus === 'ready'}
        />
      }
    >
      <FramingGuide />
    </DarkScreen>
  );
}
