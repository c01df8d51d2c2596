import { useIsFocused } from '@react-navigation/native';
import CloseCircle from 'iconsax-react-nativejs/dist/cjs/CloseCircle';
import Magicpen from 'iconsax-react-nativejs/dist/cjs/Magicpen';
import TickSquare from 'iconsax-react-nativejs/dist/cjs/TickSquare';
import type { ReactNode } from 'react';
import { ArchivedMonthBanner } from '../../components/ArchivedMonthBanner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Header } from '../../components/screen/Header';
import { MonthSwitcher } from '../../components/screen/MonthSwitcher';
import { Screen } from '../../components/screen/Screen';
import { useIsActionRowTight } from '../../components/screen/useIsActionRowTight';
import type { IsoDate } from '../../domain/calendar/IsoDate';
import { getYear, listMonthDates } from '../../domain/calendar/IsoMonth';
import { getDayEntry } from '../../domain/day/DayEntry';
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
import { useDaySelection } from './useDaySelection';

export function MonthCalendar({ month, days: storedDays }: MonthDays): ReactNode {
  const { t, formatMonth } = useLocalization();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isArchived = useIsMonthArchived(month);
  const isActionRowTight = useIsActionRowTight([t('month.selectDays'), t('month.fill.action')]);
  const usualWeek = useUsualWeek();
  const { mode, toggledDates, setMode, toggleDates } = useDaySelection();

  const days = listMonthDates(month).map((date) => getDayEntry(storedDays, date));
  const toggledDays = days.filter(({ date }) => toggledDates.includes(date));
  const daysToFill = planScheduledDays(days, usualWeek).filter(
    ({ date }) => !toggledDates.includes(date),
  );
  const selectedDates = (mode === 'fill' ? daysToFill : toggledDays).map(({ date }) => date);
  const isSelecting = mode !== 'browse';
  const endSelection = (): void => setMode('browse');

  function handleDayPress(date: IsoDate): void {
    if (isSelecting) {
      toggleDates([date]);
    } else {
      navigation.navigate('Day', { date });
    }
  }

  function startFill(): void {
    setMode('fill');
    if (!usualWeek.some(Boolean)) {
      navigation.navigate('UsualWeek');
    }
  }

  const monthName = capitalizeFirstLetter(formatMonth(month, 'long'));
  const header = (
    <Header
      title={monthName}
      subtitle={isSelecting ? t(`month.hint.${mode}`) : String(getYear(month))}
    >
      {isSelecting ? (
        <IconButton icon={CloseCircle} label={t('month.endSelection')} onPress={endSelection} />
      ) : (
        <MonthSwitcher />
      )}
    </Header>
  );
  const footer = (
    <>
      <Button
        label={t('month.selectDays')}
        icon={TickSquare}
        isIconOnly={isActionRowTight}
        onPress={() => setMode('select')}
      />
      <Button label={t('month.fill.action')} icon={Magicpen} variant="accent" onPress={startFill} />
    </>
  );

  return (
    <Screen header={header} footer={!isArchived && footer}>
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
        monthName={monthName}
        isOpen={isFocused && mode === 'select'}
        days={toggledDays}
        onClose={endSelection}
      />
      <FillMonthSheet
        isOpen={isFocused && mode === 'fill'}
        scheduledDays={daysToFill}
        onClose={endSelection}
      />
    </Screen>
  );
}
