import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { Dialog } from '../../components/overlay/Dialog';
import { useLocalization } from '../../hooks/useLocalization';
import type { ImportResult } from '../../services/receipts/importReceipts';

export function ImportFailuresDialog({
  receiptIds,
  failures,
  onClose,
}: ImportResult & { onClose: () => void }): ReactNode {
  const { t } = useLocalization();
  const hasReceipts = receiptIds.length > 0;
  return (
    <Dialog
      title={t('receipts.import.failedTitle', { count: failures.length })}
      message={
        hasReceipts ? t('receipts.import.importedCount', { count: receiptIds.length }) : undefined
      }
      onClose={onClose}
    >
      <DividedList>
        {failures.map(({ fileName, error }, index) => (
          <ListRow
            key={index}
            icon={Warning2}
            tone="warning"
            title={fileName}
            subtitle={t(error.messageKey, error.values)}
          />
        ))}
      </DividedList>
      <Button
        label={t(hasReceipts ? 'common.actions.continue' : 'common.actions.close')}
        variant="primary"
        onPress={onClose}
      />
    </Dialog>
  );
}
