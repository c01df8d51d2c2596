import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import type { Language } from '../domain/preferences/Language';
import type { Appearance } from '../domain/preferences/Preferences';
import { useAdapters } from '../hooks/useAdapters';
import { LocalizationContext } from '../hooks/useLocalization';
import { createLocalization } from '../i18n/createLocalization';
import { i18n } from '../i18n/i18n';
import { DEFAULT_LOCALES } from '../i18n/languages';
import { ColorSchemeContext } from '../theme/useTheme';

interface PreferencesProviderProps {
  language: Language;
  appearance: Appearance;
  children: ReactNode;
}

/** Applies a language and an appearance to `children`. */
export function PreferencesProvider({
  language,
  appearance,
  children,
}: PreferencesProviderProps): ReactNode {
  const { localeProvider, systemUi } = useAdapters();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const { t } = useTranslation('translation', { i18n, lng: DEFAULT_LOCALES[language] });
  const localization = useMemo(
    () => createLocalization(language, localeProvider.getDeviceLocale(), t),
    [language, localeProvider, t],
  );

  useEffect(() => systemUi.setAppearance(appearance), [appearance, systemUi]);

  return (
    <LocalizationContext value={localization}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ColorSchemeContext>
    </LocalizationContext>
  );
}
