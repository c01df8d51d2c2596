import { useNavigation } from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import type { ReactNode } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { IconButton } from '../IconButton';
import { Header, type HeaderProps } from './Header';

/** The header of a pushed screen. */
export function BackHeader(headerProps: Omit<HeaderProps, 'leading'>): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Header
      {...headerProps}
      leading={
        <IconButton
          icon={ArrowLeft2}
          label={t('common.actions.back')}
          onPress={navigation.goBack}
        />
      }
    />
  );
}
