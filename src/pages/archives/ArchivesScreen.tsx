import FolderOpen from 'iconsax-react-nativejs/dist/cjs/FolderOpen';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { groupArchivesByYear } from '../../domain/archive/groupArchivesByYear';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getQueryData } from '../../redux/getQueryData';
import { useArchivesQuery } from '../../redux/queries/reportQueries';
import { ArchiveYearCard } from './ArchiveYearCard';

export function ArchivesScreen(): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const archives = getQueryData(useArchivesQuery());
  const count = archives?.length;
  return (
    <Screen
      footer={
        count === 0 && (
          <Button
            variant="primary"
            label={t('archives.empty.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Preview' })}
          />
        )
      }
      header={
        <BackHeader
          title={t('archives.title')}
          subtitle={count ? t('archives.monthCount', { count }) : undefined}
        />
      }
      isLoading={archives === undefined}
    >
      {count === 0 && (
        <EmptyState
          icon={FolderOpen}
          title={t('archives.empty.title')}
          message={t('archives.empty.message')}
        />
      )}
      {groupArchivesByYear(archives ?? []).map((archiveYear) => (
        <ArchiveYearCard key={archiveYear.year} {...archiveYear} />
      ))}
    </Screen>
  );
}
