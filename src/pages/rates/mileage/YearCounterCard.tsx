import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Column, Row } from '../../../components/Stack';
import { calculateMileageTotal } from '../../../domain/mileage/calculateMileageTotal';
import type { CurrencyCode } from '../../../domain/money/Cents';
import type { TierProgress } from '../../../domain/rates/listTierProgress';
import { useLocalization } from '../../../hooks/useLocalization';

interface YearCounterCardProps {
  year: number;
  counterKm: number;
  tiers: TierProgress[];
  currency: CurrencyCode;
  onChangeYear: (year: number) => void;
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
export function YearCounterCard({
  year,
  counterKm,
  tiers,
  currency,
  onChangeYear,
}: YearCounterCardProps): ReactNode {
  const { t, formatAmount, formatDistance, formatNumber } = useLocalization();
  const nextBoundaryKm = tiers.find((tier) => tier.isCurrent)?.toKm ?? null;
  const { amount } = calculateMileageTotal(tiers, counterKm);

  return (
    <Card>
      <Row gap={6} align="flex-start">
        <Column accessible gap={0} isFlexible>
          <AppText variant="caption" tone="neutral">
            {t('rates.mileage.counter', { year })}
          </AppText>
          <AppText variant="headline">{formatDistance(counterKm)}</AppText>
        </Column>
        <IconButton
          icon={ArrowLeft2}
          label={t('rates.mileage.previousYear')}
          onPress={() => onChangeYear(year - 1)}
        />
        <IconButton
          icon={ArrowRight2}
          label={t('rates.mileage.nextYear')}
          onPress={() => onChangeYear(year + 1)}
        />
      </Row>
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
