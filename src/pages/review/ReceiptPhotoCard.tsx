import { Image } from 'expo-image';
import Maximize4 from 'iconsax-react-nativejs/dist/cjs/Maximize4';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Stack';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { RecognitionOverlay } from './RecognitionOverlay';
import { RotateButton } from './RotateButton';
import { ZoomablePhoto } from './ZoomablePhoto';
import type { ReviewForm } from './useReviewForm';

interface ReceiptPhotoCardProps {
  form: ReviewForm;
  /** `null` while the file is being located. */
  source: string | null;
}

export function ReceiptPhotoCard({ form, source }: ReceiptPhotoCardProps): ReactNode {
  const { t } = useLocalization();
  const styles = useStyles();
  const navigation = useAppNavigation();

  function openViewer(): void {
    navigation.navigate('ReceiptPhoto', { receiptId: form.receipt.id });
  }

  return (
    <View style={styles.card}>
      {source !== null && (
        <>
          <Image
            source={source}
            contentFit="fill"
            blurRadius={30}
            cachePolicy="none"
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
          <ZoomablePhoto source={source} snapsBack onTap={openViewer} />
        </>
      )}
      {form.isRecognizing && <RecognitionOverlay />}
      <Column gap={0} style={styles.buttons}>
        <RotateButton receipt={form.receipt} />
        <IconButton icon={Maximize4} label={t('receipts.file.enlarge')} onPress={openViewer} />
      </Column>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 140,
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.outline,
  },
  backdrop: { opacity: 0.5 },
  buttons: {
    position: 'absolute',
    right: SPACING.gap,
    bottom: SPACING.gap,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
    boxShadow: '0 1px 8px rgba(20, 14, 8, 0.3)',
  },
}));
