import type { IsoDate } from '../calendar/IsoDate';
import type { BuiltInCategoryId } from '../catalog/Category';
import type { Cents, CurrencyCode } from '../money/Cents';
import type { RecognitionOptions } from './RecognitionOptions';
import { findTotalAmount } from './amount/findTotalAmount';
import { findCategoryId } from './category/findCategoryId';
import { findCurrency } from './currency/findCurrency';
import { removeOtherCurrencies } from './currency/removeOtherCurrencies';
import { findPurchaseDate } from './date/findPurchaseDate';
import { findMerchant } from './merchant/findMerchant';
import { splitIntoLines } from './text/ReceiptLine';

/** A field that cannot be read is `null`. */
export interface ParsedReceipt {
  merchant: string | null;
  date: IsoDate | null;
  amount: Cents | null;
  categoryId: BuiltInCategoryId | null;
  currency: CurrencyCode | null;
}

/** Reads the fields of a receipt from `blocks`, each of which holds one line of text or several. */
export function parseReceiptText(blocks: string[], options: RecognitionOptions): ParsedReceipt {
  const lines = splitIntoLines(blocks);
  const merchant = findMerchant(lines);
  const date = findPurchaseDate(lines, options);
  const currency = findCurrency(lines, date ?? options.today, options.region);
  const amount = findTotalAmount(currency ? removeOtherCurrencies(lines, currency) : lines);
  return { merchant, date, amount, categoryId: findCategoryId(lines, merchant), currency };
}
