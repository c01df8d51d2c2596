import CameraSlash from 'iconsax-react-nativejs/dist/cjs/CameraSlash';
import ScanBarcode from 'iconsax-react-nativejs/dist/cjs/ScanBarcode';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PermissionBanner } from '../../components/PermissionBanner';
import { FieldError } from '../../components/form/FieldError';
import { parsePairingPayload, type PairingDetails } from '../../domain/sync/pairingPayload';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocalization } from '../../hooks/useLocalization';
import { usePermission } from '../../hooks/usePermission';
import { RADIUS } from '../../theme/metrics';

export function PairingScanner({
  onScan,
}: {
  onScan: (details: PairingDetails) => void;
}): ReactNode {
  const { t } = useLocalization();
  const { Preview } = useAdapters().camera;
  const { status, requestPermission } = usePermission('camera');
  const [isScanning, setIsScanning] = useState(false);
  const [error, setError] = useState<string>();
  // The camera can report a code several times before the next render removes the preview.
  const hasScanned = useRef(false);

  async function startScanning(): Promise<void> {
    hasScanned.current = false;
    setError(undefined);
    setIsScanning(await requestPermission());
  }

  function stopScanning(message?: string): void {
    setIsScanning(false);
    setError(message);
  }

  function handleQrCode(text: string): void {
    const details = parsePairingPayload(text);
    if (!details) {
      setError(t('sync.join.wrongQrCode'));
    } else if (!hasScanned.current) {
      hasScanned.current = true;
      stopScanning();
      onScan(details);
    }
  }

  return (
    <Card>
      <AppText tone="neutral">{t('sync.join.instructions')}</AppText>
      {status === 'denied' && (
        <PermissionBanner
          icon={CameraSlash}
          title={t('sync.join.cameraDenied')}
          message={t('sync.join.typeInstead')}
        />
      )}
      {isScanning ? (
        <View style={styles.preview}>
          <Preview
            onQrCode={handleQrCode}
            onMountError={() => stopScanning(t('sync.join.cameraFailed'))}
          />
        </View>
      ) : (
        <Button
          label={t('sync.join.scan')}
          icon={ScanBarcode}
          variant="accent"
          onPress={startScanning}
        />
      )}
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { height: 280, overflow: 'hidden', borderRadius: RADIUS.button },
});
