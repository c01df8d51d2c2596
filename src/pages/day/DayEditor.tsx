import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Screen } from '../../components/screen/Screen';
import type { IsoDate } from '../../domain/calendar/IsoDate';
import { getMonth } from '../../domain/calendar/IsoMonth';
import { getDayEntry, type DayEntry } from '../../domain/day/DayEntry';
import { useIsFirstRender } from '../../hooks/useIsFirstRender';
import { useIsMonthArchived } from '../../hooks/useIsMonthArchived';
import { useLocalization } from '../../hooks/useLocalization';
import { getQueryData } from '../../redux/getQueryData';
import { getSurroundingWeeks, useDaysQuery } from '../../redux/queries/dayQueries';
import { DayActions } from './DayActions';
import { DayForm } from './DayForm';
import { DayHeader } from './DayHeader';
import { DayStatusBadge } from './DayStatusBadge';
import { useAutoSave } from './useAutoSave';
import { OpenDayContext } from './useDayEdit';

interface DayEditorProps {
  date: IsoDate;
  /** Whether the editor is a pushed screen, and not the Today tab. */
  isPushed?: boolean;
  onChangeDate: (date: IsoDate) => void;
}

function useSurroundingDays(date: IsoDate): DayEntry[] | undefined {
  const { firstWeekday } = useLocalization();
  const data = getQueryData(useDaysQuery(getSurroundingWeeks(date, firstWeekday)));
  return data && data.firstDate <= date && date <= data.lastDate ? data.days : undefined;
}

export function DayEditor({ date, isPushed = false, onChangeDate }: DayEditorProps): ReactNode {
  const days = useSurroundingDays(date);
  const isReadOnly = useIsMonthArchived(getMonth(date));
  const savePendingEdit = useAutoSave(date);
  const openDay = useMemo(
    () => (days ? { storedDay: getDayEntry(days, date), isReadOnly } : null),
    [days, date, isReadOnly],
  );
  // The form follows in a background render, so that a pushed editor starts to slide in at once.
  const isOpening = useIsFirstRender() && isPushed;
  const hasDays = useDeferredValue(days !== undefined);

  const changeDate = useLatestCallback(async (newDate: IsoDate): Promise<boolean> => {
    Keyboard.dismiss();
    const canLeave = isReadOnly || (await savePendingEdit(date));
    if (canLeave) {
      onChangeDate(newDate);
    }
    return canLeave;
  });

  return (
    <OpenDayContext value={openDay}>
      <Screen
        header={
          <DayHeader
            date={date}
            badge={days && <DayStatusBadge />}
            hasBackButton={isPushed}
            onChangeDate={changeDate}
          />
        }
        footer={days && !isReadOnly && <DayActions />}
        isLoading={isOpening || !hasDays}
      >
        {days && <DayForm days={days} onChangeDate={changeDate} />}
      </Screen>
    </OpenDayContext>
  );
}
