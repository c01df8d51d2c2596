import type { ReactNode } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import type { RunningOperation } from '../../hooks/useProgress';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Column } from '../Stack';
import { Dialog } from './Dialog';

interface ProgressDialogProps extends RunningOperation {
  title: string;
}

export function ProgressDialog({ title, progress, onCancel }: ProgressDialogProps): ReactNode {
  const { t, formatPercentage } = useLocalization();
  const fraction = progress?.totalCount ? progress.completedCount / progress.totalCount : 0;
  const percentage = Math.round(fraction * 100);
  return (
    <Dialog title={title} onClose={onCancel}>
      <Column
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        gap={6}
      >
        <ProgressBar fraction={fraction} />
        <AppText variant="caption" tone="neutral" align="right" isTabular>
          {formatPercentage(percentage)}
        </AppText>
      </Column>
      <Button label={t('common.actions.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
