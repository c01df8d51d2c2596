import type { ReactNode } from 'react';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { useLocalization } from '../../hooks/useLocalization';

export function SettingsScreen(): ReactNode {
  const { t } = useLocalization();
  return <Screen header={<Header title={t('common.tabs.Settings')} />} />;
}
