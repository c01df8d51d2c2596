import { screen } from '@testing-library/react-native';
import { createDayEntryFixture, createDayTypeFixture } from '../../../test/support/fixtures';
import { openTab, pressButton, pressControl, renderApp } from '../../../test/support/renderApp';
import { listStoredRecords } from '../../../test/support/seedRecords';

async function renderMonth(dayEntry = []) {
  const context = await renderApp({ dayType: [createDayTypeFixture()], dayEntry });
  await openTab('Month');
  return context;
}

it('shows every day as empty on a fresh install', async () => {
  await renderMonth();

  expect(await screen.findAllByLabelText(/March 2027, Empty$/)).toHaveLength(31);
});

it('applies a day type to the column of a weekday', async () => {
  const context = await renderMonth();

  await pressButton('Select column: Thursday');
  await pressButton('Apply to 4 days');

  const days = await listStoredRecords(context, 'dayEntry');
  expect(days.map((day) => day.date)).toEqual([
    '2027-03-04',
    '2027-03-11',
    '2027-03-18',
    '2027-03-25',
  ]);
});

it('asks once with the count of non-empty days', async () => {
  await renderMonth([
    createDayEntryFixture({ date: '2027-03-04' }),
    createDayEntryFixture({ date: '2027-03-11' }),
  ]);

  await pressButton('Select column: Thursday');
  await pressButton('Apply to 4 days');

  expect(screen.getByText('Replace 2 days that are already filled in?')).toBeOnTheScreen();
});

it('fills the month from a usual week that is set on first use', async () => {
  const context = await renderMonth();
  await pressButton('Fill month');
  await pressButton(/^Monday/);
  await pressControl('switch', 'Same from Monday to Friday');
  await pressControl('radio', /Course day/);
  await pressButton('Done');

  await pressButton('Fill 23 days');

  expect(await listStoredRecords(context, 'dayEntry')).toHaveLength(23);
});

it('checks one day from the list of unchecked days', async () => {
  const context = await renderMonth([
    createDayEntryFixture({ date: '2027-03-04' }),
    createDayEntryFixture({ date: '2027-03-11' }),
  ]);
  await pressButton('2 days to check');

  await pressButton('Mark Thu 4 Mar checked');

  expect(await listStoredRecords(context, 'dayEntry')).toMatchObject([
    { status: 'checked' },
    { status: 'draft' },
  ]);
});
