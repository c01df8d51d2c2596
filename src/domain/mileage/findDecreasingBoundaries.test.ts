import { findDecreasingBoundaries } from './findDecreasingBoundaries';

const FIRST_TIER = { toKm: 5000, ratePerKm: 0.6, fixedAmount: 0 };

it('finds a boundary at which the total falls', () => {
  const tiers = [FIRST_TIER, { toKm: null, ratePerKm: 0.35, fixedAmount: 0 }];

  expect(findDecreasingBoundaries(tiers)).toEqual([
    { tierIndex: 1, boundaryKm: 5000, totalBefore: 300_000, totalAfter: 175_000 },
  ]);
});

it('accepts a boundary at which both formulas agree', () => {
  const tiers = [FIRST_TIER, { toKm: null, ratePerKm: 0.35, fixedAmount: 125_000 }];

  expect(findDecreasingBoundaries(tiers)).toEqual([]);
});
