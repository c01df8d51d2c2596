import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Stack';
import { DAY_APPEARANCE } from '../../../components/day/dayAppearance';
import type { DayCounts } from '../../../domain/report/MonthlyReport';
import { useLocalization } from '../../../hooks/useLocalization';

const STATUSES = ['checked', 'draft', 'empty'] as const;
const LEAVE_KINDS = ['leave', 'recovery'] as const;

export function DayCountsCard({ dayCounts }: { dayCounts: DayCounts }): ReactNode {
  const { t, formatNumber } = useLocalization();

  function renderCount(kind: keyof DayCounts): ReactNode {
    const count = formatNumber(dayCounts[kind]);
    const label = t(`common.dayCounts.${kind}`, { count: dayCounts[kind] });
    return (
      <Column key={kind} accessible aria-label={`${count} ${label}`} gap={0} style={styles.count}>
        <AppText variant="figure" tone={DAY_APPEARANCE[kind].tone}>
          {count}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {label}
        </AppText>
      </Column>
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap={6} align="stretch" isWrapping>
        {STATUSES.map(renderCount)}
        {/* The two leave counts wrap together. */}
        <Row gap={6} style={styles.count}>
          {LEAVE_KINDS.map(renderCount)}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 13 },
  count: { flexGrow: 1, minWidth: 44, alignItems: 'center' },
});
