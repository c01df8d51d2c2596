import CloudChange from 'iconsax-react-nativejs/dist/cjs/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { toIsoDate } from '../../domain/calendar/IsoDate';
import { needsNewKey, type SyncStatus } from '../../domain/sync/SyncStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { Localization } from '../../i18n/createLocalization';
import { restartSyncWithNewKey } from '../../services/sync/syncSettings';

const STATE_APPEARANCE = {
  off: { icon: Lock, tone: 'recovery' },
  syncing: { icon: CloudChange, tone: 'primary' },
  upToDate: { icon: TickCircle, tone: 'success' },
  paused: { icon: CloudCross, tone: 'warning' },
} as const;

function describeStatus(status: SyncStatus, { t, formatDate, formatTime }: Localization): string {
  switch (status.state) {
    case 'off':
      return t('sync.introduction');
    case 'syncing':
      return status.progress
        ? t(`sync.progress.${status.progress.step}`, { ...status.progress })
        : t('sync.progress.checking');
    case 'upToDate':
      return t('sync.lastSync', {
        date: formatDate(toIsoDate(status.lastSyncAt), 'short'),
        time: formatTime(status.lastSyncAt),
      });
    case 'paused':
      return t(`sync.reasons.${status.reason}`);
  }
}

export function SyncStatusCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const status = useSyncStatus();
  const restartSync = useService(restartSyncWithNewKey);
  const progress = status.state === 'syncing' ? status.progress : null;
  return (
    <Card>
      <Column accessible role="status" align="center">
        <IconTile {...STATE_APPEARANCE[status.state]} isLarge />
        <Column gap={4}>
          <AppText variant="section" align="center">
            {status.state === 'off' ? t('sync.offTitle') : t(`sync.state.${status.state}`)}
          </AppText>
          <AppText tone="neutral" align="center">
            {describeStatus(status, localization)}
          </AppText>
          {status.state === 'paused' && (
            <AppText variant="captionStrong" tone="success" align="center">
              {t('sync.dataIsKept')}
            </AppText>
          )}
        </Column>
      </Column>
      {progress && (
        <ProgressBar fraction={progress.completedCount / Math.max(1, progress.totalCount)} />
      )}
      {needsNewKey(status) && (
        <Button label={t('sync.startNewCopy')} variant="accent" onPress={() => restartSync()} />
      )}
    </Card>
  );
}
