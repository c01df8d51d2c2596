import { useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { LiveRegion } from '../../components/LiveRegion';
import { Column, Row } from '../../components/Stack';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { useAdapters } from '../../hooks/useAdapters';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import type { CameraHandle } from '../../infrastructure/device/camera/Camera';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { scanReceipt } from '../../services/receipts/scanReceipt';
import { LastScanThumbnail } from './LastScanThumbnail';
import { ShutterButton } from './ShutterButton';

interface ScannerControlsProps {
  month: IsoMonth;
  cameraRef: RefObject<CameraHandle | null>;
  isCameraReady: boolean;
}

const SCAN_MODES = ['single', 'multiple'] as const;

export function ScannerControls({
  month,
  cameraRef,
  isCameraReady,
}: ScannerControlsProps): ReactNode {
  const { t } = useLocalization();
  const { haptics } = useAdapters();
  const navigation = useAppNavigation();
  const storeScan = useService(scanReceipt);
  const [scanMode, setScanMode] = useState<(typeof SCAN_MODES)[number]>('single');
  const [receiptIds, setReceiptIds] = useState<string[]>([]);
  const firstReceiptId = receiptIds.at(0);
  const lastReceiptId = receiptIds.at(-1);

  function openReview(receiptId: string): void {
    // The user can close the scanner while a photo is being stored.
    if (navigation.isFocused()) {
      navigation.replace('ReceiptReview', { receiptId });
    }
  }

  const [handleShutter, isCapturing] = useExclusiveCallback(async () => {
    const result = cameraRef.current && (await storeScan(month, cameraRef.current));
    if (!result?.isSuccess) {
      return;
    }
    haptics.playFeedback('success');
    if (scanMode === 'single') {
      openReview(firstReceiptId ?? result.value);
    } else {
      setReceiptIds([...receiptIds, result.value]);
    }
  });

  return (
    <Column style={styles.controls}>
      <LiveRegion>
        <AppText variant="label" align="center">
          {receiptIds.length > 0
            ? t('receipts.scanner.scannedCount', { count: receiptIds.length })
            : t('receipts.scanner.hint')}
        </AppText>
      </LiveRegion>
      <Row role="radiogroup" aria-label={t('receipts.scanner.mode')} justify="center" isWrapping>
        {SCAN_MODES.map((mode) => (
          <Chip
            key={mode}
            label={t(`receipts.scanner.${mode}`)}
            isSelected={mode === scanMode}
            onPress={() => setScanMode(mode)}
          />
        ))}
      </Row>
      <Row>
        <Column align="center" isFlexible>
          {lastReceiptId && <LastScanThumbnail receiptId={lastReceiptId} />}
        </Column>
        <ShutterButton isDisabled={!isCameraReady} isBusy={isCapturing} onPress={handleShutter} />
        <Column align="center" isFlexible>
          {firstReceiptId && (
            <Button
              label={t('common.actions.done')}
              variant="primary"
              isDisabled={isCapturing}
              onPress={() => openReview(firstReceiptId)}
            />
          )}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { paddingTop: 16 } });
