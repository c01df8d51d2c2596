import CloudChange from 'iconsax-react-nativejs/dist/cjs/CloudChange';
import Driver from 'iconsax-react-nativejs/dist/cjs/Driver';
import { useState, type ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import {
  changeServerUrl,
  disableSync,
  enableSync,
  type SyncSettings,
} from '../../services/sync/syncSettings';
import { ServerAddressDialog } from './ServerAddressDialog';

export function ConnectionCard({ settings }: { settings: SyncSettings }): ReactNode {
  const { t } = useLocalization();
  const turnSyncOn = useService(enableSync);
  const turnSyncOff = useService(disableSync);
  const saveServerUrl = useService(changeServerUrl);
  const [dialogPurpose, setDialogPurpose] = useState<'enable' | 'change' | null>(null);

  async function handleToggle(isOn: boolean): Promise<void> {
    if (!isOn) {
      await turnSyncOff();
    } else if (settings.serverUrl) {
      await turnSyncOn();
    } else {
      setDialogPurpose('enable');
    }
  }

  async function handleServerUrlSubmit(serverUrl: string): Promise<void> {
    const applyServerUrl = dialogPurpose === 'enable' ? turnSyncOn : saveServerUrl;
    if ((await applyServerUrl(serverUrl)).isSuccess) {
      setDialogPurpose(null);
    }
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={CloudChange}
          tone="recovery"
          title={t('sync.toggle')}
          isOn={settings.isEnabled}
          onChange={handleToggle}
        />
        <ListRow
          icon={Driver}
          tone="recovery"
          title={t('sync.serverAddress')}
          subtitle={settings.serverUrl || t('sync.noAddress')}
          onPress={() => setDialogPurpose('change')}
        />
      </ListCard>
      {dialogPurpose && (
        <ServerAddressDialog
          initialUrl={settings.serverUrl}
          onSubmit={handleServerUrlSubmit}
          onClose={() => setDialogPurpose(null)}
        />
      )}
    </>
  );
}
