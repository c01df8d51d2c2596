import type { ReactNode } from 'react';
import { FormScreen } from '../../../components/form/FormScreen';
import { useLocalization } from '../../../hooks/useLocalization';
import type { ScreenProps } from '../../../navigation/RootParamList';
import { useRateEditor } from '../useRateEditor';
import { PresetPicker } from './PresetPicker';
import { TierFields } from './TierFields';
import {
  createTierSchema,
  EMPTY_TIER,
  formatTiers,
  parseTiers,
  validateBoundaries,
} from './tierForm';

export function MileageTiersScreen({ route }: ScreenProps<'MileageTiers'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { period, subtitle, rangeDialog, saveRates } = useRateEditor(route.params);
  const { currency, mileageTiers } = period;

  return (
    <FormScreen
      title={t('rates.tiers.title')}
      subtitle={subtitle}
      initialValues={{
        tiers: mileageTiers.length > 0 ? formatTiers(mileageTiers, localization) : [EMPTY_TIER],
      }}
      validationSchema={createTierSchema(localization)}
      validate={(values) => validateBoundaries(values, localization)}
      onSave={({ tiers }) => saveRates({ mileageTiers: parseTiers(tiers) })}
    >
      {({ setValues }) => (
        <>
          <PresetPicker
            currency={currency}
            onSelect={(tiers) => setValues({ tiers: formatTiers(tiers, localization) })}
          />
          <TierFields currency={currency} />
          {rangeDialog}
        </>
      )}
    </FormScreen>
  );
}
