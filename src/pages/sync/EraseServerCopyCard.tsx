import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ProgressDialog } from '../../components/overlay/ProgressDialog';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useProgress } from '../../hooks/useProgress';
import { useService } from '../../hooks/useService';
import { useToast } from '../../hooks/useToast';
import { eraseServerCopy } from '../../services/sync/eraseServerCopy';

export function EraseServerCopyCard({ onErased }: { onErased: () => void }): ReactNode {
  const { t } = useLocalization();
  const { confirmAction } = useDialogs();
  const { runningOperation, trackProgress } = useProgress();
  const showToast = useToast();
  const eraseCopy = useService(eraseServerCopy);

  async function handleErase(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sync.erase.title'),
      message: t('sync.erase.message'),
      confirmLabel: t('sync.erase.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await trackProgress(eraseCopy)).isSuccess) {
      showToast({ kind: 'success', message: t('sync.erase.done') });
      onErased();
    }
  }

  return (
    <>
      <ListCard>
        <ListRow icon={Trash} tone="danger" title={t('sync.erase.action')} onPress={handleErase} />
      </ListCard>
      {runningOperation && (
        <ProgressDialog title={t('sync.erase.progress')} {...runningOperation} />
      )}
    </>
  );
}
