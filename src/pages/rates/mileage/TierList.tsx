import Car from 'iconsax-react-nativejs/dist/cjs/Car';
import type { ReactNode } from 'react';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { CurrencyCode } from '../../../domain/money/Cents';
import type { TierProgress } from '../../../domain/rates/listTierProgress';
import { useLocalization } from '../../../hooks/useLocalization';
import { describeTierRange, describeTierRate } from './describeTier';

interface TierListProps {
  tiers: TierProgress[];
  currency: CurrencyCode;
}

export function TierList({ tiers, currency }: TierListProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const isProgressive = tiers.length > 1;

  if (tiers.length === 0) {
    return (
      <EmptyState
        icon={Car}
        tone="success"
        title={t('rates.mileage.emptyTitle')}
        message={t('rates.mileage.emptyMessage')}
      />
    );
  }
  return (
    <Section
      title={t('rates.tiers.title')}
      footnote={isProgressive ? t('rates.tiers.hint') : undefined}
    >
      <ListCard>
        {tiers.map((tier) => (
          <ListRow
            key={tier.fromKm}
            title={describeTierRange(tier.fromKm, tier.toKm, localization)}
            subtitle={describeTierRate(tier, currency, localization)}
            trailing={
              isProgressive &&
              tier.isCurrent && <Badge label={t('rates.tiers.current')} tone="success" />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
