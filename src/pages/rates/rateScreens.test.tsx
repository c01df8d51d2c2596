import { fireEvent, screen, within } from '@testing-library/react-native';
import { createBackupBytes } from '../../../test/support/backupFixtures';
import {
  createDayEntryFixture,
  createRatePeriodFixture,
  createReceiptFixture,
} from '../../../test/support/fixtures';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  runAndSettle,
} from '../../../test/support/renderApp';
import { renderSetting } from '../../../test/support/renderSetting';
import { createReportContext, REPORT_RATES } from '../../../test/support/reportContext';
import { listStoredRecords } from '../../../test/support/seedRecords';

const FIRST_PERIOD = createRatePeriodFixture({ dailyAllowance: 1850 });
const WITH_FEBRUARY_DAY = {
  ratePeriod: [FIRST_PERIOD],
  dayEntry: [createDayEntryFixture({ date: '2027-02-10', km: 120 })],
};
const WITH_TWO_PERIODS = { ratePeriod: [FIRST_PERIOD, { ...FIRST_PERIOD, startMonth: '2027-06' }] };

describe('allowance and rates', () => {
  it('saves without a question while no earlier month has entries', async () => {
    const context = await renderSetting(/^Allowance and rates/);

    await enterText('Daily allowance', '18,5');
    await enterText('Books', '50');
    await pressButton('Save');

    expect(await listStoredRecords(context, 'ratePeriod')).toEqual([
      { ...FIRST_PERIOD, pctBooks: 50 },
    ]);
  });

  it('saves nothing while a percentage exceeds 100', async () => {
    const context = await renderSetting(/^Allowance and rates/, { ratePeriod: [FIRST_PERIOD] });

    await enterText('Daily allowance', '21');
    await enterText('Books', '120');
    await pressButton('Save');

    expect(await screen.findByText('The maximum is 100.')).toBeOnTheScreen();
    expect(await listStoredRecords(context, 'ratePeriod')).toEqual([FIRST_PERIOD]);
  });

  describe('when an earlier month has entries', () => {
    async function submitNewAllowance() {
      const context = await renderSetting(/^Allowance and rates/, WITH_FEBRUARY_DAY);
      await enterText('Daily allowance', '21');
      await pressButton('Save');
      return context;
    }

    it('applies the change from the chosen month', async () => {
      const context = await submitNewAllowance();

      await pressButton('Next month');
      await pressButton('Apply');

      expect(await listStoredRecords(context, 'ratePeriod')).toMatchObject([
        { startMonth: '0000-01', dailyAllowance: 1850 },
        { startMonth: '2027-04', dailyAllowance: 2100 },
      ]);
    });

    it('corrects the current rates on request', async () => {
      const context = await submitNewAllowance();

      await pressControl('radio', /^Correct the current rates/);
      await pressButton('Apply');

      expect(await listStoredRecords(context, 'ratePeriod')).toMatchObject([
        { dailyAllowance: 2100 },
      ]);
    });

    it('keeps the typed value unsaved after Cancel', async () => {
      const context = await submitNewAllowance();

      await pressButton('Cancel');

      expect(await screen.findByLabelText('Daily allowance')).toHaveDisplayValue('21');
      expect(await listStoredRecords(context, 'ratePeriod')).toEqual([FIRST_PERIOD]);
    });
  });
});

describe('rate periods', () => {
  it('keeps the rates of earlier entries when the current period is edited', async () => {
    const context = await renderSetting(/^Rate periods/, WITH_FEBRUARY_DAY);

    await pressButton(/^Allowance and rates/);
    await enterText('Daily allowance', '21');
    await pressButton('Save');
    await pressButton('Apply');

    expect(await listStoredRecords(context, 'ratePeriod')).toMatchObject([
      { startMonth: '0000-01', dailyAllowance: 1850 },
      { startMonth: '2027-03', dailyAllowance: 2100 },
    ]);
  });

  it('edits an added period without changing the one before it', async () => {
    const context = await renderSetting(/^Rate periods/, { ratePeriod: [FIRST_PERIOD] });
    await pressButton('Add a period');
    await pressButton('Add');
    const card = within(await screen.findByLabelText('From April 2027'));

    await runAndSettle(() => fireEvent.press(card.getByText('Allowance and rates')));
    await enterText('Daily allowance', '21');
    await pressButton('Save');

    expect(await listStoredRecords(context, 'ratePeriod')).toMatchObject([
      { dailyAllowance: 1850 },
      { dailyAllowance: 2100 },
    ]);
  });

  it('deletes a period after confirmation', async () => {
    const context = await renderSetting(/^Rate periods/, WITH_TWO_PERIODS);

    await pressButton('Delete period: From June 2027');
    await pressButton('Delete');

    expect(await listStoredRecords(context, 'ratePeriod')).toEqual([FIRST_PERIOD]);
  });

  it('leads to the unconverted rates after a currency change', async () => {
    await renderSetting(/^Language and currency/, WITH_FEBRUARY_DAY);

    await pressButton(/^Currency/);
    await pressControl('radio', /CHF/);
    await pressButton('Save');
    await pressButton('Apply');
    await pressButton('Check rates');

    expect(await screen.findByLabelText('From March 2027')).toHaveTextContent(/CHF\s18\.50/);
    expect(screen.getByLabelText('Until February 2027')).toHaveTextContent(/€18\.50/);
  });
});

it('marks a confirmed receipt for review after a currency change', async () => {
  await renderSetting(/^Language and currency/, { receipt: [createReceiptFixture()] });

  await pressButton(/^Currency/);
  await pressControl('radio', /CHF/);
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Receipts');

  expect(await screen.findByText('Needs review')).toBeOnTheScreen();
});

describe('restoring a backup with other rates', () => {
  async function pickBackup() {
    const bytes = await createBackupBytes(await createReportContext());
    const context = await renderSetting(/^Data/, { ratePeriod: [FIRST_PERIOD] });
    context.adapters.filePicker.queueSelection([{ name: 'backup.mensio', bytes }]);
    await pressButton(/^Restore a backup/);
    await pressButton('Choose a file');
    return context;
  }

  it.each([
    [/^The backup’s rates/, REPORT_RATES],
    [/^This phone’s rates/, FIRST_PERIOD],
  ])('keeps the rates chosen with %s', async (optionName, expected) => {
    const context = await pickBackup();

    await pressControl('radio', optionName);
    await pressButton('Restore');

    await screen.findByText('Backup restored');
    expect(await listStoredRecords(context, 'ratePeriod')).toEqual([expected]);
  });
});
