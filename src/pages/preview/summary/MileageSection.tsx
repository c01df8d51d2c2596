import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Column, Row } from '../../../components/Stack';
import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeMileage, type MileageLine } from '../../../services/report/describeMileage';

function MileageRow({ kind, label, detail, value }: MileageLine): ReactNode {
  const variant = kind === 'amount' ? 'button' : 'body';
  return (
    <Column accessible gap={1} style={styles.row}>
      <Row align="flex-start">
        <AppText variant={variant} isFlexible>
          {label}
        </AppText>
        <AppText variant={variant} isTabular>
          {value}
        </AppText>
      </Row>
      {detail !== null && (
        <AppText variant="caption" tone="neutral">
          {detail}
        </AppText>
      )}
    </Column>
  );
}

export function MileageSection({ report }: { report: MonthlyReport }): ReactNode {
  const localization = useLocalization();
  const lines = describeMileage(report, localization);
  if (lines.length === 0) {
    return null;
  }
  return (
    <Section title={localization.t('preview.sections.mileage')}>
      <ListCard>
        {lines.map((line) => (
          <MileageRow key={line.kind} {...line} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });
