import Car from 'iconsax-react-nativejs/dist/cjs/Car';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import Receipt1 from 'iconsax-react-nativejs/dist/cjs/Receipt1';
import type { ReactNode } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { UnsupportedReport } from '../../components/UnsupportedReport';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { useLocalization } from '../../hooks/useLocalization';
import { getQueryData } from '../../redux/getQueryData';
import { useReportPreviewQuery } from '../../redux/queries/reportQueries';
import { useTheme } from '../../theme/useTheme';
import { BarChartCard } from './charts/BarChartCard';
import { EmptyChartCard } from './charts/EmptyChartCard';
import { PieChartCard } from './charts/PieChartCard';
import {
  listExpenseEntries,
  listHoursEntries,
  listStatusEntries,
  listWeekEntries,
} from './monthChartEntries';

export function MonthCharts({ month }: { month: IsoMonth }): ReactNode {
  const localization = useLocalization();
  const { colors } = useTheme();
  const preview = getQueryData(useReportPreviewQuery(month));
  if (!preview) {
    return preview === null ? <UnsupportedReport /> : <LoadingState />;
  }
  const { t, formatAmount, formatDistance, formatNumber } = localization;
  const { report } = preview;
  return (
    <>
      {report.totalHours > 0 ? (
        <PieChartCard
          title={t('visuals.hours.title')}
          total={formatNumber(report.totalHours)}
          unit={t('visuals.hours.unit', { count: report.totalHours })}
          entries={listHoursEntries(report, localization)}
        />
      ) : (
        <EmptyChartCard
          title={t('visuals.hours.title')}
          icon={Clock}
          message={t('visuals.hours.empty')}
        />
      )}
      <PieChartCard
        title={t('visuals.statuses.title')}
        total={formatNumber(report.days.length)}
        unit={t('visuals.statuses.unit', { count: report.days.length })}
        entries={listStatusEntries(report, localization, colors)}
      />
      <BarChartCard
        title={t('preview.sections.expenses')}
        total={formatAmount(report.expenses.amount, report.currency)}
        entries={listExpenseEntries(report, localization)}
        emptyIcon={Receipt1}
        emptyMessage={t('visuals.expenses.empty')}
      />
      <BarChartCard
        title={t('visuals.distance.title')}
        total={formatDistance(report.mileage.km)}
        entries={listWeekEntries(report, localization, colors)}
        emptyIcon={Car}
        emptyMessage={t('visuals.distance.empty')}
      />
    </>
  );
}
