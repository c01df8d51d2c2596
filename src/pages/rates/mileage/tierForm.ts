import { setIn, type FormikErrors } from 'formik';
import { array, object, type AnyObjectSchema } from 'yup';
import { createAmountSchema, createDecimalSchema } from '../../../components/form/inputSchemas';
import { readAmount, readDecimal } from '../../../components/form/readInputValues';
import { MILEAGE_RATE_FORMAT, YEARLY_DISTANCE_FORMAT } from '../../../domain/input/decimalFormats';
import type { MileageTier } from '../../../domain/mileage/MileageTier';
import type { Localization } from '../../../i18n/createLocalization';

/** A tier as typed. `toKm` is empty in the last tier. */
type TierValues = Record<keyof MileageTier, string>;

export interface TierFormValues {
  tiers: TierValues[];
}

export const EMPTY_TIER: TierValues = { toKm: '', ratePerKm: '', fixedAmount: '' };

export function formatTiers(
  tiers: readonly MileageTier[],
  { formatPlainAmount, formatPlainNumber }: Localization,
): TierValues[] {
  return tiers.map(({ toKm, ratePerKm, fixedAmount }) => ({
    toKm: toKm === null ? '' : formatPlainNumber(toKm),
    ratePerKm: formatPlainNumber(ratePerKm),
    fixedAmount: fixedAmount > 0 ? formatPlainAmount(fixedAmount) : '',
  }));
}

export function parseTiers(tiers: readonly TierValues[]): MileageTier[] {
  return tiers.map(({ toKm, ratePerKm, fixedAmount }) => ({
    toKm: readDecimal(toKm, YEARLY_DISTANCE_FORMAT),
    ratePerKm: readDecimal(ratePerKm, MILEAGE_RATE_FORMAT) ?? 0,
    fixedAmount: readAmount(fixedAmount) ?? 0,
  }));
}

/** Removes a tier, and leaves the last remaining one unbounded. */
export function removeTier(tiers: readonly TierValues[], removedIndex: number): TierValues[] {
  const remainingTiers = tiers.filter((_, index) => index !== removedIndex);
  const lastIndex = remainingTiers.length - 1;
  return remainingTiers.map((tier, index) => (index === lastIndex ? { ...tier, toKm: '' } : tier));
}

export function createTierSchema(localization: Localization): AnyObjectSchema {
  const { t } = localization;
  return object({
    tiers: array(
      object({
        toKm: createDecimalSchema(YEARLY_DISTANCE_FORMAT, localization),
        ratePerKm: createDecimalSchema(MILEAGE_RATE_FORMAT, localization).required(
          t('common.input.required'),
        ),
        fixedAmount: createAmountSchema(localization),
      }),
    ),
  });
}

/** Requires each tier but the last to end above the previous one. */
export function validateBoundaries(
  { tiers }: TierFormValues,
  { t, formatDistance }: Localization,
): FormikErrors<TierFormValues> {
  let errors: FormikErrors<TierFormValues> = {};
  let fromKm = 0;
  for (const [index, tier] of tiers.slice(0, -1).entries()) {
    const fieldName = `tiers.${index}.toKm`;
    const toKm = readDecimal(tier.toKm, YEARLY_DISTANCE_FORMAT);
    if (tier.toKm.trim() === '') {
      errors = setIn(errors, fieldName, t('common.input.required'));
    } else if (toKm !== null && toKm <= fromKm) {
      errors = setIn(errors, fieldName, t('rates.tiers.tooLow', { from: formatDistance(fromKm) }));
    }
    fromKm = Math.max(fromKm, toKm ?? 0);
  }
  return errors;
}
