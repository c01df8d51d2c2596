import ImportCurve from 'iconsax-react-nativejs/dist/cjs/ImportCurve';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { ProgressDialog } from '../../components/overlay/ProgressDialog';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useProgress } from '../../hooks/useProgress';
import { useService } from '../../hooks/useService';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectPreferences } from '../../redux/selectors';
import type { BackupSummary } from '../../services/backup/inspectBackup';
import { restoreBackup as restoreBackupService } from '../../services/backup/restoreBackup';
import { BackupTimeCard } from './BackupTimeCard';
import { DataCountsCard } from './DataCountsCard';
import { RateSourceSection } from './RateSourceSection';

interface RestoreSummaryScreenProps {
  uri: string;
  summary: BackupSummary;
}

export function RestoreSummaryScreen({ uri, summary }: RestoreSummaryScreenProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { isOnboarded } = useAppSelector(selectPreferences);
  const restoreBackup = useService(restoreBackupService);
  const { runningOperation, trackProgress } = useProgress();
  const [restoresDeletedRecords, setRestoresDeletedRecords] = useState(false);
  const [rateSource, setRateSource] = useState(summary.rateConflict?.defaultSource);

  async function handleRestore(): Promise<void> {
    const { isSuccess } = await trackProgress((options) =>
      restoreBackup(uri, { ...options, restoresDeletedRecords, rateSource }),
    );
    if (!isSuccess) {
      return;
    }
    showToast({ kind: 'success', message: t('backup.restore.done') });
    // When the restore ends onboarding, the navigator closes this screen by itself.
    if (isOnboarded) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<BackHeader title={t('backup.restore.title')} />}
      footer={
        <Button
          label={t('backup.restore.confirm')}
          icon={ImportCurve}
          variant="primary"
          onPress={handleRestore}
        />
      }
    >
      <BackupTimeCard
        label={t('backup.restore.verified')}
        time={summary.createdAt}
        message={t('backup.restore.mergeRule')}
      />
      {summary.rateConflict && (
        <RateSourceSection
          conflict={summary.rateConflict}
          value={rateSource}
          onChange={setRateSource}
        />
      )}
      <Section title={t('backup.restore.contents')}>
        <DataCountsCard counts={summary} />
      </Section>
      {summary.deletedSinceCount > 0 && (
        <ListCard>
          <SwitchRow
            title={t('backup.restore.restoreDeleted')}
            subtitle={t('backup.restore.deletedSince', { count: summary.deletedSinceCount })}
            isOn={restoresDeletedRecords}
            onChange={setRestoresDeletedRecords}
          />
        </ListCard>
      )}
      {runningOperation && (
        <ProgressDialog title={t('backup.restore.restoring')} {...runningOperation} />
      )}
    </Screen>
  );
}
