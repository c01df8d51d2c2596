import { useState, type ReactNode } from 'react';
import { ProgressDialog } from '../../components/overlay/ProgressDialog';
import { useLocalization } from '../../hooks/useLocalization';
import { useProgress } from '../../hooks/useProgress';
import { useService } from '../../hooks/useService';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  importReceipts,
  type ImportRequest,
  type ImportResult,
} from '../../services/receipts/importReceipts';
import { ImportFailuresDialog } from './ImportFailuresDialog';

interface ReceiptImport {
  /** Imports the files, then opens Review on the first receipt. */
  startImport(request: ImportRequest): Promise<void>;
  /** The progress, or the files that failed. */
  importDialog: ReactNode;
}

export function useReceiptImport(): ReceiptImport {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const importFiles = useService(importReceipts);
  const { runningOperation, trackProgress } = useProgress();
  const [partialResult, setPartialResult] = useState<ImportResult | null>(null);

  function openReview({ receiptIds: [receiptId] }: ImportResult): void {
    setPartialResult(null);
    if (receiptId) {
      navigation.navigate('ReceiptReview', { receiptId });
    }
  }

  async function startImport(request: ImportRequest): Promise<void> {
    const result = await trackProgress((options) => importFiles(request, options));
    if (!result.isSuccess) {
      return;
    }
    if (result.value.failures.length > 0) {
      setPartialResult(result.value);
    } else {
      openReview(result.value);
    }
  }

  const importDialog = (
    <>
      {runningOperation && (
        <ProgressDialog title={t('receipts.import.progress')} {...runningOperation} />
      )}
      {partialResult && (
        <ImportFailuresDialog {...partialResult} onClose={() => openReview(partialResult)} />
      )}
    </>
  );
  return { startImport, importDialog };
}
