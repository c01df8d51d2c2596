import type { ReactNode } from 'react';
import type { ConfirmOptions } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from './Dialog';

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: ConfirmDialogProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Dialog title={title} message={message} onClose={() => onResult(false)}>
      <ButtonRow>
        <Button label={cancelLabel ?? t('common.actions.cancel')} onPress={() => onResult(false)} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onResult(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
