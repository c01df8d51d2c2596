import CloudConnection from 'iconsax-react-nativejs/dist/cjs/CloudConnection';
import DocumentUpload from 'iconsax-react-nativejs/dist/cjs/DocumentUpload';
import type { ReactNode } from 'react';
import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ReturningUserSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();

  function openScreen(name: 'JoinSync' | 'Restore'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('onboarding.returning.title')}>
      <DividedList>
        <ListRow
          icon={CloudConnection}
          title={t('onboarding.returning.join')}
          subtitle={t('onboarding.returning.joinHint')}
          onPress={() => openScreen('JoinSync')}
        />
        <ListRow
          icon={DocumentUpload}
          title={t('onboarding.returning.restore')}
          subtitle={t('onboarding.returning.restoreHint')}
          onPress={() => openScreen('Restore')}
        />
      </DividedList>
    </Sheet>
  );
}
