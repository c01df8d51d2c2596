import type { Cents } from '../money/Cents';
import type { MileageTier } from './MileageTier';
import { calculateTierAmount } from './calculateMileageTotal';

interface DecreasingBoundary {
  /** The index of the tier that starts above `boundaryKm`. */
  tierIndex: number;
  boundaryKm: number;
  /** The yearly total at `boundaryKm` by the formula of the tier below, then of the tier above. */
  totalBefore: Cents;
  totalAfter: Cents;
}

/** Returns the boundaries at which the yearly total falls although the distance grows. */
export function findDecreasingBoundaries(tiers: readonly MileageTier[]): DecreasingBoundary[] {
  return tiers.flatMap((tier, tierIndex) => {
    const previousTier = tiers[tierIndex - 1];
    if (!previousTier || previousTier.toKm === null) {
      return [];
    }
    const boundaryKm = previousTier.toKm;
    const totalBefore = calculateTierAmount(previousTier, boundaryKm);
    const totalAfter = calculateTierAmount(tier, boundaryKm);
    return totalAfter < totalBefore ? [{ tierIndex, boundaryKm, totalBefore, totalAfter }] : [];
  });
}
