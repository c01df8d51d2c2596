import Devices from 'iconsax-react-nativejs/dist/cjs/Devices';
import ScanBarcode from 'iconsax-react-nativejs/dist/cjs/ScanBarcode';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function DevicesSection({ canAddDevice }: { canAddDevice: boolean }): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <Section title={t('sync.devices')}>
      <ListCard>
        {canAddDevice && (
          <ListRow
            icon={Devices}
            tone="leave"
            title={t('sync.addDevice.title')}
            subtitle={t('sync.addDevice.hint')}
            onPress={() => navigation.navigate('AddDevice')}
          />
        )}
        <ListRow
          icon={ScanBarcode}
          tone="leave"
          title={t('onboarding.returning.join')}
          subtitle={t('onboarding.returning.joinHint')}
          onPress={() => navigation.navigate('JoinSync')}
        />
      </ListCard>
    </Section>
  );
}
