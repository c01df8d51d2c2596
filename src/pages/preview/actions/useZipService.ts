import type { IsoMonth } from '../../../domain/calendar/IsoMonth';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProgress, type RunningOperation } from '../../../hooks/useProgress';
import { useService, type ServiceResult } from '../../../hooks/useService';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { LocalizedError } from '../../../services/LocalizedError';
import type { ProgressOptions } from '../../../services/Progress';
import type { ServiceContext } from '../../../services/ServiceContext';

type ZipService<Value> = (
  context: ServiceContext,
  month: IsoMonth,
  options: ProgressOptions,
) => Promise<Value>;

/** Returns an error that names a receipt. Any other one reaches the toast of `useService`. */
function catchReceiptError(error: unknown): LocalizedError {
  if (error instanceof LocalizedError && 'receiptId' in error.values) {
    return error;
  }
  throw error;
}

/**
 * Binds a service that writes the ZIP of `month` and tracks its progress. When a receipt blocks
 * the service, a dialog gives the reason and leads to that receipt.
 */
export function useZipService<Value>(
  service: ZipService<Value>,
  month: IsoMonth,
): [runService: () => Promise<ServiceResult<Value>>, runningOperation: RunningOperation | null] {
  const { t } = useLocalization();
  const { confirmAction } = useDialogs();
  const { runningOperation, trackProgress } = useProgress();
  const navigation = useAppNavigation();
  const writeZip = useService((context, options: ProgressOptions) =>
    service(context, month, options).catch(catchReceiptError),
  );

  async function showReceiptError({ messageKey, values }: LocalizedError): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('preview.blocked.title'),
      message: t(messageKey, values),
      confirmLabel: t('preview.blocked.action'),
      cancelLabel: t('preview.notNow'),
    });
    if (isConfirmed) {
      navigation.navigate('ReceiptReview', { receiptId: String(values.receiptId) });
    }
  }

  async function runService(): Promise<ServiceResult<Value>> {
    const result = await trackProgress(writeZip);
    if (!result.isSuccess) {
      return result;
    }
    if (result.value instanceof LocalizedError) {
      await showReceiptError(result.value);
      return { isSuccess: false };
    }
    return { isSuccess: true, value: result.value };
  }

  // A blocked service fails before it reports progress, so its dialog never flashes.
  return [runService, runningOperation?.progress ? runningOperation : null];
}
