import type { IsoDate } from '../calendar/IsoDate';
import type { IsoMonth } from '../calendar/IsoMonth';
import type { Cents, CurrencyCode } from '../money/Cents';

/** `pending` while recognition runs, then `needsReview` until the user confirms. */
export type ReceiptStatus = 'pending' | 'needsReview' | 'confirmed';

export interface ReceiptSuggestion {
  merchant: string | null;
  date: IsoDate | null;
  amount: Cents | null;
  /** The currency of `amount`, when the receipt names it. */
  currency: CurrencyCode | null;
  categoryId: string | null;
  /** The merchant as read from the file, before a correction rule applied. */
  recognizedMerchant: string | null;
  /** The fields that a correction rule supplied. */
  learnedFields: ('merchant' | 'categoryId')[];
}

export interface Receipt {
  id: string;
  /** The month in which the receipt is claimed, which may differ from the month of `date`. */
  month: IsoMonth;
  /**
   * `receipts/<uuid>.jpg` or `.pdf`, relative to the document directory. The file is immutable.
   * `null` for an expense without a receipt.
   */
  imagePath: string | null;
  /** Hexadecimal SHA-256 of the imported file, for duplicate detection. */
  fileHash: string | null;
  merchant: string;
  date: IsoDate | null;
  invoiceAmount: Cents | null;
  invoiceCurrency: CurrencyCode | null;
  claimedAmount: Cents | null;
  /** The currency of `month` at the time of confirmation. */
  claimCurrency: CurrencyCode | null;
  categoryId: string | null;
  status: ReceiptStatus;
  suggested: ReceiptSuggestion | null;
  order: number;
}
