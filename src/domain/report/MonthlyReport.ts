import type { IsoDate } from '../calendar/IsoDate';
import type { IsoMonth } from '../calendar/IsoMonth';
import type { DayEntry } from '../day/DayEntry';
import type { MonthMileage } from '../mileage/MonthMileage';
import type { Cents, CurrencyCode } from '../money/Cents';
import type { RatePeriod } from '../rates/RatePeriod';
import type { ReceiptStatus } from '../receipt/Receipt';
import type { ReportDetails } from './ReportDetails';

/** Archives store a `MonthlyReport` as JSON, so an incompatible change must raise this version. */
export const REPORT_SCHEMA_VERSION = 1;

export interface ReportDay extends Omit<DayEntry, 'kmSource'> {
  dayTypeName: string | null;
  placeName: string | null;
  totalHours: number;
}

export interface ReportReceipt {
  id: string;
  /** From 1. The PDF, the CSV and the receipt's file name in the ZIP share it. */
  number: number;
  /** `confirmed` only when `claimedAmount` counts in the totals. */
  status: ReceiptStatus;
  date: IsoDate | null;
  merchant: string;
  categoryId: string | null;
  categoryName: string | null;
  invoiceAmount: Cents | null;
  invoiceCurrency: CurrencyCode;
  /** In the report's currency. `null` when unset, or set in another currency. */
  claimedAmount: Cents | null;
  imagePath: string | null;
}

export interface ReportCategory {
  categoryId: string;
  name: string;
  color: string;
}

export interface HoursTotal extends ReportCategory {
  hours: number;
}

export interface ExpenseTotal extends ReportCategory {
  amount: Cents;
}

/** The three statuses add up to the days of the month. Leave and recovery days have a status too. */
export type DayCounts = Record<'checked' | 'draft' | 'empty' | 'leave' | 'recovery', number>;

export interface ReportWarnings {
  /** Draft days. They count in the totals. */
  uncheckedDates: IsoDate[];
  /** These receipts do not count in the totals, and they block Export and Archive. */
  unconfirmedReceiptIds: string[];
  receiptIdsWithoutFile: string[];
  /** Receipts whose invoice is in another currency than the report. */
  foreignInvoiceReceiptIds: string[];
}

/** Everything that a month's report shows. It is plain JSON, readable without any other record. */
export interface MonthlyReport {
  schemaVersion: typeof REPORT_SCHEMA_VERSION;
  month: IsoMonth;
  currency: CurrencyCode;
  details: ReportDetails;
  rates: RatePeriod;
  /** Every calendar day of the month, empty ones included. */
  days: ReportDay[];
  dayCounts: DayCounts;
  /** The categories that have hours, in the user's order. */
  hoursByCategory: HoursTotal[];
  totalHours: number;
  allowance: { dayCount: number; dailyAmount: Cents; amount: Cents };
  mileage: MonthMileage;
  /** Every receipt of the month in report order, unconfirmed ones included. */
  receipts: ReportReceipt[];
  /** The categories that have confirmed receipts, largest amount first. */
  expensesByCategory: ExpenseTotal[];
  /** The count and the claimed total of the confirmed receipts. */
  expenses: { receiptCount: number; amount: Cents };
  /** `allowance.amount + mileage.amount + expenses.amount`. */
  grandTotal: Cents;
  warnings: ReportWarnings;
}

/** Returns the `imagePath` of each receipt that has a file. */
export function listReceiptPaths(report: MonthlyReport): string[] {
  return report.receipts.map((receipt) => receipt.imagePath).filter((path) => path !== null);
}
