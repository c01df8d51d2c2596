import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ArchivedMonthBanner } from '../../components/ArchivedMonthBanner';
import { Screen } from '../../components/screen/Screen';
import { listWeekDates, shiftDate, type IsoDate } from '../../domain/calendar/IsoDate';
import { getMonth } from '../../domain/calendar/IsoMonth';
import { getDayEntry, sumHours, type DayEntry } from '../../domain/day/DayEntry';
import { useIsMonthArchived } from '../../hooks/useIsMonthArchived';
import { useLocalization } from '../../hooks/useLocalization';
import { getQueryData } from '../../redux/getQueryData';
import { getSurroundingWeeks, useDaysQuery } from '../../redux/queries/dayQueries';
import { DayActions } from './DayActions';
import { DayHeader } from './DayHeader';
import { HoursCard } from './HoursCard';
import { NoteField } from './NoteField';
import { SwipeArea } from './SwipeArea';
import { TemplateChips } from './TemplateChips';
import { TravelCard } from './TravelCard';
import { WeekStrip } from './WeekStrip';
import { useAutoSave } from './useAutoSave';
import { OpenDayContext } from './useDayEdit';

interface DayEditorProps {
  date: IsoDate;
  hasBackButton?: boolean;
  onChangeDate: (date: IsoDate) => void;
}

function useSurroundingDays(date: IsoDate): DayEntry[] | undefined {
  const { firstWeekday } = useLocalization();
  const data = getQueryData(useDaysQuery(getSurroundingWeeks(date, firstWeekday)));
  return data && data.firstDate <= date && date <= data.lastDate ? data.days : undefined;
}

export function DayEditor({ date, hasBackButton, onChangeDate }: DayEditorProps): ReactNode {
  const { firstWeekday } = useLocalization();
  const days = useSurroundingDays(date);
  const isReadOnly = useIsMonthArchived(getMonth(date));
  const savePendingEdit = useAutoSave(date);
  const openDay = useMemo(
    () => days && { storedDay: getDayEntry(days, date), isReadOnly },
    [days, date, isReadOnly],
  );
  // A pushed editor starts to slide in before its fields have rendered.
  const isLoading = useDeferredValue(false, hasBackButton ?? false);

  const changeDate = useLatestCallback(async (newDate: IsoDate): Promise<boolean> => {
    Keyboard.dismiss();
    const canLeave = isReadOnly || (await savePendingEdit(date));
    if (canLeave) {
      onChangeDate(newDate);
    }
    return canLeave;
  });

  if (!days || !openDay) {
    return <Screen isLoading />;
  }
  const weekDays = listWeekDates(date, firstWeekday).map((weekDate) => getDayEntry(days, weekDate));
  const otherDaysHours = sumHours(
    weekDays.filter((day) => day.date !== date).flatMap((day) => day.hours),
  );

  return (
    <OpenDayContext value={openDay}>
      <Screen
        header={<DayHeader hasBackButton={hasBackButton} onChangeDate={changeDate} />}
        footer={!isReadOnly && <DayActions />}
        isLoading={isLoading}
      >
        <WeekStrip days={weekDays} selectedDate={date} onSelect={changeDate} />
        {isReadOnly ? <ArchivedMonthBanner month={getMonth(date)} /> : <TemplateChips />}
        <SwipeArea onSwipe={(dayCount) => changeDate(shiftDate(date, dayCount))}>
          <HoursCard otherDaysHours={otherDaysHours} />
          <TravelCard />
          <NoteField />
        </SwipeArea>
      </Screen>
    </OpenDayContext>
  );
}
