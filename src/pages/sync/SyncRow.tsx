import CloudChange from 'iconsax-react-nativejs/dist/cjs/CloudChange';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSyncStatus } from './useSyncStatus';

export function SyncRow(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { state } = useSyncStatus();
  return (
    <ListRow
      icon={CloudChange}
      tone={state === 'paused' ? 'warning' : 'recovery'}
      title={t('sync.title')}
      value={t(`sync.state.${state}`)}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
