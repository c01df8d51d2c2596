import { listReceiptPaths, type MonthlyReport } from '../report/MonthlyReport';
import type { MonthArchive } from './MonthArchive';

export function createMonthArchive(
  report: MonthlyReport,
  zipPath: string,
  closedAt: number,
): MonthArchive {
  return {
    month: report.month,
    state: 'archived',
    closedAt,
    snapshotJson: JSON.stringify(report),
    zipPath,
    currency: report.currency,
    grandTotal: report.grandTotal,
    archivedAmount: report.mileage.amount,
    receiptIds: report.receipts.map((receipt) => receipt.id),
    receiptPaths: listReceiptPaths(report),
  };
}
