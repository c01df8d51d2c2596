import { Image } from 'expo-image';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import Mobile from 'iconsax-react-nativejs/dist/cjs/Mobile';
import Scan from 'iconsax-react-nativejs/dist/cjs/Scan';
import ShieldTick from 'iconsax-react-nativejs/dist/cjs/ShieldTick';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocalization } from '../../hooks/useLocalization';

const PRIVACY_TOPICS = [
  { topic: 'storage', icon: Mobile },
  { topic: 'collection', icon: ShieldTick },
  { topic: 'sync', icon: Lock },
  { topic: 'crashReports', icon: Danger },
  { topic: 'recognition', icon: Scan },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useLocalization();
  const { appVersion } = useAdapters().buildConfiguration;

  return (
    <Screen header={<BackHeader title={t('settings.about.title')} />}>
      <Column gap={2} align="center">
        <Image source={require('../../../assets/icon.png')} style={styles.icon} />
        <AppText variant="title">{t('settings.about.appName')}</AppText>
        <AppText variant="caption" tone="neutral" selectable>
          {t('settings.about.version', { version: appVersion })}
        </AppText>
      </Column>
      <Section title={t('settings.about.privacy')}>
        <ListCard>
          {PRIVACY_TOPICS.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              icon={icon}
              tone="recovery"
              title={t(`settings.about.${topic}.title`)}
              subtitle={t(`settings.about.${topic}.message`)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 72, height: 72, marginBottom: 6, borderRadius: 20 },
});
