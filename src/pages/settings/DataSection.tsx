import Driver from 'iconsax-react-nativejs/dist/cjs/Driver';
import FolderOpen from 'iconsax-react-nativejs/dist/cjs/FolderOpen';
import InfoCircle from 'iconsax-react-nativejs/dist/cjs/InfoCircle';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectSettings } from '../../redux/selectors';
import { SyncRow } from './SyncRow';

export function DataSection(): ReactNode {
  const { t, formatNumber } = useLocalization();
  const navigation = useAppNavigation();
  const { archivedMonths } = useAppSelector(selectSettings);
  const { appVersion } = useAdapters().buildConfiguration;

  return (
    <Section title={t('settings.home.yourData')}>
      <ListCard>
        <SyncRow />
        <ListRow
          icon={FolderOpen}
          tone="recovery"
          title={t('settings.home.archives')}
          value={formatNumber(archivedMonths.length)}
          onPress={() => navigation.navigate('Archives')}
        />
        <ListRow
          icon={Driver}
          tone="recovery"
          title={t('settings.home.data')}
          subtitle={t('settings.home.dataHint')}
          onPress={() => navigation.navigate('Data')}
        />
        <ListRow
          icon={InfoCircle}
          tone="recovery"
          title={t('settings.about.title')}
          value={appVersion}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Section>
  );
}
