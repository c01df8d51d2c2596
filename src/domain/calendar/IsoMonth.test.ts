import { listMonthDates, shiftMonth } from './IsoMonth';

it.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-03', '2027-03-31'],
])('ends %s on %s', (month, expected) => {
  expect(listMonthDates(month).at(-1)).toBe(expected);
});

it.each([
  ['2026-12', 1, '2027-01'],
  ['2027-01', -1, '2026-12'],
])('shifts %s by %d across New Year', (month, monthCount, expected) => {
  expect(shiftMonth(month, monthCount)).toBe(expected);
});
