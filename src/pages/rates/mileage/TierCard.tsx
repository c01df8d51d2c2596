import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { FormNumberField } from '../../../components/form/FormNumberField';
import type { MileageTier } from '../../../domain/mileage/MileageTier';
import type { CurrencyCode } from '../../../domain/money/Cents';
import { useLocalization } from '../../../hooks/useLocalization';
import { getCurrencySymbol } from '../../../i18n/searchCurrencies';
import { describeTierRange } from './describeTier';

interface TierCardProps {
  /** The form's tiers. A boundary that is not yet valid is `null`. */
  tiers: MileageTier[];
  index: number;
  currency: CurrencyCode;
  onRemove: () => void;
}

/** The fields of one tier. It starts where the previous one ends, so no gap can be entered. */
export function TierCard({ tiers, index, currency, onRemove }: TierCardProps): ReactNode {
  const localization = useLocalization();
  const { t, locale } = localization;
  const number = index + 1;
  const title = t('rates.tiers.tier', { number });
  const isLast = number === tiers.length;
  const fromKm = index === 0 ? 0 : (tiers[index - 1]?.toKm ?? null);
  const toKm = tiers[index]?.toKm ?? null;
  const hasRange = fromKm !== null && (isLast || (toKm !== null && toKm > fromKm));
  const currencySymbol = getCurrencySymbol(locale, currency);

  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Column gap={0} isFlexible>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {hasRange && (
            <AppText variant="caption" tone="neutral">
              {describeTierRange(fromKm, toKm, localization)}
            </AppText>
          )}
        </Column>
        <IconButton
          icon={Trash}
          tone="neutral"
          label={t('rates.tiers.remove', { number })}
          onPress={onRemove}
        />
      </Row>
      {!isLast && (
        <FormNumberField
          name={`tiers.${index}.toKm`}
          label={t('rates.tiers.limit')}
          unit={t('common.units.kmSymbol')}
        />
      )}
      <Row align="flex-start" isWrapping>
        <View style={styles.field}>
          <FormNumberField
            name={`tiers.${index}.ratePerKm`}
            label={t('rates.tiers.rate')}
            unit={currencySymbol}
          />
        </View>
        <View style={styles.field}>
          <FormNumberField
            name={`tiers.${index}.fixedAmount`}
            label={t('rates.tiers.fixedAmount')}
            placeholder={localization.formatPlainAmount(0)}
            unit={currencySymbol}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1, flexBasis: 130 } });
