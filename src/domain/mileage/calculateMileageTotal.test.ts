import { calculateMileageTotal } from './calculateMileageTotal';

const TIERS = [
  { toKm: 5000, ratePerKm: 0.6, fixedAmount: 1000 },
  { toKm: null, ratePerKm: 0.35, fixedAmount: 130_000 },
];

it.each([
  [0, 0],
  [1, 1060],
  [5000, 301_000],
  [5000.5, 305_018],
  [100_000, 3_630_000],
])('prices a counter of %d km at %i cents', (counterKm, expected) => {
  expect(calculateMileageTotal(TIERS, counterKm).amount).toBe(expected);
});

it('rounds half a cent up where binary floating point would round down', () => {
  const tiers = [{ toKm: null, ratePerKm: 1.005, fixedAmount: 0 }];

  expect(calculateMileageTotal(tiers, 1).amount).toBe(101);
});

it('pays nothing without tiers', () => {
  expect(calculateMileageTotal([], 400)).toEqual({ counterKm: 400, tier: null, amount: 0 });
});
