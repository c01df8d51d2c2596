import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { DAY_APPEARANCE } from '../../components/day/dayAppearance';
import { getDayOfMonth, getWeekday, shiftDate, type IsoDate } from '../../domain/calendar/IsoDate';
import type { DayEntry } from '../../domain/day/DayEntry';
import { useLocalization } from '../../hooks/useLocalization';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { describeDayForScreenReader } from '../../i18n/describeDay';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADIUS } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface WeekStripProps {
  days: DayEntry[];
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

interface WeekStripDayProps {
  day: DayEntry;
  isSelected: boolean;
  onSelect: (date: IsoDate) => void;
  onShiftSelection: (dayCount: number) => void;
}

const WeekStripDay = memo(function WeekStripDay({
  day,
  isSelected,
  onSelect,
  onShiftSelection,
}: WeekStripDayProps): ReactNode {
  const localization = useLocalization();
  const { t, formatWeekday } = localization;
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon: StatusIcon, tone } = DAY_APPEARANCE[day.status];
  return (
    <Touchable
      aria-label={describeDayForScreenReader(day, localization)}
      aria-selected={isSelected}
      // A screen reader takes over the swipe gesture, so these actions reach the other weeks.
      accessibilityActions={[
        { name: 'previous', label: t('day.previousDay') },
        { name: 'next', label: t('day.nextDay') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onShiftSelection(nativeEvent.actionName === 'next' ? 1 : -1)
      }
      onPress={() => onSelect(day.date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <AppText variant="small" tone="neutral" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {capitalizeFirstLetter(formatWeekday(getWeekday(day.date), 'short'))}
      </AppText>
      <AppText variant="button" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {getDayOfMonth(day.date)}
      </AppText>
      <View style={styles.status}>
        {day.status !== 'empty' && (
          <StatusIcon size={11} variant="Bold" color={colors.tones[tone].foreground} />
        )}
      </View>
    </Touchable>
  );
}, isDeepEqual);

export function WeekStrip({ days, selectedDate, onSelect }: WeekStripProps): ReactNode {
  const shiftSelection = useLatestCallback((dayCount: number) =>
    onSelect(shiftDate(selectedDate, dayCount)),
  );
  return (
    <Row gap={4}>
      {days.map((day) => (
        <WeekStripDay
          key={getWeekday(day.date)}
          day={day}
          isSelected={day.date === selectedDate}
          onSelect={onSelect}
          onShiftSelection={shiftSelection}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 4,
    paddingBottom: 3,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.button,
  },
  selectedDay: { borderColor: colors.brand, backgroundColor: colors.card },
  status: { height: 11 },
}));
