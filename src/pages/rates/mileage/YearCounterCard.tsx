import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ProgressBar } from '../../../components/ProgressBar';
import { Column, Row } from '../../../components/Stack';
import { calculateMileageTotal } from '../../../domain/mileage/calculateMileageTotal';
import type { CurrencyCode } from '../../../domain/money/Cents';
import type { TierProgress } from '../../../domain/rates/listTierProgress';
import { useLocalization } from '../../../hooks/useLocalization';

interface YearCounterCardProps {
  counterKm: number;
  tiers: TierProgress[];
  currency: CurrencyCode;
}

function FigureRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible>
      <AppText tone="neutral" isFlexible>
        {label}
      </AppText>
      <AppText variant="bodyStrong" isTabular>
        {value}
      </AppText>
    </Row>
  );
}

/** Draws the yearly counter as one bar for each tier. */
export function YearCounterCard({ counterKm, tiers, currency }: YearCounterCardProps): ReactNode {
  const { t, formatAmount, formatDistance, formatNumber } = useLocalization();
  const nextBoundaryKm = tiers.find((tier) => tier.isCurrent)?.toKm ?? null;
  const { amount } = calculateMileageTotal(tiers, counterKm);

  return (
    <Card>
      <Column accessible gap={0}>
        <AppText variant="caption" tone="neutral">
          {t('rates.mileage.counter')}
        </AppText>
        <AppText variant="display">{formatDistance(counterKm)}</AppText>
      </Column>
      {tiers.length > 1 && (
        <Row aria-hidden gap={4} align="flex-start">
          {tiers.map(({ fromKm, toKm, fraction }) => (
            <Column key={fromKm} gap={5} isFlexible>
              <ProgressBar fraction={fraction} />
              <AppText variant="small" tone="neutral" align="right" numberOfLines={1}>
                {toKm !== null && formatNumber(toKm)}
              </AppText>
            </Column>
          ))}
        </Row>
      )}
      {tiers.length > 0 && (
        <>
          <Divider />
          <FigureRow label={t('rates.mileage.total')} value={formatAmount(amount, currency)} />
        </>
      )}
      {nextBoundaryKm !== null && (
        <FigureRow
          label={t('rates.mileage.untilNextTier')}
          value={formatDistance(nextBoundaryKm - counterKm)}
        />
      )}
    </Card>
  );
}
