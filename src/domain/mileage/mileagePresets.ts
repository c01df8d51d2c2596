import Big from 'big.js';
import type { IsoMonth } from '../calendar/IsoMonth';
import type { Cents, CurrencyCode } from '../money/Cents';
import type { MileageTier } from './MileageTier';

/** A national scale for cars. The figures come from secondary sources. */
export interface MileagePreset {
  id: string;
  countryCode: 'FR' | 'DE' | 'ES' | 'PT';
  /** French fiscal horsepower (CV), where 3 means "or less" and 7 "or more". Otherwise `null`. */
  fiscalHorsepower: number | null;
  currency: CurrencyCode;
  /** The earliest month for which the sources give these figures. */
  appliesFrom: IsoMonth;
  tiers: MileageTier[];
  /** `null` where electric cars have no scale of their own. */
  electricTiers: MileageTier[] | null;
}

const FRENCH_ELECTRIC_FACTOR = 1.2;

function multiplyTier(tier: MileageTier, factor: number): MileageTier {
  return {
    toKm: tier.toKm,
    ratePerKm: new Big(tier.ratePerKm).times(factor).toNumber(),
    fixedAmount: new Big(tier.fixedAmount).times(factor).toNumber(),
  };
}

/** Builds one row of the scale in the order of 27 March 2023. */
function createFrenchPreset(
  fiscalHorsepower: number,
  [firstRate, secondRate, thirdRate]: [number, number, number],
  secondFixedAmount: Cents,
): MileagePreset {
  const tiers = [
    { toKm: 5_000, ratePerKm: firstRate, fixedAmount: 0 },
    { toKm: 20_000, ratePerKm: secondRate, fixedAmount: secondFixedAmount },
    { toKm: null, ratePerKm: thirdRate, fixedAmount: 0 },
  ];
  return {
    id: `FR-${fiscalHorsepower}`,
    countryCode: 'FR',
    fiscalHorsepower,
    currency: 'EUR',
    appliesFrom: '2023-03',
    tiers,
    electricTiers: tiers.map((tier) => multiplyTier(tier, FRENCH_ELECTRIC_FACTOR)),
  };
}

function createFlatRatePreset(
  countryCode: MileagePreset['countryCode'],
  ratePerKm: number,
  appliesFrom: IsoMonth,
): MileagePreset {
  return {
    id: countryCode,
    countryCode,
    fiscalHorsepower: null,
    currency: 'EUR',
    appliesFrom,
    tiers: [{ toKm: null, ratePerKm, fixedAmount: 0 }],
    electricTiers: null,
  };
}

export const MILEAGE_PRESETS: MileagePreset[] = [
  createFrenchPreset(3, [0.529, 0.316, 0.37], 106_500),
  createFrenchPreset(4, [0.606, 0.34, 0.407], 133_000),
  createFrenchPreset(5, [0.636, 0.357, 0.427], 139_500),
  createFrenchPreset(6, [0.665, 0.374, 0.447], 145_700),
  createFrenchPreset(7, [0.697, 0.394, 0.47], 151_500),
  createFlatRatePreset('DE', 0.3, '2026-01'),
  createFlatRatePreset('ES', 0.26, '2023-07'),
  createFlatRatePreset('PT', 0.4, '2024-01'),
];
