import { screen } from '@testing-library/react-native';
import { createMonthArchiveFixture } from '../../../test/support/fixtures';
import { pressButton, renderApp } from '../../../test/support/renderApp';

it('names a later archived month whose total will rise', async () => {
  await renderApp({
    monthArchive: ['2027-03', '2027-04'].map((month) =>
      createMonthArchiveFixture({ month, receiptIds: ['receipt-1'] }),
    ),
  });

  await pressButton(/Reopen/);

  expect(screen.getByText(/moved to April 2027 will count there/)).toBeOnTheScreen();
});
