import FolderOpen from 'iconsax-react-nativejs/dist/cjs/FolderOpen';
import ImportCurve from 'iconsax-react-nativejs/dist/cjs/ImportCurve';
import ShieldCross from 'iconsax-react-nativejs/dist/cjs/ShieldCross';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressDialog } from '../../components/overlay/ProgressDialog';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { useLocalization } from '../../hooks/useLocalization';
import { RestoreSummaryScreen } from './RestoreSummaryScreen';
import { useBackupSelection } from './useBackupSelection';

export function RestoreScreen(): ReactNode {
  const { t } = useLocalization();
  const { selection, runningInspection, selectFile } = useBackupSelection();
  if (selection.status === 'verified') {
    return <RestoreSummaryScreen uri={selection.uri} summary={selection.summary} />;
  }

  const isRejected = selection.status === 'rejected';
  return (
    <Screen
      header={<BackHeader title={t('backup.restore.title')} />}
      footer={
        <Button
          label={t(isRejected ? 'backup.restore.chooseAnother' : 'backup.restore.choose')}
          icon={FolderOpen}
          variant="primary"
          hasSpinner
          onPress={selectFile}
        />
      }
    >
      {isRejected ? (
        <EmptyState
          icon={ShieldCross}
          tone="danger"
          title={t('backup.restore.rejected')}
          message={t(selection.error.messageKey, selection.error.values)}
        />
      ) : (
        <EmptyState
          icon={ImportCurve}
          title={t('backup.restore.introTitle')}
          message={t('backup.restore.introMessage')}
        />
      )}
      {runningInspection && (
        <ProgressDialog title={t('backup.restore.checking')} {...runningInspection} />
      )}
    </Screen>
  );
}
