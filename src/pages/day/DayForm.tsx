import type { ReactNode } from 'react';
import { ArchivedMonthBanner } from '../../components/ArchivedMonthBanner';
import { listWeekDates, shiftDate, type IsoDate } from '../../domain/calendar/IsoDate';
import { getMonth } from '../../domain/calendar/IsoMonth';
import { getDayEntry, sumHours, type DayEntry } from '../../domain/day/DayEntry';
import { useLocalization } from '../../hooks/useLocalization';
import { HoursCard } from './HoursCard';
import { NoteField } from './NoteField';
import { SwipeArea } from './SwipeArea';
import { TemplateChips } from './TemplateChips';
import { TravelCard } from './TravelCard';
import { WeekStrip } from './WeekStrip';
import { useOpenDay } from './useDayEdit';

interface DayFormProps {
  /** The stored days, including at least those of the open day's week. */
  days: DayEntry[];
  /** Resolves with whether the open day could be left. */
  onChangeDate: (date: IsoDate) => Promise<boolean>;
}

export function DayForm({ days, onChangeDate }: DayFormProps): ReactNode {
  const { firstWeekday } = useLocalization();
  const { storedDay, isReadOnly } = useOpenDay();
  const { date } = storedDay;
  const weekDays = listWeekDates(date, firstWeekday).map((weekDate) => getDayEntry(days, weekDate));
  const otherDaysHours = sumHours(
    weekDays.filter((day) => day.date !== date).flatMap((day) => day.hours),
  );
  return (
    <>
      <WeekStrip days={weekDays} selectedDate={date} onSelect={onChangeDate} />
      {isReadOnly ? <ArchivedMonthBanner month={getMonth(date)} /> : <TemplateChips />}
      <SwipeArea onSwipe={(dayCount) => onChangeDate(shiftDate(date, dayCount))}>
        <HoursCard otherDaysHours={otherDaysHours} />
        <TravelCard />
        <NoteField />
      </SwipeArea>
    </>
  );
}
