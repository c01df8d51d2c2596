import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import Warning2 from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { useLocalization } from '../../hooks/useLocalization';
import { NewerDatabaseError } from '../../infrastructure/database/migrateDatabase';

interface FailureScreenProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Shown when start-up or rendering fails. It never resets data. */
export function FailureScreen({ error, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useLocalization();
  const message =
    error instanceof NewerDatabaseError
      ? t('common.failure.newerDatabase')
      : t('common.failure.message');
  return (
    <Screen
      footer={
        <Button
          label={t('common.actions.retry')}
          icon={Refresh}
          variant="primary"
          onPress={onRetry}
        />
      }
    >
      <EmptyState
        icon={Warning2}
        tone="warning"
        title={t('common.failure.title')}
        message={message}
      />
    </Screen>
  );
}
