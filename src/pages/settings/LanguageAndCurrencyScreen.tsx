import Coin from 'iconsax-react-nativejs/dist/cjs/Coin';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { LanguageGrid } from '../../components/pickers/LanguageGrid';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { getMonth } from '../../domain/calendar/IsoMonth';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useRatePeriod } from '../../hooks/useRatePeriod';
import type { ScreenProps } from '../../navigation/RootParamList';
import { selectToday } from '../../redux/slices/calendarSlice';

const EXAMPLE_AMOUNT_CENTS = 123_450;

export function LanguageAndCurrencyScreen({
  navigation,
}: ScreenProps<'LanguageAndCurrency'>): ReactNode {
  const { t, formatAmount, formatDate } = useLocalization();
  const today = useAppSelector(selectToday);
  const { currency } = useRatePeriod(getMonth(today));
  const formatExample = t('settings.languageAndCurrency.formatExample', {
    date: formatDate(today, 'numeric'),
    amount: formatAmount(EXAMPLE_AMOUNT_CENTS, currency),
  });

  return (
    <Screen header={<BackHeader title={t('settings.languageAndCurrency.title')} />}>
      <Section title={t('common.language')} footnote={formatExample}>
        <LanguageGrid />
      </Section>
      <Section
        title={t('settings.languageAndCurrency.claims')}
        footnote={t('settings.languageAndCurrency.currencyHint')}
      >
        <ListCard>
          <ListRow
            icon={Coin}
            tone="leave"
            title={t('rates.currency.title')}
            value={currency}
            onPress={() => navigation.navigate('ClaimCurrency')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
