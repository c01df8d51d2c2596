import Big from 'big.js';
import type { Cents } from '../money/Cents';
import type { MileageTier } from './MileageTier';

/** What a scale pays for the whole year at one value of the yearly counter. */
export interface MileageTotal {
  counterKm: number;
  /** `null` when `counterKm` is 0 or the scale has no tiers. */
  tier: MileageTier | null;
  amount: Cents;
}

/** Returns `ratePerKm × counterKm + fixedAmount`, rounded half up. */
export function calculateTierAmount(tier: MileageTier, counterKm: number): Cents {
  const distanceAmount = new Big(counterKm).times(tier.ratePerKm).times(100).round();
  return distanceAmount.toNumber() + tier.fixedAmount;
}

/** The tier that contains `counterKm` prices the whole distance. The last tier is unbounded. */
export function calculateMileageTotal(
  tiers: readonly MileageTier[],
  counterKm: number,
): MileageTotal {
  const tier = tiers.find(({ toKm }) => toKm !== null && counterKm <= toKm) ?? tiers.at(-1);
  if (!tier || counterKm === 0) {
    return { counterKm, tier: null, amount: 0 };
  }
  return { counterKm, tier, amount: calculateTierAmount(tier, counterKm) };
}
