import Magicpen from 'iconsax-react-nativejs/dist/cjs/Magicpen';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { DividedList } from '../../../components/DividedList';
import { ListRow } from '../../../components/ListRow';
import { Column } from '../../../components/Stack';
import { SwitchRow } from '../../../components/SwitchRow';
import { Sheet } from '../../../components/overlay/Sheet';
import type { MileageTier } from '../../../domain/mileage/MileageTier';
import { MILEAGE_PRESETS, type MileagePreset } from '../../../domain/mileage/mileagePresets';
import type { CurrencyCode } from '../../../domain/money/Cents';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import type { Localization } from '../../../i18n/createLocalization';

interface PresetPickerProps {
  currency: CurrencyCode;
  onSelect: (tiers: MileageTier[]) => void;
}

const LOWEST_HORSEPOWER = 3;
const HIGHEST_HORSEPOWER = 7;

function getPresetName(
  { countryCode, fiscalHorsepower }: MileagePreset,
  { t }: Localization,
): string {
  const country = t(`rates.presets.countries.${countryCode}`);
  const values = { country, horsepower: fiscalHorsepower };
  switch (fiscalHorsepower) {
    case null:
      return country;
    case LOWEST_HORSEPOWER:
      return t('rates.presets.horsepowerOrLess', values);
    case HIGHEST_HORSEPOWER:
      return t('rates.presets.horsepowerOrMore', values);
    default:
      return t('rates.presets.horsepower', values);
  }
}

/** A row that opens the national scales in a sheet. */
export function PresetPicker({ currency, onSelect }: PresetPickerProps): ReactNode {
  const localization = useLocalization();
  const { t, formatMonth, formatRate } = localization;
  const { confirmAction } = useDialogs();
  const [isOpen, setIsOpen] = useState(false);
  const [isElectric, setIsElectric] = useState(false);

  function getTiers({ tiers, electricTiers }: MileagePreset): MileageTier[] {
    return isElectric && electricTiers ? electricTiers : tiers;
  }

  function describePreset(preset: MileagePreset): string {
    const rates = getTiers(preset).map(({ ratePerKm }) => formatRate(ratePerKm, preset.currency));
    return [
      t('rates.tiers.perKm', { rate: rates.join(' · ') }),
      t('rates.range.from', { start: formatMonth(preset.appliesFrom, 'withYear') }),
    ].join('\n');
  }

  function confirmCurrency(presetCurrency: CurrencyCode): Promise<boolean> {
    return confirmAction({
      title: t('rates.presets.currencyTitle', { presetCurrency }),
      message: t('rates.presets.currencyMessage', { currency }),
      confirmLabel: t('common.actions.continue'),
    });
  }

  async function selectPreset(preset: MileagePreset): Promise<void> {
    setIsOpen(false);
    if (preset.currency === currency || (await confirmCurrency(preset.currency))) {
      onSelect(getTiers(preset));
    }
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={Magicpen}
          tone="success"
          title={t('rates.presets.open')}
          subtitle={t('rates.presets.openHint')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <Sheet isOpen={isOpen} title={t('rates.presets.title')} onClose={() => setIsOpen(false)}>
        <Column gap={6}>
          <Banner title={t('rates.presets.checkTitle')} message={t('rates.presets.checkMessage')} />
          <DividedList>
            <SwitchRow
              title={t('rates.presets.electric')}
              subtitle={t('rates.presets.electricHint')}
              isOn={isElectric}
              onChange={setIsElectric}
            />
            {MILEAGE_PRESETS.map((preset) => (
              <ListRow
                key={preset.id}
                title={getPresetName(preset, localization)}
                subtitle={describePreset(preset)}
                onPress={() => selectPreset(preset)}
              />
            ))}
          </DividedList>
        </Column>
      </Sheet>
    </>
  );
}
