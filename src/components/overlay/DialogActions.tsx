import type { ReactNode } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

interface DialogActionsProps {
  submitLabel: string;
  isSubmitDisabled?: boolean;
  onSubmit: () => unknown;
  onCancel: () => void;
}

/** The Cancel and submit buttons of a dialog that holds a form. */
export function DialogActions({
  submitLabel,
  isSubmitDisabled,
  onSubmit,
  onCancel,
}: DialogActionsProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ButtonRow>
      <Button label={t('common.actions.cancel')} onPress={onCancel} />
      <Button
        label={submitLabel}
        variant="primary"
        isDisabled={isSubmitDisabled}
        onPress={onSubmit}
      />
    </ButtonRow>
  );
}
