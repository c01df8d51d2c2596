import type { Icon } from 'iconsax-react-nativejs';
import Mobile from 'iconsax-react-nativejs/dist/cjs/Mobile';
import Moon from 'iconsax-react-nativejs/dist/cjs/Moon';
import Sun1 from 'iconsax-react-nativejs/dist/cjs/Sun1';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { RadioRow } from '../../components/RadioRow';
import { Section } from '../../components/Section';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import type { Appearance } from '../../domain/preferences/Preferences';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { selectPreferences } from '../../redux/selectors';
import { updatePreferences } from '../../services/preferences/preferences';

const OPTIONS: { appearance: Appearance; icon: Icon }[] = [
  { appearance: 'system', icon: Mobile },
  { appearance: 'light', icon: Sun1 },
  { appearance: 'dark', icon: Moon },
];

export function AppearanceScreen(): ReactNode {
  const { t } = useLocalization();
  const preferences = useAppSelector(selectPreferences);
  const savePreferences = useService(updatePreferences);

  return (
    <Screen header={<BackHeader title={t('settings.appearance.title')} />}>
      <Section footnote={t('settings.appearance.hint')}>
        <ListCard>
          {OPTIONS.map(({ appearance, icon }) => (
            <RadioRow
              key={appearance}
              icon={icon}
              tone="leave"
              title={t(`settings.appearance.${appearance}`)}
              isSelected={appearance === preferences.appearance}
              onPress={() => savePreferences({ appearance })}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
