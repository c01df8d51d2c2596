import ExportCurve from 'iconsax-react-nativejs/dist/cjs/ExportCurve';
import ImportCurve from 'iconsax-react-nativejs/dist/cjs/ImportCurve';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Section } from '../../components/Section';
import { ProgressDialog } from '../../components/overlay/ProgressDialog';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { useLocalization } from '../../hooks/useLocalization';
import { useProgress } from '../../hooks/useProgress';
import { useService } from '../../hooks/useService';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getQueryData } from '../../redux/getQueryData';
import { useDataOverviewQuery } from '../../redux/queries/dataQueries';
import { createBackup as createBackupService } from '../../services/backup/createBackup';
import { shareBackup as shareBackupService } from '../../services/backup/shareBackup';
import { BackupTimeCard } from './BackupTimeCard';
import { DataCountsCard } from './DataCountsCard';
import { DeleteAllRow } from './DeleteAllRow';

export function DataScreen(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const overview = getQueryData(useDataOverviewQuery());
  const createBackup = useService(createBackupService);
  const shareBackup = useService(shareBackupService);
  const { runningOperation, trackProgress } = useProgress();
  const [missingFileCount, setMissingFileCount] = useState(0);

  async function handleBackup(): Promise<void> {
    const result = await trackProgress(createBackup);
    if (result.isSuccess) {
      setMissingFileCount(result.value.missingFileCount);
      await shareBackup(result.value);
    }
  }

  return (
    <Screen
      header={<BackHeader title={t('backup.data.title')} />}
      footer={
        <Button
          label={t('backup.data.backUp')}
          icon={ExportCurve}
          variant="primary"
          onPress={handleBackup}
        />
      }
    >
      {missingFileCount > 0 && (
        <Banner
          title={t('backup.data.missingFiles', { count: missingFileCount })}
          message={t('backup.data.missingFilesHint')}
        />
      )}
      {overview ? (
        <>
          <BackupTimeCard
            label={t('backup.data.lastBackup')}
            time={overview.lastBackupAt}
            message={t('backup.data.explanation')}
          />
          <Section title={t('backup.data.onThisPhone')}>
            <DataCountsCard counts={overview} />
          </Section>
        </>
      ) : (
        <LoadingState />
      )}
      <ListCard>
        <ListRow
          icon={ImportCurve}
          tone="recovery"
          title={t('backup.data.restore')}
          subtitle={t('backup.data.restoreHint')}
          onPress={() => navigation.navigate('Restore')}
        />
        <DeleteAllRow />
      </ListCard>
      {runningOperation && (
        <ProgressDialog title={t('backup.data.backingUp')} {...runningOperation} />
      )}
    </Screen>
  );
}
