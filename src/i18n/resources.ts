import { bg } from './locales/bg';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';
import { ro } from './locales/ro';
import { ru } from './locales/ru';
import { uk } from './locales/uk';

export const RESOURCES = {
  bg: { translation: bg },
  de: { translation: de },
  en: { translation: en },
  es: { translation: es },
  fr: { translation: fr },
  pt: { translation: pt },
  ro: { translation: ro },
  ru: { translation: ru },
  uk: { translation: uk },
};
