import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';

export const RESOURCES = {
  en: { translation: en },
  fr: { translation: fr },
  de: { translation: de },
};
