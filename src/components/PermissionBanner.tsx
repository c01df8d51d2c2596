import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { useAdapters } from '../hooks/useAdapters';
import { useLocalization } from '../hooks/useLocalization';
import { Banner } from './Banner';

interface PermissionBannerProps {
  title: string;
  message: string;
  icon: Icon;
}

/** Explains a denied permission and opens system settings. */
export function PermissionBanner(bannerProps: PermissionBannerProps): ReactNode {
  const { t } = useLocalization();
  const { permissions } = useAdapters();
  return (
    <Banner
      {...bannerProps}
      actionLabel={t('common.actions.openSettings')}
      onPress={() => permissions.openSystemSettings()}
    />
  );
}
