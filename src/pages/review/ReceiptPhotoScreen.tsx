import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/screen/BackHeader';
import { DarkScreen } from '../../components/screen/DarkScreen';
import { useLocalization } from '../../hooks/useLocalization';
import { useReceiptFile } from '../../hooks/useReceiptFile';
import type { ScreenProps } from '../../navigation/RootParamList';
import { getQueryData } from '../../redux/getQueryData';
import { useReceiptQuery } from '../../redux/queries/receiptQueries';
import { RotateButton } from './RotateButton';
import { ZoomablePhoto } from './ZoomablePhoto';

export function ReceiptPhotoScreen({ route }: ScreenProps<'ReceiptPhoto'>): ReactNode {
  const { t } = useLocalization();
  const receipt = getQueryData(useReceiptQuery(route.params.receiptId));
  const file = useReceiptFile(receipt?.imagePath ?? null);
  return (
    <DarkScreen
      header={
        <BackHeader title={receipt?.merchant || t('receipts.review.receiptTitle')}>
          {receipt && <RotateButton receipt={receipt} />}
        </BackHeader>
      }
      footer={
        <AppText variant="caption" tone="neutral" align="center" style={styles.hint}>
          {t('receipts.file.zoomHint')}
        </AppText>
      }
    >
      {file.kind === 'photo' && <ZoomablePhoto source={file.source} />}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: 12 } });
