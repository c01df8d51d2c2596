import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ArchivedMonthBanner } from '../../components/ArchivedMonthBanner';
import type { IsoDate } from '../../domain/calendar/IsoDate';
import { planScheduledDays } from '../../domain/schedule/planScheduledDays';
import { useIsMonthArchived } from '../../hooks/useIsMonthArchived';
import { useLocalization } from '../../hooks/useLocalization';
import type { MonthDays } from '../../hooks/useMonthDays';
import { useUsualWeek } from '../../hooks/useUsualWeek';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CalendarGrid } from './CalendarGrid';
import { FillMonthSheet } from './FillMonthSheet';
import { MonthHints } from './MonthHints';
import { MonthTotals } from './MonthTotals';
import { MultiDaySheet } from './MultiDaySheet';
import { StatusLegend } from './StatusLegend';
import type { DaySelection } from './useDaySelection';

interface MonthCalendarProps extends MonthDays {
  selection: DaySelection;
}

export function MonthCalendar({ month, days, selection }: MonthCalendarProps): ReactNode {
  const { formatMonth } = useLocalization();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isArchived = useIsMonthArchived(month);
  const usualWeek = useUsualWeek();
  const { mode, toggledDates, setMode } = selection;
  const isSelecting = mode !== 'browse';
  // Stable callbacks let the cells that did not change skip their render.
  const toggleDates = useLatestCallback(selection.toggleDates);
  const handleDayPress = useLatestCallback((date: IsoDate) =>
    isSelecting ? toggleDates([date]) : navigation.navigate('Day', { date }),
  );

  const toggledDays = days.filter(({ date }) => toggledDates.includes(date));
  const daysToFill = planScheduledDays(days, usualWeek).filter(
    ({ date }) => !toggledDates.includes(date),
  );
  const selectedDates = (mode === 'fill' ? daysToFill : toggledDays).map(({ date }) => date);
  const endSelection = (): void => setMode('browse');

  return (
    <>
      <ArchivedMonthBanner month={month} />
      <CalendarGrid
        days={days}
        selectedDates={isSelecting ? selectedDates : undefined}
        onPressDay={handleDayPress}
        onToggleDates={isArchived ? undefined : toggleDates}
      />
      <StatusLegend />
      <MonthTotals days={days} />
      {!isArchived && <MonthHints month={month} days={days} />}
      <MultiDaySheet
        monthName={capitalizeFirstLetter(formatMonth(month, 'long'))}
        isOpen={isFocused && mode === 'select'}
        days={toggledDays}
        onClose={endSelection}
      />
      <FillMonthSheet
        isOpen={isFocused && mode === 'fill'}
        scheduledDays={daysToFill}
        onClose={endSelection}
      />
    </>
  );
}
