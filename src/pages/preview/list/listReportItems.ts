import type { CurrencyCode } from '../../../domain/money/Cents';
import type { MonthlyReport, ReportDay, ReportReceipt } from '../../../domain/report/MonthlyReport';

interface ItemPosition {
  key: string;
  /** The index within the section. */
  index: number;
  itemCount: number;
}

interface DayItem extends ItemPosition {
  section: 'days';
  day: ReportDay;
}

interface ReceiptItem extends ItemPosition {
  section: 'receipts';
  receipt: ReportReceipt;
  currency: CurrencyCode;
}

export type ReportItem = DayItem | ReceiptItem;

/** Flattens the non-empty days and the receipts of `report` for one virtualised list. */
export function listReportItems({ days, receipts, currency }: MonthlyReport): ReportItem[] {
  const enteredDays = days.filter((day) => day.status !== 'empty');
  const dayItems = enteredDays.map((day, index): DayItem => ({
    section: 'days',
    key: day.date,
    index,
    itemCount: enteredDays.length,
    day,
  }));
  const receiptItems = receipts.map((receipt, index): ReceiptItem => ({
    section: 'receipts',
    key: receipt.id,
    index,
    itemCount: receipts.length,
    receipt,
    currency,
  }));
  return [...dayItems, ...receiptItems];
}
