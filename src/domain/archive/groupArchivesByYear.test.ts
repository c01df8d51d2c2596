import { createMonthArchiveFixture } from '../../../test/support/fixtures';
import { groupArchivesByYear } from './groupArchivesByYear';

const ARCHIVES = [
  { month: '2027-03', grandTotal: 1000, currency: 'EUR' },
  { month: '2027-02', grandTotal: 250, currency: 'EUR' },
  { month: '2027-01', grandTotal: 700, currency: 'BGN' },
  { month: '2026-12', grandTotal: 5, currency: 'BGN' },
].map(createMonthArchiveFixture);

it('groups archives by year in their order', () => {
  const years = groupArchivesByYear(ARCHIVES);

  expect(years.map(({ year, archives }) => [year, archives.map(({ month }) => month)])).toEqual([
    [2027, ['2027-03', '2027-02', '2027-01']],
    [2026, ['2026-12']],
  ]);
});

it('totals each currency of a year separately', () => {
  const [latestYear] = groupArchivesByYear(ARCHIVES);

  expect(latestYear.totals).toEqual([
    { currency: 'EUR', amount: 1250 },
    { currency: 'BGN', amount: 700 },
  ]);
});
