import { LANGUAGES, type Language } from '../domain/preferences/Language';
import type { DeviceLocale } from '../infrastructure/device/localeProvider/LocaleProvider';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  pt: 'Português',
  ro: 'Română',
  ru: 'Русский',
  uk: 'Українська',
  bg: 'Български',
};

/** The format locale for a language that differs from the device's. */
export const DEFAULT_LOCALES: Record<Language, string> = {
  en: 'en-GB',
  fr: 'fr-FR',
  de: 'de-DE',
  es: 'es-ES',
  pt: 'pt-PT',
  ro: 'ro-RO',
  ru: 'ru-RU',
  uk: 'uk-UA',
  bg: 'bg-BG',
};

export function getDeviceLanguage({ languageCode }: DeviceLocale): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}
