import { fireEvent, screen } from '@testing-library/react-native';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import {
  createCategoryFixture,
  createDayEntryFixture,
  createRatePeriodFixture,
  createReceiptFixture,
} from '../../../test/support/fixtures';
import { pressButton, pressControl } from '../../../test/support/renderApp';
import { renderPreview } from '../../../test/support/renderPreview';
import type { SeedRecords } from '../../../test/support/seedRecords';

// BarChart never clears its timers. Fake ones end with the test file.
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
});

async function renderVisuals(records: SeedRecords = {}, context?: TestContext) {
  await renderPreview(records, context);
  await pressButton('See visuals');
}

async function renderYear(records: SeedRecords = {}) {
  await renderVisuals(records);
  await pressControl('radio', 'Year');
  await screen.findByText('Claimed in 2027');
}

function listChartSummaries() {
  return screen.getAllByRole('img').map((chart) => chart.props['aria-label'].replace(/\s/g, ' '));
}

describe('month', () => {
  it('gives screen readers the values of each chart', async () => {
    await renderVisuals();

    expect(listChartSummaries()).toEqual([
      'Hours by category. Total: 15.5. Teaching: 15; Admin: 0.5',
      'Day statuses. Total: 31. Checked: 2; Draft: 2; Empty: 27',
      'Expenses by category. Total: €20.00. Books: €20.00',
      'Kilometres per week. Total: 400 km. 1 Mar to 7 Mar: 400 km; 8 Mar to 14 Mar: 0 km; ' +
        '15 Mar to 21 Mar: 0 km; 22 Mar to 28 Mar: 0 km; 29 Mar to 31 Mar: 0 km',
    ]);
  });

  it('says how to fill each chart that has no values', async () => {
    const leaveDay = createDayEntryFixture({ hours: [], leaveKind: 'leave' });

    await renderVisuals({ dayEntry: [leaveDay] }, await createTestContext());

    expect(screen.getByText(/^Enter hours on a day/)).toBeOnTheScreen();
    expect(screen.getByText(/^Confirm a receipt/)).toBeOnTheScreen();
    expect(screen.getByText(/^Enter a distance/)).toBeOnTheScreen();
  });

  it('adds a legend when the names of 12 categories do not fit below their bars', async () => {
    const ids = Array.from({ length: 11 }, (_, index) => `fees-${index}`);
    await renderVisuals({
      category: ids.map((id) => createCategoryFixture({ id, kind: 'expense', name: id })),
      receipt: ids.map((id) => createReceiptFixture({ id, categoryId: id, claimedAmount: 9950 })),
    });
    const chart = screen.getByRole('img', { name: /^Expenses by category/ });

    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 354 } } });

    expect(chart).toHaveTextContent(/12Books€20\.00$/);
  });
});

describe('year', () => {
  it('charts the total, the hours and the distance of each month', async () => {
    await renderYear();

    expect(listChartSummaries()).toEqual([
      expect.stringMatching(/^Claimed per month.*February: €0\.00; March: €247\.00;/),
      expect.stringMatching(/^Hours per month.*February: 0 h; March: 15\.5 h;/),
      expect.stringMatching(/^Kilometres per month.*February: 0 km; March: 400 km;/),
    ]);
  });

  it('counts the leave and recovery days of every month', async () => {
    await renderYear({
      dayEntry: [createDayEntryFixture({ date: '2027-08-02', leaveKind: 'leave' })],
    });

    expect(screen.getByLabelText('Leave days, 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recovery days, 1')).toBeOnTheScreen();
  });

  it('keeps the totals of two currencies apart', async () => {
    await renderYear({
      ratePeriod: [
        createRatePeriodFixture({ startMonth: '2027-06', currency: 'GBP', dailyAllowance: 1000 }),
      ],
      dayEntry: [createDayEntryFixture({ date: '2027-06-01', allowance: true })],
    });

    expect(screen.getByLabelText('Claimed in 2027, €247.00, £10.00')).toBeOnTheScreen();
  });

  it('moves to the previous year', async () => {
    await renderYear({
      dayEntry: [createDayEntryFixture({ date: '2026-11-02', allowance: true })],
    });

    await pressButton('Previous year');

    expect(await screen.findByLabelText('Claimed in 2026, €18.50')).toBeOnTheScreen();
  });
});
