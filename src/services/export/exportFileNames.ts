import Big from 'big.js';
import slugify from 'slugify';
import type { Cents } from '../../domain/money/Cents';
import { isPdfPath } from '../../domain/receipt/receiptFiles';
import type { MonthlyReport, ReportReceipt } from '../../domain/report/MonthlyReport';

const MAX_SLUG_LENGTH = 40;
const MIN_NUMBER_DIGITS = 2;
const EMPTY_MERCHANT_SLUG = 'receipt';

/** Returns `text` transliterated to lower-case ASCII letters, digits and hyphens. */
function createSlug(text: string): string {
  // slugify would spell out symbols in English and join the words around a slash.
  const words = text
    .normalize('NFKC')
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .slice(0, MAX_SLUG_LENGTH);
  return slugify(words, { lower: true, strict: true }).slice(0, MAX_SLUG_LENGTH).replace(/-$/, '');
}

/** Returns `amount` with two decimals, a decimal point and no grouping, whatever the locale. */
export function formatDecimalAmount(amount: Cents): string {
  return new Big(amount).times(0.01).toFixed(2);
}

/** Pads to the width of the report's last number, so that file names sort in report order. */
export function formatReceiptNumber(receipt: ReportReceipt, report: MonthlyReport): string {
  const digitCount = Math.max(MIN_NUMBER_DIGITS, String(report.receipts.length).length);
  return String(receipt.number).padStart(digitCount, '0');
}

/** Returns a name such as `receipts/01_2027-03-02_librairie-du-parc_40.00.jpg`. */
export function getReceiptEntryName(receipt: ReportReceipt, report: MonthlyReport): string {
  const parts = [
    formatReceiptNumber(receipt, report),
    createSlug(receipt.date ?? report.month),
    createSlug(receipt.merchant) || EMPTY_MERCHANT_SLUG,
    formatDecimalAmount(receipt.invoiceAmount ?? 0),
  ];
  const extension = isPdfPath(receipt.imagePath ?? '') ? 'pdf' : 'jpg';
  return `receipts/${parts.join('_')}.${extension}`;
}

/** Returns a name such as `Mensio_2027-03_zoe-martin.zip`. */
export function getZipFileName({ month, details }: MonthlyReport): string {
  const parts = ['Mensio', createSlug(month), createSlug(details.name)];
  return `${parts.filter((part) => part !== '').join('_')}.zip`;
}
