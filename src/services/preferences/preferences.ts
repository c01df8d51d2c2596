import type { Language } from '../../domain/preferences/Language';
import type { Preferences } from '../../domain/preferences/Preferences';
import { createLocalization, type Localization } from '../../i18n/createLocalization';
import { getDeviceLanguage } from '../../i18n/languages';
import {
  readDeviceSetting,
  updateDeviceSetting,
  type DeviceSetting,
} from '../../infrastructure/database/deviceSettings';
import type { ServiceContext } from '../ServiceContext';

export const PREFERENCES_SETTING: DeviceSetting<Preferences> = {
  key: 'preferences',
  defaultValue: { language: null, appearance: 'system', isOnboarded: false },
};

export interface ResolvedPreferences extends Preferences {
  language: Language;
}

export async function loadPreferences({
  database,
  adapters,
}: ServiceContext): Promise<ResolvedPreferences> {
  const preferences = await database.read((session) =>
    readDeviceSetting(session, PREFERENCES_SETTING),
  );
  const deviceLanguage = getDeviceLanguage(adapters.localeProvider.getDeviceLocale());
  return { ...preferences, language: preferences.language ?? deviceLanguage };
}

export function updatePreferences(
  { database }: ServiceContext,
  changes: Partial<Preferences>,
): Promise<void> {
  return database.write((transaction) =>
    updateDeviceSetting(transaction, PREFERENCES_SETTING, changes),
  );
}

/** Returns the translations and formats for text that a service produces. */
export async function loadLocalization(context: ServiceContext): Promise<Localization> {
  const { language } = await loadPreferences(context);
  return createLocalization(language, context.adapters.localeProvider.getDeviceLocale());
}
