import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { RadioRow } from '../../components/RadioRow';
import { Section } from '../../components/Section';
import type { RatePeriod } from '../../domain/rates/RatePeriod';
import { useLocalization } from '../../hooks/useLocalization';
import type { Localization } from '../../i18n/createLocalization';
import type { RateConflict, RateSource } from '../../services/backup/findRateConflict';

interface RateSourceSectionProps {
  conflict: RateConflict;
  value: RateSource | undefined;
  onChange: (source: RateSource) => void;
}

const RATE_SOURCES: RateSource[] = ['backup', 'phone'];

function describePeriod(
  period: RatePeriod,
  { t, formatAmount, formatPercentage, formatRate }: Localization,
): string {
  const { currency, pctBooks, pctReadingCourses, pctEquipment } = period;
  const [firstTier] = period.mileageTiers;
  return [
    t('backup.rates.perDay', { amount: formatAmount(period.dailyAllowance, currency) }),
    firstTier && t('rates.tiers.perKm', { rate: formatRate(firstTier.ratePerKm, currency) }),
    ...[pctBooks, pctReadingCourses, pctEquipment].map((value) => formatPercentage(value)),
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
  return (
    <Section title={t('backup.rates.title')} footnote={t('backup.rates.hint')}>
      <ListCard>
        {RATE_SOURCES.map((source) => {
          const latestPeriod = conflict.periodsBySource[source].at(-1);
          return (
            <RadioRow
              key={source}
              title={t(`backup.rates.${source}`)}
              subtitle={latestPeriod && describePeriod(latestPeriod, localization)}
              isSelected={source === value}
              onPress={() => onChange(source)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
