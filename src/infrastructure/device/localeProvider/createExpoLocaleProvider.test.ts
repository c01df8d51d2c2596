import { getCalendars, getLocales } from 'expo-localization';
import { createExpoLocaleProvider } from './createExpoLocaleProvider';

jest.mock('expo-localization');

function getDeviceLocale({ languageTag = 'en-US', firstWeekday = 1 }) {
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ firstWeekday }]);
  return createExpoLocaleProvider().getDeviceLocale();
}

it.each([
  ['en-US-u-fw-mon-mu-celsius', 'en-US'],
  ['de-u-nu-latn', 'de'],
  ['zh-Hans-CN', 'zh-Hans-CN'],
])('returns %s without extensions', (languageTag, expected) => {
  expect(getDeviceLocale({ languageTag }).languageTag).toBe(expected);
});

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts the firstWeekday %s to the weekday index %i', (firstWeekday, expected) => {
  expect(getDeviceLocale({ firstWeekday }).firstWeekday).toBe(expected);
});
