import type { IsoMonth } from '../domain/calendar/IsoMonth';

export type ReceiptParamList = {
  /** `reviewedCount` is the number of receipts that the user has finished since opening Review. */
  ReceiptReview: { receiptId: string; reviewedCount?: number };
  NewExpense: { month: IsoMonth };
  ReceiptPhoto: { receiptId: string };
  ReceiptScanner: { month: IsoMonth };
  CorrectionRules: undefined;
};
