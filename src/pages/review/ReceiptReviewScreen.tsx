import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/RootParamList';
import { getQueryData } from '../../redux/getQueryData';
import { useReceiptQuery } from '../../redux/queries/receiptQueries';
import { ReceiptReview } from './ReceiptReview';

export function ReceiptReviewScreen({
  route,
  navigation,
}: ScreenProps<'ReceiptReview'>): ReactNode {
  const { t } = useLocalization();
  const { receiptId, reviewedCount = 0 } = route.params;
  const receipt = getQueryData(useReceiptQuery(receiptId));

  function handleFinish(nextReceiptId: string | undefined): void {
    if (!navigation.isFocused()) {
      return;
    }
    if (nextReceiptId) {
      const params = { receiptId: nextReceiptId, reviewedCount: reviewedCount + 1 };
      navigation.replace('ReceiptReview', params);
    } else {
      navigation.goBack();
    }
  }

  if (receipt) {
    return (
      <ReceiptReview
        key={receipt.id}
        receipt={receipt}
        reviewedCount={reviewedCount}
        onFinish={handleFinish}
      />
    );
  }
  return (
    <Screen
      header={<BackHeader title={t('receipts.review.title')} />}
      isLoading={receipt === undefined}
    >
      <EmptyState
        icon={Trash}
        title={t('receipts.delete.done')}
        message={t('receipts.delete.doneMessage')}
      />
    </Screen>
  );
}
