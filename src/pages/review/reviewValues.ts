import { yupToFormErrors, type FormikErrors } from 'formik';
import { object, string } from 'yup';
import { createAmountSchema, createShortTextSchema } from '../../components/form/inputSchemas';
import { readAmount } from '../../components/form/readInputValues';
import type { IsoDate } from '../../domain/calendar/IsoDate';
import type { Cents, CurrencyCode } from '../../domain/money/Cents';
import type { ConfirmedFields } from '../../domain/receipt/ConfirmedFields';
import type { Receipt } from '../../domain/receipt/Receipt';
import { suggestClaimedAmount, type ClaimRules } from '../../domain/receipt/claimedAmount';
import { getClaimMode, type ClaimMode } from '../../domain/receipt/getClaimMode';
import type { Localization } from '../../i18n/createLocalization';

export interface ReviewValues {
  merchant: string;
  date: IsoDate | null;
  invoiceText: string;
  invoiceCurrency: CurrencyCode;
  categoryId: string | null;
  claimMode: ClaimMode;
  claimedText: string;
}

/** Overlays `edits` on the stored receipt, and calculates a claim that the user has not typed. */
export function buildReviewValues(
  receipt: Receipt,
  edits: Partial<ReviewValues>,
  rules: ClaimRules,
  { formatPlainAmount }: Localization,
): ReviewValues {
  const formatAmountText = (amount: Cents | null): string =>
    amount === null ? '' : formatPlainAmount(amount);
  const values: ReviewValues = {
    merchant: receipt.merchant,
    date: receipt.date,
    invoiceText: formatAmountText(receipt.invoiceAmount),
    invoiceCurrency: receipt.invoiceCurrency ?? receipt.claimCurrency ?? rules.ratePeriod.currency,
    categoryId: receipt.categoryId,
    claimMode: getClaimMode(receipt, rules),
    claimedText: formatAmountText(receipt.claimedAmount),
    ...edits,
  };
  if (values.claimMode === 'typed') {
    return values;
  }
  const invoice = {
    invoiceAmount: readAmount(values.invoiceText),
    invoiceCurrency: values.invoiceCurrency,
    categoryId: values.claimMode === 'rule' ? values.categoryId : null,
  };
  return { ...values, claimedText: formatAmountText(suggestClaimedAmount(invoice, rules)) };
}

export function validateReviewValues(
  values: ReviewValues,
  localization: Localization,
): FormikErrors<ReviewValues> {
  const { t } = localization;
  const schema = object({
    merchant: createShortTextSchema(localization),
    date: string().required(t('receipts.review.dateRequired')),
    invoiceText: createAmountSchema(localization).required(t('receipts.review.amountRequired')),
    categoryId: string().required(t('receipts.review.categoryRequired')),
    claimedText: createAmountSchema(localization).required(t('receipts.review.claimRequired')),
  });
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    return yupToFormErrors(error);
  }
}

/** Returns `null` when a required value is missing or malformed. */
export function toConfirmedFields(values: ReviewValues): ConfirmedFields | null {
  const { merchant, date, invoiceCurrency, categoryId } = values;
  const invoiceAmount = readAmount(values.invoiceText);
  const claimedAmount = readAmount(values.claimedText);
  if (date === null || categoryId === null || invoiceAmount === null || claimedAmount === null) {
    return null;
  }
  return { merchant, date, invoiceAmount, invoiceCurrency, claimedAmount, categoryId };
}
