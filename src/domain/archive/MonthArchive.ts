import type { IsoMonth } from '../calendar/IsoMonth';
import type { Cents, CurrencyCode } from '../money/Cents';

export interface MonthArchive {
  month: IsoMonth;
  /** `open` after Reopen. */
  state: 'open' | 'archived';
  /** Milliseconds since the epoch. */
  closedAt: number;
  /** The month's `MonthlyReport` as JSON; `{}` after Reopen. */
  snapshotJson: string;
  /** `archives/<uuid>.zip`, relative to the document directory. The file is immutable. */
  zipPath: string | null;
  /** The remaining fields repeat snapshot values, so that lists and totals need not parse it. */
  currency: CurrencyCode;
  grandTotal: Cents;
  /** The month's mileage amount. */
  archivedAmount: Cents;
  /** The `imagePath` of every receipt in the snapshot. */
  receiptPaths: string[];
  receiptIds: string[];
}

/** What a list of archived months shows. */
export type ArchiveSummary = Pick<
  MonthArchive,
  'month' | 'closedAt' | 'currency' | 'grandTotal' | 'archivedAmount'
>;

/** A receipt in the snapshot of the archived `month`. */
export interface ArchivedClaim {
  month: IsoMonth;
  receiptId: string;
}
