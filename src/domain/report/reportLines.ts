import { listMonthDates, type IsoMonth } from '../calendar/IsoMonth';
import { findById, type NamedCatalog } from '../catalog/Catalog';
import { getDayEntry, sumHours, type DayEntry } from '../day/DayEntry';
import type { CurrencyCode } from '../money/Cents';
import type { Receipt, ReceiptStatus } from '../receipt/Receipt';
import { compareReceipts } from '../receipt/compareReceipts';
import { isReceiptConfirmed } from '../receipt/isReceiptConfirmed';
import type { ReportDay, ReportReceipt } from './MonthlyReport';

/** Returns a line for every calendar day of `month`. */
export function buildDayLines(
  month: IsoMonth,
  days: readonly DayEntry[],
  catalog: NamedCatalog,
): ReportDay[] {
  return listMonthDates(month).map((date) => {
    const { kmSource, ...day } = getDayEntry(days, date);
    return {
      ...day,
      dayTypeName: findById(catalog.dayTypes, day.dayTypeId)?.name ?? null,
      placeName: findById(catalog.places, day.placeId)?.name ?? null,
      totalHours: sumHours(day.hours),
    };
  });
}

function getReportStatus(receipt: Receipt, currency: CurrencyCode): ReceiptStatus {
  if (receipt.status === 'pending') {
    return 'pending';
  }
  return isReceiptConfirmed(receipt, currency) ? 'confirmed' : 'needsReview';
}

/** Returns `receipts` sorted and numbered for a report in `currency`. */
export function buildReceiptLines(
  receipts: readonly Receipt[],
  currency: CurrencyCode,
  catalog: NamedCatalog,
): ReportReceipt[] {
  return [...receipts].sort(compareReceipts).map((receipt, index) => ({
    id: receipt.id,
    number: index + 1,
    status: getReportStatus(receipt, currency),
    date: receipt.date,
    merchant: receipt.merchant,
    categoryId: receipt.categoryId,
    categoryName: findById(catalog.categories, receipt.categoryId)?.name ?? null,
    invoiceAmount: receipt.invoiceAmount,
    invoiceCurrency: receipt.invoiceCurrency ?? receipt.claimCurrency ?? currency,
    claimedAmount: (receipt.claimCurrency ?? currency) === currency ? receipt.claimedAmount : null,
    imagePath: receipt.imagePath,
  }));
}
