import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import type { Appearance } from '../../domain/preferences/Preferences';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { selectPreferences } from '../../redux/selectors';
import { updatePreferences } from '../../services/preferences/preferences';
import { AppearanceOption } from './AppearanceOption';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceScreen(): ReactNode {
  const { t } = useLocalization();
  const preferences = useAppSelector(selectPreferences);
  const savePreferences = useService(updatePreferences);
  const title = t('settings.appearance.title');

  return (
    <Screen header={<BackHeader title={title} />}>
      <Section footnote={t('settings.appearance.hint')}>
        <Card role="radiogroup" aria-label={title}>
          <Row align="flex-start">
            {APPEARANCES.map((appearance) => (
              <AppearanceOption
                key={appearance}
                appearance={appearance}
                isSelected={appearance === preferences.appearance}
                onPress={() => savePreferences({ appearance })}
              />
            ))}
          </Row>
        </Card>
      </Section>
    </Screen>
  );
}
