// Hermes has no Intl.PluralRules. Without it i18next knows only the forms "one" and "other".
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { addFrenchOrdinal } from './addFrenchOrdinal';
import { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: RESOURCES,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders plain text, and the PDF template escapes its own values.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('frenchDay', (day: number) => addFrenchOrdinal(String(day)));
