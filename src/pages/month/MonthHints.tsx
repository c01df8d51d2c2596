import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { DAY_APPEARANCE } from '../../components/day/dayAppearance';
import { getDayOfMonth, getWeekday } from '../../domain/calendar/IsoDate';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { DayEntry } from '../../domain/day/DayEntry';
import { isUsualWorkingDay } from '../../domain/schedule/planScheduledDays';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useUsualWeek } from '../../hooks/useUsualWeek';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectToday } from '../../redux/slices/calendarSlice';

/** Points to what is left to do in the month. `days` includes the empty days. */
export function MonthHints({ month, days }: { month: IsoMonth; days: DayEntry[] }): ReactNode {
  const { t, formatWeekday } = useLocalization();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const usualWeek = useUsualWeek();

  if (days.every((day) => day.status === 'empty')) {
    return <Banner tone="primary" title={t('month.emptyHint')} />;
  }
  const draftCount = days.filter((day) => day.status === 'draft').length;
  const missedDate = days.findLast(
    ({ date, status }) => status === 'empty' && date < today && isUsualWorkingDay(date, usualWeek),
  )?.date;

  return (
    <>
      {missedDate !== undefined && (
        <Banner
          title={capitalizeFirstLetter(
            t('month.stillEmpty', {
              weekday: formatWeekday(getWeekday(missedDate), 'long'),
              day: getDayOfMonth(missedDate),
            }),
          )}
          onPress={() => navigation.navigate('Day', { date: missedDate })}
        />
      )}
      {draftCount > 0 && (
        <Banner
          icon={DAY_APPEARANCE.draft.icon}
          title={t('month.unchecked.count', { count: draftCount })}
          onPress={() => navigation.navigate('UncheckedDays', { month })}
        />
      )}
    </>
  );
}
