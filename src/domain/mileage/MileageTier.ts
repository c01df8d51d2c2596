import type { Cents } from '../money/Cents';

/** One tier of a scale sorted by `toKm`. Its lower bound is the previous tier's `toKm`. */
export interface MileageTier {
  /** Inclusive upper bound of the yearly counter; `null` for the last tier. */
  toKm: number | null;
  /** In currency units, with at most four decimals. */
  ratePerKm: number;
  fixedAmount: Cents;
}
