import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { useLocalization } from '../../hooks/useLocalization';
import type { DataCounts } from '../../services/data/loadDataOverview';

const COUNT_FIELDS = ['dayCount', 'receiptCount', 'archiveCount'] as const;

export function DataCountsCard({ counts }: { counts: DataCounts }): ReactNode {
  const { t, formatNumber } = useLocalization();
  return (
    <Card>
      <Row align="flex-start">
        {COUNT_FIELDS.map((field) => (
          <Column key={field} accessible gap={0} isFlexible>
            <AppText variant="figure" align="center" isTabular>
              {formatNumber(counts[field])}
            </AppText>
            <AppText variant="caption" tone="neutral" align="center">
              {t(`backup.counts.${field}`, { count: counts[field] })}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
