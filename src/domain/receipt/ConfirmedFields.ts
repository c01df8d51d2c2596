import { isValid } from 'date-fns/isValid';
import { toLocalDate, type IsoDate } from '../calendar/IsoDate';
import { findById } from '../catalog/Catalog';
import type { Category } from '../catalog/Category';
import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH } from '../limits';
import type { Cents, CurrencyCode } from '../money/Cents';

/** The values that the user confirms. Only `merchant` may be empty. */
export interface ConfirmedFields {
  merchant: string;
  date: IsoDate;
  invoiceAmount: Cents;
  invoiceCurrency: CurrencyCode;
  claimedAmount: Cents;
  categoryId: string;
}

function isValidAmount(amount: Cents): boolean {
  return Number.isInteger(amount) && amount >= 0 && amount <= MAX_AMOUNT_CENTS;
}

export function areFieldsValid(fields: ConfirmedFields, categories: readonly Category[]): boolean {
  return (
    fields.merchant.length <= MAX_NAME_LENGTH &&
    isValid(toLocalDate(fields.date)) &&
    isValidAmount(fields.invoiceAmount) &&
    isValidAmount(fields.claimedAmount) &&
    findById(categories, fields.categoryId)?.kind === 'expense'
  );
}
