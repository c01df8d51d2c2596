import { useDeferredValue, useState, type ReactNode } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { getYear } from '../../domain/calendar/IsoMonth';
import { useIsFirstRender } from '../../hooks/useIsFirstRender';
import { useLocalization } from '../../hooks/useLocalization';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import type { ScreenProps } from '../../navigation/RootParamList';
import { MonthCharts } from './MonthCharts';
import { YearCharts } from './YearCharts';
import { YearSwitcher } from './YearSwitcher';

const PERIODS = ['month', 'year'] as const;

export function VisualsScreen({ route }: ScreenProps<'Visuals'>): ReactNode {
  const { t, formatMonth } = useLocalization();
  const { month } = route.params;
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('month');
  const [year, setYear] = useState(getYear(month));
  // The charts follow in a background render, so that the screen starts to slide in at once.
  const isLoading = useIsFirstRender();
  const chartPeriod = useDeferredValue(period);
  const monthName = capitalizeFirstLetter(formatMonth(month, 'withYear'));
  return (
    <Screen
      header={
        <BackHeader
          title={t('visuals.title')}
          subtitle={period === 'month' ? monthName : undefined}
        >
          <SegmentedControl
            label={t('visuals.period.label')}
            options={PERIODS.map((value) => ({ value, label: t(`visuals.period.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
        </BackHeader>
      }
      isLoading={isLoading}
    >
      {chartPeriod === 'month' ? (
        <MonthCharts month={month} />
      ) : (
        <>
          <YearSwitcher year={year} onChange={setYear} />
          <YearCharts year={year} />
        </>
      )}
    </Screen>
  );
}
