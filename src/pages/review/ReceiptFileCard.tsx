import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ReceiptThumbnail } from '../../components/receipt/ReceiptThumbnail';
import { useLocalization } from '../../hooks/useLocalization';
import { useReceiptFile } from '../../hooks/useReceiptFile';
import { useService } from '../../hooks/useService';
import { getQueryData } from '../../redux/getQueryData';
import { useSyncSettingsQuery } from '../../redux/queries/syncQueries';
import { openReceiptPdf } from '../../services/receipts/openReceiptPdf';
import { ReceiptPhotoCard } from './ReceiptPhotoCard';
import type { ReviewForm } from './useReviewForm';

/** Shows the receipt's photo, a link to its PDF, or the reason why there is no file. */
export function ReceiptFileCard({ form }: { form: ReviewForm }): ReactNode {
  const { t } = useLocalization();
  const openPdf = useService(openReceiptPdf);
  const file = useReceiptFile(form.receipt.imagePath);
  const isSyncEnabled = getQueryData(useSyncSettingsQuery())?.isEnabled;

  if (file.kind === 'photo' || file.kind === 'loading') {
    return <ReceiptPhotoCard form={form} source={file.kind === 'photo' ? file.source : null} />;
  }
  const fileState = file.kind === 'missing' && isSyncEnabled ? 'downloading' : file.kind;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<ReceiptThumbnail imagePath={form.receipt.imagePath} />}
        title={t(`receipts.file.${fileState}Title`)}
        subtitle={t(`receipts.file.${fileState}Message`)}
        onPress={file.kind === 'pdf' ? () => openPdf(file.imagePath) : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 6 } });
