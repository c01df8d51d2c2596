import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Dialog } from '../../components/overlay/Dialog';
import { useLocalization } from '../../hooks/useLocalization';
import type { DeletionDialogProps } from './DeleteAllDialog';

export function EraseFailedDialog({
  reason,
  isDeleting,
  onDelete,
  onClose,
}: DeletionDialogProps & { reason: string }): ReactNode {
  const { t } = useLocalization();
  return (
    <Dialog
      title={t('backup.eraseFailed.title')}
      message={t('backup.eraseFailed.message')}
      onClose={onClose}
    >
      <Banner title={reason} />
      <Column gap={8}>
        <Button
          label={t('common.actions.retry')}
          variant="primary"
          hasSpinner
          isDisabled={isDeleting}
          onPress={() => onDelete(true)}
        />
        <Button
          label={t('backup.eraseFailed.deleteLocally')}
          variant="danger"
          hasSpinner
          isDisabled={isDeleting}
          onPress={() => onDelete(false)}
        />
        <Button label={t('common.actions.cancel')} isDisabled={isDeleting} onPress={onClose} />
      </Column>
    </Dialog>
  );
}
