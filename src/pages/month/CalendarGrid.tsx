import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import {
  DAYS_PER_WEEK,
  getIndexInWeek,
  getWeekday,
  listWeekdays,
  type IsoDate,
} from '../../domain/calendar/IsoDate';
import type { DayEntry } from '../../domain/day/DayEntry';
import { isUsualWorkingDay } from '../../domain/schedule/planScheduledDays';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useUsualWeek } from '../../hooks/useUsualWeek';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { selectToday } from '../../redux/slices/calendarSlice';
import { SIZE } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { DayCell } from './DayCell';

interface CalendarGridProps {
  /** Every day of the month, including the empty ones. */
  days: DayEntry[];
  /** Set while the user is selecting days. */
  selectedDates?: IsoDate[];
  onPressDay: (date: IsoDate) => void;
  /** Omitted for a read-only month. */
  onToggleDates?: (dates: IsoDate[]) => void;
}

/** Returns rows of seven cells; a cell outside the month is `undefined`. */
function splitIntoWeeks(days: DayEntry[], firstWeekday: number): (DayEntry | undefined)[][] {
  const leadingCount = days[0] ? getIndexInWeek(days[0].date, firstWeekday) : 0;
  const weekCount = Math.ceil((leadingCount + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, columnIndex) => days[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCount],
    ),
  );
}

export function CalendarGrid({
  days,
  selectedDates,
  onPressDay,
  onToggleDates,
}: CalendarGridProps): ReactNode {
  const { t, firstWeekday, formatWeekday } = useLocalization();
  const today = useAppSelector(selectToday);
  const usualWeek = useUsualWeek();
  const dates = days.map((day) => day.date);

  return (
    <Card style={styles.card}>
      <View style={styles.week}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Touchable
            key={weekday}
            aria-label={t('month.selectColumn', { weekday: formatWeekday(weekday, 'long') })}
            disabled={!onToggleDates}
            onPress={() => onToggleDates?.(dates.filter((date) => getWeekday(date) === weekday))}
            style={[styles.cell, styles.weekdayHeader]}
          >
            <AppText variant="small" tone="neutral" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {capitalizeFirstLetter(formatWeekday(weekday, 'short'))}
            </AppText>
          </Touchable>
        ))}
      </View>
      {splitIntoWeeks(days, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {day && (
                <DayCell
                  day={day}
                  isToday={day.date === today}
                  isWorkingDay={isUsualWorkingDay(day.date, usualWeek)}
                  isSelected={selectedDates?.includes(day.date)}
                  onPress={onPressDay}
                  onToggleDates={onToggleDates}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 5, paddingTop: 0, paddingHorizontal: 10, paddingBottom: 11 },
  week: { flexDirection: 'row', gap: 4 },
  cell: { flex: 1 },
  weekdayHeader: {
    height: SIZE.touchTarget,
    marginBottom: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
