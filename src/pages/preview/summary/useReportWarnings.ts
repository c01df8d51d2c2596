import type { Icon } from 'iconsax-react-nativejs';
import CalendarSearch from 'iconsax-react-nativejs/dist/cjs/CalendarSearch';
import Car from 'iconsax-react-nativejs/dist/cjs/Car';
import Coffee from 'iconsax-react-nativejs/dist/cjs/Coffee';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import MoneyChange from 'iconsax-react-nativejs/dist/cjs/MoneyChange';
import Paperclip2 from 'iconsax-react-nativejs/dist/cjs/Paperclip2';
import Receipt1 from 'iconsax-react-nativejs/dist/cjs/Receipt1';
import { getMonth } from '../../../domain/calendar/IsoMonth';
import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import { useLocalization } from '../../../hooks/useLocalization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export interface ReportWarning {
  icon: Icon;
  title: string;
  hint: string;
  /** Opens the day, receipt or setting that the warning concerns. */
  openTarget: () => void;
}

type ReceiptWarningKind =
  'unconfirmedReceipts' | 'receiptsWithoutFile' | 'foreignInvoices' | 'otherMonthDates';

export function useReportWarnings(report: MonthlyReport): ReportWarning[] {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { month, rates, allowance, mileage, warnings } = report;

  function findDaysWarning(): ReportWarning | null {
    const [date] = warnings.uncheckedDates;
    if (date === undefined) {
      return null;
    }
    const count = warnings.uncheckedDates.length;
    return {
      icon: Edit2,
      title: t('preview.warnings.uncheckedDays', { count }),
      hint: t('preview.warnings.uncheckedDaysHint'),
      openTarget: () =>
        count === 1
          ? navigation.navigate('Day', { date })
          : navigation.navigate('UncheckedDays', { month }),
    };
  }

  function findReceiptsWarning(
    kind: ReceiptWarningKind,
    icon: Icon,
    receiptIds: string[],
  ): ReportWarning | null {
    const [receiptId] = receiptIds;
    if (receiptId === undefined) {
      return null;
    }
    return {
      icon,
      title: t(`preview.warnings.${kind}`, { count: receiptIds.length }),
      hint: t(`preview.warnings.${kind}Hint`),
      openTarget: () => navigation.navigate('ReceiptReview', { receiptId }),
    };
  }

  function createRateWarning(
    kind: 'noTiers' | 'noAllowanceRate',
    icon: Icon,
    routeName: 'MileageTiers' | 'Reimbursement',
  ): ReportWarning {
    return {
      icon,
      title: t(`preview.warnings.${kind}`),
      hint: t(`preview.warnings.${kind}Hint`),
      openTarget: () => navigation.navigate(routeName, { startMonth: rates.startMonth }),
    };
  }

  const otherMonthReceiptIds = report.receipts
    .filter(({ status, date }) => status === 'confirmed' && date && getMonth(date) !== month)
    .map(({ id }) => id);
  const lacksTiers = mileage.unpaidReason === 'noTiers';
  const lacksAllowanceRate = allowance.dayCount > 0 && allowance.dailyAmount === 0;
  return [
    findDaysWarning(),
    findReceiptsWarning('unconfirmedReceipts', Receipt1, warnings.unconfirmedReceiptIds),
    lacksTiers ? createRateWarning('noTiers', Car, 'MileageTiers') : null,
    lacksAllowanceRate ? createRateWarning('noAllowanceRate', Coffee, 'Reimbursement') : null,
    findReceiptsWarning('otherMonthDates', CalendarSearch, otherMonthReceiptIds),
    findReceiptsWarning('receiptsWithoutFile', Paperclip2, warnings.receiptIdsWithoutFile),
    findReceiptsWarning('foreignInvoices', MoneyChange, warnings.foreignInvoiceReceiptIds),
  ].filter((warning) => warning !== null);
}
