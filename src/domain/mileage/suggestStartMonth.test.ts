import { listYearMonths } from '../calendar/IsoMonth';
import { suggestStartMonth } from './suggestStartMonth';

const CURRENT_MONTH = '2027-07';

it.each([
  ['the current month without activity', 2027, {}, '2027-07'],
  ['the first month with distance', 2027, { '2027-05': { km: 12 } }, '2027-05'],
  ['the first month with hours', 2027, { '2027-04': { hours: 8 } }, '2027-04'],
  ['the current month before later activity', 2027, { '2027-09': { km: 12 } }, '2027-07'],
  ['the first active month of a past year', 2026, { '2026-10': { km: 12 } }, '2026-10'],
  ['January for another year without activity', 2028, {}, '2028-01'],
])('suggests %s', (_title, year, activityByMonth, expected) => {
  const months = listYearMonths(year).map((month) => ({
    month,
    hours: 0,
    km: 0,
    ...activityByMonth[month],
  }));

  expect(suggestStartMonth({ year, months }, CURRENT_MONTH)).toBe(expected);
});
