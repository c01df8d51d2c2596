import type { ReactNode } from 'react';
import { TotalCard } from '../../../components/TotalCard';
import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import { useLocalization } from '../../../hooks/useLocalization';

export function ReportTotalCard({ report }: { report: MonthlyReport }): ReactNode {
  const { t, formatAmount, formatDistance } = useLocalization();
  const { allowance, mileage, expenses, grandTotal, currency } = report;
  return (
    <TotalCard
      title={t('preview.total.title')}
      totals={[formatAmount(grandTotal, currency)]}
      lines={[
        {
          label: t('preview.total.allowance'),
          detail: t('export.pdf.allowanceFormula', {
            count: allowance.dayCount,
            amount: formatAmount(allowance.dailyAmount, currency),
          }),
          value: formatAmount(allowance.amount, currency),
        },
        {
          label: t('preview.total.mileage'),
          detail: formatDistance(mileage.km),
          value: formatAmount(mileage.amount, currency),
        },
        {
          label: t('preview.sections.receipts'),
          detail: t('receipts.list.confirmedCount', { count: expenses.receiptCount }),
          value: formatAmount(expenses.amount, currency),
        },
      ]}
    />
  );
}
