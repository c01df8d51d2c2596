import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../../components/CardSegment';
import { Section } from '../../../components/Section';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING } from '../../../theme/metrics';
import { ReportDayRow } from './ReportDayRow';
import { ReportReceiptRow } from './ReportReceiptRow';
import type { ReportItem } from './listReportItems';

/** One day or receipt. The first item of a section also carries the section's title. */
export function ReportListItem({ item }: { item: ReportItem }): ReactNode {
  const { t } = useLocalization();
  const isFirst = item.index === 0;
  return (
    <View style={isFirst && styles.firstItem}>
      <Section title={isFirst ? t(`preview.sections.${item.section}`) : undefined}>
        <CardSegment index={item.index} itemCount={item.itemCount}>
          {item.section === 'days' ? (
            <ReportDayRow day={item.day} />
          ) : (
            <ReportReceiptRow receipt={item.receipt} currency={item.currency} />
          )}
        </CardSegment>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ firstItem: { paddingTop: SPACING.gap } });
