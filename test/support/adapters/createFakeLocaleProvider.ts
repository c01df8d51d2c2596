import type {
  DeviceLocale,
  LocaleProvider,
} from '../../../src/infrastructure/device/localeProvider/LocaleProvider';

interface FakeLocaleProvider extends LocaleProvider {
  setDeviceLocale(changes: Partial<DeviceLocale>): void;
}

export function createFakeLocaleProvider(): FakeLocaleProvider {
  let deviceLocale: DeviceLocale = {
    languageTag: 'en-GB',
    languageCode: 'en',
    regionCode: 'GB',
    currencyCode: 'EUR',
    firstWeekday: 1,
  };
  return {
    getDeviceLocale: () => deviceLocale,
    setDeviceLocale(changes) {
      deviceLocale = { ...deviceLocale, ...changes };
    },
  };
}
