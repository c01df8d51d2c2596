import type { IsoMonth } from '../calendar/IsoMonth';
import type { Receipt } from './Receipt';

export function createEmptyReceipt(id: string, month: IsoMonth): Receipt {
  return {
    id,
    month,
    imagePath: null,
    fileHash: null,
    merchant: '',
    date: null,
    invoiceAmount: null,
    invoiceCurrency: null,
    claimedAmount: null,
    claimCurrency: null,
    categoryId: null,
    status: 'needsReview',
    suggested: null,
    order: 0,
  };
}
