import { screen } from '@testing-library/react-native';
import { createFakeLocaleProvider } from '../../../test/support/adapters/createFakeLocaleProvider';
import { createTestContext } from '../../../test/support/createTestContext';
import { enterText, launchApp, pressButton, pressControl } from '../../../test/support/renderApp';
import { listStoredRecords } from '../../../test/support/seedRecords';

async function launchFreshInstall(deviceLocale = {}) {
  const localeProvider = createFakeLocaleProvider();
  localeProvider.setDeviceLocale(deviceLocale);
  const context = await createTestContext({ localeProvider });
  await launchApp(context);
  return context;
}

it.each([
  [{ languageTag: 'fr-CH', languageCode: 'fr' }, 'Français'],
  [{ languageTag: 'it-IT', languageCode: 'it' }, 'English'],
])('preselects the language for the device %j', async (deviceLocale, name) => {
  await launchFreshInstall(deviceLocale);

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

it("preselects the region's currency", async () => {
  await launchFreshInstall({ currencyCode: 'CHF' });

  await pressButton('Continue');

  expect(await screen.findByRole('radio', { name: /Swiss franc/ })).toBeChecked();
});

it('stores a currency that is found by its name', async () => {
  const context = await launchFreshInstall();
  await pressButton('Continue');

  await enterText('Search currencies', 'romanian');
  await pressControl('radio', /RON/);
  await pressButton('Continue');
  await pressButton('Get started');

  expect(await listStoredRecords(context, 'ratePeriod')).toMatchObject([{ currency: 'RON' }]);
});

it('leads to Today with the first category', async () => {
  await launchFreshInstall();
  await pressButton('Continue');
  await pressButton('Continue');

  await enterText('First category', 'Research');
  await pressButton('Get started');

  expect(await screen.findByLabelText('Hours for Research')).toBeOnTheScreen();
});
