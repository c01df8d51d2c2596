import type { ReactNode } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/screen/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { useMonthDays } from '../../hooks/useMonthDays';
import { selectSelectedMonth } from '../../redux/slices/calendarSlice';
import { MonthCalendar } from './MonthCalendar';

export function MonthScreen(): ReactNode {
  const monthDays = useMonthDays(useAppSelector(selectSelectedMonth));
  if (!monthDays) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return <MonthCalendar {...monthDays} />;
}
