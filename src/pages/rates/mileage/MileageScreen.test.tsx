import { fireEvent, screen, within } from '@testing-library/react-native';
import { createDayEntryFixture } from '../../../../test/support/fixtures';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../../test/support/renderApp';
import { renderSetting } from '../../../../test/support/renderSetting';
import { listStoredRecords } from '../../../../test/support/seedRecords';

describe('mileage', () => {
  async function enterTierText(tierName: string, label: string, text: string) {
    const field = within(screen.getByLabelText(tierName)).getByLabelText(label);
    await runAndSettle(() => fireEvent.changeText(field, text));
  }

  async function enterTwoTiers() {
    await pressButton('Set rates');
    await pressButton('Add a tier');
    await enterTierText('Tier 1', 'Yearly distance up to', '5000');
    await enterTierText('Tier 1', 'Rate per km', '0,6');
    await enterTierText('Tier 2', 'Rate per km', '0.35');
  }

  it('claims total(5200) − total(4800) for 400 km after a start at 4,800 km', async () => {
    await renderSetting(/^Mileage/, { dayEntry: [createDayEntryFixture({ km: 400 })] });

    await enterTwoTiers();
    await enterTierText('Tier 2', 'Fixed amount', '1250');
    await pressButton('Save');
    await pressButton(/^Starting values/);
    await enterText('Distance already driven', '4800');
    await pressButton('Save');
    await pressButton('Back');
    await openTab('Preview');

    expect(await screen.findAllByText('€190.00')).not.toHaveLength(0);
  });

  it.each([
    ['the current month for a new user', [], '4,900 km before March 2027'],
    [
      'the saved month',
      [{ year: 2027, startMonth: '2027-01', startingKm: 4800, startingReimbursed: 0 }],
      '4,900 km before January 2027',
    ],
  ])('opens the starting values on %s', async (_title, mileageYear, expectedSummary) => {
    await renderSetting(/^Mileage/, { mileageYear });

    await pressButton(/^Starting values/);
    await enterText('Distance already driven', '4900');
    await pressButton('Save');

    expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
  });

  it('warns when the yearly total falls at a boundary', async () => {
    await renderSetting(/^Mileage/);

    await enterTwoTiers();

    expect(await screen.findByText(/from €3,000.00 to €1,750.00.*add €1,250.00/)).toBeOnTheScreen();
  });

  it('fills the tiers from the electric variant of a preset', async () => {
    const context = await renderSetting(/^Mileage/);

    await pressButton('Set rates');
    await pressButton(/^Use a national scale/);
    await pressControl('switch', /^Electric car/);
    await pressButton(/^France, 5 CV/);
    await pressButton('Save');

    const [period] = await listStoredRecords(context, 'ratePeriod');
    expect(period?.mileageTiers).toEqual([
      { toKm: 5000, ratePerKm: 0.7632, fixedAmount: 0 },
      { toKm: 20_000, ratePerKm: 0.4284, fixedAmount: 167_400 },
      { toKm: null, ratePerKm: 0.5124, fixedAmount: 0 },
    ]);
  });

  it('warns when the start month excludes logged distance', async () => {
    await renderSetting(/^Mileage/, {
      dayEntry: [createDayEntryFixture({ date: '2027-02-10', km: 120 })],
    });

    await pressButton(/^Starting values/);
    await pressButton('Next month');

    expect(await screen.findByText('You logged 120 km before March 2027')).toBeOnTheScreen();
  });
});
