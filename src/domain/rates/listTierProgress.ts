import type { MileageTier } from '../mileage/MileageTier';

export interface TierProgress extends MileageTier {
  fromKm: number;
  /** How much of the tier the yearly counter has passed, from 0 to 1. */
  fraction: number;
  /** Whether the tier contains the yearly counter. */
  isCurrent: boolean;
}

export function listTierProgress(tiers: readonly MileageTier[], counterKm: number): TierProgress[] {
  const currentIndex = tiers.findIndex(({ toKm }) => toKm === null || counterKm <= toKm);
  return tiers.map((tier, index) => {
    const fromKm = tiers[index - 1]?.toKm ?? 0;
    // The last tier has no length, so its fraction approaches 1 as counterKm grows.
    const lengthKm = tier.toKm === null ? counterKm : tier.toKm - fromKm;
    const fraction = counterKm > fromKm ? Math.min(1, (counterKm - fromKm) / lengthKm) : 0;
    return { ...tier, fromKm, fraction, isCurrent: index === currentIndex };
  });
}
