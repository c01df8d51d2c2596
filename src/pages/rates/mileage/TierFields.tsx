import { useFormikContext } from 'formik';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import { Fragment, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { findDecreasingBoundaries } from '../../../domain/mileage/findDecreasingBoundaries';
import type { CurrencyCode } from '../../../domain/money/Cents';
import { useLocalization } from '../../../hooks/useLocalization';
import { TierCard } from './TierCard';
import { EMPTY_TIER, parseTiers, removeTier, type TierFormValues } from './tierForm';

export function TierFields({ currency }: { currency: CurrencyCode }): ReactNode {
  const { t, formatAmount, formatDistance } = useLocalization();
  const { values, isValid, setValues } = useFormikContext<TierFormValues>();
  const tiers = parseTiers(values.tiers);
  const decreasingBoundaries = isValid ? findDecreasingBoundaries(tiers) : [];

  return (
    <>
      {tiers.map((_, index) => {
        const boundary = decreasingBoundaries.find(({ tierIndex }) => tierIndex === index);
        return (
          <Fragment key={index}>
            <TierCard
              tiers={tiers}
              index={index}
              currency={currency}
              onRemove={() => setValues({ tiers: removeTier(values.tiers, index) })}
            />
            {boundary && (
              <Banner
                title={t('rates.tiers.decreaseTitle', {
                  distance: formatDistance(boundary.boundaryKm),
                })}
                message={t('rates.tiers.decreaseMessage', {
                  before: formatAmount(boundary.totalBefore, currency),
                  after: formatAmount(boundary.totalAfter, currency),
                  difference: formatAmount(boundary.totalBefore - boundary.totalAfter, currency),
                })}
              />
            )}
          </Fragment>
        );
      })}
      <Section footnote={t(tiers.length > 0 ? 'rates.tiers.hint' : 'rates.tiers.emptyHint')}>
        <Button
          label={t('rates.tiers.add')}
          variant="accent"
          icon={Add}
          onPress={() => setValues({ tiers: [...values.tiers, EMPTY_TIER] })}
        />
      </Section>
    </>
  );
}
