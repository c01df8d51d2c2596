import type { MonthlyReport, ReportReceipt, ReportWarnings } from './MonthlyReport';

export function listWarnings({
  days,
  receipts,
  currency,
}: Pick<MonthlyReport, 'days' | 'receipts' | 'currency'>): ReportWarnings {
  function listReceiptIds(predicate: (receipt: ReportReceipt) => boolean): string[] {
    return receipts.filter(predicate).map((receipt) => receipt.id);
  }

  return {
    uncheckedDates: days.filter((day) => day.status === 'draft').map((day) => day.date),
    unconfirmedReceiptIds: listReceiptIds((receipt) => receipt.status !== 'confirmed'),
    receiptIdsWithoutFile: listReceiptIds((receipt) => receipt.imagePath === null),
    foreignInvoiceReceiptIds: listReceiptIds((receipt) => receipt.invoiceCurrency !== currency),
  };
}
