import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { RadioRow } from '../../components/RadioRow';
import { Section } from '../../components/Section';
import type { NamedCategory } from '../../domain/catalog/Category';
import type { RatePeriod } from '../../domain/rates/RatePeriod';
import { useCatalog } from '../../hooks/useCatalog';
import { useLocalization } from '../../hooks/useLocalization';
import type { Localization } from '../../i18n/createLocalization';
import { describePercentages } from '../../i18n/describePercentages';
import type { RateConflict, RateSource } from '../../services/backup/findRateConflict';

interface RateSourceSectionProps {
  conflict: RateConflict;
  value: RateSource | undefined;
  onChange: (source: RateSource) => void;
}

const RATE_SOURCES: RateSource[] = ['backup', 'phone'];

function describePeriod(
  period: RatePeriod,
  categories: NamedCategory[],
  localization: Localization,
): string {
  const { t, formatAmount, formatRate } = localization;
  const { currency } = period;
  const [firstTier] = period.mileageTiers;
  return [
    t('backup.rates.perDay', { amount: formatAmount(period.dailyAllowance, currency) }),
    firstTier && t('rates.tiers.perKm', { rate: formatRate(firstTier.ratePerKm, currency) }),
    ...describePercentages(period, categories, localization),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function RateSourceSection({
  conflict,
  value,
  onChange,
}: RateSourceSectionProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { categories } = useCatalog();
  return (
    <Section title={t('backup.rates.title')} footnote={t('backup.rates.hint')}>
      <ListCard>
        {RATE_SOURCES.map((source) => {
          const latestPeriod = conflict.periodsBySource[source].at(-1);
          return (
            <RadioRow
              key={source}
              title={t(`backup.rates.${source}`)}
              subtitle={latestPeriod && describePeriod(latestPeriod, categories, localization)}
              isSelected={source === value}
              onPress={() => onChange(source)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
