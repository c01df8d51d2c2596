import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useToast } from '../../hooks/useToast';
import { setSelectedMonth } from '../../redux/slices/calendarSlice';
import { clearDayEdits } from '../../redux/slices/dayEditsSlice';
import { deleteAllData as deleteAllDataService } from '../../services/data/deleteAllData';
import { loadSyncSettings as loadSyncSettingsService } from '../../services/sync/syncSettings';
import { DeleteAllDialog } from './DeleteAllDialog';
import { EraseFailedDialog } from './EraseFailedDialog';

type OpenDialog =
  { kind: 'confirmation'; canEraseServerCopy: boolean } | { kind: 'eraseFailed'; reason: string };

export function DeleteAllRow(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const loadSyncSettings = useService(loadSyncSettingsService);
  const deleteAllData = useService(deleteAllDataService);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);

  async function openConfirmation(): Promise<void> {
    const result = await loadSyncSettings();
    const canEraseServerCopy = result.isSuccess && result.value.canEraseServerCopy;
    setDialog({ kind: 'confirmation', canEraseServerCopy });
  }

  function closeDialog(): void {
    if (!isDeleting) {
      setDialog(null);
    }
  }

  async function handleDelete(erasesServerCopy: boolean): Promise<void> {
    // An editor saves its pending edit when it unmounts, which would write a day back.
    dispatch(clearDayEdits());
    setIsDeleting(true);
    const result = await deleteAllData({ erasesServerCopy });
    setIsDeleting(false);
    if (!result.isSuccess) {
      return;
    }
    const { serverError } = result.value;
    if (serverError) {
      setDialog({ kind: 'eraseFailed', reason: t(serverError.messageKey, serverError.values) });
      return;
    }
    dispatch(setSelectedMonth(null));
    showToast({ kind: 'success', message: t('backup.deleteAll.done') });
  }

  const dialogProps = { isDeleting, onDelete: handleDelete, onClose: closeDialog };
  return (
    <>
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('backup.deleteAll.action')}
        subtitle={t('backup.deleteAll.hint')}
        onPress={openConfirmation}
      />
      {dialog?.kind === 'confirmation' && (
        <DeleteAllDialog canEraseServerCopy={dialog.canEraseServerCopy} {...dialogProps} />
      )}
      {dialog?.kind === 'eraseFailed' && (
        <EraseFailedDialog reason={dialog.reason} {...dialogProps} />
      )}
    </>
  );
}
