import Refresh from 'iconsax-react-nativejs/dist/cjs/Refresh';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { needsNewKey } from '../../domain/sync/SyncStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncScheduler } from '../../hooks/useSyncScheduler';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getQueryData } from '../../redux/getQueryData';
import { useSyncSettingsQuery } from '../../redux/queries/syncQueries';
import { ConnectionCard } from './ConnectionCard';
import { DevicesSection } from './DevicesSection';
import { EraseServerCopyCard } from './EraseServerCopyCard';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncScreen(): ReactNode {
  const { t } = useLocalization();
  const { requestSync } = useSyncScheduler();
  const navigation = useAppNavigation();
  const hasValidKey = !needsNewKey(useSyncStatus());
  const query = useSyncSettingsQuery();
  const settings = getQueryData(query);
  const syncButton = (
    <Button
      label={t('sync.syncNow')}
      icon={Refresh}
      variant="primary"
      hasSpinner
      onPress={requestSync}
    />
  );
  const joinButton = (
    <Button
      label={t('sync.enterCode')}
      variant="primary"
      onPress={() => navigation.navigate('JoinSync')}
    />
  );
  return (
    <Screen
      header={<BackHeader title={t('sync.title')} />}
      footer={settings?.isEnabled && (hasValidKey ? syncButton : joinButton)}
    >
      <SyncStatusCard />
      {settings && <ConnectionCard settings={settings} />}
      {settings && <DevicesSection canAddDevice={settings.isEnabled && hasValidKey} />}
      {/* The key is in secure storage, whose changes reload no query. */}
      {settings?.canEraseServerCopy && <EraseServerCopyCard onErased={query.refetch} />}
    </Screen>
  );
}
