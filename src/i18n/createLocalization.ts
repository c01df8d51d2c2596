import type { TFunction } from 'i18next';
import type { WeekdayIndex } from '../domain/calendar/IsoDate';
import type { Language } from '../domain/preferences/Language';
import type { DeviceLocale } from '../infrastructure/device/localeProvider/LocaleProvider';
import { getFormatters, type Formatters } from './getFormatters';
import { i18n } from './i18n';
import { DEFAULT_LOCALES } from './languages';

const MONDAY: WeekdayIndex = 1;

/** The translations and formats of one language. */
export interface Localization extends Formatters {
  language: Language;
  /** The BCP 47 tag that formats dates and numbers. */
  locale: string;
  firstWeekday: WeekdayIndex;
  t: TFunction;
  /** 7.5 h */
  formatHours(hours: number): string;
  /** 42 km */
  formatDistance(km: number): string;
}

export function createLocalization(
  language: Language,
  deviceLocale: DeviceLocale,
  // The regional tag selects the plural rules: pt-PT treats zero as plural and pt does not.
  t: TFunction = i18n.getFixedT(DEFAULT_LOCALES[language]),
): Localization {
  const usesDeviceLocale = deviceLocale.languageCode === language;
  const locale = usesDeviceLocale ? deviceLocale.languageTag : DEFAULT_LOCALES[language];
  const formatters = getFormatters(locale);
  return {
    ...formatters,
    language,
    locale,
    firstWeekday: usesDeviceLocale ? deviceLocale.firstWeekday : MONDAY,
    t,
    formatHours: (hours) => t('common.units.hours', { value: formatters.formatNumber(hours) }),
    formatDistance: (km) => t('common.units.km', { value: formatters.formatNumber(km) }),
  };
}
