export type ReceiptParamList = {
  ReceiptReview: { receiptId: string };
  CorrectionRules: undefined;
};
