import ElementPlus from 'iconsax-react-nativejs/dist/cjs/ElementPlus';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { FieldError } from '../../components/form/FieldError';
import type { NamedCategory } from '../../domain/catalog/Category';
import { sumHours } from '../../domain/day/DayEntry';
import { MAX_HOURS_PER_DAY } from '../../domain/limits';
import { useLocalization } from '../../hooks/useLocalization';
import { estimateTextWidth } from '../../theme/estimateTextWidth';
import { HoursRing } from './HoursRing';
import { LeaveKindControl } from './LeaveKindControl';
import { useEditValue } from './useDayEdit';

interface HoursSummaryProps {
  categories: NamedCategory[];
  /** The saved hours of the week's other days. */
  otherDaysHours: number;
  onAddCategory?: () => void;
}

/** The gutters, card padding, ring and segment padding beside the three leave kind labels. */
const FIXED_ROW_WIDTH = 232;

export function HoursSummary({
  categories,
  otherDaysHours,
  onAddCategory,
}: HoursSummaryProps): ReactNode {
  const { t, formatHours } = useLocalization();
  const { width } = useSafeAreaFrame();
  // The tapped row renders before the totals.
  const entries = useDeferredValue(useEditValue(({ day }) => day.hours));
  const totalHours = sumHours(entries);
  const weekHours = useDeferredValue(otherDaysHours) + totalHours;
  const labels =
    t('common.leaveKind.none') + t('common.leaveKind.leave') + t('common.leaveKind.recovery');
  const fitsBesideRing = estimateTextWidth(labels, 'captionStrong') + FIXED_ROW_WIDTH <= width;

  return (
    <Column gap={6} style={styles.summary}>
      <Row gap={14}>
        <HoursRing categories={categories} entries={entries} />
        <Column gap={8} isFlexible>
          <Row gap={4}>
            <Column gap={0} isFlexible>
              <AppText role="heading" variant="section">
                {t('day.hours')}
              </AppText>
              <AppText variant="caption" tone="neutral">
                {t('day.weekTotal', { hours: formatHours(weekHours) })}
              </AppText>
            </Column>
            {onAddCategory && (
              <IconButton
                icon={ElementPlus}
                tone="primary"
                label={t('day.newCategory.action')}
                onPress={onAddCategory}
              />
            )}
          </Row>
          {fitsBesideRing && <LeaveKindControl />}
        </Column>
      </Row>
      {!fitsBesideRing && <LeaveKindControl />}
      <FieldError
        message={
          totalHours > MAX_HOURS_PER_DAY
            ? t('day.limits.hours', { max: MAX_HOURS_PER_DAY })
            : undefined
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: 10 } });
