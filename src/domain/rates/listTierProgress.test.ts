import { listTierProgress } from './listTierProgress';

const TIERS = [5000, 20_000, null].map((toKm) => ({ toKm, ratePerKm: 0.5, fixedAmount: 0 }));

it.each([
  [0, [0, 0, 0]],
  [2500, [0.5, 0, 0]],
  [12_500, [1, 0.5, 0]],
  [40_000, [1, 1, 0.5]],
])('a counter of %i km fills the tiers by %j', (counterKm, expected) => {
  expect(listTierProgress(TIERS, counterKm).map((tier) => tier.fraction)).toEqual(expected);
});

it.each([
  [0, 0],
  [5000, 0],
  [5000.01, 1],
  [20_001, 2],
])('a counter of %d km lies in the tier at index %i', (counterKm, expected) => {
  expect(listTierProgress(TIERS, counterKm).findIndex((tier) => tier.isCurrent)).toBe(expected);
});
