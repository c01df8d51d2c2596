import Car from 'iconsax-react-nativejs/dist/cjs/Car';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import Wallet2 from 'iconsax-react-nativejs/dist/cjs/Wallet2';
import type { ReactNode } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { TotalCard } from '../../components/TotalCard';
import { useLocalization } from '../../hooks/useLocalization';
import { getQueryData } from '../../redux/getQueryData';
import { useYearSummaryQuery } from '../../redux/queries/reportQueries';
import { MonthTotalsSection } from './MonthTotalsSection';
import { BarChartCard } from './charts/BarChartCard';
import { listClaimedEntries, listDistanceEntries, listTotalHoursEntries } from './yearChartEntries';

export function YearCharts({ year }: { year: number }): ReactNode {
  const localization = useLocalization();
  const summary = getQueryData(useYearSummaryQuery(year));
  if (!summary) {
    return <LoadingState />;
  }
  const { t, formatAmount, formatDistance, formatHours, formatNumber } = localization;
  const { months, grandTotals } = summary;
  return (
    <>
      <TotalCard
        title={t('visuals.year.total', { year: summary.year })}
        totals={grandTotals.map(({ amount, currency }) => formatAmount(amount, currency))}
        lines={[
          { label: t('visuals.year.leaveDays'), value: formatNumber(summary.leaveDayCount) },
          { label: t('visuals.year.recoveryDays'), value: formatNumber(summary.recoveryDayCount) },
        ]}
      />
      {/* Amounts in different currencies share neither a total nor a scale. */}
      {grandTotals.map(({ amount, currency }) => (
        <BarChartCard
          key={currency}
          title={t('visuals.year.claimed')}
          total={formatAmount(amount, currency)}
          entries={listClaimedEntries(months, currency, localization)}
          hasLegend={false}
          emptyIcon={Wallet2}
          emptyMessage={t('visuals.year.claimedEmpty')}
        />
      ))}
      <BarChartCard
        title={t('visuals.year.hours')}
        total={formatHours(summary.hours)}
        entries={listTotalHoursEntries(months, localization)}
        hasLegend={false}
        emptyIcon={Clock}
        emptyMessage={t('visuals.hours.empty')}
      />
      <BarChartCard
        title={t('visuals.year.distance')}
        total={formatDistance(summary.km)}
        entries={listDistanceEntries(months, localization)}
        hasLegend={false}
        emptyIcon={Car}
        emptyMessage={t('visuals.distance.empty')}
      />
      <MonthTotalsSection months={months} />
    </>
  );
}
