import { listYearMonths, type IsoMonth } from '../calendar/IsoMonth';
import type { Cents, CurrencyCode } from '../money/Cents';
import { getRatePeriod, type RatePeriod } from '../rates/RatePeriod';
import { sumNumbers } from '../sumNumbers';
import type { MileageYear } from './MileageYear';
import type { MonthMileage, UnpaidReason } from './MonthMileage';
import { calculateMileageTotal } from './calculateMileageTotal';

interface ArchivedMileage {
  month: IsoMonth;
  currency: CurrencyCode;
  archivedAmount: Cents;
}

export interface YearMileageInput {
  mileageYear: MileageYear;
  /** Sorted by `startMonth`. */
  ratePeriods: readonly RatePeriod[];
  /** The logged distance of each month of the year. A missing month has none. */
  distances: readonly { month: IsoMonth; km: number }[];
  archives: readonly ArchivedMileage[];
}

type BaseMileage = Omit<MonthMileage, 'adjustment' | 'amount' | 'overpaidAmount'>;

interface PricedMonth {
  month: IsoMonth;
  currency: CurrencyCode;
  archive: ArchivedMileage | undefined;
  /** Whether the month takes part in the running balance of `currency`. */
  affectsBalance: boolean;
  base: BaseMileage;
}

function getUnpaidReason(isCounted: boolean, tierCount: number): UnpaidReason | null {
  if (!isCounted) {
    return 'beforeStartMonth';
  }
  return tierCount === 0 ? 'noTiers' : null;
}

/** Advances the yearly counter through the twelve months, and prices each at its own rates. */
function priceMonths(input: YearMileageInput): PricedMonth[] {
  const { year, startMonth, startingKm } = input.mileageYear;
  let counterKm = startingKm;
  return listYearMonths(year).map((month) => {
    const { currency, mileageTiers } = getRatePeriod(input.ratePeriods, month);
    const km = input.distances.find((distance) => distance.month === month)?.km ?? 0;
    const archive = input.archives.find((candidate) => candidate.month === month);
    const isCounted = month >= startMonth;
    const unpaidReason = km > 0 ? getUnpaidReason(isCounted, mileageTiers.length) : null;
    const from = calculateMileageTotal(mileageTiers, counterKm);
    counterKm = isCounted ? sumNumbers([counterKm, km]) : counterKm;
    const to = calculateMileageTotal(mileageTiers, counterKm);
    return {
      month,
      currency,
      archive,
      // An amount archived in another currency cannot be compared with the month's base amount.
      affectsBalance: isCounted && (!archive || archive.currency === currency),
      base: { km, startMonth, unpaidReason, from, to, baseAmount: to.amount - from.amount },
    };
  });
}

/** Returns what `startingReimbursed`, an amount in `currency`, paid beyond the scale. */
function calculateOpeningCredit(input: YearMileageInput, currency: CurrencyCode): Cents {
  const { year, startMonth, startingKm, startingReimbursed } = input.mileageYear;
  // Pricing startingKm in a period without tiers would turn all of startingReimbursed into credit.
  const firstPeriodWithTiers = listYearMonths(year)
    .filter((month) => month >= startMonth)
    .map((month) => getRatePeriod(input.ratePeriods, month))
    .find((period) => period.currency === currency && period.mileageTiers.length > 0);
  if (!firstPeriodWithTiers) {
    return 0;
  }
  const startingTotal = calculateMileageTotal(firstPeriodWithTiers.mileageTiers, startingKm);
  return Math.max(0, startingReimbursed - startingTotal.amount);
}

/**
 * Returns what `laterMonths` are owed beyond their archived amounts when all of them are archived,
 * since no open month then remains to settle the difference.
 */
function sumTrailingDifferences(laterMonths: PricedMonth[], currency: CurrencyCode): Cents {
  let difference = 0;
  for (const { archive, affectsBalance, base } of laterMonths) {
    if (!archive) {
      return 0;
    }
    if (affectsBalance && archive.currency === currency) {
      difference += base.baseAmount - archive.archivedAmount;
    }
  }
  return difference;
}

function settleMonth({ base, archive }: PricedMonth, dueAmount: Cents): MonthMileage {
  const amount = archive?.archivedAmount ?? Math.max(0, dueAmount);
  return {
    ...base,
    adjustment: amount - base.baseAmount,
    amount,
    overpaidAmount: Math.max(0, amount - dueAmount),
  };
}

/** Returns the mileage of each of the year's twelve months. docs/reports.md states the rules. */
export function calculateYearMileage(input: YearMileageInput): Map<IsoMonth, MonthMileage> {
  const pricedMonths = priceMonths(input);
  const startCurrency = getRatePeriod(input.ratePeriods, input.mileageYear.startMonth).currency;
  // Per currency, what was paid so far minus the base amounts so far.
  const credits = new Map([[startCurrency, calculateOpeningCredit(input, startCurrency)]]);
  const yearMileage = new Map<IsoMonth, MonthMileage>();

  for (const [index, pricedMonth] of pricedMonths.entries()) {
    const { month, currency, affectsBalance, base } = pricedMonth;
    if (!affectsBalance) {
      yearMileage.set(month, settleMonth(pricedMonth, 0));
      continue;
    }
    const credit = credits.get(currency) ?? 0;
    const trailingDifference = sumTrailingDifferences(pricedMonths.slice(index + 1), currency);
    const mileage = settleMonth(pricedMonth, base.baseAmount + trailingDifference - credit);
    credits.set(currency, credit + mileage.adjustment);
    yearMileage.set(month, mileage);
  }
  return yearMileage;
}

export function calculateMonthMileage(input: YearMileageInput, month: IsoMonth): MonthMileage {
  const mileage = calculateYearMileage(input).get(month);
  if (!mileage) {
    throw new RangeError(`month must lie in ${input.mileageYear.year}, received ${month}`);
  }
  return mileage;
}
