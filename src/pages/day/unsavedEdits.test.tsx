import { screen } from '@testing-library/react-native';
import { createCategoryFixture, createMonthArchiveFixture } from '../../../test/support/fixtures';
import {
  enterText,
  launchApp,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { listStoredRecords, seedRecords } from '../../../test/support/seedRecords';

async function leaveAppWithInvalidDay() {
  const context = await renderApp({ category: [createCategoryFixture()] });
  await enterText('Hours for Teaching', '7.3');
  await enterText('Route and purpose', 'Home to campus');
  await runAndSettle(() => context.adapters.lifecycle.emitEvent('background'));
  return context;
}

async function restartApp(context) {
  await runAndSettle(screen.unmount);
  await launchApp(context);
}

describe('after a restart', () => {
  it('shows the input of an invalid day', async () => {
    await restartApp(await leaveAppWithInvalidDay());

    expect(screen.getByLabelText('Hours for Teaching')).toHaveDisplayValue('7.3');
    expect(screen.getByLabelText('Route and purpose')).toHaveDisplayValue('Home to campus');
  });

  it('has not saved the invalid day', async () => {
    const context = await leaveAppWithInvalidDay();

    await restartApp(context);

    expect(await listStoredRecords(context, 'dayEntry')).toEqual([]);
  });

  it('opens on the invalid day when the date has changed', async () => {
    const context = await leaveAppWithInvalidDay();
    context.adapters.clock.setTime('2027-04-20T08:00');

    await restartApp(context);

    expect(screen.getByText('18 March 2027')).toBeOnTheScreen();
  });

  it('opens on today when the month of the invalid day is archived', async () => {
    const context = await leaveAppWithInvalidDay();
    await seedRecords(context, { monthArchive: [createMonthArchiveFixture({ month: '2027-03' })] });
    context.adapters.clock.setTime('2027-04-20T08:00');

    await restartApp(context);

    expect(screen.getByText('20 April 2027')).toBeOnTheScreen();
  });

  it('shows the input once its archived month is reopened', async () => {
    const context = await leaveAppWithInvalidDay();
    await seedRecords(context, { monthArchive: [createMonthArchiveFixture({ month: '2027-03' })] });
    await restartApp(context);

    await pressButton(/Reopen/);
    await pressButton('Reopen month');

    expect(screen.getByLabelText('Hours for Teaching')).toHaveDisplayValue('7.3');
  });

  it('does not bring back input that the user has corrected', async () => {
    const context = await leaveAppWithInvalidDay();
    await enterText('Hours for Teaching', '7.5');
    await pressButton('Save');

    await restartApp(context);

    expect(screen.getByLabelText('Hours for Teaching')).toHaveDisplayValue('7.5');
  });
});
