import { createContext } from 'react';
import type { Localization } from '../i18n/createLocalization';
import { useRequiredContext } from './useRequiredContext';

export const LocalizationContext = createContext<Localization | null>(null);

/** Returns `t` and the formatters of the app's language. */
export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationContext');
}
