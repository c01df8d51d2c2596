import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { ConfirmedFields } from '../../domain/receipt/ConfirmedFields';
import type { Receipt } from '../../domain/receipt/Receipt';
import { isReceiptConfirmed } from '../../domain/receipt/isReceiptConfirmed';
import { useClaimRules, type NamedClaimRules } from '../../hooks/useClaimRules';
import { useIsMonthArchived } from '../../hooks/useIsMonthArchived';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import {
  buildReviewValues,
  toConfirmedFields,
  validateReviewValues,
  type ReviewValues,
} from './reviewValues';

type FieldName = keyof ReviewValues;

export interface ReviewForm {
  receipt: Receipt;
  claimRules: NamedClaimRules;
  values: ReviewValues;
  isConfirmed: boolean;
  isRecognizing: boolean;
  isReadOnly: boolean;
  isDirty: boolean;
  /** Returns whether the field still holds a value from recognition. */
  isSuggested(fieldName: FieldName): boolean;
  getError(fieldName: FieldName): string | undefined;
  changeValues(changes: Partial<ReviewValues>): void;
  touchField(fieldName: FieldName): void;
  /** Returns the values to confirm, or shows the errors and returns `null`. */
  validateForm(): ConfirmedFields | null;
}

/**
 * Holds only the user's edits, where Formik would hold a copy of every value: recognition and sync
 * keep filling the untouched fields, and cannot replace an edited one.
 */
export function useReviewForm(receipt: Receipt): ReviewForm {
  const localization = useLocalization();
  const showToast = useToast();
  const claimRules = useClaimRules(receipt.month, receipt.claimCurrency);
  const isReadOnly = useIsMonthArchived(receipt.month);
  const { currency } = claimRules.ratePeriod;
  const [edits, setEdits] = useState<Partial<ReviewValues>>({});
  const [touchedFields, setTouchedFields] = useState<FieldName[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [editedCurrency, setEditedCurrency] = useState(currency);

  // A move to a month in another currency must not relabel a typed claim.
  if (editedCurrency !== currency) {
    setEditedCurrency(currency);
    setEdits({ ...edits, claimMode: 'rule' });
  }

  const values = buildReviewValues(receipt, edits, claimRules, localization);
  const errors = validateReviewValues(values, localization);
  const hasSuggestions = receipt.suggested !== null && receipt.claimCurrency === null;

  return {
    receipt,
    claimRules,
    values,
    isConfirmed: isReceiptConfirmed(receipt, currency),
    isRecognizing: receipt.status === 'pending' && !isReadOnly,
    isReadOnly,
    isDirty: !isDeepEqual(values, buildReviewValues(receipt, {}, claimRules, localization)),
    isSuggested: (fieldName) =>
      hasSuggestions && !(fieldName in edits) && Boolean(values[fieldName]),
    getError(fieldName) {
      const hasInput = touchedFields.includes(fieldName) && values[fieldName] !== '';
      return isSubmitted || hasInput ? errors[fieldName] : undefined;
    },
    changeValues: (changes) => setEdits((previousEdits) => ({ ...previousEdits, ...changes })),
    touchField: (fieldName) => setTouchedFields((fieldNames) => [...fieldNames, fieldName]),
    validateForm() {
      setIsSubmitted(true);
      const message =
        errors.merchant ??
        errors.date ??
        errors.invoiceText ??
        errors.categoryId ??
        errors.claimedText;
      if (message) {
        // On a small screen the field and its error can be out of view.
        showToast({ kind: 'error', message });
        return null;
      }
      return toConfirmedFields(values);
    },
  };
}
