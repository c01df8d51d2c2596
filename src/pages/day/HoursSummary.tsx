import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { TickedRing } from '../../components/TickedRing';
import { FieldError } from '../../components/form/FieldError';
import type { NamedCategory } from '../../domain/catalog/Category';
import { sumHours } from '../../domain/day/DayEntry';
import { getCategoryHours } from '../../domain/day/editDay';
import { MAX_HOURS_PER_DAY } from '../../domain/limits';
import { useLocalization } from '../../hooks/useLocalization';
import { LeaveKindControl } from './LeaveKindControl';
import { useEditValue } from './useDayEdit';

interface HoursSummaryProps {
  categories: NamedCategory[];
  /** The saved hours of the week's other days. */
  otherDaysHours: number;
}

/** The ring closes at this total. */
const FULL_RING_HOURS = 8;
const MAX_LARGE_TOTAL_LENGTH = 4;

export function HoursSummary({ categories, otherDaysHours }: HoursSummaryProps): ReactNode {
  const { t, formatHours } = useLocalization();
  const entries = useEditValue(({ day }) => day.hours);
  const totalHours = sumHours(entries);
  const totalText = formatHours(totalHours);
  const isOverLimit = totalHours > MAX_HOURS_PER_DAY;
  const segments = categories.map(({ id, color }) => ({
    key: id,
    color,
    fraction: getCategoryHours(entries, id) / Math.max(totalHours, FULL_RING_HOURS),
  }));

  return (
    <View style={styles.summary}>
      <Row gap={14}>
        <TickedRing size={98} segments={segments}>
          <AppText
            aria-label={t('day.total', { hours: totalText })}
            variant={totalText.length > MAX_LARGE_TOTAL_LENGTH ? 'button' : 'figure'}
            tone={isOverLimit ? 'danger' : undefined}
            allowFontScaling={false}
          >
            {totalText}
          </AppText>
        </TickedRing>
        <Column gap={8} isFlexible>
          <View>
            <AppText role="heading" variant="section">
              {t('day.hours')}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {t('day.weekTotal', { hours: formatHours(otherDaysHours + totalHours) })}
            </AppText>
          </View>
          <LeaveKindControl />
        </Column>
      </Row>
      <FieldError
        message={isOverLimit ? t('day.limits.hours', { max: MAX_HOURS_PER_DAY }) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: 10, paddingBottom: 10 } });
