import fc from 'fast-check';
import { createRatePeriodFixture } from '../../../test/support/fixtures';
import { listYearMonths } from '../calendar/IsoMonth';
import { sumNumbers } from '../sumNumbers';
import { createDefaultMileageYear } from './MileageYear';
import { calculateMileageTotal, calculateTierAmount } from './calculateMileageTotal';
import { calculateMonthMileage, calculateYearMileage } from './calculateYearMileage';
import { MILEAGE_PRESETS } from './mileagePresets';

const MONTHS = listYearMonths(2027);
const TWO_TIERS = [
  { toKm: 5000, ratePerKm: 0.6, fixedAmount: 0 },
  { toKm: null, ratePerKm: 0.35, fixedAmount: 125_000 },
];
const FRENCH_SUMMER = {
  tiers: MILEAGE_PRESETS.find((preset) => preset.id === 'FR-5').tiers,
  startMonth: '2027-07',
  startingKm: 4200,
  kmByMonth: { '2027-07': 650, '2027-08': 150.5, '2027-09': 1400 },
};

function createFlatTiers(ratePerKm) {
  return [{ toKm: null, ratePerKm, fixedAmount: 0 }];
}

function createArchive(month, archivedAmount, currency = 'EUR') {
  return { month, archivedAmount, currency };
}

function createInput({
  year = 2027,
  tiers = TWO_TIERS,
  laterPeriods = [],
  kmByMonth,
  archives = [],
  ...startingValues
}) {
  return {
    mileageYear: { ...createDefaultMileageYear(year), ...startingValues },
    ratePeriods: [{ mileageTiers: tiers }, ...laterPeriods].map(createRatePeriodFixture),
    distances: Object.entries(kmByMonth).map(([month, km]) => ({ month, km })),
    archives,
  };
}

/** Returns the amount of each month in `options.kmByMonth`. */
function calculateAmounts(options) {
  const yearMileage = calculateYearMileage(createInput(options));
  return Object.keys(options.kmByMonth).map((month) => yearMileage.get(month).amount);
}

describe('the yearly counter', () => {
  it('pays the difference of the totals when a month crosses a tier boundary', () => {
    const input = createInput({ startingKm: 4800, kmByMonth: { '2027-03': 400 } });

    expect(calculateMonthMileage(input, '2027-03')).toEqual({
      km: 400,
      startMonth: '2027-01',
      unpaidReason: null,
      from: { counterKm: 4800, tier: TWO_TIERS[0], amount: 288_000 },
      to: { counterKm: 5200, tier: TWO_TIERS[1], amount: 307_000 },
      baseAmount: 19_000,
      adjustment: 0,
      amount: 19_000,
      overpaidAmount: 0,
    });
  });

  it('continues from a mid-year starting value', () => {
    expect(calculateAmounts(FRENCH_SUMMER)).toEqual([41_340, 9558, 49_980]);
  });

  it('starts from zero in the next year', () => {
    const options = { year: 2028, tiers: FRENCH_SUMMER.tiers, kmByMonth: { '2028-01': 900 } };

    expect(calculateAmounts(options)).toEqual([57_240]);
  });

  it('neither counts nor pays distance before startMonth', () => {
    const kmByMonth = { '2027-06': 900, ...FRENCH_SUMMER.kmByMonth };

    expect(calculateAmounts({ ...FRENCH_SUMMER, kmByMonth })).toEqual([0, 41_340, 9558, 49_980]);
  });

  it.each([
    ['beforeStartMonth', { startMonth: '2027-07' }],
    ['noTiers', { tiers: [] }],
  ])('gives %s as the reason for unpaid distance', (unpaidReason, options) => {
    const input = createInput({ ...options, kmByMonth: { '2027-03': 80 } });

    expect(calculateMonthMileage(input, '2027-03')).toMatchObject({ km: 80, unpaidReason });
  });

  it('accumulates no rounding error over twelve months', () => {
    const kmByMonth = Object.fromEntries(MONTHS.map((month) => [month, 101]));

    expect(sumNumbers(calculateAmounts({ tiers: createFlatTiers(0.636), kmByMonth }))).toBe(77_083);
  });

  it('carries a fall of the total at a boundary into later months', () => {
    const tiers = [TWO_TIERS[0], ...createFlatTiers(0.5)];
    const kmByMonth = { '2027-01': 5000, '2027-02': 100, '2027-03': 1000 };

    expect(calculateAmounts({ tiers, kmByMonth })).toEqual([300_000, 0, 5000]);
  });
});

describe('the opening credit', () => {
  const options = {
    startingKm: 4800,
    kmByMonth: { '2027-03': 400, '2027-04': 400, '2027-05': 400 },
  };

  it.each([
    [200_000, [19_000, 14_000, 14_000]],
    [300_000, [7000, 14_000, 14_000]],
    [320_000, [0, 1000, 14_000]],
  ])('deducts what startingReimbursed %i paid beyond the scale', (startingReimbursed, expected) => {
    expect(calculateAmounts({ ...options, startingReimbursed })).toEqual(expected);
  });

  it('reports the credit that a month cannot absorb as overpaid', () => {
    const input = createInput({ ...options, startingReimbursed: 320_000 });

    expect(calculateMonthMileage(input, '2027-03')).toMatchObject({
      adjustment: -19_000,
      overpaidAmount: 13_000,
    });
  });

  it('prices startingKm on the first scale of the year when startMonth has no tiers', () => {
    const laterPeriods = [{ startMonth: '2027-03', mileageTiers: TWO_TIERS }];

    expect(
      calculateAmounts({ ...options, tiers: [], laterPeriods, startingReimbursed: 288_000 }),
    ).toEqual([19_000, 14_000, 14_000]);
  });
});

describe('rate periods', () => {
  const options = { tiers: createFlatTiers(0.3), kmByMonth: { '2027-05': 100, '2027-06': 100 } };
  const junePeriod = { startMonth: '2027-06', mileageTiers: createFlatTiers(0.35) };

  it('does not reprice May after a rise in June', () => {
    expect(calculateAmounts({ ...options, laterPeriods: [junePeriod] })).toEqual([3000, 3500]);
  });

  it('carries no balance into another currency', () => {
    const laterPeriods = [{ ...junePeriod, currency: 'CHF' }];

    expect(calculateAmounts({ ...options, laterPeriods, startingReimbursed: 5000 })).toEqual([
      0, 3500,
    ]);
  });
});

describe('archived months', () => {
  const editedSummer = {
    ...FRENCH_SUMMER,
    kmByMonth: { ...FRENCH_SUMMER.kmByMonth, '2027-07': 750 },
    archives: [createArchive('2027-08', 9558)],
  };

  it('keeps the archived amount when an earlier month changes', () => {
    expect(calculateAmounts(editedSummer)).toEqual([47_700, 9558, 47_190]);
  });

  it('reports the difference as an adjustment of the next open month', () => {
    expect(calculateMonthMileage(createInput(editedSummer), '2027-09').adjustment).toBe(-2790);
  });

  it('settles the difference in the last open month when only archived months follow', () => {
    const options = {
      ...FRENCH_SUMMER,
      kmByMonth: { '2027-11': 750, '2027-12': 150.5 },
      archives: [createArchive('2027-12', 9558)],
    };

    expect(calculateAmounts(options)).toEqual([44_910, 9558]);
  });

  it.each([
    ['before startMonth', { startMonth: '2027-02', archives: [createArchive('2027-01', 9900)] }],
    ['in another currency', { archives: [createArchive('2027-01', 9900, 'BGN')] }],
  ])('leaves an amount archived %s out of the balance', (_, options) => {
    const kmByMonth = { '2027-01': 100, '2027-02': 100 };

    expect(calculateAmounts({ ...options, kmByMonth })).toEqual([9900, 6000]);
  });
});

describe('any non-decreasing scale', () => {
  const distance = fc.nat(400_000).map((hundredths) => hundredths / 100);
  const tierSteps = fc.array(
    fc.record({
      lengthKm: fc.integer({ min: 1, max: 10_000 }),
      ratePerKm: fc.nat(20_000).map((tenThousandths) => tenThousandths / 10_000),
      increase: fc.integer({ min: 1, max: 50_000 }),
    }),
    { minLength: 1, maxLength: 5 },
  );

  /** Each tier starts at least `increase` above the total at which the previous one ends. */
  function buildScale(steps) {
    const tiers = [];
    for (const [index, { lengthKm, ratePerKm, increase }] of steps.entries()) {
      const fromKm = tiers.at(-1)?.toKm ?? 0;
      const toKm = index === steps.length - 1 ? null : fromKm + lengthKm;
      const distanceAmount = calculateTierAmount({ toKm, ratePerKm, fixedAmount: 0 }, fromKm);
      const startAmount = calculateMileageTotal(tiers, fromKm).amount + increase;
      tiers.push({ toKm, ratePerKm, fixedAmount: Math.max(0, startAmount - distanceAmount) });
    }
    return tiers;
  }

  it('pays total(final counter) − total(startingKm) over the year', () => {
    const property = fc.property(
      tierSteps.map(buildScale),
      distance,
      fc.dictionary(fc.constantFrom(...MONTHS), distance),
      (tiers, startingKm, kmByMonth) => {
        const finalKm = sumNumbers([startingKm, ...Object.values(kmByMonth)]);

        expect(sumNumbers(calculateAmounts({ tiers, startingKm, kmByMonth }))).toBe(
          calculateMileageTotal(tiers, finalKm).amount -
            calculateMileageTotal(tiers, startingKm).amount,
        );
      },
    );

    fc.assert(property, { seed: 2027, numRuns: 300 });
  });
});
