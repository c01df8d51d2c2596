import isDeepEqual from 'fast-deep-equal';
import AddCircle from 'iconsax-react-nativejs/dist/cjs/AddCircle';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { DAY_APPEARANCE } from '../../components/day/dayAppearance';
import { getDayOfMonth, type IsoDate } from '../../domain/calendar/IsoDate';
import { sumHours, type DayEntry } from '../../domain/day/DayEntry';
import { useLocalization } from '../../hooks/useLocalization';
import { describeDayForScreenReader } from '../../i18n/describeDay';
import { RADIUS } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface DayCellProps {
  day: DayEntry;
  isToday: boolean;
  isWorkingDay: boolean;
  /** `undefined` unless the user is selecting days. */
  isSelected?: boolean;
  onPress: (date: IsoDate) => void;
  /** Called on a long press. */
  onToggleDates?: (dates: IsoDate[]) => void;
}

function DayDetails({ day }: { day: DayEntry }): ReactNode {
  const { formatNumber } = useLocalization();
  const { tones } = useTheme().colors;
  const status = DAY_APPEARANCE[day.status];
  const leave = day.leaveKind === 'none' ? undefined : DAY_APPEARANCE[day.leaveKind];
  return (
    <>
      {day.status === 'draft' && (
        <status.icon size={10} variant="Bold" color={tones[status.tone].foreground} />
      )}
      {leave && <leave.icon size={14} variant="Bold" color={tones[leave.tone].foreground} />}
      {!leave && day.status !== 'empty' && (
        <AppText variant="small" tone={status.tone} allowFontScaling={false}>
          {formatNumber(sumHours(day.hours))}
        </AppText>
      )}
    </>
  );
}

/** The props are compared by value, because an empty day is a new object after each load. */
export const DayCell = memo(function DayCell({
  day,
  isToday,
  isWorkingDay,
  isSelected,
  onPress,
  onToggleDates,
}: DayCellProps): ReactNode {
  const localization = useLocalization();
  const { colors } = useTheme();
  const { foreground, background } = isSelected
    ? { foreground: colors.onPrimary, background: colors.primary }
    : colors.tones[DAY_APPEARANCE[day.status].tone];
  const isFilled = isSelected || isWorkingDay || day.status !== 'empty';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={describeDayForScreenReader(day, localization)}
      aria-checked={isSelected}
      hitSlop={2}
      onPress={() => onPress(day.date)}
      onLongPress={onToggleDates && (() => onToggleDates([day.date]))}
      style={[
        styles.cell,
        isFilled && { backgroundColor: background },
        isToday && { borderColor: colors.brand },
      ]}
    >
      <AppText
        variant="bodyStrong"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {getDayOfMonth(day.date)}
      </AppText>
      <Row gap={1} style={styles.details}>
        {isSelected ? (
          <AddCircle size={14} variant="Bold" color={foreground} />
        ) : (
          <DayDetails day={day} />
        )}
      </Row>
    </Touchable>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  cell: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
  },
  details: { height: 17 },
});
