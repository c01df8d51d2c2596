import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Stack';
import { DAY_APPEARANCE } from '../../components/day/dayAppearance';
import { sumHours, type DayEntry } from '../../domain/day/DayEntry';
import { useLocalization } from '../../hooks/useLocalization';

const COUNTED_STATUSES = ['checked', 'draft'] as const;
const MAX_LARGE_VALUE_LENGTH = 6;

export function MonthTotals({ days }: { days: DayEntry[] }): ReactNode {
  const { t, formatHours, formatNumber } = useLocalization();
  const totals = [
    {
      label: t('month.total'),
      value: formatHours(sumHours(days.flatMap((day) => day.hours))),
      icon: Clock,
      tone: 'primary' as const,
    },
    ...COUNTED_STATUSES.map((status) => {
      const count = days.filter((day) => day.status === status).length;
      const label = t(`common.dayCounts.${status}`, { count });
      return { label, value: formatNumber(count), ...DAY_APPEARANCE[status] };
    }),
  ];
  return (
    <Row align="stretch">
      {totals.map(({ label, value, icon, tone }) => (
        <Card
          key={tone}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={styles.card}
        >
          <IconTile icon={icon} tone={tone} />
          <AppText
            variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'button' : 'figure'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.value}
          >
            {value}
          </AppText>
          <AppText variant="caption" tone="neutral" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingLeft: 13, paddingRight: 4, paddingVertical: 10 },
  value: { marginTop: 4, lineHeight: 28 },
});
