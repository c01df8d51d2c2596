import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Stack';
import { TotalCard } from '../../components/TotalCard';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { useLocalization } from '../../hooks/useLocalization';
import { DuplicateClaimBanner } from './duplicateClaim/DuplicateClaimBanner';

export function EmptyReport({ report }: { report: MonthlyReport }): ReactNode {
  const { t, formatAmount } = useLocalization();
  return (
    <Column>
      <TotalCard
        title={t('preview.total.title')}
        totals={[formatAmount(report.grandTotal, report.currency)]}
        lines={[]}
      />
      <DuplicateClaimBanner month={report.month} />
      <Card>
        <EmptyState
          icon={DocumentText}
          title={t('preview.empty.title')}
          message={t('preview.empty.message')}
        />
      </Card>
    </Column>
  );
}
