import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Stack';
import { TotalCard } from '../../components/TotalCard';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { setSelectedMonth } from '../../redux/slices/calendarSlice';

export function EmptyReport({ report }: { report: MonthlyReport }): ReactNode {
  const { t, formatAmount } = useLocalization();
  return (
    <Column>
      <TotalCard
        title={t('preview.total.title')}
        totals={[formatAmount(report.grandTotal, report.currency)]}
        lines={[]}
      />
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

export function EmptyReportActions({ month }: { month: IsoMonth }): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function openTab(screen: 'Month' | 'Receipts'): void {
    dispatch(setSelectedMonth(month));
    navigation.popTo('Tabs', { screen });
  }

  return (
    <>
      <Button label={t('preview.empty.addReceipt')} onPress={() => openTab('Receipts')} />
      <Button
        variant="primary"
        icon={Calendar}
        label={t('preview.empty.fillInDays')}
        onPress={() => openTab('Month')}
      />
    </>
  );
}
