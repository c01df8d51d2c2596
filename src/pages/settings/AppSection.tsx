import Global from 'iconsax-react-nativejs/dist/cjs/Global';
import Moon from 'iconsax-react-nativejs/dist/cjs/Moon';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMonth } from '../../hooks/useCurrentMonth';
import { useLocalization } from '../../hooks/useLocalization';
import { useRatePeriod } from '../../hooks/useRatePeriod';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { getCurrencySymbol } from '../../i18n/searchCurrencies';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectPreferences } from '../../redux/selectors';
import { RemindersRow } from './RemindersRow';

export function AppSection(): ReactNode {
  const { t, locale } = useLocalization();
  const navigation = useAppNavigation();
  const { language, appearance } = useAppSelector(selectPreferences);
  const { currency } = useRatePeriod(useCurrentMonth());

  return (
    <Section title={t('settings.home.app')}>
      <ListCard>
        <ListRow
          icon={Global}
          tone="leave"
          title={t('settings.languageAndCurrency.title')}
          subtitle={`${LANGUAGE_NAMES[language]}, ${getCurrencySymbol(locale, currency)}`}
          onPress={() => navigation.navigate('LanguageAndCurrency')}
        />
        <RemindersRow />
        <ListRow
          icon={Moon}
          tone="leave"
          title={t('settings.appearance.title')}
          value={t(`settings.appearance.${appearance}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
      </ListCard>
    </Section>
  );
}
