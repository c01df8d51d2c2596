import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import { useLocalization } from '../../../hooks/useLocalization';
import { CategoryBars } from './CategoryBars';

export function ExpensesSection({ report }: { report: MonthlyReport }): ReactNode {
  const { t, formatAmount } = useLocalization();
  const { expensesByCategory, expenses, currency } = report;
  if (expensesByCategory.length === 0) {
    return null;
  }
  return (
    <Section title={t('preview.sections.expenses')}>
      <Card>
        <CategoryBars
          categories={expensesByCategory.map((category) => ({
            ...category,
            value: category.amount,
          }))}
          total={expenses.amount}
          formatValue={(amount) => formatAmount(amount, currency)}
        />
      </Card>
    </Section>
  );
}
