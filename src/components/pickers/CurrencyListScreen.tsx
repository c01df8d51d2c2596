import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CurrencyCode } from '../../domain/money/Cents';
import { useLocalization } from '../../hooks/useLocalization';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';
import { listCurrencies, searchCurrencies } from '../../i18n/searchCurrencies';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { CardSegment } from '../CardSegment';
import { EmptyState } from '../EmptyState';
import { RadioRow } from '../RadioRow';
import { TextField } from '../form/TextField';
import { ListScreen } from '../screen/ListScreen';
import type { ScreenChromeProps } from '../screen/ScreenFrame';

interface CurrencyListScreenProps extends ScreenChromeProps {
  value: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
}

/** A searchable list of currencies. The initial `value` stays at the top. */
export function CurrencyListScreen({
  header,
  footer,
  value,
  onChange,
}: CurrencyListScreenProps): ReactNode {
  const { t, locale } = useLocalization();
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const [initialValue] = useState(value);
  const currencies = useMemo(() => listCurrencies(locale, initialValue), [locale, initialValue]);
  const matches = searchCurrencies(currencies, query);

  return (
    <ListScreen
      header={
        <View style={styles.header}>
          {header}
          <TextField
            label={t('common.currency.search')}
            placeholder={t('common.currency.searchHint')}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
            accessory={<SearchNormal1 size={20} color={colors.secondaryText} />}
          />
        </View>
      }
      footer={footer}
      data={matches}
      keyExtractor={({ code }) => code}
      renderItem={({ item: { code, name, symbol }, index }) => (
        <CardSegment index={index} itemCount={matches.length}>
          <RadioRow
            title={capitalizeFirstLetter(name)}
            subtitle={symbol === code ? code : `${code} · ${symbol}`}
            isSelected={code === value}
            onPress={() => onChange(code)}
          />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchNormal1}
          title={t('common.currency.noMatchTitle')}
          message={t('common.currency.noMatchMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.gap } });
