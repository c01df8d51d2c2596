import {
  createReportContext,
  REPORT_MONTH,
  REPORT_RATES,
} from '../../../test/support/reportContext';
import { seedRecords } from '../../../test/support/seedRecords';
import { createDefaultMileageYear } from '../../domain/mileage/MileageYear';
import { loadLocalization } from '../preferences/preferences';
import { describeMileage } from './describeMileage';
import { loadMonthlyReport } from './loadMonthlyReport';

async function listLines({ month = REPORT_MONTH, rates = REPORT_RATES, ...startingValues }) {
  const context = await createReportContext();
  await seedRecords(context, {
    ratePeriod: [rates],
    mileageYear: [{ ...createDefaultMileageYear(2027), ...startingValues }],
  });
  const report = await loadMonthlyReport(context, month);
  const lines = describeMileage(report, await loadLocalization(context));
  return lines.map(({ label, detail, value }) =>
    [label, detail, value].map((text) => text && text.replaceAll('\u00A0', ' ')),
  );
}

it('shows the counter and the formula at both of its ends', async () => {
  expect(await listLines({ startingKm: 4800 })).toEqual([
    ['Distance this month', 'Yearly counter from 4,800 km to 5,200 km', '400 km'],
    ['Yearly total at 5,200 km', '5,200 km × €0.35 + €1,250.00', '€3,070.00'],
    ['Less the total at 4,800 km', '4,800 km × €0.60', '−€2,880.00'],
    ['Mileage to claim', null, '€190.00'],
  ]);
});

it('shows an adjustment and what remains overpaid', async () => {
  const lines = await listLines({ startingKm: 4800, startingReimbursed: 320_000 });

  expect(lines.slice(3)).toEqual([
    ['Adjustment', 'Already claimed above the scale this year', '−€190.00'],
    ['Mileage to claim', null, '€0.00'],
    ['Overpaid', 'Deducted from any later mileage this year', '€130.00'],
  ]);
});

it.each([
  ['Included in the counter’s starting value for July 2027', { startMonth: '2027-07' }],
  ['No mileage rate is set for this month', { rates: { ...REPORT_RATES, mileageTiers: [] } }],
])('explains unpaid distance with "%s"', async (reason, options) => {
  expect(await listLines(options)).toEqual([
    ['Distance not claimed', reason, '400 km'],
    ['Mileage to claim', null, '€0.00'],
  ]);
});

it('has no lines for a month without distance', async () => {
  expect(await listLines({ month: '2027-04' })).toEqual([]);
});
