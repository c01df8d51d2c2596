import type { ReactNode } from 'react';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { ActivitySection } from './ActivitySection';
import { AppSection } from './AppSection';
import { DataSection } from './DataSection';
import { ReimbursementSection } from './ReimbursementSection';

export function SettingsScreen(): ReactNode {
  const { t } = useLocalization();
  const isSyncEnabled = useSyncStatus().state !== 'off';
  const subtitle = t(
    isSyncEnabled ? 'settings.home.storedAndSynced' : 'settings.home.storedLocally',
  );
  return (
    <Screen header={<Header title={t('common.tabs.Settings')} subtitle={subtitle} />}>
      <ActivitySection />
      <ReimbursementSection />
      <AppSection />
      <DataSection />
    </Screen>
  );
}
