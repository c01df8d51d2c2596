import { useNavigation } from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import type { ReactNode } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { IconButton } from '../IconButton';
import { Header, type HeaderProps } from './Header';

interface BackHeaderProps extends Omit<HeaderProps, 'leading'> {
  /** Replaces closing the screen, for a step within one route. */
  onBack?: () => void;
}

/** A header with a back button. */
export function BackHeader({ onBack, ...headerProps }: BackHeaderProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Header
      {...headerProps}
      leading={
        <IconButton
          icon={ArrowLeft2}
          label={t('common.actions.back')}
          onPress={onBack ?? navigation.goBack}
        />
      }
    />
  );
}
