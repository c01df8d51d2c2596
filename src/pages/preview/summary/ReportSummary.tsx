import UserEdit from 'iconsax-react-nativejs/dist/cjs/UserEdit';
import type { ReactNode } from 'react';
import { ArchivedMonthBanner } from '../../../components/ArchivedMonthBanner';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Column } from '../../../components/Stack';
import { useLocalization } from '../../../hooks/useLocalization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { ReportPreview } from '../../../services/report/loadReportPreview';
import { DuplicateClaimBanner } from '../duplicateClaim/DuplicateClaimBanner';
import { DayCountsCard } from './DayCountsCard';
import { ExpensesSection } from './ExpensesSection';
import { MileageSection } from './MileageSection';
import { ReportHoursCard } from './ReportHoursCard';
import { ReportTotalCard } from './ReportTotalCard';
import { WarningsBanner } from './WarningsBanner';

interface ReportSummaryProps extends ReportPreview {
  isArchived: boolean;
}

export function ReportSummary({ report, isOutdated, isArchived }: ReportSummaryProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <Column>
      <ReportTotalCard report={report} />
      <ArchivedMonthBanner month={report.month} offersReopen={false} />
      {isOutdated && (
        <Banner title={t('archives.changed.title')} message={t('archives.changed.message')} />
      )}
      <DuplicateClaimBanner month={report.month} />
      {!isArchived && <WarningsBanner report={report} />}
      <ReportHoursCard report={report} />
      <DayCountsCard dayCounts={report.dayCounts} />
      {!isArchived && report.details.name === '' && (
        <ListCard>
          <ListRow
            icon={UserEdit}
            title={t('preview.details.title')}
            subtitle={t('preview.details.message')}
            onPress={() => navigation.navigate('ReportDetails')}
          />
        </ListCard>
      )}
      <MileageSection report={report} />
      <ExpensesSection report={report} />
    </Column>
  );
}
