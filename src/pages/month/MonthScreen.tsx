import type { ReactNode } from 'react';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/screen/Screen';
import { useDeferredWhileHidden } from '../../hooks/useDeferredWhileHidden';
import { useMonthDays } from '../../hooks/useMonthDays';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { MonthCalendar } from './MonthCalendar';

export function MonthScreen(): ReactNode {
  const monthDays = useDeferredWhileHidden(useMonthDays(useSelectedMonth()));
  if (!monthDays) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return <MonthCalendar {...monthDays} />;
}
