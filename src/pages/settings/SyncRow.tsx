import CloudChange from 'iconsax-react-nativejs/dist/cjs/CloudChange';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useLocalization } from '../../hooks/useLocalization';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/useAppNavigation';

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
