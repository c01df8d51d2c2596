import type { MonthlyReport, ReportReceipt } from '../report/MonthlyReport';
import { listWarnings } from '../report/listWarnings';
import { sumNumbers } from '../sumNumbers';

function sumClaimedAmounts(receipts: ReportReceipt[]): number {
  return sumNumbers(receipts.map((receipt) => receipt.claimedAmount ?? 0));
}

/** Returns `snapshot`, whose receipts are all confirmed, without those in `receiptIds`. */
export function omitSnapshotReceipts(snapshot: MonthlyReport, receiptIds: string[]): MonthlyReport {
  if (receiptIds.length === 0) {
    return snapshot;
  }
  const receipts = snapshot.receipts
    .filter((receipt) => !receiptIds.includes(receipt.id))
    .map((receipt, index) => ({ ...receipt, number: index + 1 }));
  const expensesByCategory = snapshot.expensesByCategory
    .flatMap((category) => {
      const lines = receipts.filter((receipt) => receipt.categoryId === category.categoryId);
      return lines.length > 0 ? [{ ...category, amount: sumClaimedAmounts(lines) }] : [];
    })
    .sort((first, second) => second.amount - first.amount);
  const expenses = { receiptCount: receipts.length, amount: sumClaimedAmounts(receipts) };
  return {
    ...snapshot,
    receipts,
    expensesByCategory,
    expenses,
    grandTotal: snapshot.allowance.amount + snapshot.mileage.amount + expenses.amount,
    warnings: listWarnings({ ...snapshot, receipts }),
  };
}
