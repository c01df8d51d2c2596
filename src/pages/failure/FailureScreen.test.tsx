import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../../test/support/createTestContext';
import { openTab, pressButton, renderApp } from '../../../test/support/renderApp';

it('starts after Retry when the database first fails to open', async () => {
  const context = await createTestContext();
  jest.spyOn(context.adapters.sqlite, 'openAppDatabase').mockRejectedValueOnce(new Error('locked'));
  await renderApp({}, context);

  await pressButton('Retry');
  await openTab('Month');

  expect(screen.getByRole('tab', { name: 'Month' })).toBeSelected();
});

it('asks for an update when the database is from a newer version', async () => {
  const context = await createTestContext();
  const connection = await context.adapters.sqlite.openAppDatabase();
  await connection.executeScript('PRAGMA user_version = 99');

  await renderApp({}, context);

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});
