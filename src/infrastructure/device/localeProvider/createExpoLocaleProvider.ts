import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { LocaleProvider } from './LocaleProvider';

// Android appends regional preferences to the tag, as in `en-US-u-fw-mon-mu-celsius`.
const TAG_EXTENSIONS = /-[a-z]-.*$/i;

export function createExpoLocaleProvider(): LocaleProvider {
  return {
    getDeviceLocale() {
      const [{ languageTag, languageCode, regionCode, currencyCode }] = getLocales();
      const [{ firstWeekday }] = getCalendars();
      return {
        languageTag: languageTag.replace(TAG_EXTENSIONS, ''),
        languageCode,
        regionCode,
        currencyCode,
        firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      };
    },
  };
}
